import { getLast, sortBy } from '../collections';
import { getBounds, getWidth } from './geometry';

/**
 * A horizontal interval that text occupies. The space between two spans is a gutter.
 *
 * @typedef {{left: number, right: number, hasProse: boolean}} Span
 */

// Narrowing each block keeps a gutter open when perspective makes it lean.
const SPAN_INSET_IN_LINE_HEIGHTS = 0.3;
const MAX_SPAN_INSET_SHARE = 0.25;
const MAX_GAP_IN_LINE_HEIGHTS = 1.5;
const MAX_PROSE_GAP_IN_LINE_HEIGHTS = 4;

const getFirstRowIndex = block => block.segments[0].rowIndex;
const getLastRowIndex = block => getLast(block.segments).rowIndex;
const countProseSpans = spans => spans.filter(span => span.hasProse).length;

/** A value's span reaches back to its label, so that no gutter separates the two. */
function createSpan(block) {
  const inset = Math.min(
    SPAN_INSET_IN_LINE_HEIGHTS * block.lineHeight,
    MAX_SPAN_INSET_SHARE * getWidth(block),
  );
  return {
    left: block.labelLeft + inset,
    right: block.right - inset,
    hasProse: block.isProse,
  };
}

function mergeSpans(spans) {
  const mergedSpans = [];
  sortBy(spans, span => span.left).forEach(({ left, right, hasProse }) => {
    const previous = getLast(mergedSpans);
    if (previous && left <= previous.right) {
      previous.right = Math.max(previous.right, right);
      previous.hasProse = previous.hasProse || hasProse;
    } else {
      mergedSpans.push({ left, right, hasProse });
    }
  });
  return mergedSpans;
}

/** @returns {Span[]} Disjoint, from left to right. */
export function findSpans(blocks) {
  return mergeSpans(blocks.map(createSpan));
}

/** The columns of body text alone. A pull quote or a stamp may cover the gutter between them. */
export function findBodySpans(blocks) {
  return findSpans(blocks.filter(block => block.isBodyText));
}

/** Cuts between every two rows that no block connects. */
export function splitBands(blocks) {
  const bands = [];
  let lastRowIndex = -1;
  sortBy(blocks, getFirstRowIndex).forEach(block => {
    if (getFirstRowIndex(block) > lastRowIndex) {
      bands.push([]);
    }
    getLast(bands).push(block);
    lastRowIndex = Math.max(lastRowIndex, getLastRowIndex(block));
  });
  return bands;
}

function createSection(band, isOutermost) {
  const { top, bottom } = getBounds(band);
  const spans = findSpans(band);
  const bodySpans = findBodySpans(band);
  return {
    blocks: band,
    spans: bodySpans.length > spans.length ? bodySpans : spans,
    top,
    bottom,
    isHeaderOrFooter:
      isOutermost && band.every(block => block.segments.length === 1),
  };
}

/** Columns end at a gap across the page. For prose it takes a taller one, such as a picture. */
function shareColumns(upper, lower) {
  const spans = mergeSpans([...upper.spans, ...lower.spans]);
  const lineHeight = Math.max(
    getLast(upper.blocks).lineHeight,
    lower.blocks[0].lineHeight,
  );
  const gap = (lower.top - upper.bottom) / lineHeight;
  const proseColumnCount = Math.max(
    countProseSpans(upper.spans),
    countProseSpans(lower.spans),
  );
  if (proseColumnCount <= 1) {
    return gap <= MAX_GAP_IN_LINE_HEIGHTS && spans.length > 1;
  }
  const maxGap =
    upper.isHeaderOrFooter || lower.isHeaderOrFooter
      ? MAX_GAP_IN_LINE_HEIGHTS
      : MAX_PROSE_GAP_IN_LINE_HEIGHTS;
  return gap <= maxGap && countProseSpans(spans) >= proseColumnCount;
}

/** Reuses `upper.blocks`, because a copy for each row of a table would take quadratic time. */
function mergeSections(upper, lower) {
  upper.blocks.push(...lower.blocks);
  return {
    blocks: upper.blocks,
    spans: mergeSpans([...upper.spans, ...lower.spans]),
    top: upper.top,
    bottom: lower.bottom,
    isHeaderOrFooter: false,
  };
}

/**
 * Splits blocks into horizontal sections, top to bottom. A section ends where its gutters do, as at
 * a heading that spans two columns.
 *
 * @param {Block[]} blocks
 * @returns {Block[][]}
 */
export function splitSections(blocks) {
  const sections = [];
  splitBands(blocks).forEach((band, index, bands) => {
    let section = createSection(
      band,
      index === 0 || index === bands.length - 1,
    );
    while (sections.length > 0 && shareColumns(getLast(sections), section)) {
      section = mergeSections(sections.pop(), section);
    }
    sections.push(section);
  });
  return sections.map(section => section.blocks);
}
