import { findFields, reportAgreedValue } from '../parsing/fields';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';

// In order of precedence. Only `account` can also be the payee's bank account.
const KEYWORD_RANKING = [
  ['customerNumber', 'customer'],
  ['account'],
  ['serviceNumber'],
];
const LABEL_TAGS = [...KEYWORD_RANKING.flat(), 'numberWord', 'filler'];
const MAX_LENGTH = 40;
const MIN_DIGIT_COUNT = 3;
const BANK_DETAIL_ROW_DISTANCE = 2;
// An optional prefix of capitals, then groups with a digit that are joined by one separator.
const IDENTIFIER =
  /^(?:[A-Z]{1,4}[-/ ]?)?\d[A-Z\d]*(?:[-/.][A-Z\d]+| \d[A-Z\d]*)*/;
// Masked digits, decimals, or a letter O that may be a zero.
const DOUBTFUL_IDENTIFIER = /XX|^\d+\.\d\d$|O\d|\dO/;
const MASK = /[*•…]/;
const IDENTIFIER_CONTINUATION =
  /^(?:[-/]?[a-z*•?]|,\d| ?[-/] ?\d| [*•]| XX|-$)/;

function hasNumberWord({ keyword, before, between }) {
  const previous = before
    .filter(term => !hasTag(term, 'filler') || hasTag(term, 'numberWord'))
    .pop();
  return (
    hasAnyTag(keyword, ['customerNumber', 'serviceNumber']) ||
    hasTag(previous, 'numberWord') ||
    includesTag(between, 'numberWord')
  );
}

/** A bare "Customer" must start its label: "Service client 3404" is a phone number. */
function isAccountLabel(field) {
  const isBareLabel =
    field.before.every(term => hasAnyTag(term, ['filler', 'date'])) &&
    !field.isBelow &&
    field.value !== undefined;
  return hasNumberWord(field) || isBareLabel;
}

function isBankAccount(page, { keyword, rowIndex }, bankRowIndexes) {
  if (!hasTag(keyword, 'account')) {
    return false;
  }
  for (
    let offset = -BANK_DETAIL_ROW_DISTANCE;
    offset <= BANK_DETAIL_ROW_DISTANCE;
    offset++
  ) {
    if (bankRowIndexes.has(rowIndex + offset)) {
      return true;
    }
  }
  return false;
}

function matchIdentifier(page, start, end) {
  return IDENTIFIER.exec(
    page.source.slice(start, Math.min(end, start + MAX_LENGTH)),
  )?.[0];
}

function isOtherValue(term) {
  return hasTag(term, 'date') || term.tags.amount?.currencies.length > 0;
}

/** Returns the identifier at the field's value, or null if its extent or a character is in doubt. */
function readIdentifier(page, { value, valueLine, after }) {
  const limit = after.find(isOtherValue)?.start ?? valueLine.end;
  const identifier = matchIdentifier(page, value.start, limit) ?? '';
  const end = value.start + identifier.length;
  const next = after.find(term => term.start >= end);
  // In "4471902 14 Larch Close", the last group may be a house number.
  const runsIntoText =
    isUnknownWord(next) &&
    next.gap === ' ' &&
    /(?:^| )\d{1,4}$/.test(identifier);
  const isDoubtful =
    runsIntoText ||
    identifier.length === MAX_LENGTH ||
    identifier.replace(/\D/g, '').length < MIN_DIGIT_COUNT ||
    MASK.test(value.gap) ||
    DOUBTFUL_IDENTIFIER.test(identifier) ||
    IDENTIFIER_CONTINUATION.test(
      page.source.slice(end, Math.min(limit, end + 4)),
    );
  return isDoubtful ? null : identifier;
}

/** Returns the labels of the customer's account, with or without a value. */
export function findAccountFields(page) {
  const startsIdentifier = (term, line) =>
    !isOtherValue(term) &&
    !hasTag(term, 'numberWord') &&
    matchIdentifier(page, term.start, line.end) !== undefined;
  const startsPrefixedIdentifier = term =>
    term.text.length === 1 &&
    /^[A-Z]\d/.test(page.source.slice(term.start, term.end + 1));
  const bankRowIndexes = new Set(
    page.rows.flatMap((row, index) =>
      row.some(line => includesTag(line.terms, 'bankDetail')) ? [index] : [],
    ),
  );
  return findFields(
    page,
    KEYWORD_RANKING.flat(),
    (term, line) =>
      startsIdentifier(term, line) || startsPrefixedIdentifier(term),
  ).filter(
    field =>
      isAccountLabel(field) && !isBankAccount(page, field, bankRowIndexes),
  );
}

/** @returns {import('../keyFacts').Findings} */
export function findAccountNumber(page) {
  const fields = findAccountFields(page).filter(
    ({ value, between }) =>
      value && between.every(term => hasAnyTag(term, LABEL_TAGS)),
  );
  const candidates = KEYWORD_RANKING.map(tags =>
    fields
      .filter(field => hasAnyTag(field.keyword, tags))
      .map(field => ({
        value: readIdentifier(page, field),
        isReliable: field.isReliable,
      }))
      .filter(({ value, isReliable }) => value !== null || !isReliable),
  ).find(list => list.length > 0);
  return reportAgreedValue('accountNo', candidates ?? []);
}
