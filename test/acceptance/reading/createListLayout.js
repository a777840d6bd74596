import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { getTextContent, listPassageElements } from './passageElements';

const VIEWPORT = { width: 390, height: 422 };
const TEXT_WIDTH = 340;
const CHARACTER_WIDTH_IN_EM = 0.55;
const HEADER_HEIGHT = 100;
const ANDROID_PIXEL_DENSITY = 2.625;
const FRAME_DURATION_MS = 16;

/**
 * The `lines` of an `onTextLayout` event. Both platforms keep a line's trailing space or line break
 * in its `text`, and Android rounds the line height up to whole pixels.
 */
function createLines(element, platform) {
  const { fontSize, lineHeight } = StyleSheet.flatten(element.props.style);
  const characterWidth = fontSize * CHARACTER_WIDTH_IN_EM;
  const maxLength = Math.floor(TEXT_WIDTH / characterWidth);
  const linePattern = new RegExp(
    `.{1,${maxLength}}(\\s|$)|.{${maxLength}}`,
    'g',
  );
  const height =
    platform === 'android'
      ? Math.ceil(lineHeight * ANDROID_PIXEL_DENSITY) / ANDROID_PIXEL_DENSITY
      : lineHeight;

  return getTextContent(element)
    .match(linePattern)
    .map((text, index) => ({
      text,
      x: 0,
      y: index * height,
      width: text.trimEnd().length * characterWidth,
      height,
      ascender: 0.75 * height,
      descender: 0.25 * height,
      capHeight: 0.67 * fontSize,
      xHeight: 0.5 * fontSize,
    }));
}

/**
 * Stands in for the native layout and scrolling of Reading's list. Passages are stacked in the order
 * in which they first mount, so their texts must differ.
 *
 * @param {'android' | 'ios' | null} platform Null sends no `onTextLayout` event.
 */
export function createListLayout(platform) {
  const list = screen.getByTestId('reading-list');
  const boxesByText = new Map();
  const boxesByInstance = new Map();
  let contentHeight = HEADER_HEIGHT;
  let scrollOffset = 0;
  let scrollEventCount = 0;

  function measurePassage(element) {
    const text = getTextContent(element);
    if (!boxesByText.has(text)) {
      const lines = createLines(element, platform);
      const height = lines.length * lines[0].height;
      boxesByText.set(text, { top: contentHeight, height, lines });
      contentHeight += height;
    }
    return boxesByText.get(text);
  }

  function layOutPassage(element) {
    const { top, height, lines } = measurePassage(element);
    boxesByInstance.set(element.parent.instance, { top, height });
    // The event bubbles to the list's cell.
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { x: 0, y: top, width: TEXT_WIDTH, height } },
    });
    if (platform) {
      fireEvent(element, 'textLayout', { nativeEvent: { lines } });
    }
  }

  function layOutNewPassages() {
    const newElements = listPassageElements().filter(
      element => !boxesByInstance.has(element.parent.instance),
    );
    if (newElements.length > 0) {
      newElements.forEach(layOutPassage);
      fireEvent(list, 'contentSizeChange', VIEWPORT.width, contentHeight);
    }
  }

  function emitScrollEvent(eventName, offset) {
    scrollOffset = offset;
    scrollEventCount += 1;
    fireEvent(list, eventName, {
      // The list logs a performance warning for events that are far apart.
      timeStamp: scrollEventCount * FRAME_DURATION_MS,
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: VIEWPORT.width, height: contentHeight },
        layoutMeasurement: VIEWPORT,
      },
    });
  }

  /** Whether the whole line that holds `word` is inside the viewport. `word` must occur once. */
  function isWordVisible(word) {
    const holdsWord = line => line.text.split(/[\s.]/).includes(word);
    const box = [...boxesByText.values()].find(({ lines }) =>
      lines.some(holdsWord),
    );
    const { y, height } = box.lines.find(holdsWord);
    const visibleTop = box.top + y - scrollOffset;
    return visibleTop >= 0 && visibleTop + height <= VIEWPORT.height;
  }

  // React Native's Jest preset defines both methods as mocks that do nothing.
  Text.prototype.measureLayout.mockImplementation(function (
    _,
    onSuccess,
    onFail,
  ) {
    const box = boxesByInstance.get(this);
    if (box) {
      onSuccess(0, box.top, TEXT_WIDTH, box.height);
    } else {
      // Nested text has no layout on a phone.
      onFail?.();
    }
  });
  ScrollView.prototype.scrollTo.mockImplementation(({ y }) =>
    emitScrollEvent('scroll', y),
  );
  fireEvent(list, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...VIEWPORT } },
  });
  layOutNewPassages();

  return {
    getScrollOffset: () => scrollOffset,
    isWordVisible,
    layOutNewPassages,
    /** Measures every passage again, as after a change of text size. */
    layOutAllPassages() {
      boxesByText.clear();
      boxesByInstance.clear();
      contentHeight = HEADER_HEIGHT;
      layOutNewPassages();
    },
    /** Sends each of `eventNames` at `offset`. */
    scrollAsUser: (eventNames, offset) =>
      eventNames.forEach(eventName => emitScrollEvent(eventName, offset)),
  };
}
