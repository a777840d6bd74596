/**
 * @typedef {object} LuminanceFrame
 * @property {Uint8Array} pixels One byte per pixel.
 * @property {number} width
 * @property {number} height
 * @property {number} bytesPerRow At least `width`; a camera may pad its rows.
 *
 * @typedef {object} FrameQuality
 * @property {number} sharpness The smallest gradient-energy ratio of four directions: about 0.2 for
 *   an ideal edge, 0.04 for a gradual one, and 0 for a frame without edges.
 * @property {number} brightness Mean luminance, from 0 to 255.
 */

export const MIN_SHARPNESS = 0.092;
const MIN_BRIGHTNESS = 64;

const SAMPLE_STEP_PX = 12;
const SAMPLE_MARGIN_PX = 3;
const MIN_EDGE_CONTRAST = 12;

// The camera's frame thread calls the worklets below. A worklet is not hoisted, so each is defined
// before its caller.

/**
 * The share of each edge's contrast that falls between two adjacent pixels, which does not depend
 * on exposure or on the amount of text. `stride` is the index distance between adjacent pixels in
 * the measured direction.
 */
function measureGradientRatio({ pixels, width, height, bytesPerRow }, stride) {
  'worklet';
  let narrowEnergy = 0;
  let wideEnergy = 0;
  const endY = height - SAMPLE_MARGIN_PX;
  for (let y = SAMPLE_MARGIN_PX; y < endY; y += SAMPLE_STEP_PX) {
    const startIndex = y * bytesPerRow + SAMPLE_MARGIN_PX;
    const endIndex = y * bytesPerRow + width - SAMPLE_MARGIN_PX;
    for (let index = startIndex; index < endIndex; index += SAMPLE_STEP_PX) {
      const wide = pixels[index + 3 * stride] - pixels[index - 2 * stride];
      if (wide > MIN_EDGE_CONTRAST || wide < -MIN_EDGE_CONTRAST) {
        const narrow = pixels[index + stride] - pixels[index];
        narrowEnergy += narrow * narrow;
        wideEnergy += wide * wide;
      }
    }
  }
  return wideEnergy === 0 ? 0 : narrowEnergy / wideEnergy;
}

function measureBrightness({ pixels, width, height, bytesPerRow }) {
  'worklet';
  let luminanceSum = 0;
  let sampleCount = 0;
  for (let y = 0; y < height; y += SAMPLE_STEP_PX) {
    for (let x = 0; x < width; x += SAMPLE_STEP_PX) {
      luminanceSum += pixels[y * bytesPerRow + x];
      sampleCount += 1;
    }
  }
  return sampleCount === 0 ? 0 : luminanceSum / sampleCount;
}

/**
 * @param {LuminanceFrame} frame
 * @returns {FrameQuality}
 */
export function measureFrameQuality(frame) {
  'worklet';
  const { bytesPerRow } = frame;
  // Motion blurs one direction only, so the worst direction decides.
  const sharpness = Math.min(
    measureGradientRatio(frame, 1),
    measureGradientRatio(frame, bytesPerRow),
    measureGradientRatio(frame, bytesPerRow + 1),
    measureGradientRatio(frame, bytesPerRow - 1),
  );
  return { sharpness, brightness: measureBrightness(frame) };
}

/**
 * @param {FrameQuality} quality
 * @returns {'dark' | 'blurred' | 'sharp'}
 */
export function classifyFrame({ sharpness, brightness }) {
  if (brightness < MIN_BRIGHTNESS) {
    return 'dark';
  }
  return sharpness < MIN_SHARPNESS ? 'blurred' : 'sharp';
}
