import { DEFAULT_LANG } from '../../../constants/languages';
import { MIN_RECOGNITION_CONFIDENCE } from '../../../constants/limits';
import { getDictionaries } from '../../lexicons/index';
import { matchAmount } from './amounts';
import { detectDateOrder } from './dateOrder';
import { matchDate } from './dates';
import { mergeTerms, tagPhrases } from './terms';
import { normalizeCharacters, normalizeNumbers, splitTokens } from './tokens';

/**
 * @typedef {object} Page
 * @property {string} printed The lines in reading order, joined by line breaks.
 * @property {string} source `printed` after `normalizeNumbers`, with the same offsets.
 * @property {Line[]} lines In reading order.
 * @property {Line[][]} rows Top to bottom, each left to right.
 * @property {Term[]} tokens
 * @property {Term[]} terms `tokens` with labels, dates and amounts merged and tagged.
 * @property {string} lang
 * @property {string[]} langs The languages whose keywords apply, in order of precedence.
 * @property {?string} region
 * @property {'dayFirst' | 'monthFirst' | 'mixed'} dateOrder
 *
 * @typedef {object} Line
 * @property {{left: number, top: number, right: number, bottom: number}} box
 * @property {boolean} isReliable False if the line is cut off or was recognised with low confidence.
 * @property {number} start Offset in the page's source.
 * @property {number} end
 * @property {Term[]} phrases The line's terms before dates and amounts are merged.
 * @property {Term[]} terms
 */

const LEXICON_SECTIONS = ['calendar', 'money', 'bill', 'medicine'];

function isReliableLine({ confidence, cutOffEdges }) {
  const isBlurred =
    Number.isFinite(confidence) && confidence < MIN_RECOGNITION_CONFIDENCE;
  return !isBlurred && cutOffEdges.length === 0;
}

/** Returns the range and the tokens of each of `texts`, which were tokenised as one source. */
function splitByLine(texts, tokens) {
  let end = -1;
  let tokenIndex = 0;
  return texts.map(text => {
    const start = end + 1;
    const firstIndex = tokenIndex;
    end = start + text.length;
    while (tokenIndex < tokens.length && tokens[tokenIndex].start < end) {
      tokenIndex += 1;
    }
    return { start, end, lineTokens: tokens.slice(firstIndex, tokenIndex) };
  });
}

/**
 * @param {{lines: object[], rows: object[][]}} layout From `layoutPage` or `layoutText`.
 * @returns {Page}
 */
export function parsePage(layout, { lang, readLang = lang, region = null }) {
  const langs = [...new Set([lang, readLang, DEFAULT_LANG])];
  const dictionaries = getDictionaries(langs, LEXICON_SECTIONS);
  const texts = layout.lines.map(line => normalizeCharacters(line.text));
  const printed = texts.join('\n');
  const source = texts.map(normalizeNumbers).join('\n');
  const tokens = splitTokens(source, lang);

  const lines = splitByLine(texts, tokens).map(
    ({ start, end, lineTokens }, lineIndex) => {
      const box = layout.lines[lineIndex];
      const phrases = tagPhrases(lineTokens, dictionaries);
      const terms = mergeTerms(mergeTerms(phrases, matchDate), (run, index) =>
        matchAmount(run, index, source),
      );
      return {
        box,
        isReliable: isReliableLine(box),
        start,
        end,
        phrases,
        terms,
      };
    },
  );
  const linesByBox = new Map(lines.map(line => [line.box, line]));
  const rows = layout.rows.map(row => row.map(box => linesByBox.get(box)));
  const terms = lines.flatMap(line => line.terms);
  const dateOrder = detectDateOrder({ source, terms, lang, region });
  return {
    printed,
    source,
    lines,
    rows,
    tokens,
    terms,
    lang,
    langs,
    region,
    dateOrder,
  };
}
