const PARAGRAPH_SEPARATOR = /\n\s*\n/;

// Combining marks, joiners and emoji skin tones belong to the preceding character.
const CONTINUATION_AT_START = /^[\p{M}\u200C\u200D\u{1F3FB}-\u{1F3FF}]/u;
// A high surrogate, a zero-width joiner or an Indic virama binds the following code unit.
const CONNECTOR = /[\uD800-\uDBFF\u200D\u094D\u09CD\u0ACD\u0C4D\u0CCD]/;
const MAX_CHARACTER_LENGTH = 16;
const HIGH_SURROGATE_AT_END = /[\uD800-\uDBFF]$/;

const NUMBER_AT_START = /^[.,:/\s-]?\p{N}/u;
const NUMBER_AT_END = /\p{N}[\p{N}.,:/\s-]{0,30}$/u;

export function splitParagraphs(text) {
  return text
    .split(PARAGRAPH_SEPARATOR)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

function isInsideCharacter(text, index) {
  return (
    CONNECTOR.test(text[index - 1]) ||
    CONTINUATION_AT_START.test(text.slice(index, index + 2))
  );
}

/** Cuts `text` to at most `maxLength` UTF-16 code units without splitting a visible character. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const minLength = Math.max(0, maxLength - MAX_CHARACTER_LENGTH);
  let length = maxLength;
  while (length > minLength && isInsideCharacter(text, length)) {
    length -= 1;
  }
  return text.slice(0, length).replace(HIGH_SURROGATE_AT_END, '');
}

/** Like `truncateText`, but drops a number that the cut would change: "1,240" never ends as "1,2". */
export function truncateOutsideNumber(text, maxLength) {
  const keptText = truncateText(text, maxLength);
  return NUMBER_AT_START.test(text.slice(keptText.length))
    ? keptText.replace(NUMBER_AT_END, '')
    : keptText;
}
