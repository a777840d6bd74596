import { formatCents, isMoney } from '../parsing/amounts';
import { findFields } from '../parsing/fields';
import { filterByTag, hasAnyTag, includesTag } from '../parsing/terms';
import { findCurrency } from './currency';
import {
  dropInclusions,
  EXCLUDING_TAGS,
  findTotalCandidates,
  RANKS,
} from './totalCandidates';

const MAX_ADJUSTMENT_ROW_COUNT = 4;
const OTHER_LABEL_TAGS = ['dueDate', 'customerNumber', 'numberWord'];

function getRowTerms(row) {
  return row.flatMap(line => line.terms);
}

function getCents(candidate) {
  return candidate.amount?.cents ?? null;
}

/** A label without a value competes only as an amount due, so that no lesser total replaces it. */
function selectBestRanked(candidates) {
  const competitors = candidates.filter(
    ({ amount, rank }) => amount || rank === RANKS.amountDue,
  );
  const bestRank = competitors.reduce(
    (rank, candidate) => Math.max(rank, candidate.rank),
    RANKS.weak,
  );
  return competitors.filter(({ amount, rank }) => amount && rank === bestRank);
}

/** Returns the candidate with the largest amount, unless a doubtful one could be larger. */
function selectLargest(candidates) {
  const maxCents = candidates.reduce(
    (cents, candidate) => Math.max(cents, getCents(candidate)),
    0,
  );
  const isLegible = candidate =>
    candidate.field.isReliable && getCents(candidate) !== null;
  const largest = candidates.filter(
    candidate => getCents(candidate) === maxCents,
  );
  const hasDoubtfulRival = candidates.some(
    candidate => getCents(candidate) !== maxCents && !isLegible(candidate),
  );
  return hasDoubtfulRival ? undefined : largest.find(isLegible);
}

function hasLargerCharge(page, cents) {
  return page.rows
    .map(getRowTerms)
    .filter(
      terms =>
        !includesTag(terms, 'tender', 'deduction', 'otherPeriod', 'late'),
    )
    .some(terms =>
      terms.some(term => isMoney(term) && term.tags.amount.cents > cents),
    );
}

/**
 * Follows rounding, deductions and tax under the total to the amount that they leave.
 *
 * @returns {?{cents: number, isReliable: boolean}} Null unless that amount is printed.
 */
function findAdjustedTotal(page, { field, amount }) {
  const start = field.rowIndex + 1;
  let results = [amount.cents];
  for (const row of page.rows.slice(start, start + MAX_ADJUSTMENT_ROW_COUNT)) {
    const terms = getRowTerms(row);
    const cents = filterByTag(terms, 'amount').pop()?.tags.amount.cents ?? null;
    const label = dropInclusions(terms);
    if (
      cents !== amount.cents &&
      results.includes(cents) &&
      !includesTag(label, ...EXCLUDING_TAGS)
    ) {
      return { cents, isReliable: row.every(line => line.isReliable) };
    }
    if (includesTag(label, 'rounding')) {
      results = results.flatMap(result => [result - cents, result + cents]);
    } else if (includesTag(label, 'deduction')) {
      results = results.map(result => result - cents);
    } else if (includesTag(label, 'tax')) {
      results = results.flatMap(result => [result, result + cents]);
    }
  }
  return null;
}

/** Whether a balance under a plain total says that another amount is owed. Change is no balance. */
function hasLaterBalance(page, winner, candidates) {
  const laterRows = page.rows.slice(winner.field.rowIndex);
  const isTillReceipt = laterRows.some(row =>
    includesTag(getRowTerms(row), 'tender'),
  );
  return candidates.some(
    ({ field, amount, isAmountDue }) =>
      field.rowIndex > winner.field.rowIndex &&
      amount?.isMoney &&
      amount.cents !== winner.amount.cents &&
      (isAmountDue || (field.keyword.tags.balance && !isTillReceipt)),
  );
}

/** Whether the paper prints "Due date - …", which shows that its spaced dash is not a minus. */
function usesDashSeparator({ terms }) {
  return terms.some(
    (term, index) =>
      term.gap.trim() === '-' && hasAnyTag(terms[index - 1], OTHER_LABEL_TAGS),
  );
}

function isPlausible(page, { amount, rank }) {
  if (amount.sign === 'dash' && !usesDashSeparator(page)) {
    return false;
  }
  if (rank < RANKS.amountDue && includesTag(page.terms, 'bankStatement')) {
    return false;
  }
  return rank > RANKS.weak || !hasLargerCharge(page, amount.cents);
}

/** Whether the sender owes the customer. A credit above the amount due is already part of it. */
function isCredit(page, best) {
  const dueRowIndex =
    best.filter(({ rank }) => rank === RANKS.amountDue).pop()?.field.rowIndex ??
    -1;
  const hasCreditBalance = findFields(page, ['credit'], isMoney).some(
    ({ before, between, value, line, rowIndex }) =>
      rowIndex > dueRowIndex &&
      !includesTag([...before, ...between], 'otherPeriod') &&
      (value ? value.tags.amount.cents !== 0 : line.terms.length === 1),
  );
  const isSettled =
    best.length > 0 && best.every(({ amount }) => amount.cents === 0);
  return (
    hasCreditBalance ||
    (!isSettled &&
      (includesTag(page.terms, 'creditNotice') ||
        best.some(({ amount }) => amount.sign === 'minus')))
  );
}

/** @returns {import('../keyFacts').Findings} A credit withholds the due date with the total. */
export function findTotal(page) {
  const candidates = findTotalCandidates(page);
  const best = selectBestRanked(candidates);
  if (isCredit(page, best)) {
    return { total: null, dueDate: null };
  }
  const winner = selectLargest(best);
  if (!winner || !isPlausible(page, winner)) {
    return {};
  }
  const adjusted = findAdjustedTotal(page, winner);
  const isDoubtful = adjusted
    ? !adjusted.isReliable
    : winner.rank < RANKS.amountDue &&
      hasLaterBalance(page, winner, candidates);
  if (isDoubtful) {
    return {};
  }
  return {
    total: formatCents((adjusted ?? winner.amount).cents),
    currency: findCurrency(winner.field, page),
    isAmountDue: winner.isAmountDue && !includesTag(page.terms, 'paidNotice'),
  };
}
