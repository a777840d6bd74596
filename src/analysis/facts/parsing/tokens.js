import { getLast, groupRuns } from '../../collections';
import { foldDigits } from '../../foldText';
import { foldPhrase, getSentenceRules } from '../../lexicons/index';

/**
 * A word, a run of digits or a symbol, or several of them merged into a phrase or a value.
 *
 * @typedef {object} Term
 * @property {string} text Folded, without spaces or punctuation.
 * @property {import('../../lexicons/index').Tags} tags Empty for a word that no lexicon lists.
 * @property {string} gap The spaces and punctuation before the term.
 * @property {boolean} startsSentence
 * @property {number} start Offset in the page's source.
 * @property {number} end
 */

// Latin, mu, Urdu and Indic letters. `\p{L}` is several times slower on Hermes.
const LETTERS = '[A-Za-zµμÀ-ÖØ-öø-ž\u0620-\u06d3\u0900-\u0963\u0971-\u0cff]+';
// A lone zero after a letter is a misrecognised O.
const WORD = `${LETTERS}(?:0${LETTERS})*(?:0(?![.,/-]?\\d))?`;
const TOKEN = new RegExp(`${WORD}|\\d+|[$€£₹¥%#&½¼¾]`, 'g');
const PLAIN_WORD = /^[A-Za-z]+$/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const IRREGULAR_SPACES = /\s{2,}|[^\S ]/g;
const SPECIAL_HYPHENS = /[\u2010-\u2013\u2212]/g;
const LETTER_O_BY_DIGIT = /\d[.,]?o|o[.,]?\d/i;
const DIGITS_AND_LETTER_O = /\b[\do][\do.,]*\b|\d[\do]*(?=m[gl]\b)/gi;
const MAX_NUMBER_LENGTH = 40;
const SENTENCE_END = /[!?।]/;
const QUESTION_END = /^[ )!]?\?/;
const CLAUSE_SEPARATOR = /[,;:(—]| - /;
const SINGLE_PERIOD = /^\)?\.\s[^.:]*$/;
const FRACTIONS = { '½': 0.5, '¼': 0.25, '¾': 0.75 };

export const CLAUSE_BREAK = /[,;]/;
export const NO_TAGS = Object.freeze({});

/** Removes the differences between texts that look the same in print. */
export function normalizeCharacters(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(IRREGULAR_SPACES, ' ');
}

/** Gives numbers ASCII digits and hyphens, and 0 for the letter O. Keeps every offset. */
export function normalizeNumbers(text) {
  const result = foldDigits(text).replace(SPECIAL_HYPHENS, '-');
  return result
    .split(' ')
    .map(word =>
      word.length <= MAX_NUMBER_LENGTH && LETTER_O_BY_DIGIT.test(word)
        ? word.replace(DIGITS_AND_LETTER_O, run => run.replace(/o/gi, '0'))
        : word,
    )
    .join(' ');
}

export function startsInLowerCase(text) {
  return text[0] !== text[0].toUpperCase();
}

/** Whether a question mark follows the term that ends at `offset`. */
export function isQuestionEnd(source, offset) {
  return QUESTION_END.test(source.slice(offset, offset + 2));
}

/** Splits `terms` at commas, colons, brackets and dashes. */
export function splitClauses(terms) {
  return groupRuns(terms, (_, term) => !CLAUSE_SEPARATOR.test(term.gap));
}

function isAbbreviation(token, rules) {
  const abbreviation = `${token.text}.`;
  return (
    (token.text.length === 1 && startsInLowerCase(token.text)) ||
    rules.abbreviations.has(abbreviation) ||
    rules.trailingAbbreviations.has(abbreviation) ||
    rules.numberAbbreviations.has(abbreviation)
  );
}

function readToken(printed) {
  if (printed[0] >= '0' && printed[0] <= '9') {
    return { text: printed, tags: { number: Number(printed), digits: true } };
  }
  if (PLAIN_WORD.test(printed)) {
    return { text: printed.toLowerCase(), tags: NO_TAGS };
  }
  return {
    text: foldPhrase(printed.replaceAll('0', 'o')),
    tags: printed in FRACTIONS ? { number: FRACTIONS[printed] } : NO_TAGS,
  };
}

/** @returns {Term[]} One term for each word, run of digits and symbol in `source`. */
export function splitTokens(source, lang) {
  const rules = getSentenceRules(lang);
  const tokens = [];
  for (const match of source.matchAll(TOKEN)) {
    const printed = match[0];
    const previous = getLast(tokens);
    const gap = source.slice(previous?.end ?? 0, match.index);
    const startsSentence =
      previous === undefined ||
      (gap !== ' ' &&
        (SENTENCE_END.test(gap) ||
          (SINGLE_PERIOD.test(gap) &&
            !startsInLowerCase(printed) &&
            !isAbbreviation(previous, rules))));
    const { text, tags } = readToken(printed);
    const end = match.index + printed.length;
    tokens.push({ text, tags, gap, startsSentence, start: match.index, end });
  }
  return tokens;
}
