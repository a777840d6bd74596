import { fileURLToPath, pathToFileURL } from 'url';
import { createCodedError } from '../../../src/utils/errors';
import { getCheckerboardLuminance } from './checkerboard';
import { registerNativeModule } from './registerNativeModule';

let activeDecoder;

// The library creates native objects on import, so it is replaced whole.
jest.doMock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: path => activeDecoder.loadImage(path) },
}));

/** Returns the `{width, height}` of an image in the fake file system, or throws. */
export function decodeImage(fileSystem, path) {
  const image = fileSystem.files.get(path)?.image;
  if (!image) {
    throw createCodedError(
      'EUNSPECIFIED',
      `Unable to load source image from path ${path}`,
    );
  }
  return image;
}

/** Decodes every image as a sharp checkerboard. `images` lists the native images created. */
export function installImageDecoderLibrary(platform, fileSystem) {
  const images = [];

  function createImage(width, height) {
    const image = {
      width,
      height,
      dispose: jest.fn(),
      resizeAsync: async (newWidth, newHeight) =>
        createImage(newWidth, newHeight),
      toRawPixelDataAsync: async () => decoder.readPixels(width, height),
    };
    images.push(image);
    return image;
  }

  const decoder = {
    images,

    readPixels: jest.fn((width, height) => {
      const pixels = new Uint32Array(width * height).map((_, index) => {
        const x = index % width;
        const luminance = getCheckerboardLuminance(x, (index - x) / width);
        return 0xff000000 + luminance * 0x010101;
      });
      const pixelFormat = platform === 'ios' ? 'BGRA' : 'RGBA';
      return { buffer: pixels.buffer, width, height, pixelFormat };
    }),

    async loadImage(path) {
      const { width, height } = decodeImage(fileSystem, path);
      return createImage(width, height);
    },
  };

  activeDecoder = decoder;
  return decoder;
}

export function installImageResizerModule(platform, fileSystem) {
  let imageCount = 0;

  const nativeModule = registerNativeModule('ImageResizer', {
    async createResizedImage(
      uri,
      maxWidth,
      maxHeight,
      format,
      quality,
      mode,
      onlyScaleDown,
    ) {
      const source = decodeImage(fileSystem, fileURLToPath(uri));
      const scale = Math.min(
        maxWidth / source.width,
        maxHeight / source.height,
        onlyScaleDown ? 1 : Infinity,
      );
      const image = {
        width: Math.round(source.width * scale),
        height: Math.round(source.height * scale),
      };
      imageCount += 1;
      const name = `resized-${imageCount}.${
        platform === 'ios' ? 'jpg' : format
      }`;
      const path = fileSystem.writeFile(
        `${fileSystem.cacheDirectory}/${name}`,
        { image },
      );
      const { size } = fileSystem.files.get(path);
      return { path, uri: pathToFileURL(path).href, name, size, ...image };
    },
  });

  return { nativeModule };
}

/** Picks a photo named `fileName`, unless another `response` is assigned. */
export function installImagePickerModule(platform, fileSystem) {
  const picker = { fileName: 'picked.jpg', response: null };

  function createAsset() {
    const { fileName } = picker;
    const image = { width: 3000, height: 4000 };
    const path = fileSystem.writeFile(
      `${fileSystem.temporaryDirectory}/${fileName}`,
      { image },
    );
    return {
      uri: pathToFileURL(path).href,
      type: platform === 'ios' ? 'image/jpg' : 'image/jpeg',
      fileName,
      fileSize: fileSystem.files.get(path).size,
      ...image,
    };
  }

  picker.nativeModule = registerNativeModule('ImagePicker', {
    launchImageLibrary: (options, callback) =>
      callback(picker.response ?? { assets: [createAsset()] }),
  });

  return picker;
}
