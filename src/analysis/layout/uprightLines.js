import { partitionBy } from '../collections';
import { findCutOffEdges } from './cutOffEdges';
import { getBounds, translateY } from './geometry';
import { getOutline, getUprightBox, groupByOrientation } from './orientation';
import { correctSkew } from './skew';

// Large enough that no line of one group counts as directly above a line of the next.
const GROUP_GAP_PX = 1000;
const DEFAULT_LINE_HEIGHT_PX = 30;
const DEFAULT_LINE_PITCH_PX = 40;
const DEFAULT_CHARACTER_WIDTH_PX = 15;

function parseBlock(block, blockIndex) {
  return block.lines
    .map(line => ({
      text: line.text.trim(),
      confidence: line.confidence,
      blockIndex,
      outline: getOutline(line),
    }))
    .filter(line => line.text !== '');
}

function getDefaultBox(text, lineIndex) {
  const top = lineIndex * DEFAULT_LINE_PITCH_PX;
  return {
    left: 0,
    top,
    right: text.length * DEFAULT_CHARACTER_WIDTH_PX,
    bottom: top + DEFAULT_LINE_HEIGHT_PX,
  };
}

/** Moves each group of lines below the previous one, so that no row mixes two groups. */
function stackGroups(groups) {
  let nextTop = null;
  return groups.flatMap(lines => {
    const { top, bottom } = getBounds(lines);
    const offset = (nextTop ?? top) - top;
    nextTop = bottom + offset + GROUP_GAP_PX;
    return offset === 0 ? lines : lines.map(line => translateY(line, offset));
  });
}

/**
 * Converts the recogniser's lines to upright coordinates. Text in another direction goes below the
 * main text. A block with incomplete geometry goes last, whole and in its own line order.
 *
 * @param {TextBlock[]} blocks
 * @param {{width: number, height: number}} [imageSize]
 * @returns {PageLine[]}
 */
export function createUprightLines(blocks, imageSize) {
  const [positionedBlocks, unpositionedBlocks] = partitionBy(
    blocks.map(parseBlock),
    lines => lines.every(line => line.outline),
  );
  const orientations = groupByOrientation(positionedBlocks.flat());
  const pageAngle = orientations[0]?.angle ?? 0;

  const createLine = ({ text, confidence, blockIndex, outline }, box) => ({
    text,
    left: box.left,
    top: box.top,
    right: box.right,
    bottom: box.bottom,
    confidence,
    cutOffEdges:
      imageSize && outline
        ? findCutOffEdges(outline, pageAngle, imageSize)
        : [],
    blockIndex,
  });

  const positionedGroups = orientations.map(({ angle, lines }) =>
    correctSkew(
      lines.map(line => createLine(line, getUprightBox(line.outline, angle))),
      lines.map(line => Math.tan(line.outline.angle - angle)),
    ),
  );
  const unpositionedGroups = unpositionedBlocks.map(lines =>
    lines.map((line, index) =>
      createLine(line, getDefaultBox(line.text, index)),
    ),
  );
  return stackGroups([...positionedGroups, ...unpositionedGroups]);
}
