import { getLast } from '../collections';
import { getCenterX } from './geometry';
import { findBodySpans, findSpans, splitSections } from './sections';
import { shouldReadByRow } from './tables';

/** Assigns each block to the span that is nearest to its centre. */
function groupBySpan(blocks, spans) {
  const gutters = spans
    .slice(1)
    .map((span, index) => (spans[index].right + span.left) / 2);
  const groups = spans.map(() => []);
  blocks.forEach(block => {
    const spanIndex = gutters.filter(x => x < getCenterX(block)).length;
    groups[spanIndex].push(block);
  });
  return groups.filter(group => group.length > 0);
}

/** Splits a section at each gutter that does not run through a table. */
function splitAtGutters(blocks) {
  const columns = [];
  groupBySpan(blocks, findSpans(blocks)).forEach(group => {
    const previous = getLast(columns);
    if (previous && shouldReadByRow(previous, group)) {
      previous.push(...group);
    } else {
      columns.push(group);
    }
  });
  return columns;
}

function splitColumns(blocks) {
  const columns = splitAtGutters(blocks);
  if (columns.length > 1) {
    return columns;
  }
  const bodySpans = findBodySpans(blocks);
  return bodySpans.length > 1 ? groupBySpan(blocks, bodySpans) : columns;
}

/**
 * A recursive XY cut: sections from top to bottom, and their columns from left to right.
 *
 * @param {Block[]} blocks
 * @returns {Block[][]} Regions in reading order, each of which is read row by row.
 */
export function splitRegions(blocks) {
  return splitSections(blocks).flatMap(section => {
    const columns = splitColumns(section);
    return columns.length > 1 ? columns.flatMap(splitRegions) : columns;
  });
}
