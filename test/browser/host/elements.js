/** The topmost dialog or sheet, or else the screen. */
export function getActiveLayer() {
  return [...document.querySelectorAll('#root, [aria-modal=true]')].at(-1);
}

/** The displayed elements of the active layer; screens lower in the stack are not displayed. */
export function listElements(selector) {
  return [...getActiveLayer().querySelectorAll(selector)].filter(element =>
    element.checkVisibility(),
  );
}

export function isScrollView(element) {
  return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
}

export function findScrollView(element) {
  return !element || isScrollView(element)
    ? element
    : findScrollView(element.parentElement);
}

/** How much taller the window would have to be for nothing to scroll. */
export function getHiddenContentHeight() {
  const hiddenHeights = listElements('*')
    .filter(isScrollView)
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

export function scrollToEnd() {
  const scrollView = listElements('*').find(isScrollView);
  scrollView.scrollTop = scrollView.scrollHeight;
}

/** A word that breaks across lines is in view if its first line is. */
export function getSpokenWord() {
  const [word] = listElements('[data-testid=spoken-word]');
  const [line] = word.getClientRects();
  const bounds = findScrollView(word).getBoundingClientRect();
  return {
    text: word.textContent,
    isInView:
      Math.ceil(line.top) >= bounds.top &&
      Math.floor(line.bottom) <= bounds.bottom,
  };
}
