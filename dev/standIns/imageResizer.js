import { downscaleImage, encodeJpeg, readLuminanceFrame } from '../canvas';
import { createFileRecord } from './fileSystem';

export function createBrowserImageResizer(fileSystem) {
  // createImageBitmap applies the EXIF orientation, and rejects a corrupt image.
  const decodeImage = path =>
    createImageBitmap(fileSystem.readFile(path).content);

  async function resizeImage(path, maxSidePx) {
    const canvas = downscaleImage(await decodeImage(path), maxSidePx);
    const file = createFileRecord(await encodeJpeg(canvas));
    return {
      path: fileSystem.writeTemporaryFile('resized.jpg', file),
      width: canvas.width,
      height: canvas.height,
    };
  }

  async function readLuminance(path) {
    return readLuminanceFrame(await decodeImage(path));
  }

  return { adapter: { resizeImage, readLuminance } };
}
