function createLine({ text, frame, confidence }, blockIndex) {
  const { left, top, width, height } = frame ?? {
    left: 0,
    top: 0,
    width: 0,
    height: 0,
  };
  return {
    text,
    left,
    top,
    right: left + width,
    bottom: top + height,
    confidence,
    cutOffEdges: [],
    blockIndex,
  };
}

function groupRows(lines) {
  const rows = [];
  for (const line of [...lines].sort(
    (a, b) => a.top + a.bottom - b.top - b.bottom,
  )) {
    const row = rows[rows.length - 1];
    if (row && (line.top + line.bottom) / 2 < row[0].bottom) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

/** Puts the recogniser's blocks in reading order. */
export function layoutPage(blocks) {
  const rows = groupRows(
    blocks.flatMap((block, blockIndex) =>
      block.lines.map(line => createLine(line, blockIndex)),
    ),
  );
  const text = rows
    .map(row => row.map(line => line.text).join(' '))
    .join('\n\n');
  return { text, lines: rows.flat(), rows, cutOffEdges: [] };
}
