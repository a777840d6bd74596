import { formatIsoDate } from './dates';
import { filterByTag } from './terms';

const US_STATES = new Set(
  `AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM
  NY NC ND OH OK OR PA PR RI SC SD TN TX UT VT VA WA WV WI WY`.split(/\s+/),
);
// These are also words, as in "Customer ID 83702", so they count only after a comma.
const WORD_LIKE_STATES = new Set(['ID', 'IN', 'OR']);
const STATE_AND_ZIP_CODE = /(, *)?\b([A-Z]{2}),? {1,2}\d{5}\b/g;
// A sort code such as 04-29-09 looks like a date and says nothing about the order.
const CERTAIN_DATE = /\/|\d{4}/;

function hasUsAddress(source) {
  return [...source.matchAll(STATE_AND_ZIP_CODE)].some(
    ([, comma, state]) =>
      US_STATES.has(state) && (comma || !WORD_LIKE_STATES.has(state)),
  );
}

function getReadings({ year, month, day, isOrderUnknown }) {
  return {
    dayFirst: formatIsoDate(year, month, day),
    monthFirst: isOrderUnknown ? formatIsoDate(year, day, month) : null,
  };
}

/** @returns {'dayFirst' | 'monthFirst' | 'mixed'} How the paper writes its all-digit dates. */
export function detectDateOrder({ source, terms, lang, region }) {
  if (lang !== 'en') {
    return 'dayFirst';
  }
  const readings = filterByTag(terms, 'date')
    .filter(
      term =>
        term.tags.date.isOrderUnknown &&
        CERTAIN_DATE.test(source.slice(term.start, term.end)),
    )
    .map(term => getReadings(term.tags.date));
  const showsDayFirst = readings.some(
    date => date.dayFirst && !date.monthFirst,
  );
  const showsMonthFirst = readings.some(
    date => date.monthFirst && !date.dayFirst,
  );
  if (showsDayFirst) {
    return showsMonthFirst ? 'mixed' : 'dayFirst';
  }
  const hasUsDollars = region === 'US' && source.includes('$');
  return showsMonthFirst || hasUsDollars || hasUsAddress(source)
    ? 'monthFirst'
    : 'dayFirst';
}

/**
 * @returns {{value: ?string, asPrinted: ?string}} The ISO date of a `date` term, null if it is
 *   impossible, and its printed form if day and month could be swapped.
 */
export function resolveDate(term, page) {
  const readings = getReadings(term.tags.date);
  const { dayFirst, monthFirst } = readings;
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    return {
      value: page.dateOrder === 'mixed' ? null : readings[page.dateOrder],
      asPrinted: page.source.slice(term.start, term.end),
    };
  }
  return {
    value: dayFirst ?? (page.lang === 'en' ? monthFirst : null),
    asPrinted: null,
  };
}
