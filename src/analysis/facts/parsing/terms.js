import { getLast } from '../../collections';
import { NO_TAGS, startsInLowerCase } from './tokens';

const MAX_PHRASE_LENGTH = 40;
const MAX_PHRASE_TOKEN_COUNT = 9;
const CURRENCY_CODE_LENGTH = 3;
const PHRASE_BREAK = /[,;!?।]/;

/** Whether `term`, which may be undefined, has the tag. */
export function hasTag(term, tag) {
  return term !== undefined && term.tags[tag] !== undefined;
}

export function hasAnyTag(term, tags) {
  return (
    term !== undefined &&
    term.tags !== NO_TAGS &&
    tags.some(tag => term.tags[tag] !== undefined)
  );
}

export function filterByTag(terms, ...tags) {
  return terms.filter(term => hasAnyTag(term, tags));
}

export function includesTag(terms, ...tags) {
  return terms.some(term => hasAnyTag(term, tags));
}

/** Whether `term` is a word that no lexicon lists. A stray single character is not a word. */
export function isUnknownWord(term) {
  return term?.tags === NO_TAGS && term.text.length > 1;
}

/** Whether `term` is an unknown word that is printed in lower case, and so is not a name. */
export function isCommonWord(term, source) {
  return isUnknownWord(term) && startsInLowerCase(source[term.start]);
}

/** Returns the value that all of `values` share, or null if they differ or there is none. */
export function getUniqueValue(values) {
  return new Set(values).size === 1 ? values[0] : null;
}

/**
 * Replaces each run of terms that `matchRun` recognises with one term, from left to right.
 *
 * @param {(terms: Term[], index: number) => ?{length: number, tags: object}} matchRun
 */
export function mergeTerms(terms, matchRun) {
  const mergedTerms = [];
  let index = 0;
  while (index < terms.length) {
    const match = matchRun(terms, index);
    if (match) {
      const run = terms.slice(index, index + match.length);
      const { gap, startsSentence, start } = run[0];
      const { end } = getLast(run);
      const text = run.map(term => term.text).join('');
      mergedTerms.push({
        text,
        tags: match.tags,
        gap,
        startsSentence,
        start,
        end,
      });
    } else {
      mergedTerms.push(terms[index]);
    }
    index += match ? match.length : 1;
  }
  return mergedTerms;
}

function continuesPhrase({ gap }) {
  return gap === ' ' || !PHRASE_BREAK.test(gap);
}

function matchLongestPhrase(tokens, index, dictionaries) {
  let match = null;
  let phrase = '';
  for (let length = 1; length <= MAX_PHRASE_TOKEN_COUNT; length++) {
    const token = tokens[index + length - 1];
    if (
      !token ||
      phrase.length > MAX_PHRASE_LENGTH ||
      (length > 1 && !continuesPhrase(token))
    ) {
      break;
    }
    phrase += token.text;
    const tags = findTags(phrase, dictionaries);
    // "Pay us $5" has no US$, and "Invoice no K100" has no NOK.
    const isSplitCode =
      tags?.currency &&
      length > 1 &&
      phrase.length <= CURRENCY_CODE_LENGTH &&
      token.gap.includes(' ');
    if (tags && !isSplitCode) {
      match = { length, tags };
    }
  }
  return match;
}

export function findTags(phrase, dictionaries) {
  return dictionaries.find(dictionary => dictionary.has(phrase))?.get(phrase);
}

/** Merges and tags the phrases in `tokens`. The longest phrase wins, then the first dictionary. */
export function tagPhrases(tokens, dictionaries) {
  return mergeTerms(tokens, (_, index) =>
    matchLongestPhrase(tokens, index, dictionaries),
  );
}
