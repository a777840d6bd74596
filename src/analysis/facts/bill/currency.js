import { isCurrencyCode } from '../parsing/amounts';
import { filterByTag, getUniqueValue } from '../parsing/terms';

const DOLLARS = {
  US: 'USD',
  PR: 'USD',
  EC: 'USD',
  SV: 'USD',
  PA: 'USD',
  CA: 'CAD',
  AU: 'AUD',
  NZ: 'NZD',
  SG: 'SGD',
  HK: 'HKD',
};
const PESOS = {
  MX: 'MXN',
  AR: 'ARS',
  CO: 'COP',
  CL: 'CLP',
  UY: 'UYU',
  DO: 'DOP',
};

// The currencies that share a sign or a name, by region. Other `currency` tags hold an ISO code.
const CURRENCY_FAMILIES = {
  dollarSign: { ...DOLLARS, ...PESOS },
  dollar: DOLLARS,
  peso: { ...PESOS, PH: 'PHP' },
  rupee: { IN: 'INR', PK: 'PKR', NP: 'NPR', LK: 'LKR', MU: 'MUR' },
  pound: { GB: 'GBP' },
  franc: { CH: 'CHF', LI: 'CHF' },
  yenSign: { JP: 'JPY', CN: 'CNY' },
  unknown: {},
};

function listCurrencies(terms) {
  return filterByTag(terms, 'amount', 'currency').flatMap(
    ({ tags }) => tags.amount?.currencies ?? [tags.currency],
  );
}

/** The codes that the page prints and the phone's region must leave one member of the family. */
function resolveFamily(family, page) {
  const codesByRegion = CURRENCY_FAMILIES[family];
  const members = Object.values(codesByRegion);
  const codes = [...listCurrencies(page.terms), codesByRegion[page.region]];
  return getUniqueValue(codes.filter(code => members.includes(code)));
}

/** Returns the ISO 4217 code from `amount`, else from `label`, else from the page, or null. */
export function findCurrency(amount, label, page) {
  const currencies =
    [[amount], label, page.terms]
      .map(listCurrencies)
      .find(list => list.length > 0) ?? [];
  const codes = currencies.filter(isCurrencyCode);
  const families = [...new Set(currencies)].filter(
    name => !isCurrencyCode(name),
  );
  if (codes.length === 0) {
    return getUniqueValue(families.map(family => resolveFamily(family, page)));
  }
  // A stray "$" is often a misread 5 or S, so it does not contradict a code.
  const code = getUniqueValue(codes);
  const allowsCode = family =>
    ['dollarSign', 'unknown'].includes(family) ||
    Object.values(CURRENCY_FAMILIES[family]).includes(code);
  return families.every(allowsCode) ? code : null;
}
