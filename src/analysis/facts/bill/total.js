import { formatCents, isMoney } from '../parsing/amounts';
import { findFields, getRowTerms } from '../parsing/fields';
import { DECIMALS } from '../parsing/numbers';
import { hasAnyTag, hasTag, includesTag } from '../parsing/terms';
import { findCurrency } from './currency';
import { hasNoPaymentNotice, hasPaidStamp, isClosed } from './paymentStatus';
import { findRemainingCents } from './remainingAmount';
import { findPaidAmount } from './tillReceipt';
import { findTotalCandidates, RANKS } from './totalCandidates';

const OTHER_LABEL_TAGS = ['dueDate', 'customerNumber', 'numberWord'];

function getCents(candidate) {
  return candidate.amount?.cents ?? null;
}

/** A label that states no amount counts only as an amount due, so that no lesser total replaces it. */
function selectBestRanked(candidates) {
  const eligibleCandidates = candidates.filter(
    ({ isStated, rank }) => isStated || rank >= RANKS.debt,
  );
  const bestRank = eligibleCandidates.reduce(
    (rank, candidate) => Math.max(rank, candidate.rank),
    RANKS.weak,
  );
  return eligibleCandidates.filter(
    ({ isStated, rank }) => isStated && rank === bestRank,
  );
}

function isLegible(candidate) {
  return candidate.field.isReliable && getCents(candidate) !== null;
}

/**
 * Returns the candidate with the largest amount. Returns none if an illegible one could be larger,
 * or if the amounts may be sections of the bill or prices for different dates.
 */
function selectLargest(candidates) {
  const maxCents = candidates.reduce(
    (cents, candidate) => Math.max(cents, getCents(candidate)),
    0,
  );
  const otherAmounts = candidates.filter(
    candidate => getCents(candidate) !== maxCents,
  );
  const isSelectable = candidate =>
    getCents(candidate) === maxCents &&
    isLegible(candidate) &&
    (otherAmounts.length === 0 || !candidate.isQualified);
  const selectable = otherAmounts.every(isLegible)
    ? candidates.filter(isSelectable)
    : [];
  return (
    selectable.find(({ amount }) => amount.currencies.length > 0) ??
    selectable[0]
  );
}

function hasLargerCharge(page, { cents, currencies }) {
  const isLarger = amount =>
    amount.cents > cents &&
    new Set([...currencies, ...amount.currencies]).size <= 1;
  return page.rows
    .map(getRowTerms)
    .filter(
      terms =>
        !includesTag(
          terms,
          'tender',
          'change',
          'deduction',
          'otherPeriod',
          'late',
        ),
    )
    .some(terms =>
      terms.some(term => isMoney(term) && isLarger(term.tags.amount)),
    );
}

/** Whether the paper prints "Due date - …", which shows that its spaced dash is not a minus. */
function usesDashSeparator({ terms }) {
  return terms.some(
    (term, index) =>
      term.gap.trim() === '-' && hasAnyTag(terms[index - 1], OTHER_LABEL_TAGS),
  );
}

/** In dinars, "12.500" is twelve and a half, so digit grouping cannot decide the decimal mark. */
function mayHaveThreeDecimals(page, { amount, field: { value } }) {
  return (
    amount.currencies.length === 0 &&
    !DECIMALS.test(page.source.slice(value.start, value.end)) &&
    includesTag(page.terms, 'threeDecimalCurrency')
  );
}

function isPlausible(page, candidate) {
  const { amount, rank } = candidate;
  const mayBeNegative = amount.sign === 'dash' && !usesDashSeparator(page);
  if (mayBeNegative || mayHaveThreeDecimals(page, candidate)) {
    return false;
  }
  return rank > RANKS.weak || !hasLargerCharge(page, amount);
}

/** Whether the sender owes the customer. A credit above the amount due is already part of it. */
function isCredit(page, best) {
  const dueRowIndex =
    best.filter(({ rank }) => rank >= RANKS.debt).pop()?.field.rowIndex ?? -1;
  const hasCreditBalance = findFields(page, ['credit'], isMoney).some(
    ({ keyword, before, between, value, line, rowIndex }) =>
      rowIndex > dueRowIndex &&
      !includesTag([...before, ...between], 'otherPeriod') &&
      (value
        ? value.tags.amount.cents !== 0
        : line.terms.length === 1 || hasTag(keyword, 'creditMark')),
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

function findLabelledTotal(page, best, candidates) {
  const selected = selectLargest(best);
  const cents =
    selected && isPlausible(page, selected)
      ? findRemainingCents(page, selected, candidates)
      : null;
  if (cents === null) {
    return {};
  }
  const { value, before, between } = selected.field;
  return {
    total: formatCents(cents),
    currency: findCurrency(value, [...before, ...between], page),
    isAmountDue: selected.isAmountDue && !hasNoPaymentNotice(page),
  };
}

/** A till's payment supplies a missing total. With change, it also replaces a total above it. */
function reconcileWithPayment(page, best, findings) {
  const paid = findPaidAmount(page);
  const canReplace =
    paid?.change &&
    best.every(({ field }) => field.rowIndex <= paid.change.rowIndex);
  if (!paid || (findings.total && !canReplace)) {
    return findings;
  }
  const total = formatCents(paid.cents);
  return total === findings.total
    ? findings
    : { total, currency: findCurrency(paid.value, paid.label, page) };
}

/** @returns {import('../keyFacts').Findings} If nothing is owed, the due date is withheld too. */
export function findTotal(page) {
  const candidates = findTotalCandidates(page);
  const best = selectBestRanked(candidates);
  if (isCredit(page, best)) {
    return { total: null, dueDate: null };
  }
  const findings = findLabelledTotal(page, best, candidates);
  if (hasPaidStamp(page) && findings.total !== formatCents(0)) {
    return { total: null, dueDate: null };
  }
  const result = best.every(isLegible)
    ? reconcileWithPayment(page, best, findings)
    : findings;
  return isClosed(page)
    ? { ...result, isAmountDue: false, dueDate: null }
    : result;
}
