import { RECOGNITION_LANGS } from '../../../constants/languages';
import { getLast } from '../../collections';
import {
  filterByTag,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { findCourseLength } from './courseLength';
import { findDosesPerDay } from './dosesPerDay';
import { DETAIL_TAGS, IRREGULAR_TAGS, SCHEDULE_TAGS } from './doseTags';
import { findFood } from './food';
import { splitStatements } from './statements';
import { hasUnknownSubject } from './unknownWords';

export const WITHHELD_DOSE_FACTS = {
  dosesPerDay: null,
  timing: null,
  food: null,
  days: null,
};

const TICK_BOX = /[☐☑☒□✓✔]|\[[ x]\]/i;
const DIRECTION_TAGS = [
  'dose',
  'measure',
  'number',
  ...DETAIL_TAGS,
  ...SCHEDULE_TAGS,
  ...IRREGULAR_TAGS,
];
// A bracket, or the decimal mark of ".5 ml".
const OPENING_MARK = /(?:^|\s)([(.,])$/;
const WORD_HYPHENATION = /([a-zà-ÿ])-\n([a-zà-ÿ])/g;
const CLOSING_MARKS = /^\)?[.!।:]?/;
const PACK_LINE_TAGS = ['expiry', 'packLabel', 'date', 'strengthUnit'];

function getRange({ terms }) {
  return { start: terms[0].start, end: getLast(terms).end };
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
    term.start > schedules[0].start && term.start < getLast(schedules).start;
  return (
    schedules.length > 1 &&
    statements.some(statement =>
      statement.terms.some(
        term => isUnknownWord(term) && isAmongSchedules(term),
      ),
    )
  );
}

/** Matches a last statement of "2 or" or "Do not", which changes what another page says. */
function isUnfinished({ terms }) {
  return (
    hasTag(getLast(terms), 'or') ||
    (hasTag(getLast(terms), 'negation') &&
      terms.every(term => hasAnyTag(term, ['negation', 'neutral'])))
  );
}

/** An illegible line next to the directions may be their "once a week", unless it is pack data. */
function isLegible({ lines }, directions) {
  const { start } = getRange(directions[0]);
  const { end } = getRange(getLast(directions));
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

/** Returns the statement as printed, with the punctuation attached to its ends. */
function quoteStatement({ printed }, statement) {
  const { start, end } = getRange(statement);
  const opener =
    OPENING_MARK.exec(printed.slice(Math.max(0, start - 2), start))?.[1] ?? '';
  const closer = CLOSING_MARKS.exec(printed.slice(end, end + 2))[0];
  return `${opener}${printed.slice(start, end)}${closer}`
    .replace(WORD_HYPHENATION, '$1$2')
    .replace(/\s+/g, ' ');
}

/** @returns {import('../keyFacts').Findings} */
export function findDoseFacts(page) {
  const statements = splitStatements(page);
  const directions = statements.filter(({ role }) => role !== 'other');
  if (statements.length > 0 && isUnfinished(getLast(statements))) {
    return WITHHELD_DOSE_FACTS;
  }
  if (directions.length === 0) {
    return {};
  }
  // "If found, return to …" has a condition but says nothing about the dose.
  if (!directions.some(({ terms }) => includesTag(terms, ...DIRECTION_TAGS))) {
    return { dosesPerDay: null };
  }
  const hasRole = role => directions.some(statement => statement.role === role);
  // In a language without a lexicon, a qualifier beside English directions would go unnoticed.
  const hasLexicon = RECOGNITION_LANGS.includes(page.lang);
  const isForm = TICK_BOX.test(page.printed);
  if (
    !hasLexicon ||
    isForm ||
    hasRole('cancellation') ||
    hasConflict(statements, directions)
  ) {
    return WITHHELD_DOSE_FACTS;
  }
  if (!isLegible(page, directions)) {
    return hasRole('restriction') ? { dosesPerDay: null, timing: null } : {};
  }
  const timing = directions
    .map(statement => quoteStatement(page, statement))
    .join(' ');
  const instructions = directions.filter(({ role }) => role === 'instruction');
  if (instructions.some(hasUnknownSubject)) {
    return { ...WITHHELD_DOSE_FACTS, timing };
  }
  return {
    timing,
    ...findDosesPerDay(statements),
    ...findFood(directions),
    ...findCourseLength(directions),
  };
}
