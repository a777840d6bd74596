import { partitionBy, sortBy, sumBy } from '../collections';

/**
 * A line's outline in photo coordinates.
 *
 * @typedef {object} Outline
 * @property {{x: number, y: number}[]} corners Clockwise from the text's own top left.
 * @property {number} angle Direction of the text in radians, clockwise from the x axis.
 * @property {number} width Along the text.
 * @property {number} height Across the text.
 */

const MAX_ANGLE_DEVIATION = Math.PI / 6;
// Horizontal text is wider than this share of its height for each character.
const MIN_CHARACTER_ASPECT_RATIO = 0.08;

function getCorners({ cornerPoints, frame }) {
  if (cornerPoints?.length === 4) {
    return cornerPoints;
  }
  if (!frame) {
    return null;
  }
  const { left, top, width, height } = frame;
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

/**
 * @param {TextLine} line
 * @returns {Outline | null} Null if the geometry is missing, empty, or too narrow for the text, as
 *   the frame of a vertical line is.
 */
export function getOutline(line) {
  const corners = getCorners(line);
  if (!corners) {
    return null;
  }
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const deltaX = (topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) / 2;
  const deltaY = (topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) / 2;
  const width = Math.hypot(deltaX, deltaY);
  const height = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
  const minWidth = MIN_CHARACTER_ASPECT_RATIO * height * line.text.length;
  return height > 0 && (width > height || width > minWidth)
    ? { corners, angle: Math.atan2(deltaY, deltaX), width, height }
    : null;
}

/** The signed difference, from -π to π. */
function subtractAngles(first, second) {
  return Math.atan2(Math.sin(first - second), Math.cos(first - second));
}

/** The median angle, weighted by width. Angles are ordered around their mean, since they wrap. */
function getDominantAngle(outlines) {
  const meanAngle = Math.atan2(
    sumBy(outlines, ({ angle, width }) => width * Math.sin(angle)),
    sumBy(outlines, ({ angle, width }) => width * Math.cos(angle)),
  );
  const samples = outlines.map(({ angle, width }) => ({
    angle,
    width,
    deviation: subtractAngles(angle, meanAngle),
  }));
  let remainingWidth = sumBy(samples, sample => sample.width) / 2;
  return sortBy(samples, sample => sample.deviation).find(sample => {
    remainingWidth -= sample.width;
    return remainingWidth <= 0;
  }).angle;
}

/**
 * Groups lines by text direction, the dominant one first. A medicine strip, or a bill with a note in
 * its margin, has more than one.
 *
 * @param {{outline: Outline}[]} lines
 * @returns {{angle: number, lines: object[]}[]}
 */
export function groupByOrientation(lines) {
  if (lines.length === 0) {
    return [];
  }
  const angle = getDominantAngle(lines.map(line => line.outline));
  const [parallelLines, otherLines] = partitionBy(
    lines,
    ({ outline }) =>
      Math.abs(subtractAngles(outline.angle, angle)) <= MAX_ANGLE_DEVIATION,
  );
  return [{ angle, lines: parallelLines }, ...groupByOrientation(otherLines)];
}

/** The box of `outline` once the photo is rotated by `-pageAngle` about its origin. */
export function getUprightBox({ corners, width, height }, pageAngle) {
  const x = sumBy(corners, corner => corner.x) / corners.length;
  const y = sumBy(corners, corner => corner.y) / corners.length;
  const centerX = x * Math.cos(pageAngle) + y * Math.sin(pageAngle);
  const centerY = y * Math.cos(pageAngle) - x * Math.sin(pageAngle);
  return {
    left: centerX - width / 2,
    top: centerY - height / 2,
    right: centerX + width / 2,
    bottom: centerY + height / 2,
  };
}
