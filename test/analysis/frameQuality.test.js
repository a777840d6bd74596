import {
  classifyFrame,
  measureFrameQuality,
} from '../../src/analysis/frameQuality';

const WIDTH = 320;
const HEIGHT = 240;
const SQUARE_SIDE_PX = 23;

function createFrame(getLuminance, bytesPerRow = WIDTH) {
  const pixels = new Uint8Array(bytesPerRow * HEIGHT);
  for (let y = 0; y < HEIGHT; y += 1) {
    for (let x = 0; x < WIDTH; x += 1) {
      pixels[y * bytesPerRow + x] = getLuminance(x, y);
    }
  }
  return { pixels, width: WIDTH, height: HEIGHT, bytesPerRow };
}

function getCheckerboardLuminance(x, y) {
  const squareIndex =
    Math.floor(x / SQUARE_SIDE_PX) + Math.floor(y / SQUARE_SIDE_PX);
  return squareIndex % 2 === 0 ? 40 : 240;
}

function createBlurredFrame(kernelWidth, kernelHeight) {
  return createFrame((x, y) => {
    let sum = 0;
    for (let offsetY = 0; offsetY < kernelHeight; offsetY += 1) {
      for (let offsetX = 0; offsetX < kernelWidth; offsetX += 1) {
        sum += getCheckerboardLuminance(x + offsetX, y + offsetY);
      }
    }
    return sum / (kernelWidth * kernelHeight);
  });
}

describe('measureFrameQuality', () => {
  const sharpQuality = measureFrameQuality(
    createFrame(getCheckerboardLuminance),
  );

  test.each([
    [1, 1, 'sharp'],
    [9, 9, 'blurred'],
    [15, 1, 'blurred'],
    [1, 15, 'blurred'],
  ])(
    'a blur kernel of %d × %d px gives a %s frame',
    (kernelWidth, kernelHeight, expectedClass) => {
      const quality = measureFrameQuality(
        createBlurredFrame(kernelWidth, kernelHeight),
      );
      expect(classifyFrame(quality)).toBe(expectedClass);
    },
  );

  test('sharpness does not depend on exposure', () => {
    const dimFrame = createFrame((x, y) => getCheckerboardLuminance(x, y) / 4);
    expect(measureFrameQuality(dimFrame).sharpness).toBeCloseTo(
      sharpQuality.sharpness,
    );
  });

  test('faint noise does not count as edges', () => {
    const frame = createFrame((x, y) => 120 + ((x * 7 + y * 5) % 11));
    expect(measureFrameQuality(frame).sharpness).toBe(0);
  });

  test('a blank frame has its luminance as brightness and no sharpness', () => {
    expect(measureFrameQuality(createFrame(() => 180))).toEqual({
      sharpness: 0,
      brightness: 180,
    });
  });

  test('row padding does not change the result', () => {
    const paddedFrame = createFrame(getCheckerboardLuminance, WIDTH + 64);
    expect(measureFrameQuality(paddedFrame)).toEqual(sharpQuality);
  });

  test('is a worklet, so that the frame thread can call it', () => {
    expect(measureFrameQuality).toHaveProperty('__workletHash');
  });
});

describe('classifyFrame', () => {
  test.each([
    [0.092, 64, 'sharp'],
    [0.091, 64, 'blurred'],
    [0.2, 63, 'dark'],
    [0.05, 63, 'dark'],
  ])(
    'sharpness %d at brightness %d is %s',
    (sharpness, brightness, expectedClass) => {
      expect(classifyFrame({ sharpness, brightness })).toBe(expectedClass);
    },
  );
});
