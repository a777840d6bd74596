import { getLast } from './collections';

// Letters, marks, digits, currency signs, percent and degree signs, and the zero-width joiners.
const WORD_CHARACTERS = /[\p{L}\p{M}\p{N}\p{Sc}%°\p{Join_Control}]+/gu;
const DIGIT = /\p{Nd}/u;
const WORD_CONNECTORS = new Set("'’´.-‐‑_@\u00ad");
const DIGIT_CONNECTORS = new Set(',:/٫٬\u00a0\u202f');

function isConnector(text, index) {
  return (
    WORD_CONNECTORS.has(text[index]) ||
    (DIGIT_CONNECTORS.has(text[index]) &&
      DIGIT.test(text[index - 1]) &&
      DIGIT.test(text[index + 1]))
  );
}

/**
 * Finds the ranges to highlight. Punctuation is part of a word only inside it, as in "don't",
 * "10:30" and "1,240.50".
 *
 * @returns {{start: number, end: number}[]} UTF-16 offsets in `text`; `end` is exclusive.
 */
export function splitWords(text) {
  const words = [];
  for (const match of text.matchAll(WORD_CHARACTERS)) {
    const previous = getLast(words);
    const end = match.index + match[0].length;
    if (previous?.end === match.index - 1 && isConnector(text, previous.end)) {
      previous.end = end;
    } else {
      words.push({ start: match.index, end });
    }
  }
  return words;
}
