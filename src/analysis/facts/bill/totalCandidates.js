import { isMoney } from '../parsing/amounts';
import { findFields } from '../parsing/fields';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';

/**
 * @typedef {object} TotalCandidate
 * @property {import('../parsing/fields').Field} field
 * @property {import('../parsing/amounts').Amount} [amount] Absent if the label has no value.
 * @property {number} rank
 * @property {boolean} isAmountDue
 */

/** `weak` is a label that may name a part of the bill, such as "Amount" or "Total electricity". */
export const RANKS = { weak: 0, total: 1, grandTotal: 2, amountDue: 3 };

export const EXCLUDING_TAGS = [
  'notTotal',
  'otherPeriod',
  'tax',
  'unit',
  'deduction',
  'tender',
  'late',
  'early',
];

const KEYWORD_TAGS = [
  'amountDue',
  'grandTotal',
  'total',
  'balance',
  'amountWord',
];
const MAX_COLUMN_COUNT = 6;

/** A bare integer counts only at the end of its line: "Total 3 items 12.50" is not 3. */
export function isAmountValue(term, line) {
  return (
    isMoney(term) ||
    (hasTag(term, 'amount') &&
      term === line.terms[line.terms.length - 1] &&
      !term.gap.includes('('))
  );
}

/** Drops what follows "including": the tax in "Total including tax" does not change the label. */
export function dropInclusions(terms) {
  const index = terms.findIndex(term => hasTag(term, 'including'));
  return index === -1 ? terms : terms.slice(0, index);
}

function isExcluded(field, label) {
  const hasLateSuffix =
    includesTag(field.after, 'late', 'early') && !field.after.some(isMoney);
  return hasLateSuffix || includesTag(label, 'credit', ...EXCLUDING_TAGS);
}

/** "Due" and "payable" label an amount only when no date follows, or with "total" or "amount". */
function isDateLabel({ keyword, between, value }, label) {
  return (
    hasTag(keyword, 'dueDate') &&
    (!value || includesTag(between, 'date')) &&
    !includesTag(label, 'total', 'grandTotal', 'amountWord', 'balance')
  );
}

/** Returns the amounts of a row such as "Total 100.00 19.00 119.00", from the field's value on. */
function listColumnAmounts(field, page) {
  const row = page.rows[field.rowIndex];
  const start = row.indexOf(field.valueLine) + 1;
  const cells = field.isBelow ? [] : row.slice(start, start + MAX_COLUMN_COUNT);
  const terms = [
    field.value,
    ...field.after,
    ...cells.flatMap(cell => cell.terms),
  ];
  const endIndex = terms.findIndex(term => !hasTag(term, 'amount'));
  const columns = terms
    .slice(0, endIndex === -1 ? terms.length : endIndex)
    .filter(isMoney);
  return (columns.length > 0 ? columns : [field.value]).map(
    term => term.tags.amount,
  );
}

function getRank(field, label, amounts) {
  if (label.some(isUnknownWord) || amounts.length > 1) {
    return RANKS.weak;
  }
  if (includesTag(label, 'amountDue')) {
    return RANKS.amountDue;
  }
  if (includesTag(label, 'grandTotal')) {
    return RANKS.grandTotal;
  }
  // "Total" above a value may head a column of items, and a bare integer may be a count.
  const isCertain =
    includesTag(label, 'total') && !field.isBelow && amounts[0]?.isMoney;
  return isCertain ? RANKS.total : RANKS.weak;
}

function createCandidate(field, page) {
  const label = [
    ...field.before,
    field.keyword,
    ...dropInclusions(field.between),
  ];
  if (isExcluded(field, label) || isDateLabel(field, label)) {
    return null;
  }
  const amounts = field.value ? listColumnAmounts(field, page) : [];
  return {
    field,
    amount: [...amounts].sort((a, b) => b.cents - a.cents)[0],
    rank: getRank(field, label, amounts),
    isAmountDue: includesTag(label, 'amountDue'),
  };
}

/** @returns {TotalCandidate[]} Every label that may name the bill's total, top to bottom. */
export function findTotalCandidates(page) {
  return findFields(page, KEYWORD_TAGS, isAmountValue)
    .filter(
      field =>
        !field.between.some(term =>
          hasAnyTag(term, ['customerNumber', 'numberWord']),
        ),
    )
    .map(field => createCandidate(field, page))
    .filter(Boolean);
}
