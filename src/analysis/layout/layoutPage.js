import { createBlocks } from './blocks';
import { mergeCutOffEdges } from './cutOffEdges';
import { createParagraphs } from './paragraphs';
import { splitRegions } from './regions';
import { groupRows } from './rows';
import { createUprightLines } from './uprightLines';

/**
 * A recognised line in upright coordinates, whose origin is arbitrary.
 *
 * @typedef {object} PageLine
 * @property {string} text
 * @property {number} left
 * @property {number} top
 * @property {number} right
 * @property {number} bottom
 * @property {number} [confidence] Undefined on iOS.
 * @property {Edge[]} cutOffEdges The sides at which the line runs into an edge of the photo.
 * @property {number} blockIndex The index of the recogniser's block.
 *
 * @typedef {'left' | 'top' | 'right' | 'bottom'} Edge A side of the upright page.
 *
 * @typedef {object} PageLayout
 * @property {string} text In reading order, with a blank line between paragraphs and table rows.
 * @property {PageLine[]} lines In reading order.
 * @property {PageLine[][]} rows The same lines in visual rows across the whole page, top to bottom
 *   and each left to right.
 * @property {Edge[]} cutOffEdges The union over all lines.
 */

/**
 * Puts the recogniser's blocks in the order in which a person reads them.
 *
 * @param {TextBlock[]} blocks
 * @param {{width: number, height: number}} [imageSize] Given for camera photos only. Without it no
 *   line is cut off.
 * @returns {PageLayout}
 */
export function layoutPage(blocks, imageSize) {
  const rows = groupRows(createUprightLines(blocks, imageSize));
  const paragraphs = createParagraphs(splitRegions(createBlocks(rows)));
  const lines = paragraphs.flatMap(paragraph => paragraph.lines);
  return {
    text: paragraphs.map(paragraph => paragraph.text).join('\n\n'),
    lines,
    rows,
    cutOffEdges: mergeCutOffEdges(lines),
  };
}
