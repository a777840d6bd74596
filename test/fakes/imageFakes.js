import { IMAGE_SIZE, createTextBlocks } from './createTextBlocks';

/** The resizer rejects a file with this `content`. */
export const CORRUPT_IMAGE_CONTENT = 'corrupt image';

const FRAME_SIDE = 480;
const TILE_SIDE = 17;

/** A `LuminanceFrame` of a chequerboard, with hard edges or, if `isBlurred`, smooth ones. */
function createLuminanceFrame({ isBlurred = false } = {}) {
  const wave = Array.from({ length: FRAME_SIDE }, (_, offset) => {
    const level = Math.sin(((offset + 0.5) * Math.PI) / TILE_SIDE);
    return isBlurred ? level : Math.sign(level);
  });
  const pixels = Uint8Array.from(
    wave.flatMap(rowLevel => wave.map(level => 140 + 100 * rowLevel * level)),
  );
  return {
    pixels,
    width: FRAME_SIDE,
    height: FRAME_SIDE,
    bytesPerRow: FRAME_SIDE,
  };
}

/** `file` is the `{content, size}` that the user picks, or null if they cancel. */
export function createFakeImagePicker(fileSystem, { file = {} } = {}) {
  let pickedFile = file;
  let callCount = 0;

  return {
    adapter: {
      async pickImage() {
        callCount += 1;
        return pickedFile
          ? fileSystem.writeTemporaryFile('picked.jpg', pickedFile)
          : null;
      },
    },
    setFile(nextFile) {
      pickedFile = nextFile;
    },
    getCallCount: () => callCount,
  };
}

export function createFakeImageResizer(fileSystem) {
  const requests = [];
  let isBlurred = false;

  function decodeImage(path) {
    const { content, size } = fileSystem.readFile(path);
    if (content === CORRUPT_IMAGE_CONTENT) {
      throw new Error(`Cannot decode the image at path ${path}`);
    }
    return { content, size };
  }

  return {
    adapter: {
      async resizeImage(path, maxSidePx) {
        requests.push({ path, maxSidePx });
        const scale = Math.min(1, maxSidePx / IMAGE_SIZE.height);
        return {
          path: fileSystem.writeTemporaryFile('resized.jpg', decodeImage(path)),
          width: Math.round(IMAGE_SIZE.width * scale),
          height: Math.round(IMAGE_SIZE.height * scale),
        };
      },
      async readLuminance(path) {
        decodeImage(path);
        return createLuminanceFrame({ isBlurred });
      },
    },
    requests,
    setBlurred(nextIsBlurred) {
      isBlurred = nextIsBlurred;
    },
  };
}

export function createFakeTextRecognizer(
  fileSystem,
  { blocks = createTextBlocks(['Your new glasses are ready.']) } = {},
) {
  const requests = [];
  let currentBlocks = blocks;

  return {
    adapter: {
      async recognizeText(path, script) {
        requests.push({ path, script });
        fileSystem.readFile(path);
        return currentBlocks;
      },
    },
    requests,
    setBlocks(nextBlocks) {
      currentBlocks = nextBlocks;
    },
  };
}
