import { getLast, groupRuns } from '../../collections';
import { filterByTag, hasAnyTag, hasTag, includesTag } from '../parsing/terms';
import { CLAUSE_BREAK, startsInLowerCase } from '../parsing/tokens';
import { MAX_UNITS_PER_DOSE, MIN_PACK_SIZE } from './doseGrammar';
import { DETAIL_TAGS, IRREGULAR_TAGS, SCHEDULE_TAGS } from './doseTags';
import { parseDoseTerms } from './doseTerms';
import { assignRoles } from './statementRoles';
import { findUnexplainedWord } from './unknownWords';

/**
 * A sentence, or a line that stands alone.
 *
 * @typedef {object} Statement
 * @property {Term[]} terms
 * @property {'instruction' | 'restriction' | 'prohibition' | 'cancellation' | 'other'} role An
 *   instruction says how to take the medicine. A restriction makes that conditional, irregular or
 *   a limit. A prohibition negates a meal or a duration, and a cancellation the dose itself.
 * @property {Term} [unexplainedWord] The first unknown word that could change its meaning.
 */

const LINKING_TAGS = [
  'and',
  'or',
  'then',
  'for',
  'with',
  'before',
  'after',
  'qualifier',
  'dateBound',
  'preposition',
];
const UNFINISHED_TAGS = [
  ...LINKING_TAGS,
  'article',
  'negation',
  'condition',
  'maximum',
  'stop',
];
const CONTINUATION_TAGS = [
  ...SCHEDULE_TAGS,
  ...IRREGULAR_TAGS,
  ...DETAIL_TAGS,
  'every',
  'maximum',
  'neutral',
];
const MAX_OPEN_TERM_COUNT = 12;

/** Matches "TAKE 1 TABLET BY MOUTH", which leaves its schedule to the next line. */
function isOpenInstruction(terms) {
  return (
    terms.length <= MAX_OPEN_TERM_COUNT &&
    (hasTag(terms[0], 'verb') || terms[0].tags.dose < MIN_PACK_SIZE) &&
    !includesTag(terms, 'aside', ...SCHEDULE_TAGS)
  );
}

function startsStatement(term, previousTerms, source) {
  const previous = getLast(previousTerms);
  if (term.startsSentence || hasAnyTag(term, ['expiry', 'packLabel'])) {
    return true;
  }
  if (hasTag(term, 'negation') && CLAUSE_BREAK.test(term.gap)) {
    return true;
  }
  if (!term.gap.includes('\n')) {
    return false;
  }
  const isWrapped =
    term.gap.includes(',') ||
    startsInLowerCase(source[term.start]) ||
    hasAnyTag(term, LINKING_TAGS) ||
    hasAnyTag(previous, UNFINISHED_TAGS) ||
    (hasTag(previous, 'verb') && hasAnyTag(term, DETAIL_TAGS)) ||
    (hasAnyTag(term, CONTINUATION_TAGS) && isOpenInstruction(previousTerms));
  return !isWrapped;
}

/** Matches "2 tablets … 1 tablet" where no time of day accounts for the difference. */
export function hasVaryingDose(terms) {
  const doses = new Set(
    filterByTag(terms, 'dose')
      .map(term => term.tags.dose)
      .filter(dose => dose <= MAX_UNITS_PER_DOSE),
  );
  return (
    doses.size > 1 && !includesTag(terms, 'timeOfDay', 'clockTime', 'maximum')
  );
}

/** @returns {Statement[]} All the page's text, in reading order. */
export function splitStatements(page) {
  const groups = groupRuns(
    parseDoseTerms(page),
    (terms, term) => !startsStatement(term, terms, page.source),
  );
  return assignRoles(groups, page.source).map((role, index) => ({
    terms: groups[index],
    role,
    unexplainedWord: findUnexplainedWord(groups[index], page.source),
  }));
}
