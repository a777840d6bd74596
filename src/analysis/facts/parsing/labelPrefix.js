import { getLast } from '../../collections';
import { hasTag, isCommonWord, isUnknownWord } from './terms';
import { splitClauses } from './tokens';

/**
 * Whether `terms`, which end in a keyword, leave its meaning unchanged. A greeting and a proper name
 * do, as in "Hi Jo, your Acme bill is". Any other unknown word may not: "Suppose the total is".
 */
export function hasPlainPrefix(terms, source) {
  const [first, second] = getLast(splitClauses(terms));
  // Any word can start a clause with a capital, so that one is a name only in "Acme Water".
  const hasUnknownStart =
    isUnknownWord(first) && !hasTag(second, 'billSubject');
  return !hasUnknownStart && !terms.some(term => isCommonWord(term, source));
}
