import { getLast, groupRuns, sortBy } from '../../collections';
import {
  filterByTag,
  getUniqueValue,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { MAX_DOSES_PER_DAY, MAX_UNITS_PER_DOSE } from './doseGrammar';
import { QUALIFIER_TAGS, SCHEDULE_TAGS } from './doseTags';
import { hasVaryingDose } from './statements';
import { isProductName } from './unknownWords';

const SCHEDULE_DOUBT_TAGS = ['then', 'maximum', 'clock', ...QUALIFIER_TAGS];
const RANGE_MARK = /^[-/]/;

/** Matches "zwei-, dreimal täglich" and "1 tablet 4 6 hourly": a frequency that ends a range. */
function hasFrequencyRange(terms) {
  const hasDose = includesTag(terms, 'dose');
  return terms.some((term, index) => {
    const next = terms[index + 1];
    const isSmallNumber = term.tags.number <= MAX_UNITS_PER_DOSE;
    return (
      hasTag(next, 'frequency') &&
      (RANGE_MARK.test(next.gap)
        ? isSmallNumber || hasTag(term, 'perDay')
        : isSmallNumber && hasDose)
    );
  });
}

function isUnderstood({ terms, unexplainedWord }) {
  if (!includesTag(terms, 'dose', 'number', ...SCHEDULE_TAGS)) {
    return !includesTag(terms, ...SCHEDULE_DOUBT_TAGS);
  }
  return (
    !unexplainedWord &&
    !hasFrequencyRange(terms) &&
    !includesTag(terms, 'or', 'optional', ...SCHEDULE_DOUBT_TAGS)
  );
}

function getUnitCount({ tags }) {
  return tags.dose ?? tags.number ?? tags.range;
}

/** Returns the terms that say how much to take: "2 tablets" or "2" or, failing those, "5 ml". */
function listDoses(terms) {
  const doses = terms.filter(term => getUnitCount(term) <= MAX_UNITS_PER_DOSE);
  // A measure after a name, as in "Senna 7.5 mg", is the strength.
  const measures = terms.filter(
    (term, index) =>
      hasTag(term, 'measure') &&
      (term.gap.includes(':') || !isUnknownWord(terms[index - 1])),
  );
  return doses.length > 0 ? doses : measures;
}

/** Matches "in the evening at bedtime", but not the list "evening, bedtime". */
function isBedtimePhrase(terms) {
  const times = filterByTag(terms, 'timeOfDay');
  return (
    times.every(({ tags }) => ['evening', 'night'].includes(tags.timeOfDay)) &&
    terms
      .slice(terms.indexOf(times[0]) + 1, terms.indexOf(getLast(times)) + 1)
      .every(term => term.gap.trim() === '')
  );
}

/** Counts "morning and night" or "8:00, 20:00". Returns null if the two notations disagree. */
function countTimes(terms, doseCount) {
  const names = new Set(
    filterByTag(terms, 'timeOfDay').map(term => term.tags.timeOfDay),
  );
  const clockTimes = new Set(
    filterByTag(terms, 'clockTime').map(term => term.text),
  );
  // Two names may describe one time, unless each has its own dose.
  const overlaps =
    (names.has('evening') && names.has('night')) ||
    (names.has('noon') && names.has('afternoon'));
  if (overlaps && doseCount !== names.size) {
    return isBedtimePhrase(terms) ? 1 : null;
  }
  return getUniqueValue([names.size, clockTimes.size].filter(size => size > 0));
}

/** Whether every dose precedes its times, or every dose follows them. */
function alternatesDosesAndTimes(doses, times) {
  const isTime = term => hasAnyTag(term, ['timeOfDay', 'clockTime']);
  const runs = groupRuns(
    sortBy([...doses, ...times], term => term.start),
    (run, term) => isTime(run[0]) === isTime(term),
  );
  return doses.length === 0 || runs.length === 2 * doses.length;
}

/** A slash offers a choice of times, and a hyphen between clock times makes a range. */
function isAlternativeTime(time, index) {
  return (
    time.gap.includes('/') ||
    (index > 0 && hasTag(time, 'clockTime') && time.gap.includes('-'))
  );
}

/** Counts the listed times if each has a dose, shared or its own. */
function countListedTimes(instructions) {
  const timedInstructions = instructions.filter(({ terms }) =>
    includesTag(terms, 'timeOfDay', 'clockTime'),
  );
  const terms = timedInstructions.flatMap(statement => statement.terms);
  const times = filterByTag(terms, 'timeOfDay', 'clockTime');
  const doses = listDoses(terms);
  const timeCount = countTimes(terms, doses.length);
  // A further "and" or a bare meal adds a time that was not understood.
  const isComplete =
    filterByTag(terms, 'and').length < timeCount &&
    filterByTag(terms, 'meal').every(meal => hasTag(meal, 'timeOfDay')) &&
    !times.some(isAlternativeTime) &&
    !doses.some(dose => getUnitCount(dose) === 0);
  const sharesDoses =
    timeCount === 1 ||
    (timedInstructions.length === 1 && alternatesDosesAndTimes(doses, times));
  const hasDoses =
    doses.length === timeCount || (doses.length < timeCount && sharesDoses);
  return isComplete && hasDoses ? timeCount : null;
}

/** "1 tablet a day" is one dose. "3 tablets a day" may be one dose or three. */
function isSingleDailyDose(terms) {
  const doses = listDoses(terms);
  // The unknown word in "twlce daily" is a misrecognised count.
  const hasUnknownCount = terms.some(
    (term, index) =>
      hasAnyTag(term, ['perDay', 'everyDay']) &&
      isUnknownWord(terms[index - 1]) &&
      !isProductName(terms, index - 1),
  );
  if (doses.length !== 1 || hasUnknownCount || includesTag(terms, 'and')) {
    return false;
  }
  return (
    includesTag(terms, 'everyDay') ||
    doses.every(dose => getUnitCount(dose) < 2)
  );
}

function countDoses(instructions, statements) {
  const terms = instructions.flatMap(statement => statement.terms);
  const counts = filterByTag(terms, 'frequency').map(
    term => term.tags.frequency,
  );
  const hasTimes = includesTag(terms, 'timeOfDay', 'clockTime');
  if (counts.length > 0) {
    // "10 mg twice daily, 5 mg daily".
    const hasSecondSchedule =
      includesTag(terms, 'perDay', 'everyDay') && listDoses(terms).length > 1;
    if (hasTimes) {
      return getUniqueValue([...counts, countListedTimes(instructions)]);
    }
    return hasSecondSchedule ? null : getUniqueValue(counts);
  }
  const hasStrayTime = statements.some(
    statement =>
      statement.role === 'other' &&
      statement.terms.some(term => hasTag(term, 'timeOfDay')),
  );
  if (
    hasStrayTime ||
    (listDoses(terms).length === 0 && !includesTag(terms, 'verb'))
  ) {
    return null;
  }
  if (hasTimes) {
    return countListedTimes(instructions);
  }
  return isSingleDailyDose(terms) ? 1 : null;
}

/** @returns {import('../keyFacts').Findings} A count only if it holds for every day of the course. */
export function findDosesPerDay(statements) {
  const instructions = statements.filter(({ role }) => role === 'instruction');
  const terms = instructions.flatMap(statement => statement.terms);
  const isRestricted = statements.some(({ role }) => role === 'restriction');
  const hasSteps =
    filterByTag(terms, 'course', 'duration').length > 1 ||
    hasVaryingDose(terms);
  if (isRestricted || hasSteps || !instructions.every(isUnderstood)) {
    return { dosesPerDay: null };
  }
  if (!includesTag(terms, ...SCHEDULE_TAGS)) {
    return {};
  }
  const count = countDoses(instructions, statements);
  const isValid =
    Number.isInteger(count) && count >= 1 && count <= MAX_DOSES_PER_DAY;
  return { dosesPerDay: isValid ? count : null };
}
