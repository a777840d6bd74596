import { getShare, sortBy, sumBy } from './collections';
import {
  countWords,
  hasDigit,
  isBareValue,
  hasPostalCode,
  startsWithLabel,
  startsWithListMarker,
  startsWithLowercase,
} from './textPatterns';

const MAJORITY_SHARE = 0.5;
const MIN_SHARED_ROW_SHARE = 0.7;
const MAX_MEAN_LABEL_LENGTH = 30;
const MIN_ADDRESS_SHARE = 0.3;
const MAX_ADDRESS_LINE_COUNT = 8;
const MAX_ADDRESS_CODE_COUNT = 2;

const getSegments = blocks => blocks.flatMap(block => block.segments);

const countCharacters = blocks =>
  sumBy(getSegments(blocks), segment => segment.text.length);

function getCharacterShare(blocks, predicate) {
  return countCharacters(blocks.filter(predicate)) / countCharacters(blocks);
}

function isMostlyProse(blocks) {
  return getCharacterShare(blocks, block => block.isProse) >= MAJORITY_SHARE;
}

function isProseOrList({ isProse, segments }) {
  return (
    isProse ||
    segments.some(
      ({ text }) => startsWithListMarker(text) && !isBareValue(text),
    )
  );
}

/** Includes lists, headings and capitals, whose case does not show where they wrap. */
function isRunningText(blocks) {
  const segments = getSegments(blocks);
  return (
    getCharacterShare(blocks, isProseOrList) >= MAJORITY_SHARE ||
    (countCharacters(blocks) > MAX_MEAN_LABEL_LENGTH * segments.length &&
      !segments.some(segment => hasDigit(segment.text)))
  );
}

/** A few lines with a postal code and a town below the first. A list of item codes has more codes. */
function isAddress({ segments }) {
  if (
    segments.length > MAX_ADDRESS_LINE_COUNT ||
    hasPostalCode(segments[0].text)
  ) {
    return false;
  }
  const codeCount = segments.filter(
    ({ text }) => hasPostalCode(text) && countWords(text) > 1,
  ).length;
  return codeCount > 0 && codeCount <= MAX_ADDRESS_CODE_COUNT;
}

function holdsAddress(blocks) {
  return getCharacterShare(blocks, isAddress) >= MIN_ADDRESS_SHARE;
}

/** Whether labels and values alternate from top to bottom. */
function hasLabelsAboveValues(blocks) {
  const segments = sortBy(getSegments(blocks), segment => segment.rowIndex);
  return (
    segments.length % 2 === 0 &&
    segments.every(({ text, rowIndex }, index) =>
      index % 2 === 0
        ? !hasDigit(text)
        : isBareValue(text) && rowIndex > segments[index - 1].rowIndex,
    )
  );
}

/** The share of the rows of `segments` that also hold one of `otherSegments`. */
function getSharedRowShare(segments, otherSegments) {
  const rowIndexes = new Set(segments.map(segment => segment.rowIndex));
  const otherRowIndexes = new Set(
    otherSegments.map(segment => segment.rowIndex),
  );
  return getShare(Array.from(rowIndexes), index => otherRowIndexes.has(index));
}

function liesOnRowsOf(segments, otherSegments) {
  return getSharedRowShare(segments, otherSegments) >= MIN_SHARED_ROW_SHARE;
}

function holdsInMostRows(blocks, predicate) {
  const segments = getSegments(blocks);
  return (
    getSharedRowShare(segments, segments.filter(predicate)) > MAJORITY_SHARE
  );
}

const hasOwnLabels = blocks =>
  holdsInMostRows(blocks, ({ text }) => startsWithLabel(text));

const hasOwnValues = blocks =>
  holdsInMostRows(blocks, ({ block }) => block.labelLeft < block.left);

/** A table's column of prose starts a block on each row on which its other cells start. */
function formTableWithProse(cellBlocks, proseBlocks) {
  const cells = getSegments(cellBlocks);
  const prose = getSegments(proseBlocks);
  const cellStarts = cells.filter(
    cell => cell === cell.block.segments[0] || !startsWithLowercase(cell.text),
  );
  const proseStarts = proseBlocks.map(block => block.segments[0]);
  return (
    liesOnRowsOf(cellStarts, proseStarts) ||
    (liesOnRowsOf(cells, prose) &&
      liesOnRowsOf(prose, cells) &&
      !hasOwnLabels(cellBlocks) &&
      !hasOwnValues(cellBlocks))
  );
}

/**
 * Whether two adjacent columns belong to one table. Aligned columns do unless there is evidence
 * against it, because a table that is read by column separates doses and amounts from their labels.
 *
 * @param {Block[]} leftBlocks
 * @param {Block[]} rightBlocks
 */
export function formTable(leftBlocks, rightBlocks) {
  const columns = [leftBlocks, rightBlocks];
  if (
    columns.every(isRunningText) ||
    columns.every(hasOwnLabels) ||
    columns.every(hasLabelsAboveValues) ||
    columns.some(holdsAddress)
  ) {
    return false;
  }
  if (isMostlyProse(leftBlocks)) {
    return formTableWithProse(rightBlocks, leftBlocks);
  }
  if (isMostlyProse(rightBlocks)) {
    return formTableWithProse(leftBlocks, rightBlocks);
  }
  const [left, right] = columns.map(getSegments);
  return liesOnRowsOf(left, right) || liesOnRowsOf(right, left);
}
