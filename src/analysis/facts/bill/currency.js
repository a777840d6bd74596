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
  franc: { CH: 'CHF', LI: 'CHF' },
  yenSign: { JP: 'JPY', CN: 'CNY' },
};

function isIsoCode(currency) {
  return !(currency in CURRENCY_FAMILIES);
}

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

/** Returns the ISO 4217 code from the field's amount, else its label, else the page, or null. */
export function findCurrency(field, page) {
  const currencies =
    [
      listCurrencies([field.value]),
      listCurrencies([...field.before, ...field.between]),
      listCurrencies(page.terms),
    ].find(list => list.length > 0) ?? [];
  const codes = currencies.filter(isIsoCode);
  return getUniqueValue(
    codes.length > 0
      ? codes
      : [...new Set(currencies)].map(family => resolveFamily(family, page)),
  );
}
