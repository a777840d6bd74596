import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('fileSystem on %s', platform => {
  let phone;
  let fileSystem;

  beforeEach(() => {
    phone = installNativeModules(platform);
    fileSystem = require('../../src/native/fileSystem').createFileSystem();
  });

  const getCachePath = name => `${fileSystem.cacheDirectory}/${name}`;
  const writeCacheFile = (name, attributes) =>
    phone.fileSystem.writeFile(getCachePath(name), attributes);

  test("exposes the platform's directories", () => {
    const { documentsDirectory, cacheDirectory } = phone.fileSystem;

    expect(fileSystem).toMatchObject({ documentsDirectory, cacheDirectory });
  });

  test('excludes a new directory from backups', async () => {
    const path = `${fileSystem.documentsDirectory}/images`;

    await fileSystem.createDirectory(path);

    expect(phone.fileSystem.nativeModule.mkdir).toHaveBeenCalledWith(path, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('lists files but not subdirectories', async () => {
    const path = writeCacheFile('page.jpg', { modifiedAtMs: 1700000000000 });
    await fileSystem.createDirectory(getCachePath('audio'));

    expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([
      { name: 'page.jpg', path, modifiedAtMs: 1700000000000 },
    ]);
  });

  test('lists a file whose modification time is unknown', async () => {
    writeCacheFile('page.jpg', { modifiedAtMs: 0 });

    expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toMatchObject(
      [{ modifiedAtMs: 0 }],
    );
  });

  test('lists nothing for a missing directory', async () => {
    expect(await fileSystem.listFiles(getCachePath('missing'))).toEqual([]);
  });

  test('returns the size of a file', async () => {
    const path = writeCacheFile('page.jpg', { size: 2048 });

    expect(await fileSystem.getFileSize(path)).toBe(2048);
  });

  describe.each([
    ['copyFile', true],
    ['moveFile', false],
  ])('%s', (methodName, keepsSource) => {
    test(`${keepsSource ? 'keeps' : 'removes'} the source`, async () => {
      const sourcePath = writeCacheFile('source.jpg');

      await fileSystem[methodName](sourcePath, getCachePath('target.jpg'));

      expect(await fileSystem.hasFile(sourcePath)).toBe(keepsSource);
    });

    test('overwrites the target', async () => {
      const sourcePath = writeCacheFile('source.jpg', { size: 1 });
      const targetPath = writeCacheFile('target.jpg', { size: 2 });

      await fileSystem[methodName](sourcePath, targetPath);

      expect(await fileSystem.getFileSize(targetPath)).toBe(1);
    });

    test('keeps the target if the source is missing', async () => {
      const targetPath = writeCacheFile('target.jpg');

      await expect(
        fileSystem[methodName](getCachePath('missing.jpg'), targetPath),
      ).rejects.toThrow('does not exist');

      expect(await fileSystem.hasFile(targetPath)).toBe(true);
    });
  });

  test('deletes a file', async () => {
    const path = writeCacheFile('page.jpg');

    await fileSystem.deleteFile(path);

    expect(await fileSystem.hasFile(path)).toBe(false);
  });

  test('deleteFile resolves for a missing file', async () => {
    await expect(
      fileSystem.deleteFile(getCachePath('missing.jpg')),
    ).resolves.toBeUndefined();
  });

  test('deleteFile rejects if the file remains', async () => {
    const path = writeCacheFile('page.jpg');
    phone.fileSystem.nativeModule.unlink.mockRejectedValue(
      new Error('Permission denied'),
    );

    await expect(fileSystem.deleteFile(path)).rejects.toThrow(
      'Permission denied',
    );
  });
});
