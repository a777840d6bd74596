/** In clockwise order. */
const EDGES = ['left', 'top', 'right', 'bottom'];

// The recogniser drops a partial character, so a cropped line ends up to one character early.
const MARGIN_IN_LINE_HEIGHTS = 0.6;
const MAX_MARGIN_SHARE_OF_IMAGE = 0.02;

/**
 * The sides at which a line runs into an edge of the photo, named as on the upright page.
 *
 * @param {Outline} outline
 * @param {number} pageAngle In radians, clockwise.
 * @param {{width: number, height: number}} imageSize
 */
export function findCutOffEdges(outline, pageAngle, { width, height }) {
  const margin = Math.min(
    MARGIN_IN_LINE_HEIGHTS * outline.height,
    MAX_MARGIN_SHARE_OF_IMAGE * Math.max(width, height),
  );
  const touchesPhotoEdge = [
    outline.corners.some(({ x }) => x <= margin),
    outline.corners.some(({ y }) => y <= margin),
    outline.corners.some(({ x }) => x >= width - margin),
    outline.corners.some(({ y }) => y >= height - margin),
  ];
  const quarterTurnCount = Math.round(pageAngle / (Math.PI / 2)) + EDGES.length;
  return EDGES.filter(
    (_, index) => touchesPhotoEdge[(index + quarterTurnCount) % EDGES.length],
  );
}

/** The union of the `cutOffEdges` of `lines`. */
export function mergeCutOffEdges(lines) {
  return EDGES.filter(edge =>
    lines.some(line => line.cutOffEdges.includes(edge)),
  );
}
