import { wrapWords } from './wrapWords';

/** The size of every fake photo, in pixels. */
export const IMAGE_SIZE = { width: 1536, height: 2048 };

const MARGIN = 200;
const CHARACTER_WIDTH = 18;
const LINE_HEIGHT = 36;
const LINE_PITCH = 48;
const MAX_LINE_LENGTH = 60;

/** An upright `TextLine`. A null `confidence` is omitted, as on iOS. */
export function createTextLine(text, frame, confidence) {
  const { left, top, width, height } = frame;
  return {
    text,
    frame,
    cornerPoints: [
      { x: left, y: top },
      { x: left + width, y: top },
      { x: left + width, y: top + height },
      { x: left, y: top + height },
    ],
    ...(confidence === null ? {} : { confidence }),
  };
}

/**
 * Lays out one column of `TextBlock`s, a blank line apart, shrunk if needed to fit the margins.
 *
 * @param {(string | string[])[]} paragraphs One per block: a string, which is wrapped at
 *   `MAX_LINE_LENGTH` characters, or the block's exact lines.
 * @param {{confidence?: number | null}} options Null omits confidence, as on iOS.
 */
export function createTextBlocks(paragraphs, { confidence = 0.95 } = {}) {
  const lineGroups = paragraphs.map(paragraph =>
    Array.isArray(paragraph)
      ? paragraph
      : wrapWords(paragraph, line => line.length <= MAX_LINE_LENGTH),
  );
  const lineLengths = lineGroups.flat().map(text => text.length);
  const contentWidth = Math.max(0, ...lineLengths) * CHARACTER_WIDTH;
  const contentHeight = (lineLengths.length + lineGroups.length) * LINE_PITCH;
  const scale = Math.min(
    1,
    (IMAGE_SIZE.width - 2 * MARGIN) / contentWidth,
    (IMAGE_SIZE.height - 2 * MARGIN) / contentHeight,
  );

  let firstRowIndex = 0;
  return lineGroups.map(texts => {
    const lines = texts.map((text, index) => {
      const frame = {
        left: MARGIN,
        top: MARGIN + (firstRowIndex + index) * LINE_PITCH * scale,
        width: text.length * CHARACTER_WIDTH * scale,
        height: LINE_HEIGHT * scale,
      };
      return createTextLine(text, frame, confidence);
    });
    firstRowIndex += texts.length + 1;
    return { lines };
  });
}
