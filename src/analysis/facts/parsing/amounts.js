import { getLast } from '../../collections';
import {
  DECIMALS,
  DIGIT_SEPARATOR,
  findNumberEnd,
  parseCents,
} from './numbers';
import {
  filterByTag,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from './terms';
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

const MARK = /[.,'’]/;
const REFERENCE_SEPARATOR = /^[/:-]$/;
// "2 150.00" can be a quantity and a price: countries that group by spaces use a decimal comma.
const QUANTITY_AND_PRICE = /^\d+ \d{3}\.\d+$/;
const LEADING_MARK = /(?:^|\s)[.,]$/;
const LEADING_MINUS = /(?:^|[\s(=])-$|[:\n]\s*\s- $|\n- $/;
const LEADING_DASH = /^ *- +$/;
const TRAILING_MINUS = /^(?:-(?:\s|$)| -(?:\n|$))/;
const NO_SUBUNITS = { length: 0, cents: 0 };

function readSign(run, next, source) {
  const digits = filterByTag(run, 'digits');
  const getSuffix = ({ end }) => source.slice(end, end + 3);
  const suffix = getSuffix(getLast(run));
  const gaps = [run[0].gap, digits[0].gap];
  const isNegative =
    gaps.some(gap => LEADING_MINUS.test(gap)) ||
    TRAILING_MINUS.test(suffix) ||
    TRAILING_MINUS.test(getSuffix(getLast(digits))) ||
    (gaps.some(gap => gap.endsWith('(')) && suffix.startsWith(')')) ||
    hasTag(next, 'creditMark');
  if (isNegative) {
    return 'minus';
  }
  return gaps.some(gap => LEADING_DASH.test(gap)) ? 'dash' : 'plus';
}

/** Matches "l24.50", "K100", ",47" and "$.47", which may have lost their first digits. */
function hasDamagedStart([first, second], previous) {
  if (hasTag(first, 'currency')) {
    return (
      first.text.length === 1 && second.gap === '.' && second.text.length <= 2
    );
  }
  return (
    (first.gap === '' &&
      (previous?.tags === NO_TAGS || hasTag(previous, 'multiplier'))) ||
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

/** Whether the term at `index` is a whole number of two digits, which may be an amount's cents. */
function isCentCount(terms, index) {
  return (
    hasTag(terms[index], 'digits') &&
    terms[index].text.length === 2 &&
    findNumberEnd(terms, index) === index + 1
  );
}

/**
 * Reads what continues a whole amount at `index`, as in "45€90" and "15 dollars and 50 cents".
 *
 * @returns {{length: number, cents: ?number}} `cents` is null for a number of unclear meaning, as in
 *   "20 euros con 50" and "£40 to £50".
 */
function readSubunits(terms, index) {
  const isLinked = hasTag(terms[index], 'numberLink');
  const start = isLinked ? skipCurrencies(terms, index + 1) : index;
  const [number, unit] = terms.slice(start, start + 2);
  if (!hasTag(number, 'digits') || hasTag(unit, 'unit')) {
    return NO_SUBUNITS;
  }
  if (hasTag(unit, 'subunit') && number.text.length <= 2) {
    return { length: start + 2 - index, cents: number.tags.number };
  }
  if (isLinked) {
    return { length: 0, cents: null };
  }
  return number.gap === '' && isCentCount(terms, start)
    ? { length: 1, cents: number.tags.number }
    : NO_SUBUNITS;
}

/** In "$5 $6" and "2 $6.00", but not in "45 € 90", the currency belongs to the next number. */
function skipTrailingCurrencies(terms, numberEnd, { hasPrefix, hasDecimals }) {
  const suffixEnd = skipCurrencies(terms, numberEnd);
  const mayPrecedeCents =
    hasTag(terms[suffixEnd + 1], 'subunit') ||
    (isCentCount(terms, suffixEnd) && terms[suffixEnd].gap === ' ');
  const startsNextAmount =
    hasTag(terms[suffixEnd], 'digits') &&
    terms[numberEnd].gap !== '' &&
    (hasPrefix || !(hasDecimals || mayPrecedeCents));
  // "Rs 90 (Rupees Ninety Only)".
  const startsWords =
    hasPrefix &&
    isUnknownWord(terms[suffixEnd]) &&
    terms[numberEnd].gap.includes('(');
  return startsNextAmount || startsWords ? numberEnd : suffixEnd;
}

/** An unknown word can name another country's currency: "J$100", "100 pesos cubanos". */
function readCurrencies(run, previous, next) {
  const isQualified = term =>
    (term === run[0] && term.gap === '' && previous?.tags === NO_TAGS) ||
    (term === getLast(run) && isUnknownWord(next) && next.gap === ' ');
  return filterByTag(run, 'currency').map(term =>
    isQualified(term) && !isCurrencyCode(term.tags.currency)
      ? 'unknown'
      : term.tags.currency,
  );
}

/** Distinguishes an ISO 4217 code from the name of a family of currencies, such as "dollar". */
export function isCurrencyCode(currency) {
  return currency === currency.toUpperCase();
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
      hasPrefix ? ['multiplier'] : ['multiplier', 'unit', 'subunit'],
    )
  ) {
    return { length: numberEnd + 1 - index, tags: { quantity: true } };
  }
  const printed = source.slice(terms[start].start, terms[numberEnd - 1].end);
  const hasDecimals = DECIMALS.test(printed);
  const unitsEnd = skipTrailingCurrencies(terms, numberEnd, {
    hasPrefix,
    hasDecimals,
  });
  const isWholeMoney = !hasDecimals && (hasPrefix || unitsEnd > numberEnd);
  const subunits = isWholeMoney ? readSubunits(terms, unitsEnd) : NO_SUBUNITS;
  const end = unitsEnd + subunits.length;
  const run = terms.slice(index, end);
  const cents = parseCents(printed);
  const isUnreadable =
    cents === null ||
    subunits.cents === null ||
    hasDamagedStart(run, terms[index - 1]) ||
    hasDamagedEnd(run, terms[end], hasDecimals) ||
    (!hasPrefix && QUANTITY_AND_PRICE.test(printed));
  const amount = {
    cents: isUnreadable ? null : cents + subunits.cents,
    sign: readSign(run, terms[end], source),
    currencies: readCurrencies(run, terms[index - 1], terms[end]),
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
