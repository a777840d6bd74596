import { getLast, groupBy, sortBy } from './collections';
import { getHeight, getWidth } from './geometry';
import {
  isSplitRange,
  isSplitWord,
  joinCells,
  joinWrappedLines,
} from './joinText';
import {
  countWords,
  endsWithLowercaseWord,
  endsWithNumber,
  endsWithSentenceMark,
  endsWithShortWord,
  hasLowercase,
  startsWithLabel,
  startsWithListMarker,
  startsWithLowercase,
  startsWithNumber,
  startsWithWebAddress,
} from './textPatterns';

/**
 * The cells of a table row, each as its wrapped segments. Any other paragraph has one cell.
 *
 * @typedef {Segment[][]} Paragraph
 */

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

/** Whether the wording alone shows that `after` continues `before`. */
function continuesSentence(before, after) {
  if (!startsMidSentence(after)) {
    return isSplitRange(before, after);
  }
  return (
    isSplitWord(before, after) ||
    (countWords(before) >= MIN_PHRASE_WORD_COUNT &&
      !endsWithSentenceMark(before))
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

/** Outside prose, the longest line of an address or a list is also full, so wording decides. */
function endsMidPhrase(before, after) {
  const wordCount = countWords(before);
  if (
    wordCount < MIN_PHRASE_WORD_COUNT ||
    endsWithSentenceMark(before) ||
    startsWithLabel(after)
  ) {
    return false;
  }
  if (!hasLowercase(before) && !hasLowercase(after)) {
    return !endsWithNumber(before) && !endsWithNumber(after);
  }
  if (startsWithNumber(after)) {
    return endsWithLowercaseWord(before);
  }
  return (
    hasLowercase(after) &&
    (endsWithShortWord(before) ||
      (wordCount >= MIN_SENTENCE_WORD_COUNT && !endsWithNumber(before)))
  );
}

/** Whether `below` continues `above` within one block. */
function isWrapped(above, below) {
  if (
    isSplitWord(above.text, below.text) ||
    isSplitRange(above.text, below.text)
  ) {
    return true;
  }
  if (hasForcedBreak(above, below)) {
    return false;
  }
  if (startsMidSentence(below.text)) {
    return true;
  }
  const isHeading =
    getHeight(above) >= MIN_HEADING_HEIGHT_RATIO * getHeight(below);
  return (
    isFullLine(above, below) &&
    (above.block.isProse ||
      (!isHeading && endsMidPhrase(above.text, below.text)))
  );
}

function findCellAbove(paragraph, segment) {
  return paragraph.find(cell => getLast(cell).block === segment.block);
}

function continuesParagraph(paragraph, row) {
  const [below] = row;
  if (paragraph.length === 1 && row.length === 1) {
    const above = getLast(paragraph[0]);
    return above.block === below.block
      ? isWrapped(above, below)
      : continuesSentence(above.text, below.text);
  }
  // Joining two table rows would give a value to the wrong label, so width is no evidence here.
  return row.every(segment => {
    const cell = findCellAbove(paragraph, segment);
    if (!cell) {
      return false;
    }
    return segment.block.isBodyText
      ? isWrapped(getLast(cell), segment)
      : continuesSentence(getLast(cell).text, segment.text);
  });
}

/** The lines of body text follow its first row without interruption, whatever stands beside them. */
function getRows(region) {
  const segments = region.flatMap(block =>
    block.isBodyText ? [block.segments[0]] : block.segments,
  );
  const rows = groupBy(
    sortBy(segments, segment => segment.left),
    segment => segment.rowIndex,
  );
  return sortBy(rows, row => row[0].rowIndex).flatMap(row => [
    row,
    ...row
      .filter(({ block }) => block.isBodyText)
      .flatMap(({ block }) =>
        block.segments.slice(1).map(segment => [segment]),
      ),
  ]);
}

/**
 * Groups the rows of `regions` into paragraphs. A sentence may continue into the next region.
 *
 * @param {Block[][]} regions In reading order.
 * @returns {{text: string, lines: PageLine[]}[]}
 */
export function createParagraphs(regions) {
  const paragraphs = [];
  regions.flatMap(getRows).forEach(row => {
    const paragraph = getLast(paragraphs);
    if (paragraph && continuesParagraph(paragraph, row)) {
      row.forEach(segment =>
        (findCellAbove(paragraph, segment) ?? paragraph[0]).push(segment),
      );
    } else {
      paragraphs.push(row.map(segment => [segment]));
    }
  });
  return paragraphs.map(cells => ({
    text: joinCells(
      cells.map(cell => joinWrappedLines(cell.map(segment => segment.text))),
    ),
    lines: cells.flat().flatMap(segment => segment.lines),
  }));
}
