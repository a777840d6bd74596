const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const COLUMN_SEPARATOR = /[\t|]/;
// Words that are at most two spaces apart.
const ALIGNED_CELL = /\S+(?:\s{1,2}\S+)*/g;

function splitCells(rowText) {
  if (COLUMN_SEPARATOR.test(rowText.trim())) {
    return rowText
      .split(COLUMN_SEPARATOR)
      .map((text, index) => ({ text, left: index, right: index + 1 }));
  }
  return [...rowText.matchAll(ALIGNED_CELL)].map(match => ({
    text: match[0],
    left: match.index,
    right: match.index + match[0].length,
  }));
}

/**
 * Gives plain text the shape that `layoutPage` gives a photo, so that the same rules find a value
 * beside or below its label. Tabs, bars and three or more spaces separate cells.
 */
export function layoutText(text) {
  const rows = text
    .split(LINE_BREAK)
    .filter(rowText => rowText.trim() !== '')
    .map((rowText, top) =>
      splitCells(rowText).map(cell => ({
        text: cell.text,
        left: cell.left,
        right: cell.right,
        top,
        bottom: top + 1,
        cutOffEdges: [],
      })),
    );
  return { text, lines: rows.flat(), rows, cutOffEdges: [] };
}
