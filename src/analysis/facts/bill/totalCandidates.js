import { getLast } from '../../collections';
import { isMoney } from '../parsing/amounts';
import {
  findAdjoiningLabels,
  findFields,
  getRowTerms,
} from '../parsing/fields';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import {
  dropInclusions,
  statesAmount,
  TOTAL_KEYWORD_TAGS,
} from './totalGrammar';

/**
 * @typedef {object} TotalCandidate
 * @property {import('../parsing/fields').Field} field
 * @property {import('../parsing/amounts').Amount} [amount] Absent if the label has no value.
 * @property {boolean} isStated Whether the wording gives `amount` as the label's own.
 * @property {number} rank
 * @property {boolean} isAmountDue
 * @property {boolean} isQualified Whether a word, a date or a heading may limit what it covers.
 */

/** `weak` is a label that may name a part of the bill, such as "Amount" or "Total electricity". */
export const RANKS = {
  weak: 0,
  total: 1,
  grandTotal: 2,
  debt: 3,
  amountDue: 4,
};

export const EXCLUDING_TAGS = [
  'notTotal',
  'subtotal',
  'rate',
  'partialPrefix',
  'otherPeriod',
  'tax',
  'unit',
  'deduction',
  'tender',
  'change',
  'late',
  'early',
];

const DATE_PART_TAGS = ['monthName', 'deadline', 'onDate', 'amount', 'digits'];
const MAX_COLUMN_COUNT = 6;

/** A bare integer must end its line and be no part of a date: "Total 3 items", "due March 3". */
function isAmountValue(term, { terms }) {
  const isFinalInteger =
    hasTag(term, 'amount') &&
    term === getLast(terms) &&
    !term.gap.includes('(');
  return (
    isMoney(term) ||
    (isFinalInteger && !hasAnyTag(terms[terms.length - 2], DATE_PART_TAGS))
  );
}

function isExcluded(field, label) {
  // "£9.00 if paid late" and "£9.00 per month".
  const hasExcludingSuffix =
    hasTag(field.after[0], 'rate') ||
    (includesTag(field.after, 'late', 'early') && !field.after.some(isMoney));
  const isLate = includesTag([...field.context, ...field.between], 'late');
  return (
    isLate ||
    hasExcludingSuffix ||
    includesTag(label, 'credit', ...EXCLUDING_TAGS)
  );
}

/** "Due" and "payable" label an amount only when no date follows, or with "total" or "amount". */
function isDateLabel({ keyword, before, between, value }, label) {
  const hasDate = includesTag(between, 'date');
  // "À payer avant le DATE" on a line of its own.
  const isDeadline =
    before.length === 0 &&
    hasDate &&
    !value &&
    includesTag(between, 'deadline');
  const isDueDate = hasTag(keyword, 'dueDate') && (hasDate || !isMoney(value));
  return (
    (isDeadline || isDueDate) &&
    !includesTag(label, 'total', 'grandTotal', 'amountWord', 'balance')
  );
}

/** Returns the amounts of a row such as "Total 100.00 19.00 119.00", from the field's value on. */
function listColumnAmounts(field, page) {
  const row = page.rows[field.rowIndex];
  const start = row.indexOf(field.valueLine) + 1;
  const cells = start === 0 ? [] : row.slice(start, start + MAX_COLUMN_COUNT);
  const terms = [field.value, ...field.after, ...getRowTerms(cells)];
  const endIndex = terms.findIndex(term => !hasTag(term, 'amount'));
  const columns = terms
    .slice(0, endIndex === -1 ? terms.length : endIndex)
    .filter(isMoney);
  return (columns.length > 0 ? columns : [field.value]).map(
    term => term.tags.amount,
  );
}

/** A total's largest column includes the others. "Due 45.00 50.00" is unclear. */
function selectAmount(amounts, label) {
  const [largest] = [...amounts].sort((a, b) => b.cents - a.cents);
  const isUnclear = amounts.some(amount => amount.cents !== largest.cents);
  return largest && isUnclear && includesTag(label, 'amountDue')
    ? { ...largest, cents: null }
    : largest;
}

function mayNamePart(label) {
  return label.some(isUnknownWord) || includesTag(label, 'billSubject');
}

function getRank(field, label, amounts) {
  if (mayNamePart(label) || amounts.length > 1) {
    return RANKS.weak;
  }
  const tag = ['amountDue', 'debt', 'grandTotal'].find(name =>
    includesTag(label, name),
  );
  if (tag) {
    return RANKS[tag];
  }
  // "Total" above a value may head a column of items, and a bare integer may be a count.
  const isCertain =
    includesTag(label, 'total') && !field.isBelow && amounts[0]?.isMoney;
  return isCertain ? RANKS.total : RANKS.weak;
}

/** Detects a label that wraps in a narrow column, such as "Minimum" above "Amount Due". */
function hasExcludingLine({ above, below }) {
  const hasPrefix =
    hasTag(getLast(above), 'partialPrefix') && !above.some(isUnknownWord);
  const hasSuffix =
    hasTag(below[0], 'late') &&
    includesTag(below, 'dueDate') &&
    !below.some(isUnknownWord);
  return hasPrefix || hasSuffix;
}

function createCandidate(field, page) {
  const label = [
    ...field.before,
    field.keyword,
    ...dropInclusions(field.between),
  ];
  const adjoining = findAdjoiningLabels(page, field, isAmountValue);
  if (
    isExcluded(field, label) ||
    isDateLabel(field, label) ||
    hasExcludingLine(adjoining)
  ) {
    return null;
  }
  const amounts = field.value ? listColumnAmounts(field, page) : [];
  if (
    !amounts[0]?.isMoney &&
    hasAnyTag(field.keyword, ['balance', 'amountWord'])
  ) {
    return null;
  }
  return {
    field,
    amount: selectAmount(amounts, label),
    isStated: statesAmount(field, page),
    rank: getRank(field, label, amounts),
    isAmountDue: includesTag(label, 'amountDue', 'debt'),
    isQualified:
      mayNamePart(label) ||
      includesTag(label, 'date') ||
      includesTag(adjoining.above, 'late', 'otherPeriod'),
  };
}

/** @returns {TotalCandidate[]} Every label that may name the bill's total, top to bottom. */
export function findTotalCandidates(page) {
  // The totals and balances of a bank statement are not charges.
  const isBankStatement = includesTag(page.terms, 'bankStatement');
  return findFields(page, TOTAL_KEYWORD_TAGS, isAmountValue)
    .filter(
      field =>
        !field.between.some(term =>
          hasAnyTag(term, ['customerNumber', 'numberWord']),
        ),
    )
    .map(field => createCandidate(field, page))
    .filter(
      candidate => candidate && (candidate.isAmountDue || !isBankStatement),
    );
}
