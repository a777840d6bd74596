import { getActiveLayer } from './elements';

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

function listTextNodes() {
  const walker = document.createTreeWalker(
    getActiveLayer(),
    NodeFilter.SHOW_TEXT,
  );
  const nodes = [];
  while (walker.nextNode()) {
    nodes.push(walker.currentNode);
  }
  return nodes.filter(node => node.parentElement.checkVisibility());
}

/** The outermost of the nested `Text` elements around `node`. */
function findTextElement(node) {
  let element = node.parentElement;
  while (getComputedStyle(element).display === 'inline') {
    element = element.parentElement;
  }
  return element;
}

/** A font's ascent and descent can exceed the line height, though its glyphs do not. */
function trimToLineHeight({ x, y, width, height }, lineHeight) {
  const excess = height > lineHeight ? height - lineHeight : 0;
  return new DOMRect(x, y + excess / 2, width, height - excess);
}

/** Each displayed word or punctuation mark as `{text, element, rects}`, with one rect per line. */
export function listWords() {
  const range = new Range();
  return listTextNodes().flatMap(node => {
    const element = findTextElement(node);
    const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
    return [...wordSegmenter.segment(node.data)]
      .filter(({ segment }) => segment.trim())
      .map(({ segment: text, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const rects = [...range.getClientRects()]
          .filter(rect => rect.width > 0)
          .map(rect => trimToLineHeight(rect, lineHeight));
        return { text, element, rects };
      });
  });
}
