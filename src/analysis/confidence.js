import { MIN_RECOGNITION_CONFIDENCE } from '../constants/limits';
import { sumBy } from './collections';
import { MIN_SHARPNESS } from './frameQuality';
import {
  countWords,
  DEVANAGARI,
  DIGIT,
  LOWERCASE,
  UPPERCASE,
} from './layout/textPatterns';

const MAX_IMPLAUSIBLE_TOKEN_SHARE = 0.15;
// On a short label, two unusual abbreviations would exceed the share.
const MIN_IMPLAUSIBLE_TOKEN_COUNT = 3;

/** White space and the punctuation that print uses. Any other symbol stays in its token. */
const TOKEN_SEPARATORS =
  /[\s.,:;!?¡¿'"‘’„“”«»()[\]/&@#*%+=_•·°ºª×®©™$€£₹¥।॥–—-]+/;

const NUMBER_OR_CODE = new RegExp(`^[${UPPERCASE}${DIGIT}½¼¾]+$`);
/** "500mg", "Rs500", "2x10" */
const NUMBER_WITH_UNIT = new RegExp(
  `^([${UPPERCASE}][${LOWERCASE}]{1,2}|[${DIGIT}]*x)?[${DIGIT}]+([µa-zA-Z]{0,4}|[${DEVANAGARI}]+)$`,
);
/** "mg", "kWh", "GmbH" */
const ABBREVIATION = /^([µa-zA-Z]{1,3}|[A-Z][a-zA-Z]{3})[²³]?$/;
/** "tablet", "Tablet", "PayPal" */
const LATIN_WORD = new RegExp(
  `^[${UPPERCASE}]?[${LOWERCASE}]+([${UPPERCASE}][${LOWERCASE}]{2,})?$`,
);
const VOWEL = /[aeiouyà-æè-ïò-öù-ü]/i;
/** A vowel sign cannot start a word. */
const DEVANAGARI_WORD = new RegExp(
  `^[\u0904-\u0939\u0958-\u0961][${DEVANAGARI}\u200C\u200D]*$`,
);

function isPlausibleToken(token) {
  return (
    (LATIN_WORD.test(token) && VOWEL.test(token)) ||
    [NUMBER_OR_CODE, NUMBER_WITH_UNIT, ABBREVIATION, DEVANAGARI_WORD].some(
      pattern => pattern.test(token),
    )
  );
}

function isGarbled(lines) {
  const tokens = lines
    .flatMap(line => line.text.split(TOKEN_SEPARATORS))
    .filter(token => token !== '');
  const implausibleCount = tokens.filter(
    token => !isPlausibleToken(token),
  ).length;
  return (
    implausibleCount >= MIN_IMPLAUSIBLE_TOKEN_COUNT &&
    implausibleCount > MAX_IMPLAUSIBLE_TOKEN_SHARE * tokens.length
  );
}

/** Sums differences from the threshold, so that rounding cannot flag a page that is exactly on it. */
function hasLowMeanConfidence(lines) {
  const surplus = sumBy(
    lines,
    ({ text, confidence }) =>
      countWords(text) * (confidence - MIN_RECOGNITION_CONFIDENCE),
  );
  return surplus < 0;
}

/**
 * Whether the listener should be told that some words may be wrong. The recogniser's confidence,
 * averaged over words, decides. iOS reports none, so there the photo and the text are the evidence.
 *
 * @param {{text: string, confidence?: number}[]} lines
 * @param {number} [sharpness] Of the photo, from `measureFrameQuality`.
 */
export function hasLowConfidence(lines, sharpness) {
  const scoredLines = lines.filter(line => Number.isFinite(line.confidence));
  if (scoredLines.length > 0) {
    return hasLowMeanConfidence(scoredLines);
  }
  const isBlurred = Number.isFinite(sharpness) && sharpness < MIN_SHARPNESS;
  return isBlurred || isGarbled(lines);
}
