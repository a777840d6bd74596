import {
  classifyFrame,
  measureFrameQuality,
} from '../../src/analysis/frameQuality';
import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

const SMALL_SIZE = { width: 120, height: 160 };

describe.each(PLATFORMS)('imageResizer on %s', platform => {
  let phone;
  let imageResizer;

  beforeEach(() => {
    phone = installNativeModules(platform);
    imageResizer =
      require('../../src/native/imageResizer').createImageResizer();
  });

  function writeImage(image, name = 'photo.jpg') {
    const path = `${phone.fileSystem.temporaryDirectory}/${name}`;
    return phone.fileSystem.writeFile(path, { image });
  }

  describe('resizeImage', () => {
    test.each([
      [
        { width: 3024, height: 4032 },
        { width: 1536, height: 2048 },
      ],
      [
        { width: 4032, height: 3024 },
        { width: 2048, height: 1536 },
      ],
      [
        { width: 600, height: 800 },
        { width: 600, height: 800 },
      ],
    ])('resizes %j to %j', async (size, expectedSize) => {
      expect(await imageResizer.resizeImage(writeImage(size), 2048)).toEqual({
        path: expect.any(String),
        ...expectedSize,
      });
    });

    test('writes a JPEG without metadata or extra rotation to the cache', async () => {
      await imageResizer.resizeImage(writeImage(SMALL_SIZE), 2048);

      const [, , , format, , , , rotation, outputPath, keepMeta] =
        phone.imageResizer.nativeModule.createResizedImage.mock.lastCall;
      expect({ format, rotation, outputPath, keepMeta }).toEqual({
        format: 'JPEG',
        rotation: 0,
        outputPath: null,
        keepMeta: false,
      });
    });

    test('reads a path with characters that a URI reserves', async () => {
      const sourcePath = writeImage(SMALL_SIZE, 'bill #2 100%.jpg');

      const { path } = await imageResizer.resizeImage(sourcePath, 2048);

      expect(phone.fileSystem.files.get(path).image).toEqual(SMALL_SIZE);
    });

    test('rejects for a corrupt image', async () => {
      await expect(
        imageResizer.resizeImage(writeImage(null), 2048),
      ).rejects.toThrow('Unable to load');
    });
  });

  describe('readLuminance', () => {
    test.each([
      [
        { width: 64, height: 2048 },
        { width: 40, height: 1280 },
      ],
      [
        { width: 4000, height: 1 },
        { width: 1280, height: 1 },
      ],
      [SMALL_SIZE, SMALL_SIZE],
    ])('reads %j at %j', async (size, expectedSize) => {
      const { width, height } = await imageResizer.readLuminance(
        writeImage(size),
      );

      expect({ width, height }).toEqual(expectedSize);
    });

    test('returns a frame in which sharp edges measure as sharp', async () => {
      const frame = await imageResizer.readLuminance(writeImage(SMALL_SIZE));

      expect(classifyFrame(measureFrameQuality(frame))).toBe('sharp');
    });

    test('disposes the decoded and the scaled image even after a failure', async () => {
      const path = writeImage({ width: 1536, height: 2048 });
      phone.imageDecoder.readPixels.mockRejectedValue(
        new Error('Out of memory'),
      );

      await expect(imageResizer.readLuminance(path)).rejects.toThrow(
        'Out of memory',
      );

      const disposeCounts = phone.imageDecoder.images.map(
        image => image.dispose.mock.calls.length,
      );
      expect(disposeCounts).toEqual([1, 1]);
    });
  });
});
