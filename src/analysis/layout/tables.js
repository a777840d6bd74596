import { getShare, sortBy, sumBy } from '../collections';
import { splitBands } from './sections';
import {
  countWords,
  hasAmount,
  hasDigit,
  isBareValue,
  hasPostalCode,
  startsWithLabel,
  startsWithListMarker,
} from './textPatterns';
import { isWrapped } from './wrapping';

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

function containsAddress(blocks) {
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

/** Whether most rows hold both a label and its value, and so need no other column. */
function isSelfContained(segments) {
  const values = segments.filter(
    ({ block, text }) => block.labelLeft < block.left || startsWithLabel(text),
  );
  return getSharedRowShare(segments, values) > MAJORITY_SHARE;
}

function isMostlyAmounts(segments) {
  const amountShare = getShare(
    segments,
    ({ text }) => hasAmount(text) && isBareValue(text),
  );
  return amountShare > MAJORITY_SHARE && !isSelfContained(segments);
}

function getCellStarts({ segments }) {
  return segments.filter(
    (segment, index) => index === 0 || !isWrapped(segments[index - 1], segment),
  );
}

/** Whether each cell has a band of the other column to itself, however it is aligned in it. */
function hasOneCellPerBand(cellStarts, otherBlocks) {
  const cellBlocks = new Set(cellStarts.map(cell => cell.block));
  const sharedBands = splitBands([...cellBlocks, ...otherBlocks]).filter(
    band =>
      band.some(block => cellBlocks.has(block)) &&
      band.some(block => !cellBlocks.has(block)),
  );
  const cellRowCount = new Set(cellStarts.map(cell => cell.rowIndex)).size;
  return sharedBands.length >= MIN_SHARED_ROW_SHARE * cellRowCount;
}

/** In a table, prose has one block or one line for each cell beside it. */
function isTableWithProse(cellBlocks, proseBlocks) {
  const cells = getSegments(cellBlocks);
  const prose = getSegments(proseBlocks);
  return (
    hasOneCellPerBand(cellBlocks.flatMap(getCellStarts), proseBlocks) ||
    (liesOnRowsOf(cells, prose) &&
      liesOnRowsOf(prose, cells) &&
      !isSelfContained(cells))
  );
}

/**
 * Whether two adjacent columns are read together, row by row. Aligned columns are unless there is
 * evidence against it, because a table read by column separates doses and amounts from their labels.
 *
 * @param {Block[]} leftBlocks
 * @param {Block[]} rightBlocks
 */
export function shouldReadByRow(leftBlocks, rightBlocks) {
  const columns = [leftBlocks, rightBlocks];
  const [left, right] = columns.map(getSegments);
  // Text that is only indented or centred has nothing beside it.
  const isStaggered =
    getSharedRowShare(left, right) === 0 && !columns.every(isMostlyProse);
  if (isStaggered || isMostlyAmounts(right)) {
    return true;
  }
  if (
    columns.every(isRunningText) ||
    columns.every(hasLabelsAboveValues) ||
    columns.some(containsAddress)
  ) {
    return false;
  }
  if (isMostlyProse(leftBlocks)) {
    return isTableWithProse(rightBlocks, leftBlocks);
  }
  if (isMostlyProse(rightBlocks)) {
    return isTableWithProse(leftBlocks, rightBlocks);
  }
  return (
    liesOnRowsOf(left, right) ||
    liesOnRowsOf(right, left) ||
    hasOneCellPerBand(leftBlocks.flatMap(getCellStarts), rightBlocks)
  );
}
