import { hasTag } from './terms';
import { NO_TAGS } from './tokens';

/**
 * The value of a `date` tag. It need not exist in the calendar. If `isOrderUnknown`, the date is
 * all digits, and `day` and `month` are its day-first reading.
 *
 * @typedef {{year: number, month: number, day: number, isOrderUnknown?: boolean}} PrintedDate
 */

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const CENTURY_START = 2000;
const MONTH_COUNT = 12;
const MAX_DATE_TERM_COUNT = 6;
const NUMERIC_SEPARATOR = /^ ?[./\\-] ?$/;
const TIGHT_SEPARATOR = /^[/-]$/;
const WORD_SEPARATOR = /^[ .,/'’°º-]{0,3}$/;
const DIGIT_SEPARATOR = /^[.,:/-]$/;

function isDayOrMonth(term) {
  return hasTag(term, 'digits') && term.text.length <= 2;
}

function isFullYear(term) {
  return (
    hasTag(term, 'digits') &&
    term.text.length === 4 &&
    term.tags.number >= MIN_YEAR &&
    term.tags.number <= MAX_YEAR
  );
}

function readYear(term) {
  if (isFullYear(term)) {
    return term.tags.number;
  }
  return hasTag(term, 'digits') && term.text.length === 2
    ? CENTURY_START + term.tags.number
    : null;
}

/** Whether two terms are parts of one longer number, such as a time, an amount or a reference. */
function areJoinedDigits(term, next) {
  return (
    hasTag(term, 'digits') &&
    hasTag(next, 'digits') &&
    DIGIT_SEPARATOR.test(next.gap)
  );
}

/** Whether `next` shows that the two digits in `term` are not a whole year, as in "20Z7". */
function isPartialYear(term, next) {
  return (
    term.text.length === 2 &&
    (next?.gap === '' ||
      (term.text === '20' && next?.gap === ' ' && isDayOrMonth(next)))
  );
}

/** Whether a letter stands in place of the first digit, as in "l5/03/2027". */
function isPartialDay(term, previous) {
  return (
    term.text.length === 1 && term.gap === '' && previous?.tags === NO_TAGS
  );
}

function readNumericDate([first, second, third]) {
  const hasSeparators =
    NUMERIC_SEPARATOR.test(second.gap) &&
    second.gap.trim() === third.gap.trim();
  if (!hasSeparators || !isDayOrMonth(second)) {
    return null;
  }
  const month = second.tags.number;
  if (isFullYear(first) && isDayOrMonth(third)) {
    return { year: first.tags.number, month, day: third.tags.number };
  }
  const year = readYear(third);
  return year && isDayOrMonth(first)
    ? { year, month, day: first.tags.number, isOrderUnknown: true }
    : null;
}

function readNamedDate([first, second, third]) {
  if (!WORD_SEPARATOR.test(second.gap) || !WORD_SEPARATOR.test(third.gap)) {
    return null;
  }
  const createDate = (year, month, day) =>
    readYear(year) && hasTag(month, 'monthName') && isDayOrMonth(day)
      ? {
          year: readYear(year),
          month: month.tags.monthName,
          day: day.tags.number,
        }
      : null;
  if (isFullYear(first)) {
    return hasTag(third, 'monthName') && TIGHT_SEPARATOR.test(third.gap)
      ? createDate(first, third, second)
      : createDate(first, second, third);
  }
  if (hasTag(first, 'monthName')) {
    // In "NOV 27 30 tablets", 30 is not a year.
    return isFullYear(third) || third.gap !== ' '
      ? createDate(third, first, second)
      : null;
  }
  return createDate(third, second, first);
}

/** A `mergeTerms` matcher for a date with a day, a month and a year. */
export function matchDate(terms, index) {
  const first = terms[index];
  if (!hasTag(first, 'digits') && !hasTag(first, 'monthName')) {
    return null;
  }
  const run = terms.slice(index, index + MAX_DATE_TERM_COUNT);
  const parts = run.filter(term => !hasTag(term, 'dateFiller'));
  const date =
    parts.length >= 3 && (readNumericDate(parts) ?? readNamedDate(parts));
  if (!date) {
    return null;
  }
  const length = run.indexOf(parts[2]) + 1;
  const next = terms[index + length];
  // The hyphen in "01/12/2026-31/12/2026" joins two dates.
  const continuesNumber = (left, right) =>
    areJoinedDigits(left, right) && (right.gap !== '-' || parts[1].gap === '-');
  const isPartial =
    isPartialDay(first, terms[index - 1]) ||
    continuesNumber(terms[index - 1], first) ||
    continuesNumber(parts[2], next) ||
    (!isFullYear(first) && isPartialYear(parts[2], next));
  return isPartial ? null : { length, tags: { date } };
}

function getDayCount(year, month) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns the ISO 8601 form of a date, or null if the calendar has no such day. */
export function formatIsoDate(year, month, day) {
  const exists =
    month >= 1 &&
    month <= MONTH_COUNT &&
    day >= 1 &&
    day <= getDayCount(year, month);
  const padNumber = number => String(number).padStart(2, '0');
  return exists ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

/** Reads MM/YYYY, MM/YY, MMM YYYY or YYYY-MM at the start of `terms` as that month's last day. */
export function readMonthEnd(terms) {
  const [first, second, next] = terms.filter(
    term => !hasTag(term, 'dateFiller'),
  );
  if (
    !second ||
    !WORD_SEPARATOR.test(second.gap) ||
    areJoinedDigits(second, next) ||
    isPartialYear(second, next)
  ) {
    return null;
  }
  // Neither "05 11 2027" nor "10-14 days" starts with a month and a year.
  if (
    isDayOrMonth(second) &&
    next?.gap === ' ' &&
    !hasTag(next, 'packLabel') &&
    (isDayOrMonth(first) || isFullYear(next))
  ) {
    return null;
  }
  const [monthTerm, yearTerm] = isFullYear(first)
    ? [second, first]
    : [first, second];
  const year = readYear(yearTerm);
  const month = isDayOrMonth(monthTerm)
    ? monthTerm.tags.number
    : monthTerm.tags.monthName;
  return year && month
    ? formatIsoDate(year, month, getDayCount(year, month))
    : null;
}
