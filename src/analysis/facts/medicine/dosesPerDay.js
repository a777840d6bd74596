import {
  filterByTag,
  getUniqueValue,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import {
  hasVaryingDose,
  MAX_UNITS_PER_DOSE,
  QUALIFIER_TAGS,
  SCHEDULE_TAGS,
} from './statements';
import { countUnexplainedWords } from './unknownWords';

// "Every 2 hours" rarely includes the night, so a higher count would be a guess.
const MAX_DOSES_PER_DAY = 6;

// A stated frequency tolerates a body part or a route. A count from times of day tolerates nothing.
const MAX_UNEXPLAINED_WORD_COUNT = 2;
const SCHEDULE_DOUBT_TAGS = ['then', 'maximum', ...QUALIFIER_TAGS];

function isUnderstood({ terms }) {
  if (!includesTag(terms, 'dose', 'number', ...SCHEDULE_TAGS)) {
    return !includesTag(terms, ...SCHEDULE_DOUBT_TAGS);
  }
  const maxWordCount =
    includesTag(terms, 'frequency') &&
    includesTag(terms, 'verb', 'dose', 'measure')
      ? MAX_UNEXPLAINED_WORD_COUNT
      : 0;
  return (
    countUnexplainedWords(terms) <= maxWordCount &&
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
      hasTag(term, 'measure') && !isUnknownWord(terms[index - 1]),
  );
  return doses.length > 0 ? doses : measures;
}

/** Counts "morning and night" or "8:00, 20:00". Returns null if the two notations disagree. */
function countTimes(terms, doseCount) {
  const names = new Set(
    filterByTag(terms, 'timeOfDay').map(term => term.tags.timeOfDay),
  );
  const clockTimes = new Set(
    filterByTag(terms, 'clockTime').map(term => term.text),
  );
  // "In the evening at bedtime" is one time, unless each has its own dose.
  const overlaps =
    (names.has('evening') && names.has('night')) ||
    (names.has('noon') && names.has('afternoon'));
  if (overlaps && doseCount !== names.size) {
    return names.size === 2 ? 1 : null;
  }
  return getUniqueValue([names.size, clockTimes.size].filter(size => size > 0));
}

/** Counts the listed times if they share one dose, or if each has its own. */
function countListedTimes(instructions) {
  const timedInstructions = instructions.filter(({ terms }) =>
    includesTag(terms, 'timeOfDay', 'clockTime'),
  );
  const terms = timedInstructions.flatMap(statement => statement.terms);
  const times = filterByTag(terms, 'timeOfDay', 'clockTime');
  const doses = listDoses(terms);
  const timeCount = countTimes(terms, doses.length);
  // A further "and" or a bare meal adds a time that was not understood, and a slash offers a choice.
  const isComplete =
    filterByTag(terms, 'and').length < timeCount &&
    filterByTag(terms, 'meal').every(meal => hasTag(meal, 'timeOfDay')) &&
    !times.some(time => time.gap.includes('/')) &&
    !doses.some(dose => getUnitCount(dose) === 0);
  const isAmongTimes = dose =>
    dose.start > times[0].start && dose.start < times[times.length - 1].start;
  const sharesDose =
    timeCount === 1 ||
    (timedInstructions.length === 1 && !doses.some(isAmongTimes));
  const hasDoses =
    doses.length === timeCount || (doses.length <= 1 && sharesDose);
  return isComplete && hasDoses ? timeCount : null;
}

/** "1 tablet a day" is one dose. "3 tablets a day" may be one dose or three. */
function isSingleDailyDose(terms) {
  const doses = listDoses(terms);
  // The unknown word in "twlce daily" is a misrecognised count.
  const hasUnknownCount = terms.some(
    (term, index) =>
      hasAnyTag(term, ['perDay', 'everyDay']) &&
      isUnknownWord(terms[index - 1]),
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
    return getUniqueValue(
      hasTimes ? [...counts, countListedTimes(instructions)] : counts,
    );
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
