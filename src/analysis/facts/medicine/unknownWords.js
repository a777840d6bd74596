import { hasAnyTag, hasTag, isUnknownWord } from '../parsing/terms';
import { SCHEDULE_TAGS } from './doseTags';

const MAX_PURPOSE_WORD_COUNT = 4;
const PRODUCT_TAGS = ['measure', 'form'];

/** Returns the index at which the instruction starts, after any "Name 500 mg" or "Name:". */
function findInstructionStart(terms) {
  const firstIndex = Math.max(
    0,
    terms.findIndex(term =>
      hasAnyTag(term, ['verb', 'dose', ...SCHEDULE_TAGS]),
    ),
  );
  const hasHeading =
    terms.slice(0, firstIndex).some(term => hasAnyTag(term, PRODUCT_TAGS)) ||
    terms.slice(1, firstIndex + 1).some(term => term.gap.includes(':'));
  return hasHeading ? firstIndex : 0;
}

/** Matches the last words of "for nerve pain". */
function isPurpose(terms, index) {
  const introducer = terms
    .slice(Math.max(0, index - MAX_PURPOSE_WORD_COUNT), index)
    .filter(
      term => !isUnknownWord(term) && !hasAnyTag(term, ['article', 'neutral']),
    )
    .pop();
  return hasTag(introducer, 'purpose');
}

/** Matches the name in "one Senna tablet" and "1 tablet of Senna". */
export function isProductName(terms, index) {
  return (
    hasAnyTag(terms[index + 1], PRODUCT_TAGS) ||
    (hasTag(terms[index - 1], 'of') &&
      hasAnyTag(terms[index - 2], ['dose', 'measure']))
  );
}

/** Counts the words of an instruction that no lexicon lists and that could therefore qualify it. */
export function countUnexplainedWords(terms) {
  const startIndex = findInstructionStart(terms);
  return terms.filter(
    (term, index) =>
      index >= startIndex &&
      isUnknownWord(term) &&
      !isPurpose(terms, index) &&
      !isProductName(terms, index),
  ).length;
}
