/**
 * A mounted passage.
 *
 * @typedef {object} PassageView
 * @property {object} textRef Its text element.
 * @property {object} wordRef The nested element of the highlighted word.
 * @property {object} linesRef The lines from its last `onTextLayout` event.
 * @property {number} lineHeight
 * @property {number} textLength
 */

function findLine(lines, charIndex) {
  let lineEnd = 0;
  return lines.find(line => {
    lineEnd += line.text.length;
    return charIndex < lineEnd;
  });
}

/** Assumes equally long lines, and covers two of them to allow for the error. */
function estimateLine({ lineHeight, textLength }, charIndex, textHeight) {
  const y =
    Math.floor(((charIndex / textLength) * textHeight) / lineHeight) *
    lineHeight;
  return { y, height: Math.min(2 * lineHeight, textHeight - y) };
}

/**
 * Calls `onMeasure(top, height)` for the line that holds `charIndex`, relative to `contentElement`.
 * It uses the reported lines. While there are none it measures the word itself and, where nested
 * text has no layout, estimates.
 */
export function measureSpokenLine(
  { view, charIndex, contentElement },
  onMeasure,
) {
  const reportedLine = findLine(view.linesRef.current, charIndex);

  const measureThroughText = () =>
    view.textRef.current?.measureLayout(
      contentElement,
      (left, textTop, width, textHeight) => {
        const line = reportedLine ?? estimateLine(view, charIndex, textHeight);
        onMeasure(textTop + line.y, line.height);
      },
    );

  if (reportedLine) {
    measureThroughText();
    return;
  }
  view.wordRef.current?.measureLayout(
    contentElement,
    (left, top, width, height) =>
      height > 0 ? onMeasure(top, height) : measureThroughText(),
    measureThroughText,
  );
}
