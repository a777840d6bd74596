import { getLast, groupRuns } from '../../analysis/collections';
import { splitSentences } from '../../analysis/sentences';
import { truncateText } from '../../utils/text';

/** @typedef {{start: number, end: number}} TextRange */

// Tested against a gap with its preceding character. In order of preference: a line break, clause
// punctuation, a space outside a number, any space.
const BREAK_PATTERNS = [/\n/, /^[,;:،]/, /^(?!\p{N})/u, /\s/];

/** Finds the whitespace at which to end a piece. It must reach the second half of `textWindow`. */
function findBreak(textWindow) {
  const gaps = [...textWindow.matchAll(/\S\s+/g)]
    .filter(gap => gap.index + gap[0].length > textWindow.length / 2)
    .reverse();
  for (const pattern of BREAK_PATTERNS) {
    const gap = gaps.find(([gapText]) => pattern.test(gapText));
    if (gap) {
      return gap.index + 1;
    }
  }
  return truncateText(textWindow, textWindow.length - 1).length;
}

function splitLongRange(text, range, maxLength) {
  const pieces = [];
  let { start } = range;
  while (range.end - start > maxLength) {
    const end = start + findBreak(text.slice(start, start + maxLength + 1));
    pieces.push({ start, end });
    start = end + text.slice(end, range.end).search(/\S/);
  }
  return [...pieces, { start, end: range.end }];
}

/** Like `splitSentences`, but splits a sentence longer than `maxLength` into pieces. */
export function splitBoundedSentences(text, lang, maxLength) {
  return splitSentences(text, lang).flatMap(range =>
    splitLongRange(text, range, maxLength),
  );
}

/**
 * Groups the bounded sentences of `text` into chunks of at most `maxLength`.
 *
 * @returns {{text: string, sentences: TextRange[]}[]} Ranges are relative to the chunk's text.
 */
export function splitIntoChunks(text, lang, maxLength) {
  const groups = groupRuns(
    splitBoundedSentences(text, lang, maxLength),
    (group, sentence) => sentence.end - group[0].start <= maxLength,
  );

  return groups.map(sentences => {
    const offset = sentences[0].start;
    return {
      text: text.slice(offset, getLast(sentences).end),
      sentences: sentences.map(({ start, end }) => ({
        start: start - offset,
        end: end - offset,
      })),
    };
  });
}
