import { endsWithConnectingWord } from './connectingWords';
import { getHeight, getWidth } from './geometry';
import { isSplitRange, isSplitWord } from './joinText';
import {
  countWords,
  endsWithNumber,
  endsWithSentenceMark,
  hasLowercase,
  startsWithLabel,
  startsWithListMarker,
  startsWithLowercase,
  startsWithNumber,
  startsWithWebAddress,
} from './textPatterns';

const MAX_LINE_GAP_IN_LINE_HEIGHTS = 1.5;
const MIN_HEADING_HEIGHT_RATIO = 1.4;
const MIN_FULL_WIDTH_SHARE = 0.9;
const MIN_PHRASE_WORD_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 7;

function startsMidSentence(text) {
  return (
    startsWithLowercase(text) &&
    !startsWithListMarker(text) &&
    !startsWithWebAddress(text)
  );
}

function isHyphenated(above, below) {
  return (
    isSplitWord(above.text, below.text) || isSplitRange(above.text, below.text)
  );
}

/** Whether the first word of `below` would not have fitted at the end of `above`. */
function isFullLine(above, below) {
  const characterWidth = getWidth(below) / below.text.length;
  const wordWidth = (below.text.split(' ')[0].length + 1) * characterWidth;
  return (
    getWidth(above) + wordWidth >= MIN_FULL_WIDTH_SHARE * getWidth(above.block)
  );
}

function hasForcedBreak(above, below) {
  return (
    above.cellCount > 1 ||
    below.cellCount > 1 ||
    below.top - above.bottom >
      MAX_LINE_GAP_IN_LINE_HEIGHTS * above.block.lineHeight ||
    startsWithListMarker(below.text) ||
    (endsWithNumber(above.text) && startsWithNumber(below.text)) ||
    (endsWithNumber(above.text) &&
      endsWithNumber(below.text) &&
      !above.block.isProse)
  );
}

/**
 * Outside body text, the longest line of an address or a list is also full, so wording decides. A number
 * starts a new paragraph, or "twice daily" would run into the pack size "28 tablets".
 */
function endsMidPhrase(before, after) {
  if (
    endsWithSentenceMark(before) ||
    endsWithNumber(before) ||
    startsWithLabel(after) ||
    startsWithNumber(after) ||
    endsWithNumber(after) ||
    hasLowercase(before) !== hasLowercase(after)
  ) {
    return false;
  }
  // In capitals and in Devanagari, the first letter of `after` is no sign of a new sentence.
  const minWordCount = hasLowercase(after)
    ? MIN_SENTENCE_WORD_COUNT
    : MIN_PHRASE_WORD_COUNT;
  return countWords(before) >= minWordCount;
}

/**
 * Whether the wording alone shows that `below` continues `above`. Across blocks and in tables
 * nothing weaker counts, because joining two rows would give a value to the wrong label.
 *
 * @param {Segment} above
 * @param {Segment} below
 */
export function continuesSentence(above, below) {
  if (isSplitRange(above.text, below.text)) {
    return true;
  }
  if (hasForcedBreak(above, below)) {
    return false;
  }
  if (!startsMidSentence(below.text)) {
    return above.block === below.block && endsWithConnectingWord(above.text);
  }
  return (
    isSplitWord(above.text, below.text) ||
    (countWords(above.text) >= MIN_PHRASE_WORD_COUNT &&
      !endsWithSentenceMark(above.text))
  );
}

/**
 * Whether `below` continues `above` within one block, by wording or by line width.
 *
 * @param {Segment} above
 * @param {Segment} below
 */
export function isWrapped(above, below) {
  if (isHyphenated(above, below)) {
    return true;
  }
  if (hasForcedBreak(above, below)) {
    return false;
  }
  if (startsMidSentence(below.text) || endsWithConnectingWord(above.text)) {
    return true;
  }
  if (!isFullLine(above, below)) {
    return false;
  }
  if (above.block.isBodyText) {
    return (
      !startsWithNumber(below.text) ||
      countWords(above.text) >= MIN_SENTENCE_WORD_COUNT
    );
  }
  const isHeading =
    getHeight(above) >= MIN_HEADING_HEIGHT_RATIO * getHeight(below);
  return !isHeading && endsMidPhrase(above.text, below.text);
}
