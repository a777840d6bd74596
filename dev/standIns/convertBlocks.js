/** ML Kit ends a line at a gap of about this many line heights, as between table columns. */
const MAX_GAP_IN_LINE_HEIGHTS = 1.5;

function splitAtGaps(words, maxGap) {
  const groups = [];
  words.forEach((word, index) => {
    if (index === 0 || word.bbox.x0 - words[index - 1].bbox.x1 > maxGap) {
      groups.push([]);
    }
    groups.at(-1).push(word);
  });
  return groups;
}

function convertWords(words, slope) {
  const left = words[0].bbox.x0;
  const right = words.at(-1).bbox.x1;
  const top = Math.min(...words.map(word => word.bbox.y0));
  const bottom = Math.max(...words.map(word => word.bbox.y1));
  // A tilted line touches the top of its bounding box at one end and the bottom at the other.
  const rightDrop = Math.max(0, slope * (right - left));
  const leftDrop = Math.max(0, -slope * (right - left));
  const confidenceSum = words.reduce((sum, word) => sum + word.confidence, 0);
  return {
    text: words.map(word => word.text).join(' '),
    frame: { left, top, width: right - left, height: bottom - top },
    cornerPoints: [
      { x: left, y: top + leftDrop },
      { x: right, y: top + rightDrop },
      { x: right, y: bottom - leftDrop },
      { x: left, y: bottom - rightDrop },
    ],
    confidence: confidenceSum / words.length / 100,
  };
}

function convertLine({ words, baseline, rowAttributes }) {
  const slope =
    (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  return splitAtGaps(
    words.filter(word => word.text.trim()),
    rowAttributes.rowHeight * MAX_GAP_IN_LINE_HEIGHTS,
  ).map(group => convertWords(group, slope));
}

/** Converts tesseract.js blocks to `TextBlock`s, one for each paragraph. */
export function convertBlocks(blocks) {
  return blocks
    .flatMap(block => block.paragraphs)
    .map(paragraph => ({ lines: paragraph.lines.flatMap(convertLine) }))
    .filter(block => block.lines.length > 0);
}
