import { findScrollView, isScrollView, listElements } from './elements';
import { listWords } from './textLayout';

const TOLERANCE_PX = 1;
const MIN_TEXT_GAP_PX = 2;
const MIN_TARGET_SIZE_PX = 56;

/** The smallest text at 400%. At that zoom a word can be wider than the screen, and has to break. */
const MIN_BREAKABLE_FONT_SIZE_PX = 72;

const TARGET_SELECTOR =
  'input, [role=button], [role=checkbox], [role=radio], [role=slider], [role=switch], [role=tab]';
const ICON_SELECTOR = 'svg[viewBox="0 0 24 24"]';
const TOAST_SELECTOR = '[role=status]';

function describeElement(element) {
  const text = element.ariaLabel ?? element.textContent;
  return text ? `"${text.slice(0, 40)}"` : `<${element.localName}>`;
}

function fitsWidth(rect, bounds) {
  return (
    rect.left >= bounds.left - TOLERANCE_PX &&
    rect.right <= bounds.right + TOLERANCE_PX
  );
}

function fitsHeight(rect, bounds) {
  return (
    rect.top >= bounds.top - TOLERANCE_PX &&
    rect.bottom <= bounds.bottom + TOLERANCE_PX
  );
}

/** Whether `rect` lies inside `element` and all its ancestors, or can be scrolled there. */
function isContained(rect, element) {
  if (getComputedStyle(element).display === 'contents') {
    return isContained(rect, element.parentElement);
  }
  const bounds = element.getBoundingClientRect();
  if (isScrollView(element)) {
    return (
      fitsWidth(rect, bounds) &&
      rect.top + element.scrollTop >= bounds.top - TOLERANCE_PX &&
      rect.height <= bounds.height &&
      isContained(bounds, element.parentElement)
    );
  }
  // A dialog or a toast is positioned in the window, whatever its parent's size.
  const parent = element.matches(`[aria-modal], ${TOAST_SELECTOR}`)
    ? document.body
    : element.parentElement;
  return (
    fitsWidth(rect, bounds) &&
    fitsHeight(rect, bounds) &&
    (!parent || isContained(rect, parent))
  );
}

function findClippedText(words) {
  return words
    .filter(
      ({ element, rects }) => !rects.every(rect => isContained(rect, element)),
    )
    .map(({ element }) => `Clipped text: ${describeElement(element)}`);
}

function findBrokenWords(words) {
  return words
    .filter(({ rects }) =>
      rects.some(rect => rect.top - rects[0].top > rect.height / 2),
    )
    .filter(
      ({ element }) =>
        parseFloat(getComputedStyle(element).fontSize) <
        MIN_BREAKABLE_FONT_SIZE_PX,
    )
    .map(
      ({ text, element }) =>
        `Broken word: "${text}" in ${describeElement(element)}`,
    );
}

function createBox(element, rect = element.getBoundingClientRect()) {
  return {
    element,
    rect,
    scrollView: findScrollView(element),
    toast: element.closest(TOAST_SELECTOR),
  };
}

function areOverlapping(first, second) {
  if (first.element === second.element || first.toast !== second.toast) {
    return false;
  }
  // What is scrolled out of view cannot overlap anything outside its scroll view.
  const clipViews =
    first.scrollView === second.scrollView
      ? []
      : [first.scrollView, second.scrollView].filter(Boolean);
  const rects = [
    first.rect,
    second.rect,
    ...clipViews.map(view => view.getBoundingClientRect()),
  ];
  const measureOverlap = (start, end) =>
    Math.min(...rects.map(rect => rect[end])) -
    Math.max(...rects.map(rect => rect[start]));
  return (
    measureOverlap('top', 'bottom') > TOLERANCE_PX &&
    measureOverlap('left', 'right') > -MIN_TEXT_GAP_PX
  );
}

function findOverlaps(boxes) {
  return boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .filter(second => areOverlapping(first, second))
      .map(
        second =>
          `Overlap: ${describeElement(first.element)} and ${describeElement(
            second.element,
          )}`,
      ),
  );
}

function findHorizontalOverflow() {
  // The magnifier's photo is meant to be wider than its frame.
  return listElements(':not([role=img] *, svg *)')
    .filter(element => {
      const container = findScrollView(element.parentElement) ?? document.body;
      return !fitsWidth(
        element.getBoundingClientRect(),
        container.getBoundingClientRect(),
      );
    })
    .filter(element => getComputedStyle(element).display !== 'inline')
    .map(element => `Horizontal overflow: ${describeElement(element)}`);
}

function findSmallTargets(targetBoxes) {
  return targetBoxes
    .filter(
      ({ rect }) =>
        Math.round(Math.min(rect.width, rect.height)) < MIN_TARGET_SIZE_PX,
    )
    .map(
      ({ element, rect }) =>
        `Small target: ${describeElement(element)} is ${rect.width} × ${
          rect.height
        }`,
    );
}

function findSafeAreaFaults(boxes, insets) {
  const safeArea = {
    top: insets.top,
    right: innerWidth - insets.right,
    bottom: innerHeight - insets.bottom,
    left: insets.left,
  };
  return boxes
    .filter(
      ({ rect, scrollView }) =>
        !fitsWidth(rect, safeArea) ||
        (!scrollView && !fitsHeight(rect, safeArea)),
    )
    .map(({ element }) => `Outside the safe area: ${describeElement(element)}`);
}

/** Describes each layout fault of the active layer, including content that is scrolled out of view. */
export function findLayoutFaults(insets) {
  const words = listWords();
  const textBoxes = words.flatMap(({ element, rects }) =>
    rects.map(rect => createBox(element, rect)),
  );
  const iconBoxes = listElements(ICON_SELECTOR).map(icon => createBox(icon));
  const targetBoxes = listElements(TARGET_SELECTOR).map(target =>
    createBox(target),
  );
  const faults = [
    ...findClippedText(words),
    ...findBrokenWords(words),
    ...findOverlaps([...textBoxes, ...iconBoxes]),
    ...findHorizontalOverflow(),
    ...findSmallTargets(targetBoxes),
    ...findSafeAreaFaults([...textBoxes, ...targetBoxes], insets),
  ];
  return [...new Set(faults)];
}
