import { hasAnyTag, hasTag } from '../parsing/terms';
import { NO_TAGS } from '../parsing/tokens';

const MIN_SLOT_COUNT = 3;
const MAX_SLOT_COUNT = 4;
const MAX_SLOT_DOSE = 4;
const MAX_DENOMINATOR = 4;
const MIN_TENS = 20;
const DECIMAL_MARK = /^[.,]$/;
const SLOT_SEPARATOR = /^ ?[-+—] ?$/;
const RANGE_SEPARATOR = /^ ?[-~/—] ?$|^-\n$/;
const UNIT_TAGS = ['form', 'doseUnit', 'measureUnit', 'strengthUnit'];

/** Matches "1 1/2" and "two and a half". */
function matchMixedNumber(terms, index) {
  const whole = terms[index].tags.number;
  const length = hasTag(terms[index + 1], 'and') ? 3 : 2;
  const fraction = terms[index + length - 1]?.tags.number;
  return Number.isInteger(whole) &&
    fraction > 0 &&
    fraction < 1 &&
    ['', ' '].includes(terms[index + 1].gap)
    ? { length, tags: { number: whole + fraction } }
    : null;
}

/** Matches "1.5", "1/2", "1½" and "08:00". */
function matchCompoundNumber(terms, index) {
  const first = terms[index];
  const second = terms[index + 1];
  if (second?.gap === '') {
    return matchMixedNumber(terms, index);
  }
  if (!hasTag(first, 'digits') || !hasTag(second, 'digits')) {
    return null;
  }
  if (DECIMAL_MARK.test(second.gap)) {
    return {
      length: 2,
      tags: { number: Number(`${first.text}.${second.text}`) },
    };
  }
  if (second.gap === ':') {
    return { length: 2, tags: { clockTime: true } };
  }
  const isFraction =
    second.gap === '/' &&
    first.tags.number < second.tags.number &&
    second.tags.number <= MAX_DENOMINATOR;
  return isFraction
    ? { length: 2, tags: { number: first.tags.number / second.tags.number } }
    : null;
}

/** Matches "twenty five" and "treinta y uno". */
function matchNumberWords(terms, index) {
  const isNumberWord = term =>
    hasTag(term, 'number') && !hasTag(term, 'digits');
  const tens = terms[index];
  const length = hasTag(terms[index + 1], 'and') ? 3 : 2;
  const units = terms[index + length - 1];
  return isNumberWord(tens) &&
    isNumberWord(units) &&
    tens.tags.number >= MIN_TENS
    ? { length, tags: { number: tens.tags.number + units.tags.number } }
    : null;
}

/** Matches "seven (7)". */
function matchRestatedNumber(terms, index) {
  const { number } = terms[index].tags;
  const next = terms[index + 1];
  return hasTag(next, 'number') &&
    next.tags.number === number &&
    next.gap.includes('(')
    ? { length: 2, tags: { number } }
    : null;
}

/** Matches "1-0-1": the doses for morning, noon, evening and, with a fourth number, night. */
function matchSlotNotation(terms, index) {
  const continuesSlots = slotIndex =>
    hasTag(terms[slotIndex - 1], 'number') &&
    hasTag(terms[slotIndex], 'number') &&
    SLOT_SEPARATOR.test(terms[slotIndex].gap);
  if (continuesSlots(index)) {
    return null;
  }
  let length = 1;
  while (continuesSlots(index + length)) {
    length += 1;
  }
  if (length < MIN_SLOT_COUNT) {
    return null;
  }
  const doses = terms
    .slice(index, index + length)
    .map(term => term.tags.number);
  const isSchedule =
    length <= MAX_SLOT_COUNT &&
    (doses.every(dose => dose <= MAX_SLOT_DOSE) ||
      (doses.includes(0) && hasAnyTag(terms[index + length], UNIT_TAGS)));
  // Any other run, such as a phone number, becomes an unknown word, so that no part of it is a dose.
  const frequency = doses.filter(dose => dose > 0).length;
  return { length, tags: isSchedule ? { frequency } : NO_TAGS };
}

/** Matches "2, 3" and "2 3", but not the dose and the count of "take two three times a day". */
function areConsecutiveNumbers(first, second) {
  const areDigits = hasTag(first, 'digits') && hasTag(second, 'digits');
  return (
    second.tags.number === first.tags.number + 1 &&
    (second.gap === ', ' || (second.gap === ' ' && areDigits))
  );
}

/** Matches "1-2", "4 to 6" and "one or two". Equal ends, as in "8/8 h", are an interval. */
function matchRange(terms, index) {
  const [first, second, third] = terms.slice(index, index + 3);
  if (!hasTag(first, 'number')) {
    return null;
  }
  const isWorded =
    hasAnyTag(second, ['rangeWord', 'or']) && hasTag(third, 'number');
  const isPunctuated =
    hasTag(second, 'number') &&
    (RANGE_SEPARATOR.test(second.gap) || areConsecutiveNumbers(first, second));
  if (!isWorded && !isPunctuated) {
    return null;
  }
  const { number } = (isWorded ? third : second).tags;
  return {
    length: isWorded ? 3 : 2,
    tags:
      number === first.tags.number
        ? { repeatedNumber: number }
        : { range: number },
  };
}

/** The `mergeTerms` matchers for numbers in directions, in order. A `range` holds its upper end. */
export const DOSE_NUMBER_MATCHERS = [
  matchCompoundNumber,
  matchNumberWords,
  matchRestatedNumber,
  matchSlotNotation,
  matchMixedNumber,
  matchRange,
];
