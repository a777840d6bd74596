import { getLast } from '../../collections';
import {
  filterByTag,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { DAYS_PER_WEEK } from './doseGrammar';
import { SCHEDULE_TAGS } from './doseTags';
import { hasVaryingDose } from './statements';

const MAX_COURSE_DAYS = 366;
const DOSING_TAGS = ['dose', 'measure', 'irregular', ...SCHEDULE_TAGS];
// What may precede a duration without "for". After "in" or "within", it is not the course.
const COURSE_CONTEXT_TAGS = [
  ...DOSING_TAGS,
  'food',
  'emptyStomach',
  'verb',
  'then',
  'first',
];
const PARTIAL_COURSE_TAGS = ['cycle', 'day', 'week', 'qualifier', 'dateBound'];
const RELATIVE_TAGS = [
  'before',
  'after',
  'beforeSuffix',
  'afterSuffix',
  'maximum',
  'minimum',
  'or',
];

/** Returns the day count of the period at `index`, or null if it may not be the course. */
function getDayCount(terms, index) {
  const { course, duration } = terms[index].tags;
  const previous = terms[index - 1];
  const next = terms[index + 1];
  if (
    isUnknownWord(next) ||
    (hasAnyTag(next, RELATIVE_TAGS) && !hasTag(next, 'then'))
  ) {
    return null;
  }
  if (course === undefined) {
    const followsDose = !previous || hasAnyTag(previous, COURSE_CONTEXT_TAGS);
    return followsDose && !hasAnyTag(next, ['aside', 'irregular'])
      ? duration
      : null;
  }
  // "For 3 days each week".
  const isPartOfWeek =
    course < DAYS_PER_WEEK &&
    [true, DAYS_PER_WEEK].includes(next?.tags.irregular);
  // "Leave on for 7 days" and "if fever lasts for 3 days".
  const hasOtherSubject =
    isUnknownWord(previous) ||
    hasAnyTag(previous, ['maximum', 'minimum', 'preposition', 'aside']);
  return isPartOfWeek || hasOtherSubject ? null : course;
}

/** Splits the directions at each "then". Returns the terms and the day counts of each step. */
function splitSteps(directions) {
  const steps = [{ terms: [], dayCounts: [] }];
  for (const { terms } of directions) {
    terms.forEach((term, index) => {
      const step = getLast(steps);
      step.terms.push(term);
      if (hasTag(term, 'then')) {
        steps.push({ terms: [], dayCounts: [] });
      } else if (hasAnyTag(term, ['course', 'duration'])) {
        step.dayCounts.push(getDayCount(terms, index));
      }
    });
  }
  return steps;
}

/** @returns {import('../keyFacts').Findings} For a taper, the sum of its steps if each one ends. */
export function findCourseLength(directions) {
  const affirmative = directions.filter(
    ({ terms }) => !includesTag(terms, 'negation'),
  );
  const terms = affirmative.flatMap(statement => statement.terms);
  // "Each month" makes a shorter course, on this page or another, one of many.
  const repeatsAfter = dayCount =>
    terms.some(
      ({ tags }) => tags.irregular > Math.max(dayCount, DAYS_PER_WEEK),
    );
  if (!includesTag(terms, 'course', 'duration', 'then', 'cycle')) {
    return repeatsAfter(0) ? { days: null } : {};
  }
  const steps = splitSteps(affirmative);
  const isTaper = steps.length > 1;
  const isClosed = step =>
    step.dayCounts.length === 1 &&
    step.dayCounts[0] !== null &&
    !hasVaryingDose(step.terms) &&
    filterByTag(step.terms, 'frequency', 'perDay').length <=
      (isTaper ? 1 : 2) &&
    (!isTaper || includesTag(step.terms, ...DOSING_TAGS));
  // "For the first 3 days", "on day 1" and "today" imply a further step.
  const isPartial =
    includesTag(terms, ...PARTIAL_COURSE_TAGS) ||
    (!isTaper && includesTag(terms, 'first'));
  const days = steps.reduce((sum, step) => sum + step.dayCounts[0], 0);
  const isValid =
    !isPartial &&
    !repeatsAfter(days) &&
    steps.every(isClosed) &&
    Number.isInteger(days) &&
    days >= 1 &&
    days <= MAX_COURSE_DAYS;
  return { days: isValid ? days : null };
}
