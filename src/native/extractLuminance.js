/**
 * Takes the green channel as the luminance. Green is the largest part of it, equals it for grey,
 * and costs half as much as the weighted sum on Hermes, which interprets this loop.
 *
 * @param {{buffer: ArrayBuffer, width: number, height: number, pixelFormat: string}} rawPixelData
 *   Rows have no padding. `pixelFormat` names the channels in memory order, such as `BGRA`.
 * @returns {LuminanceFrame}
 */
export function extractLuminance({ buffer, width, height, pixelFormat }) {
  const greenOffset = pixelFormat.indexOf('G');
  if (greenOffset === -1) {
    throw new Error(`pixelFormat "${pixelFormat}" has no green channel`);
  }
  const bytes = new Uint8Array(buffer);
  const pixelCount = width * height;
  const bytesPerPixel = bytes.length / pixelCount;
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index += 1) {
    pixels[index] = bytes[index * bytesPerPixel + greenOffset];
  }
  return { pixels, width, height, bytesPerRow: width };
}
