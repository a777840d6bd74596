import { getHighlightRange } from '../../services/reading/passages';

const USER_SCROLL_YIELD_MS = 4000;
// Scroll events within this time of a requested scroll are its animation, not the user.
const SCROLL_ANIMATION_MS = 1000;
// Lifting a finger after a drag or a pinch is not a press.
const PRESS_GUARD_MS = 300;
// A line that reaches below the first share of the viewport is scrolled up to the second.
const LOWEST_LINE_POSITION = 0.85;
const TARGET_LINE_POSITION = 0.2;

/**
 * The vertical extent of the line that holds `charIndex`. Nested text has no layout of its own, so
 * this uses the lines from `onTextLayout`, or a proportional estimate while there are none.
 */
export function findLineBounds({
  lines,
  charIndex,
  textLength,
  textHeight,
  lineHeight,
}) {
  let lineEnd = 0;
  for (const line of lines) {
    lineEnd += line.text.length;
    if (charIndex < lineEnd) {
      return { top: line.y, height: line.height };
    }
  }
  const lineIndex = Math.floor(
    ((charIndex / textLength) * textHeight) / lineHeight,
  );
  return {
    top: lineIndex * lineHeight,
    height: Math.min(2 * lineHeight, textHeight - lineIndex * lineHeight),
  };
}

/** Scrolls the list to keep the spoken word in view, and yields while the user scrolls. */
export function createWordFollower({ listRef, playback, isMotionReduced }) {
  /** Mounted passages, each with `{elementRef, linesRef, lineHeight}`. */
  const passageViews = new Map();
  const viewport = { offset: 0, height: 0 };
  let rows = [];
  let lastRequestedScrollAtMs = -Infinity;
  let lastUserScrollAtMs = -Infinity;
  let lastGestureAtMs = -Infinity;
  let isZoomPending = false;

  function scrollToOffset(offset, animated) {
    lastRequestedScrollAtMs = Date.now();
    listRef.current?.scrollToOffset({ offset, animated });
  }

  function revealLine(lineTop, lineHeight) {
    const isAbove = lineTop < viewport.offset;
    const isTooLow =
      lineTop + lineHeight >
      viewport.offset + viewport.height * LOWEST_LINE_POSITION;
    const offset = Math.max(
      0,
      lineTop - viewport.height * TARGET_LINE_POSITION,
    );
    if (viewport.height > 0 && (isAbove || isTooLow)) {
      const isNearby = Math.abs(offset - viewport.offset) < viewport.height;
      scrollToOffset(offset, isNearby && !isMotionReduced);
    }
  }

  function revealSpokenWord() {
    const state = playback.getState();
    const holdsUtterance = passage =>
      passage.utterances.includes(state.utterance);
    const rowIndex = rows.findIndex(row => row.passages.some(holdsUtterance));
    if (rowIndex === -1 || !listRef.current) {
      return;
    }
    const passage = rows[rowIndex].passages.find(holdsUtterance);
    const view = passageViews.get(passage);
    if (!view) {
      // The row is not mounted. Scrolling near it mounts it, and the next word finds its line.
      lastRequestedScrollAtMs = Date.now();
      listRef.current.scrollToIndex({ index: rowIndex, animated: false });
      return;
    }
    const contentElement = listRef.current
      .getNativeScrollRef()
      .getInnerViewRef();
    view.elementRef.current?.measureLayout(
      contentElement,
      (left, textTop, width, textHeight) => {
        const line = findLineBounds({
          lines: view.linesRef.current,
          charIndex: state.utterance.start + getHighlightRange(state).start,
          textLength: passage.text.length,
          textHeight,
          lineHeight: view.lineHeight,
        });
        revealLine(textTop + line.top, line.height);
      },
    );
  }

  /** Follows the playback through `newRows`. Returns a function that stops following. */
  function followRows(newRows) {
    rows = newRows;
    return playback.subscribe(({ status }) => {
      if (
        status === 'playing' &&
        Date.now() - lastUserScrollAtMs >= USER_SCROLL_YIELD_MS
      ) {
        revealSpokenWord();
      }
    });
  }

  function registerPassage(passage, view) {
    passageViews.set(passage, view);
    return () => {
      passageViews.delete(passage);
    };
  }

  function recordGesture() {
    lastGestureAtMs = Date.now();
  }

  function handleDrag() {
    recordGesture();
    lastUserScrollAtMs = Date.now();
  }

  const listHandlers = {
    onLayout({ nativeEvent }) {
      viewport.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewport.offset = nativeEvent.contentOffset.y;
      // A screen reader scrolls without dragging.
      if (Date.now() - lastRequestedScrollAtMs > SCROLL_ANIMATION_MS) {
        lastUserScrollAtMs = Date.now();
      }
    },
    onScrollBeginDrag: handleDrag,
    onScrollEndDrag: handleDrag,
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      scrollToOffset(index * averageItemLength, false),
    onContentSizeChange() {
      if (isZoomPending) {
        isZoomPending = false;
        revealSpokenWord();
      }
    },
  };

  return {
    followRows,
    isGestureRecent: () => Date.now() - lastGestureAtMs < PRESS_GUARD_MS,
    listHandlers,
    recordGesture,
    /** Keeps the spoken word in view through the layout that follows a change of text size. */
    recordZoom() {
      isZoomPending = true;
      lastRequestedScrollAtMs = Date.now();
    },
    registerPassage,
  };
}
