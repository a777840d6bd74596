import { formatCents, isMoney } from '../parsing/amounts';
import { findFields, getRowTerms } from '../parsing/fields';
import { hasAnyTag, hasTag, includesTag } from '../parsing/terms';
import { findCurrency } from './currency';
import { findRemainingCents } from './remainingAmount';
import { findTotalCandidates, RANKS } from './totalCandidates';

const OTHER_LABEL_TAGS = ['dueDate', 'customerNumber', 'numberWord'];

function getCents(candidate) {
  return candidate.amount?.cents ?? null;
}

/** A label without a value competes only as an amount due, so that no lesser total replaces it. */
function selectBestRanked(candidates) {
  const competitors = candidates.filter(
    ({ amount, rank }) => amount || rank >= RANKS.debt,
  );
  const bestRank = competitors.reduce(
    (rank, candidate) => Math.max(rank, candidate.rank),
    RANKS.weak,
  );
  return competitors.filter(({ amount, rank }) => amount && rank === bestRank);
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
  const rivals = candidates.filter(
    candidate => getCents(candidate) !== maxCents,
  );
  const isWinner = candidate =>
    getCents(candidate) === maxCents &&
    isLegible(candidate) &&
    (rivals.length === 0 || !candidate.isQualified);
  const winners = rivals.every(isLegible) ? candidates.filter(isWinner) : [];
  return (
    winners.find(({ amount }) => amount.currencies.length > 0) ?? winners[0]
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
        !includesTag(terms, 'tender', 'deduction', 'otherPeriod', 'late'),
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

function isPlausible(page, { amount, rank }) {
  if (amount.sign === 'dash' && !usesDashSeparator(page)) {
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

/** @returns {import('../keyFacts').Findings} A credit withholds the due date with the total. */
export function findTotal(page) {
  const candidates = findTotalCandidates(page);
  const best = selectBestRanked(candidates);
  if (isCredit(page, best)) {
    return { total: null, dueDate: null };
  }
  const winner = selectLargest(best);
  const cents =
    winner && isPlausible(page, winner)
      ? findRemainingCents(page, winner, candidates)
      : null;
  if (cents === null) {
    return {};
  }
  return {
    total: formatCents(cents),
    currency: findCurrency(winner.field, page),
    isAmountDue: winner.isAmountDue && !includesTag(page.terms, 'paidNotice'),
  };
}
