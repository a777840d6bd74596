import {
  filterByTag,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { SCHEDULE_TAGS } from './statements';

const MAX_COURSE_DAYS = 366;
const DOSING_TAGS = [
  'dose',
  'measure',
  'number',
  'irregular',
  ...SCHEDULE_TAGS,
];
// What may precede a duration without "for". After "in" or "within", it is not the course.
const COURSE_CONTEXT_TAGS = [
  ...DOSING_TAGS,
  'food',
  'emptyStomach',
  'verb',
  'then',
  'first',
];
const RELATIVE_TAGS = [
  'before',
  'after',
  'beforeSuffix',
  'afterSuffix',
  'maximum',
  'or',
  'qualifier',
  'irregular',
];

function getDayCount(term, previous, next) {
  if (hasAnyTag(next, RELATIVE_TAGS) && !hasTag(next, 'then')) {
    return null;
  }
  if (hasTag(term, 'course')) {
    return hasAnyTag(previous, ['maximum', 'minimum'])
      ? null
      : term.tags.course;
  }
  const isCourse =
    (!previous || hasAnyTag(previous, COURSE_CONTEXT_TAGS)) &&
    !isUnknownWord(next) &&
    !hasTag(next, 'aside');
  return isCourse ? term.tags.duration : null;
}

/** Splits the directions at each "then". Returns the terms and the day counts of each step. */
function splitSteps(directions) {
  const steps = [{ terms: [], dayCounts: [] }];
  for (const { terms } of directions) {
    terms.forEach((term, index) => {
      const step = steps[steps.length - 1];
      step.terms.push(term);
      if (hasTag(term, 'then')) {
        steps.push({ terms: [], dayCounts: [] });
      } else if (hasAnyTag(term, ['course', 'duration'])) {
        step.dayCounts.push(
          getDayCount(term, terms[index - 1], terms[index + 1]),
        );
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
  if (!includesTag(terms, 'course', 'duration', 'then', 'cycle')) {
    return {};
  }
  const steps = splitSteps(affirmative);
  const isTaper = steps.length > 1;
  const isClosed = step =>
    step.dayCounts.length === 1 &&
    step.dayCounts[0] !== null &&
    filterByTag(step.terms, 'frequency', 'perDay').length <=
      (isTaper ? 1 : 2) &&
    (!isTaper || includesTag(step.terms, ...DOSING_TAGS));
  // "For the first 3 days" implies a further step.
  const isPartial =
    includesTag(terms, 'cycle') || (!isTaper && includesTag(terms, 'first'));
  const days = steps.reduce((sum, step) => sum + step.dayCounts[0], 0);
  const isValid =
    !isPartial &&
    steps.every(isClosed) &&
    Number.isInteger(days) &&
    days >= 1 &&
    days <= MAX_COURSE_DAYS;
  return { days: isValid ? days : null };
}
