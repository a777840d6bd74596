import { getLast, groupRuns } from '../../collections';
import {
  filterByTag,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { CLAUSE_BREAK, startsInLowerCase } from '../parsing/tokens';
import { MAX_UNITS_PER_DOSE, MIN_PACK_SIZE } from './doseGrammar';
import { IRREGULAR_TAGS, QUALIFIER_TAGS, SCHEDULE_TAGS } from './doseTags';
import { parseDoseTerms } from './doseTerms';

/**
 * A sentence, or a line that stands alone.
 *
 * @typedef {object} Statement
 * @property {Term[]} terms
 * @property {'instruction' | 'restriction' | 'prohibition' | 'cancellation' | 'other'} role An
 *   instruction says how to take the medicine. A restriction makes that conditional, irregular or
 *   a limit. A prohibition negates a meal or a duration, and a cancellation the dose itself.
 */

const NUMBER_TAGS = [
  'number',
  'range',
  'dose',
  'measure',
  'count',
  'frequency',
];
const DETAIL_TAGS = ['food', 'emptyStomach', 'course', 'duration'];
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

function hasAction(terms) {
  // "One every morning for gout" has neither a verb nor a unit.
  return (
    includesTag(terms, 'verb', 'dose', 'doseWord') ||
    (hasTag(terms[0], 'number') && includesTag(terms, 'purpose'))
  );
}

/** "Open daily" and "Valid for 30 days" use the words of directions for something else. */
function isAboutDosing(terms) {
  return (
    !includesTag(terms, 'aside', 'expiry', 'packLabel') &&
    (hasAction(terms) || !terms.some(isUnknownWord))
  );
}

function isInstruction(terms) {
  const hasSchedule =
    includesTag(terms, ...SCHEDULE_TAGS) &&
    (hasAction(terms) || includesTag(terms, 'measure'));
  return (
    hasSchedule ||
    (includesTag(terms, 'frequency') && !includesTag(terms, 'packLabel')) ||
    (includesTag(terms, ...DETAIL_TAGS, 'timeOfDay', 'perDay', 'everyDay') &&
      isAboutDosing(terms))
  );
}

/** Matches "At most 8 tablets", but not "See a doctor after more than 3 days". */
function isDoseLimit(terms) {
  return (
    includesTag(terms, 'maximum') &&
    includesTag(terms, ...NUMBER_TAGS) &&
    (!includesTag(terms, 'aside') ||
      includesTag(terms, 'dose', ...SCHEDULE_TAGS))
  );
}

/** Matches "once a week" and "on Monday", but not "Open Monday to Friday". */
function isIrregular(terms) {
  const isAside = includesTag(terms, 'aside') && !hasAction(terms);
  return terms.some(
    term =>
      hasAnyTag(term, IRREGULAR_TAGS) && !(isAside && hasTag(term, 'weekday')),
  );
}

/** Matches "if in pain" and a qualifier on its own, but not "If unwell, see a doctor". */
function isConditional(terms) {
  if (isInstruction(terms)) {
    return includesTag(terms, 'condition');
  }
  const hasQualifier = terms.some(
    term =>
      hasAnyTag(term, ['then', ...QUALIFIER_TAGS]) && !hasTag(term, 'date'),
  );
  return (
    (includesTag(terms, 'condition') && !includesTag(terms, 'aside')) ||
    (hasQualifier && isAboutDosing(terms))
  );
}

function getNegatedRole(terms) {
  // "Do not take daily" beside a weekly dose restricts it. "Do not take 2 tablets daily" cancels.
  if (includesTag(terms, ...SCHEDULE_TAGS) || isIrregular(terms)) {
    return includesTag(terms, ...NUMBER_TAGS) ? 'cancellation' : 'restriction';
  }
  if (includesTag(terms, ...DETAIL_TAGS)) {
    return 'prohibition';
  }
  const isUnqualified =
    includesTag(terms, 'verb') &&
    !terms.some(isUnknownWord) &&
    !includesTag(
      terms,
      'aside',
      'condition',
      'stop',
      'maximum',
      'with',
      'after',
      'preposition',
    );
  if (isUnqualified) {
    return 'cancellation';
  }
  return includesTag(terms, 'condition') && !includesTag(terms, 'aside', 'verb')
    ? 'restriction'
    : 'other';
}

function getRole(terms) {
  if (
    includesTag(terms, 'stop') &&
    !includesTag(terms, 'negation', 'condition')
  ) {
    return 'cancellation';
  }
  if (isDoseLimit(terms)) {
    return 'restriction';
  }
  if (includesTag(terms, 'negation')) {
    return getNegatedRole(terms);
  }
  if (isIrregular(terms) || isConditional(terms)) {
    return 'restriction';
  }
  return isInstruction(terms) ? 'instruction' : 'other';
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
  return groups.map(terms => ({ terms, role: getRole(terms) }));
}
