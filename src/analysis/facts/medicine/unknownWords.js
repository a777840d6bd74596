/**
 * A word that no lexicon lists may turn directions into a report, an example or an exception. It is
 * harmless only in a position that the grammar explains: a heading, a product, a purpose or a
 * complement of the verb.
 */
import { getLast } from '../../collections';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isCommonWord,
  isUnknownWord,
} from '../parsing/terms';
import { splitClauses } from '../parsing/tokens';
import { DETAIL_TAGS, SCHEDULE_TAGS } from './doseTags';

const MAX_PHRASE_WORD_COUNT = 4;
const PRODUCT_TAGS = ['measure', 'form'];
const INSTRUCTION_TAGS = ['verb', 'dose', ...SCHEDULE_TAGS, ...DETAIL_TAGS];

function findInstructionIndex(terms) {
  return Math.max(
    0,
    terms.findIndex(term => hasAnyTag(term, INSTRUCTION_TAGS)),
  );
}

/** Matches "Senna 7.5 mg", "How to use:" and the name in "Mum, take", but not "She took 500 mg". */
function hasHeading(terms, source) {
  const index = findInstructionIndex(terms);
  const prefix = terms.slice(0, index);
  const productIndex = prefix.findIndex(term => hasAnyTag(term, PRODUCT_TAGS));
  const isName = words =>
    !words.slice(1).some(term => isCommonWord(term, source));
  if (terms.slice(1, index + 1).some(term => term.gap.includes(':'))) {
    return isName(prefix) || includesTag(terms, 'verb', 'dose', 'measure');
  }
  if (productIndex !== -1) {
    // After an article, the product is the object of a sentence: "Clean the inhaler".
    const isObject = hasTag(prefix[productIndex - 1], 'article');
    return (
      (!isObject && isName(prefix.slice(0, productIndex))) ||
      hasAnyTag(terms[index], ['verb', 'dose'])
    );
  }
  return index === 1 && hasTag(terms[1], 'verb') && terms[1].gap.includes(',');
}

/** Returns the "for" of "for nerve pain" or the "to" of "to the lower back". */
function findIntroducer(terms, index) {
  const phrase = terms.slice(
    Math.max(0, index - MAX_PHRASE_WORD_COUNT),
    index + 1,
  );
  return getLast(splitClauses(phrase))
    .filter(
      term =>
        !isUnknownWord(term) &&
        !hasAnyTag(term, ['article', 'neutral', 'symptom', 'of']),
    )
    .pop();
}

/** Matches "for nerve pain" and "दर्द के लिए". */
function isPurpose(terms, index) {
  return (
    hasTag(findIntroducer(terms, index), 'purpose') ||
    (hasTag(terms[index], 'symptom') && hasTag(terms[index + 1], 'forSuffix'))
  );
}

/** Matches "on the elbow", "घाव पर", "with tea", "1 gummy" and "apply emollient twice daily". */
function isComplement(terms, index) {
  const next = terms[index + 1];
  const isObject =
    isUnknownWord(terms[index]) &&
    hasTag(terms[index - 1], 'verb') &&
    hasAnyTag(next, ['frequency', 'dose', 'preposition']);
  return (
    isObject ||
    hasAnyTag(findIntroducer(terms, index), [
      'preposition',
      'with',
      'number',
    ]) ||
    hasTag(next, 'postposition')
  );
}

/** Matches the name in "one Senna tablet" and "1 tablet of Senna". */
export function isProductName(terms, index) {
  return (
    hasAnyTag(terms[index + 1], PRODUCT_TAGS) ||
    (hasTag(terms[index - 1], 'of') &&
      hasAnyTag(terms[index - 2], ['dose', 'measure']))
  );
}

/** Returns the first unknown word of a statement that the grammar does not explain, if any. */
export function findUnexplainedWord(terms, source) {
  const instructionIndex = findInstructionIndex(terms);
  const startIndex = hasHeading(terms, source) ? instructionIndex : 0;
  // Beside a time of day alone, the same form can name one occasion: "at night on arrival".
  const allowsComplement = includesTag(terms, 'frequency');
  return terms.find(
    (term, index) =>
      index >= startIndex &&
      (isUnknownWord(term) || hasTag(term, 'symptom')) &&
      !isPurpose(terms, index) &&
      !(index > instructionIndex && isProductName(terms, index)) &&
      !(allowsComplement && isComplement(terms, index)),
  );
}

/** Matches "She used to take …". The unknown words of a condition, as in "If dizzy", are no subject. */
export function hasUnknownSubject({ terms, unexplainedWord }) {
  const prefix = terms.slice(0, findInstructionIndex(terms));
  return prefix.includes(unexplainedWord) && !includesTag(prefix, 'condition');
}
