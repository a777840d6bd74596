import { extractLuminance } from '../../src/native/extractLuminance';

const COLORS = [
  { R: 10, G: 20, B: 30, A: 255, X: 0 },
  { R: 110, G: 120, B: 130, A: 255, X: 0 },
];

test.each([
  'ARGB',
  'BGRA',
  'ABGR',
  'RGBA',
  'XRGB',
  'BGRX',
  'XBGR',
  'RGBX',
  'RGB',
  'BGR',
])('extracts the green channel of %s pixels', pixelFormat => {
  const bytes = COLORS.flatMap(color =>
    [...pixelFormat].map(channel => color[channel]),
  );
  const { buffer } = Uint8Array.from(bytes);

  expect(
    extractLuminance({ buffer, width: 1, height: 2, pixelFormat }),
  ).toEqual({
    pixels: Uint8Array.of(20, 120),
    width: 1,
    height: 2,
    bytesPerRow: 1,
  });
});

test('throws for an unknown pixel format', () => {
  const rawPixelData = {
    buffer: new ArrayBuffer(4),
    width: 1,
    height: 1,
    pixelFormat: 'unknown',
  };

  expect(() => extractLuminance(rawPixelData)).toThrow('pixelFormat "unknown"');
});
