import {
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { startsInLowerCase } from '../parsing/tokens';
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

export const SCHEDULE_TAGS = [
  'frequency',
  'perDay',
  'everyDay',
  'timeOfDay',
  'clockTime',
];
export const IRREGULAR_TAGS = ['irregular', 'asNeeded', 'weekday', 'cycle'];

/** Words that change a schedule. Any that the grammar has not consumed is not understood. */
export const QUALIFIER_TAGS = [
  'qualifier',
  'dateBound',
  'date',
  'shortWeekday',
  'minimum',
  'every',
  'times',
  'count',
  'offset',
  'hour',
  'hourly',
  'day',
  'week',
  'month',
  'before',
  'after',
  'beforeSuffix',
  'afterSuffix',
];

const ACTION_TAGS = ['verb', 'dose', 'doseWord'];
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

function startsStatement(term, previous, source) {
  if (term.startsSentence || hasAnyTag(term, ['expiry', 'packLabel'])) {
    return true;
  }
  if (hasTag(term, 'negation') && /[,;]/.test(term.gap)) {
    return true;
  }
  return (
    term.gap.includes('\n') &&
    !term.gap.includes(',') &&
    !startsInLowerCase(source[term.start]) &&
    !hasAnyTag(term, LINKING_TAGS) &&
    !hasAnyTag(previous, UNFINISHED_TAGS)
  );
}

function isInstruction(terms) {
  if (includesTag(terms, 'frequency')) {
    return true;
  }
  const hasAction = includesTag(terms, ...ACTION_TAGS);
  if (
    includesTag(terms, ...SCHEDULE_TAGS) &&
    (hasAction || includesTag(terms, 'measure'))
  ) {
    return true;
  }
  // "Open daily" and "Valid for 30 days" have the words of a schedule but are about something else.
  return (
    includesTag(terms, ...DETAIL_TAGS, 'timeOfDay', 'perDay', 'everyDay') &&
    !includesTag(terms, 'aside', 'expiry', 'packLabel') &&
    (hasAction || !terms.some(isUnknownWord))
  );
}

function getNegatedRole(terms) {
  // "Do not take daily" beside a weekly dose restricts it. "Do not take 2 tablets daily" cancels.
  if (includesTag(terms, ...SCHEDULE_TAGS)) {
    return includesTag(terms, ...NUMBER_TAGS) ? 'cancellation' : 'restriction';
  }
  if (includesTag(terms, ...DETAIL_TAGS)) {
    return includesTag(terms, 'aside') && !includesTag(terms, 'food')
      ? 'other'
      : 'prohibition';
  }
  const isBare =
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
    );
  return isBare ? 'cancellation' : 'other';
}

function isRestriction(terms) {
  if (includesTag(terms, 'aside') && !isInstruction(terms)) {
    return false;
  }
  const isLoneQualifier =
    includesTag(
      terms,
      'then',
      ...QUALIFIER_TAGS.filter(tag => tag !== 'date'),
    ) &&
    !isInstruction(terms) &&
    !includesTag(terms, 'expiry', 'packLabel') &&
    (includesTag(terms, ...ACTION_TAGS) || !terms.some(isUnknownWord));
  return includesTag(terms, 'condition') || isLoneQualifier;
}

function getRole(terms) {
  if (
    includesTag(terms, 'stop') &&
    !includesTag(terms, 'negation', 'condition')
  ) {
    return 'cancellation';
  }
  if (
    includesTag(terms, 'maximum') &&
    includesTag(terms, ...NUMBER_TAGS) &&
    (!includesTag(terms, 'aside') ||
      includesTag(terms, 'dose', ...SCHEDULE_TAGS))
  ) {
    return 'restriction';
  }
  const negatedRole = includesTag(terms, 'negation')
    ? getNegatedRole(terms)
    : null;
  if (includesTag(terms, ...IRREGULAR_TAGS) && negatedRole !== 'cancellation') {
    return 'restriction';
  }
  if (negatedRole) {
    return negatedRole;
  }
  if (isRestriction(terms)) {
    return 'restriction';
  }
  return isInstruction(terms) ? 'instruction' : 'other';
}

/** @returns {Statement[]} All the page's text, in reading order. */
export function splitStatements(page) {
  const groups = [];
  parseDoseTerms(page).forEach((term, index, terms) => {
    if (startsStatement(term, terms[index - 1], page.source)) {
      groups.push([]);
    }
    groups[groups.length - 1].push(term);
  });
  return groups.map(terms => ({ terms, role: getRole(terms) }));
}
