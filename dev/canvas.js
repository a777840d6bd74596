const JPEG_QUALITY = 0.9;
const LUMINANCE_SIDE_PX = 1280;

/** A 2D context in main memory, since every canvas here is read back or encoded. */
export function createContext(width, height) {
  return new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
}

/** Draws `image` on white, as JPEG has no transparency, with a long side of at most `maxSidePx`. */
export function downscaleImage(image, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const context = createContext(width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context.canvas;
}

export function readLuminanceFrame(image) {
  const canvas = downscaleImage(image, LUMINANCE_SIDE_PX);
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    const offset = index * 4;
    pixels[index] =
      0.299 * data[offset] +
      0.587 * data[offset + 1] +
      0.114 * data[offset + 2];
  }
  return { pixels, width, height, bytesPerRow: width };
}

export function encodeJpeg(canvas) {
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
