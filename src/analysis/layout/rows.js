import { sortBy, sumBy } from '../collections';
import {
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getWidth,
} from './geometry';

// Comparing each line with a fixed number of others keeps the cost linear.
const NEIGHBOR_COUNT = 8;

// Offsets between line centres, in line heights.
const MAX_LINK_OFFSET = 0.6;
const MAX_ROW_OFFSET = 0.9;
// The cost of one line height of horizontal gap, relative to one line height of offset.
const GAP_COST = 0.005;

const getMeanHeight = (first, second) =>
  (getHeight(first) + getHeight(second)) / 2;

function getOffset(first, second) {
  const distance = Math.abs(getCenterY(first) - getCenterY(second));
  return distance / getMeanHeight(first, second);
}

/** Padded boxes of adjacent cells may overlap by part of a character. */
function areSideBySide(first, second) {
  const gap = getHorizontalGap(first, second);
  return (
    gap >= 0 ||
    -2 * gap <
      Math.min(getMeanHeight(first, second), getWidth(first), getWidth(second))
  );
}

/** Pairs of lines that are close in vertical order and do not overlap horizontally. */
export function findNeighborPairs(lines) {
  const sortedLines = sortBy(lines, getCenterY);
  const pairs = [];
  sortedLines.forEach((first, index) => {
    sortedLines.slice(index + 1, index + 1 + NEIGHBOR_COUNT).forEach(second => {
      if (areSideBySide(first, second)) {
        pairs.push({
          first,
          second,
          deltaX: getCenterX(second) - getCenterX(first),
          deltaY: getCenterY(second) - getCenterY(first),
          height: getMeanHeight(first, second),
        });
      }
    });
  });
  return pairs;
}

/** The pairs that may share a row, the most likely first. */
function findLinks(lines) {
  const links = findNeighborPairs(lines)
    .filter(({ deltaY, height }) => deltaY <= MAX_LINK_OFFSET * height)
    .map(({ first, second, deltaY, height }) => ({
      first,
      second,
      cost: (deltaY + GAP_COST * getHorizontalGap(first, second)) / height,
    }));
  return sortBy(links, link => link.cost);
}

function canMergeRows(firstRow, secondRow) {
  return firstRow.every(first =>
    secondRow.every(
      second =>
        areSideBySide(first, second) &&
        getOffset(first, second) <= MAX_ROW_OFFSET,
    ),
  );
}

/**
 * Groups lines into visual rows, top to bottom and each left to right. Two lines of which one is
 * above the other never share a row, so a tall cell cannot merge the rows beside it.
 *
 * @param {PageLine[]} lines
 * @returns {PageLine[][]}
 */
export function groupRows(lines) {
  const rowByLine = new Map(lines.map(line => [line, [line]]));
  findLinks(lines).forEach(({ first, second }) => {
    const row = rowByLine.get(first);
    const otherRow = rowByLine.get(second);
    if (row !== otherRow && canMergeRows(row, otherRow)) {
      otherRow.forEach(line => {
        row.push(line);
        rowByLine.set(line, row);
      });
    }
  });
  const rows = Array.from(new Set(rowByLine.values()), row => ({
    cells: sortBy(row, line => line.left),
    centerY: sumBy(row, getCenterY) / row.length,
  }));
  return sortBy(rows, row => row.centerY).map(row => row.cells);
}
