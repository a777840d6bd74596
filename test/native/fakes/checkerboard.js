export const PAPER_LUMINANCE = 200;
const INK_LUMINANCE = 20;
const SQUARE_SIDE_PX = 7;

/** A pixel of a pattern that has sharp edges in every direction. */
export function getCheckerboardLuminance(x, y) {
  const isEvenColumn = x % (2 * SQUARE_SIDE_PX) < SQUARE_SIDE_PX;
  const isEvenRow = y % (2 * SQUARE_SIDE_PX) < SQUARE_SIDE_PX;
  return isEvenColumn === isEvenRow ? INK_LUMINANCE : PAPER_LUMINANCE;
}
