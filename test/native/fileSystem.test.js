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

  test('copies a file', async () => {
    const sourcePath = writeCacheFile('source.jpg', { size: 2048 });
    const targetPath = getCachePath('target.jpg');

    await fileSystem.copyFile(sourcePath, targetPath);

    expect(await fileSystem.getFileSize(targetPath)).toBe(2048);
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
