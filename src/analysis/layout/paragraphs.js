import { getLast, groupBy, sortBy } from '../collections';
import { joinCells, joinWrappedLines } from './joinText';
import { splitBands } from './sections';
import { continuesSentence, isWrapped } from './wrapping';

/**
 * The cells of a table row, each as its wrapped segments. Any other paragraph has one cell.
 *
 * @typedef {Segment[][]} Paragraph
 */

function findCellAbove(paragraph, segment) {
  return paragraph.find(cell => getLast(cell).block === segment.block);
}

function continuesCell(above, below) {
  return below.block.isBodyText
    ? isWrapped(above, below)
    : continuesSentence(above, below);
}

function continuesParagraph(paragraph, row) {
  if (paragraph.length === 1 && row.length === 1) {
    const above = getLast(paragraph[0]);
    const [below] = row;
    return above.block === below.block
      ? isWrapped(above, below)
      : continuesSentence(above, below);
  }
  return row.every(segment => {
    const cell = findCellAbove(paragraph, segment);
    return cell !== undefined && continuesCell(getLast(cell), segment);
  });
}

function isOneCell({ segments }) {
  return segments
    .slice(1)
    .every((segment, index) => continuesCell(segments[index], segment));
}

/** Cells of different heights start on different rows when they are centred vertically. */
function isOneTableRow(blocks) {
  return (
    blocks.length > 1 &&
    blocks
      .slice(1)
      .every((block, index) => block.left >= blocks[index].right) &&
    blocks.every(isOneCell)
  );
}

const getContinuationRows = block =>
  block.segments.slice(1).map(segment => [segment]);

function getRows(band) {
  const blocks = sortBy(band, block => block.left);
  if (isOneTableRow(blocks)) {
    return [
      blocks.map(block => block.segments[0]),
      ...blocks.flatMap(getContinuationRows),
    ];
  }
  // Body text follows its first row without interruption, whatever stands beside it.
  const segments = blocks.flatMap(block =>
    block.isBodyText ? [block.segments[0]] : block.segments,
  );
  const rows = groupBy(
    sortBy(segments, segment => segment.left),
    segment => segment.rowIndex,
  );
  return sortBy(rows, row => row[0].rowIndex).flatMap(row => [
    row,
    ...row
      .map(segment => segment.block)
      .filter(block => block.isBodyText)
      .flatMap(getContinuationRows),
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
  const rows = regions.flatMap(splitBands).flatMap(getRows);
  rows.forEach(row => {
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
