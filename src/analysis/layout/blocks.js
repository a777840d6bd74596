import {
  getLast,
  getShare,
  groupBy,
  groupRuns,
  partitionBy,
  sumBy,
} from '../collections';
import { getBounds, getHeight, getHorizontalGap } from './geometry';
import { joinCells } from './joinText';
import {
  countWords,
  hasSentenceEnd,
  isQuantity,
  isQuantityWithUnit,
  startsWithListMarker,
  endsWithNumber,
  endsWithSentenceMark,
  hasAmount,
  isBareValue,
  startsWithLabel,
  startsWithLowercase,
  startsWithNumber,
  startsWithoutCapital,
  startsWithWebAddress,
} from './textPatterns';

/**
 * The part of one block that lies on one row. It has several lines where the recogniser split at a
 * wide space.
 *
 * @typedef {Box} Segment
 * @property {string} text
 * @property {PageLine[]} lines
 * @property {number} rowIndex
 * @property {number} cellCount More than 1 where the block holds a table row.
 * @property {Block} block
 */

/**
 * @typedef {Box} Block
 * @property {Segment[]} segments From top to bottom.
 * @property {number} lineHeight
 * @property {boolean} isProse Whether its lines look wrapped.
 * @property {boolean} isBodyText Prose that is too long and too complete to be a column of cells.
 * @property {number} labelLeft The left edge of the labels of its values, or its own.
 */

const MAX_WORD_GAP_IN_LINE_HEIGHTS = 3;
const MIN_PROSE_LINE_LENGTH = 22;
// Fewer lines are prose only if they end a sentence.
const MIN_PROSE_LINE_COUNT = 3;
const MIN_CONTINUATION_SHARE = 0.25;
const MAX_VALUE_WORD_COUNT = 4;
const NEARBY_ROW_COUNT = 3;

const getTexts = segments => segments.map(segment => segment.text);

function continuesCell(cellLines, line) {
  const previous = getLast(cellLines);
  return (
    getHorizontalGap(previous, line) <=
      MAX_WORD_GAP_IN_LINE_HEIGHTS *
        Math.max(getHeight(previous), getHeight(line)) &&
    !(endsWithNumber(previous.text) && startsWithNumber(line.text))
  );
}

function createSegment(lines, rowIndex) {
  const cells = groupRuns(lines, continuesCell).map(cellLines =>
    cellLines.map(line => line.text).join(' '),
  );
  return {
    ...getBounds(lines),
    text: joinCells(cells),
    lines,
    rowIndex,
    cellCount: cells.length,
  };
}

function breaksMidSentence(before, after) {
  return (
    startsWithoutCapital(after) &&
    !startsWithLabel(after) &&
    !startsWithWebAddress(after) &&
    !endsWithSentenceMark(before) &&
    !endsWithNumber(before)
  );
}

/** Prose has long lines, of which many start in the middle of a sentence. */
function isProse(texts) {
  const fullLines = texts.slice(0, -1);
  return (
    (texts.length >= MIN_PROSE_LINE_COUNT ||
      endsWithSentenceMark(getLast(texts))) &&
    sumBy(fullLines, text => text.length) >=
      MIN_PROSE_LINE_LENGTH * fullLines.length &&
    getShare(fullLines, (text, index) =>
      breaksMidSentence(text, texts[index + 1]),
    ) >= MIN_CONTINUATION_SHARE
  );
}

/**
 * The recogniser may return several wrapped cells of a table as one block of prose. The cells beside
 * it show where each of them starts.
 */
function splitMergedCells(segmentGroups) {
  const [proseGroups, cellGroups] = partitionBy(segmentGroups, segments =>
    isProse(getTexts(segments)),
  );
  const cellRowIndexes = new Set(
    cellGroups.map(segments => segments[0].rowIndex),
  );
  const startsCell = ({ rowIndex, text }) =>
    cellRowIndexes.has(rowIndex) && !startsWithLowercase(text);
  const splitGroups = proseGroups.flatMap(segments =>
    groupRuns(
      segments,
      (run, segment) => !(startsCell(run[0]) && startsCell(segment)),
    ),
  );
  return [...cellGroups, ...splitGroups];
}

function createBlock(segments) {
  const bounds = getBounds(segments);
  const texts = getTexts(segments);
  const block = {
    ...bounds,
    segments,
    lineHeight: sumBy(segments, getHeight) / segments.length,
    isProse: isProse(texts),
    labelLeft: bounds.left,
  };
  block.isBodyText =
    block.isProse &&
    texts.length >= MIN_PROSE_LINE_COUNT &&
    texts.some(hasSentenceEnd);
  segments.forEach(segment => {
    segment.block = block;
  });
  return block;
}

function isJoinedByColon(label, value) {
  return (
    value.startsWith(':') ||
    (label.endsWith(':') &&
      countWords(value) <= MAX_VALUE_WORD_COUNT &&
      !startsWithLabel(value) &&
      !startsWithListMarker(value))
  );
}

function isValueOf(label, segment) {
  if (segment.block.isProse) {
    return false;
  }
  if (label.block.isProse) {
    return hasAmount(segment.text) && isBareValue(segment.text);
  }
  return (
    isBareValue(segment.text) ||
    isQuantityWithUnit(segment.text) ||
    (isQuantity(label.text) && countWords(segment.text) === 1) ||
    isJoinedByColon(label.text, segment.text)
  );
}

/** A formula or a chart's scale in a column of body text has no label in the previous column. */
function startsBodyColumn(segment, previous, nearbyRows) {
  return (
    !hasAmount(segment.text) &&
    nearbyRows.some(row =>
      row.some(
        ({ block }) =>
          block.isBodyText &&
          block.left > previous.right &&
          block.left < segment.right,
      ),
    )
  );
}

function linkValuesToLabels(row, rowIndex, rows) {
  const nearbyRows = rows.slice(
    Math.max(0, rowIndex - NEARBY_ROW_COUNT),
    rowIndex + NEARBY_ROW_COUNT + 1,
  );
  const runs = groupRuns(
    row,
    (run, segment) =>
      isValueOf(getLast(run), segment) &&
      !startsBodyColumn(segment, getLast(run), nearbyRows),
  );
  runs
    .filter(run => run.length > 1 && !isBareValue(run[0].text))
    .forEach(([label, ...values]) => {
      values.forEach(({ block }) => {
        block.labelLeft = Math.min(block.labelLeft, label.left);
      });
    });
}

/**
 * Rebuilds the recogniser's blocks from the page's rows, with what reading order needs to know.
 *
 * @param {PageLine[][]} rows
 * @returns {Block[]}
 */
export function createBlocks(rows) {
  const segmentRows = rows.map((row, rowIndex) =>
    groupRuns(row, (run, line) => run[0].blockIndex === line.blockIndex).map(
      lines => createSegment(lines, rowIndex),
    ),
  );
  const segmentGroups = groupBy(
    segmentRows.flat(),
    segment => segment.lines[0].blockIndex,
  );
  const blocks = splitMergedCells(segmentGroups).map(createBlock);
  segmentRows.forEach(linkValuesToLabels);
  return blocks;
}
