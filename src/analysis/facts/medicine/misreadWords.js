import { isUnknownWord } from '../parsing/terms';
import { IRREGULAR_TAGS } from './doseTags';

const RESTRICTING_TAGS = [...IRREGULAR_TAGS, 'condition', 'maximum'];
// Shorter words collide: "cod" looks like "eod", every other day.
const MIN_WORD_LENGTH = 4;

/** Gives the letters that a recogniser confuses one form. */
function foldSimilarLetters(text) {
  return text
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w')
    .replace(/[fit]/g, 'l')
    .replace(/[co]/g, 'e')
    .replaceAll('y', 'v');
}

const restrictionsByDictionary = new Map();

function getRestrictions(dictionary) {
  if (!restrictionsByDictionary.has(dictionary)) {
    const phrases = [...dictionary.keys()].filter(phrase =>
      RESTRICTING_TAGS.some(tag => tag in dictionary.get(phrase)),
    );
    restrictionsByDictionary.set(
      dictionary,
      new Set(phrases.map(foldSimilarLetters)),
    );
  }
  return restrictionsByDictionary.get(dictionary);
}

/**
 * Matches an unknown word that looks like a restriction, such as "weekiy" or "requlred". Confidence
 * does not always reveal one, and iOS reports none. A match can only omit facts.
 */
export function matchMisreadRestriction(term, dictionaries) {
  if (!isUnknownWord(term) || term.text.length < MIN_WORD_LENGTH) {
    return null;
  }
  const word = foldSimilarLetters(term.text);
  return dictionaries.some(dictionary => getRestrictions(dictionary).has(word))
    ? { length: 1, tags: { irregular: true } }
    : null;
}
