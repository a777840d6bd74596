import { createRef } from 'react';
import { getHighlightRange } from '../../services/reading/passages';
import { createObservable } from '../../utils/observable';
import { measureSpokenLine } from './measureSpokenLine';

const MIN_PINNED_ROW_COUNT = 10;
const USER_SCROLL_YIELD_MS = 4000;
// Scroll events within this time of a requested scroll are its animation, not the user.
const SCROLL_ANIMATION_MS = 1000;
// Lifting a finger after a drag or a pinch is not a press.
const PRESS_GUARD_MS = 300;
// Fractions of the viewport's height. A line below the lowest position is scrolled to the target.
const LOWEST_LINE_POSITION = 0.85;
const TARGET_LINE_POSITION = 0.2;

/** Scrolls the list to keep the spoken word in view, and yields while the user scrolls. */
export function createWordFollower({ playback, isMotionReduced }) {
  const listRef = createRef();
  // The list keeps its first `rowCount` rows mounted wherever it is scrolled.
  const pinnedRows = createObservable({ rowCount: MIN_PINNED_ROW_COUNT });
  /** @type {Map<Passage, PassageView>} */
  const passageViews = new Map();
  const viewport = { offset: 0, height: 0 };
  let rows = [];
  let lastRequestedScrollAtMs = -Infinity;
  let lastUserScrollAtMs = -Infinity;
  let lastGestureAtMs = -Infinity;
  // Set from a zoom or a rotation until the user scrolls: the list lays out in several passes.
  let isAnchoredToWord = false;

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
      lastRequestedScrollAtMs = Date.now();
      listRef.current?.scrollToOffset({
        offset,
        animated: isNearby && !isMotionReduced,
      });
    }
  }

  function findSpokenPassage() {
    const { utterance } = playback.getState();
    const holdsUtterance = passage => passage.utterances.includes(utterance);
    const rowIndex = rows.findIndex(row => row.passages.some(holdsUtterance));
    return {
      rowIndex,
      view: passageViews.get(rows[rowIndex]?.passages.find(holdsUtterance)),
    };
  }

  // The list's cached row offsets are stale after a zoom, so it cannot scroll to an unmounted row.
  function pinSpokenRow() {
    const { rowIndex } = findSpokenPassage();
    pinnedRows.setState({
      rowCount: Math.max(MIN_PINNED_ROW_COUNT, rowIndex + 1),
    });
  }

  function revealSpokenWord() {
    const { rowIndex, view } = findSpokenPassage();
    if (rowIndex === -1 || !listRef.current) {
      return;
    }
    if (!view) {
      // Once mounted, the row calls `followWord` itself.
      pinSpokenRow();
      return;
    }
    const state = playback.getState();
    const charIndex = state.utterance.start + getHighlightRange(state).start;
    const contentElement = listRef.current
      .getNativeScrollRef()
      .getInnerViewRef();
    measureSpokenLine({ view, charIndex, contentElement }, revealLine);
  }

  /** A mounted passage calls this after it has rendered a new word. */
  function followWord() {
    const isYielding = Date.now() - lastUserScrollAtMs < USER_SCROLL_YIELD_MS;
    if (
      isAnchoredToWord ||
      (playback.getState().status === 'playing' && !isYielding)
    ) {
      revealSpokenWord();
    }
  }

  /** Follows the playback into those of `newRows` that are not mounted. Returns an unsubscriber. */
  function followRows(newRows) {
    rows = newRows;
    stopYielding();
    return playback.subscribe(() => {
      if (!findSpokenPassage().view) {
        followWord();
      }
    });
  }

  function stopYielding() {
    lastUserScrollAtMs = -Infinity;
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

  /** Keeps the spoken word in view, also while paused, through the layout that follows. */
  function anchorToWord() {
    isAnchoredToWord = true;
    pinSpokenRow();
    lastRequestedScrollAtMs = Date.now();
    stopYielding();
  }

  function recordUserScroll() {
    isAnchoredToWord = false;
    lastUserScrollAtMs = Date.now();
  }

  function handleDrag() {
    recordGesture();
    recordUserScroll();
  }

  const listHandlers = {
    onLayout({ nativeEvent }) {
      viewport.height = nativeEvent.layout.height;
      anchorToWord();
      revealSpokenWord();
    },
    onScroll({ nativeEvent }) {
      viewport.offset = nativeEvent.contentOffset.y;
      // A screen reader scrolls without dragging.
      if (Date.now() - lastRequestedScrollAtMs > SCROLL_ANIMATION_MS) {
        recordUserScroll();
      }
    },
    onScrollBeginDrag: handleDrag,
    onScrollEndDrag: handleDrag,
    onContentSizeChange() {
      if (isAnchoredToWord) {
        revealSpokenWord();
      }
    },
  };

  return {
    anchorToWord,
    followRows,
    followWord,
    isGestureRecent: () => Date.now() - lastGestureAtMs < PRESS_GUARD_MS,
    listHandlers,
    listRef,
    pinnedRows,
    recordGesture,
    registerPassage,
    stopYielding,
  };
}
