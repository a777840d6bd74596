import { getLast, groupRuns } from '../../collections';
import { findFields, getRowTerms, reportAgreedValue } from '../parsing/fields';
import { hasPlainPrefix } from '../parsing/labelPrefix';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { startsInLowerCase } from '../parsing/tokens';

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
// Masked digits, an IBAN, decimals, or a letter O that may be a zero.
const DOUBTFUL_IDENTIFIER = /XX|^[A-Z]{2}\d\d(?: ?\w){14}|^\d+\.\d\d$|O\d|\dO/;
// The N of "N3348" is part of the identifier, although "N°" is a label.
const LETTER_AND_DIGIT = /^[A-Z]\d$/;
const SHORT_FINAL_GROUP = /(?:^| )\d{1,4}$/;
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

/** Matches "Old account number" and "your landlord's account", but not "Call about your account". */
function isOtherAccount({ keyword, before }, source) {
  const phrase = getLast(
    groupRuns([...before, keyword], (_, term) => !hasTag(term, 'filler')),
  );
  return (
    hasTag(keyword, 'account') &&
    startsInLowerCase(source[keyword.start]) &&
    !hasPlainPrefix(phrase, source)
  );
}

function isLetterhead(row, rowIndex) {
  const terms = getRowTerms(row);
  return (
    rowIndex === 0 &&
    terms.some(isUnknownWord) &&
    !includesTag(terms, 'account', 'payVerb', 'digits', 'amount')
  );
}

function isBankAccount({ keyword, rowIndex }, hasBankDetailByRow) {
  const start = Math.max(0, rowIndex - BANK_DETAIL_ROW_DISTANCE);
  const end = rowIndex + BANK_DETAIL_ROW_DISTANCE + 1;
  return (
    hasTag(keyword, 'account') &&
    hasBankDetailByRow.slice(start, end).includes(true)
  );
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
    SHORT_FINAL_GROUP.test(identifier);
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

function startsIdentifier(page, term, line) {
  return (
    !isOtherValue(term) &&
    !hasTag(term, 'numberWord') &&
    matchIdentifier(page, term.start, line.end) !== undefined
  );
}

/** Returns the labels of the customer's account, with or without a value. */
export function findAccountFields(page) {
  // A bank in the letterhead is the sender, not the payee's bank.
  const hasBankDetailByRow = page.rows.map(
    (row, index) =>
      !isLetterhead(row, index) && includesTag(getRowTerms(row), 'bankDetail'),
  );
  const isValue = (term, line) =>
    startsIdentifier(page, term, line) ||
    LETTER_AND_DIGIT.test(page.source.slice(term.start, term.end + 1));
  return findFields(page, KEYWORD_RANKING.flat(), isValue).filter(
    field => isAccountLabel(field) && !isBankAccount(field, hasBankDetailByRow),
  );
}

/** @returns {import('../keyFacts').Findings} */
export function findAccountNumber(page) {
  const fields = findAccountFields(page).filter(
    field =>
      field.value &&
      field.between.every(term => hasAnyTag(term, LABEL_TAGS)) &&
      !isOtherAccount(field, page.source),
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
