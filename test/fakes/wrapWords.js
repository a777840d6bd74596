/** Breaks `text` at spaces into the longest lines for which `fitsOnLine(line)` is true. */
export function wrapWords(text, fitsOnLine) {
  const lines = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && fitsOnLine(extendedLine)) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
