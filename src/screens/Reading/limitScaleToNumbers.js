import { foldDigits } from '../../analysis/foldText';
import { getFontSize } from '../../theme/typography';
import { clampNumber } from '../../utils/numbers';

// Upper estimates for the bold weights, in em.
const CHARACTER_WIDTH = 0.68;
const SEPARATOR_WIDTH = 0.42;
const SEPARATOR = /[.,/:\-\s]/;

const MIN_FONT_SIZE = 18;

function estimateWidthInEm(word) {
  return [...word].reduce(
    (width, character) =>
      width + (SEPARATOR.test(character) ? SEPARATOR_WIDTH : CHARACTER_WIDTH),
    0,
  );
}

/**
 * Lowers `scale` until each number in `text` fits on a line of `maxWidth`. Broken across lines,
 * "12,450.00" would be read as "12,45".
 */
export function limitScaleToNumbers(scale, { text, variant, maxWidth }) {
  const fontSize = getFontSize(variant);
  const numbers = foldDigits(text)
    .split(/[ \n]/)
    .filter(word => /\d/.test(word));
  const widestNumberWidth =
    Math.max(0, ...numbers.map(estimateWidthInEm)) * fontSize;
  return clampNumber(
    maxWidth / widestNumberWidth,
    MIN_FONT_SIZE / fontSize,
    scale,
  );
}
