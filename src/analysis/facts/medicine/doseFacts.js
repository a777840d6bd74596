import {
  filterByTag,
  getUniqueValue,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { findCourseLength } from './courseLength';
import { findDosesPerDay } from './dosesPerDay';
import { IRREGULAR_TAGS, SCHEDULE_TAGS, splitStatements } from './statements';

export const WITHHELD_DOSE_FACTS = {
  dosesPerDay: null,
  timing: null,
  food: null,
  days: null,
};

const FOOD_DOUBT_TAGS = [
  'negation',
  'optional',
  'before',
  'after',
  'beforeSuffix',
  'afterSuffix',
];
const PACK_LINE_TAGS = ['expiry', 'packLabel', 'date', 'strengthUnit'];

function getRange({ terms }) {
  return { start: terms[0].start, end: terms[terms.length - 1].end };
}

/** Detects several medicines or patients: two frequencies, or a name between two schedules. */
function hasConflict(statements, directions) {
  const terms = directions
    .filter(statement => !includesTag(statement.terms, 'negation', 'maximum'))
    .flatMap(statement => statement.terms);
  const frequencies = new Set(
    filterByTag(terms, 'frequency').map(term => term.tags.frequency),
  );
  if (frequencies.size > 1 && !includesTag(terms, 'then')) {
    return true;
  }
  const schedules = filterByTag(terms, ...SCHEDULE_TAGS, ...IRREGULAR_TAGS);
  const isAmongSchedules = term =>
    term.start > schedules[0].start &&
    term.start < schedules[schedules.length - 1].start;
  return (
    schedules.length > 1 &&
    statements.some(statement =>
      statement.terms.some(
        term => isUnknownWord(term) && isAmongSchedules(term),
      ),
    )
  );
}

/** An illegible line next to the directions may be their "once a week", unless it is pack data. */
function isLegible({ lines }, directions) {
  const { start } = getRange(directions[0]);
  const { end } = getRange(directions[directions.length - 1]);
  const isInside = line =>
    line !== undefined && line.end > start && line.start < end;
  return lines.every((line, index) => {
    const isAdjacent = isInside(lines[index - 1]) || isInside(lines[index + 1]);
    return (
      line.isReliable ||
      !(
        isInside(line) ||
        (isAdjacent && !includesTag(line.phrases, ...PACK_LINE_TAGS))
      )
    );
  });
}

function findFood(directions) {
  const relations = directions.flatMap(({ terms }) => {
    // "Take with food if it upsets your stomach" and "Take antacids after food" are not the rule.
    const isAside =
      !includesTag(terms, 'dose', 'measure', 'irregular', ...SCHEDULE_TAGS) &&
      (includesTag(terms, 'condition') || terms.some(isUnknownWord));
    const isDoubtful =
      isAside ||
      terms.some(
        term => !term.tags.then && includesTag([term], ...FOOD_DOUBT_TAGS),
      );
    return filterByTag(terms, 'food').map(term =>
      isDoubtful ? 'either' : term.tags.food,
    );
  });
  if (relations.length === 0) {
    return {};
  }
  const needsEmptyStomach = directions.some(
    ({ terms }) =>
      includesTag(terms, 'emptyStomach') && !includesTag(terms, 'negation'),
  );
  const food = getUniqueValue(
    needsEmptyStomach ? [...relations, 'before'] : relations,
  );
  return { food: food === 'either' ? null : food };
}

/** Returns the directions as printed, with the punctuation that encloses each statement. */
function quoteDirections({ printed }, directions) {
  return directions
    .map(statement => {
      const { start, end } = getRange(statement);
      const opener = printed[start - 1] === '(' ? '(' : '';
      const closer = /^\)?[.!।:]?/.exec(printed.slice(end, end + 2))[0];
      return opener + printed.slice(start, end) + closer;
    })
    .join(' ')
    .replace(/\s+/g, ' ');
}

/** @returns {import('../keyFacts').Findings} */
export function findDoseFacts(page) {
  const statements = splitStatements(page);
  const directions = statements.filter(({ role }) => role !== 'other');
  if (directions.length === 0) {
    return {};
  }
  const hasRole = role => directions.some(statement => statement.role === role);
  if (hasRole('cancellation') || hasConflict(statements, directions)) {
    return WITHHELD_DOSE_FACTS;
  }
  if (!isLegible(page, directions)) {
    return hasRole('restriction') ? { dosesPerDay: null, timing: null } : {};
  }
  return {
    timing: quoteDirections(page, directions),
    ...findDosesPerDay(statements),
    ...findFood(directions),
    ...findCourseLength(directions),
  };
}
