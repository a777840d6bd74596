import { filterByTag, hasAnyTag, hasTag, includesTag } from './terms';
import { NO_TAGS } from './tokens';

/**
 * The value of an `amount` tag.
 *
 * @typedef {object} Amount
 * @property {?number} cents Unsigned hundredths; null if the digits are damaged or ambiguous.
 * @property {'plus' | 'minus' | 'dash'} sign `dash` is a spaced hyphen: a minus or a separator.
 * @property {string[]} currencies The values of the `currency` tags beside the number.
 * @property {boolean} isMoney Whether a currency or a mark sets it apart from a count or a phone number.
 */

const MAX_DIGIT_RUN_COUNT = 6;
const MAX_INTEGER_LENGTH = 10;
const DIGIT_SEPARATOR = /^[.,'’]$/;
const MARK = /[.,'’]/;
const SPACED_MARK = /^(?: [.,] ?|[.,] )$/;
const REFERENCE_SEPARATOR = /^[/:-]$/;
const DECIMALS = / ?[.,] ?(\d{1,2})$/;
const PLAIN_INTEGER = /^(?:0{1,2}|[1-9]\d*)$/;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([.,'’ ]|[.,] )\d{3}(?:\1\d{3})*$/;
const LAKH_GROUPING = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;
// "2 150.00" can be a quantity and a price: countries that group by spaces use a decimal comma.
const QUANTITY_AND_PRICE = /^\d+ \d{3}\.\d+$/;
const LEADING_MARK = /(?:^|\s)[.,]$/;
const LEADING_MINUS = /(?:^|[\s(=])-$|[:\n]\s*\s- $|\n- $/;
const LEADING_DASH = /^ *- +$/;
const TRAILING_MINUS = /^(?:-(?:\s|$)| -(?:\n|$))/;

function continuesNumber(previous, term) {
  if (!hasTag(term, 'digits')) {
    return false;
  }
  const isGroup = term.text.length === 3 && previous.text.length <= 3;
  return (
    DIGIT_SEPARATOR.test(term.gap) ||
    (term.gap === ' ' && isGroup) ||
    (SPACED_MARK.test(term.gap) && (isGroup || term.text.length === 2))
  );
}

/** Digit grouping decides the decimal mark: one or two digits follow it, and three form a group. */
function parseCents(printed) {
  const decimals = DECIMALS.exec(printed);
  const integer = decimals ? printed.slice(0, decimals.index) : printed;
  const digits = integer.replace(/\D/g, '');
  const isWellFormed = [PLAIN_INTEGER, THOUSANDS_GROUPING, LAKH_GROUPING].some(
    pattern => pattern.test(integer),
  );
  return isWellFormed && digits.length <= MAX_INTEGER_LENGTH
    ? Number(digits + (decimals?.[1] ?? '').padEnd(2, '0'))
    : null;
}

function readSign(run, next, source) {
  const { end } = run[run.length - 1];
  const suffix = source.slice(end, end + 3);
  const gaps = [run[0].gap, run.find(term => hasTag(term, 'digits')).gap];
  const isNegative =
    gaps.some(gap => LEADING_MINUS.test(gap)) ||
    TRAILING_MINUS.test(suffix) ||
    (gaps.some(gap => gap.endsWith('(')) && suffix.startsWith(')')) ||
    hasTag(next, 'creditMark');
  if (isNegative) {
    return 'minus';
  }
  return gaps.some(gap => LEADING_DASH.test(gap)) ? 'dash' : 'plus';
}

/** Matches "l24.50", ",47" and "$.47", which may have lost their first digits. */
function hasDamagedStart([first, second], previous) {
  if (hasTag(first, 'currency')) {
    return (
      first.text.length === 1 && second.gap === '.' && second.text.length <= 2
    );
  }
  return (
    (first.gap === '' && previous?.tags === NO_TAGS) ||
    LEADING_MARK.test(first.gap)
  );
}

/** Matches "96.4Z", "$96 42" and "Rs 500 212 units", where the number's end is in doubt. */
function hasDamagedEnd(run, next, hasDecimals) {
  if (next === undefined) {
    return false;
  }
  const [last, secondLast] = [...run].reverse();
  const endsInDigits = hasTag(last, 'digits') && !hasTag(next, 'creditMark');
  if (endsInDigits && next.gap === '') {
    return true;
  }
  if (hasDecimals || next.gap.length > 1) {
    return false;
  }
  const endsInSpacedGroup = last.gap === ' ' && hasTag(secondLast, 'digits');
  return (
    hasTag(next, 'digits') ||
    (endsInDigits && (endsInSpacedGroup || DIGIT_SEPARATOR.test(next.gap)))
  );
}

function findNumberEnd(terms, start) {
  let end = start + 1;
  while (
    end - start < MAX_DIGIT_RUN_COUNT &&
    continuesNumber(terms[end - 1], terms[end])
  ) {
    end += 1;
  }
  return end;
}

/** Skips a currency, or two as in "MXN $". */
function skipCurrencies(terms, index) {
  if (!hasTag(terms[index], 'currency')) {
    return index;
  }
  return index + (hasTag(terms[index + 1], 'currency') ? 2 : 1);
}

function isReferencePart(left, right) {
  return (
    hasTag(left, 'digits') &&
    hasTag(right, 'digits') &&
    REFERENCE_SEPARATOR.test(right.gap)
  );
}

/** A `mergeTerms` matcher for a number with its currency. A number with a unit is a `quantity`. */
export function matchAmount(terms, index, source) {
  const start = skipCurrencies(terms, index);
  if (!hasTag(terms[start], 'digits')) {
    return null;
  }
  const numberEnd = findNumberEnd(terms, start);
  const hasPrefix = start > index;
  if (
    isReferencePart(terms[start - 1], terms[start]) ||
    isReferencePart(terms[numberEnd - 1], terms[numberEnd])
  ) {
    return null;
  }
  if (
    hasAnyTag(
      terms[numberEnd],
      hasPrefix ? ['multiplier'] : ['multiplier', 'unit'],
    )
  ) {
    return { length: numberEnd + 1 - index, tags: { quantity: true } };
  }
  const suffixEnd = skipCurrencies(terms, numberEnd);
  const printed = source.slice(terms[start].start, terms[numberEnd - 1].end);
  const hasDecimals = DECIMALS.test(printed);
  // In "$5 $6" and "2 $6.00", the currency after the number belongs to the next one.
  const startsNextAmount =
    hasTag(terms[suffixEnd], 'digits') &&
    terms[numberEnd].gap !== '' &&
    (hasPrefix || !hasDecimals);
  const end = startsNextAmount ? numberEnd : suffixEnd;
  const run = terms.slice(index, end);
  const isUnreadable =
    hasDamagedStart(run, terms[index - 1]) ||
    hasDamagedEnd(run, terms[end], hasDecimals) ||
    (!hasPrefix && QUANTITY_AND_PRICE.test(printed));
  const amount = {
    cents: isUnreadable ? null : parseCents(printed),
    sign: readSign(run, terms[end], source),
    currencies: filterByTag(run, 'currency').map(term => term.tags.currency),
    isMoney: includesTag(run, 'currency') || MARK.test(printed),
  };
  return { length: run.length, tags: { amount } };
}

export function isMoney(term) {
  return hasTag(term, 'amount') && term.tags.amount.isMoney;
}

/** Formats hundredths as a decimal string, such as "1240.50". */
export function formatCents(cents) {
  return (cents / 100).toFixed(2);
}
