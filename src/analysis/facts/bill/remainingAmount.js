import { isMoney } from '../parsing/amounts';
import { getRowTerms } from '../parsing/fields';
import {
  filterByTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { hasCashPayment } from './tillReceipt';
import { EXCLUDING_TAGS, RANKS } from './totalCandidates';
import { dropInclusions, TOTAL_KEYWORD_TAGS } from './totalGrammar';

const MAX_ADJUSTMENT_ROW_COUNT = 4;

function getAdjustmentRows(page, { rowIndex }) {
  return page.rows.slice(rowIndex + 1, rowIndex + 1 + MAX_ADJUSTMENT_ROW_COUNT);
}

/**
 * Follows rounding, deductions and tax under the total to the amount that they leave.
 *
 * @returns {?{cents: number, isReliable: boolean}} Null unless that amount is printed.
 */
function findAdjustedTotal(page, { field, amount }) {
  let results = [amount.cents];
  for (const row of getAdjustmentRows(page, field)) {
    const terms = getRowTerms(row);
    const cents = filterByTag(terms, 'amount').pop()?.tags.amount.cents ?? null;
    const label = dropInclusions(terms);
    if (
      cents !== amount.cents &&
      results.includes(cents) &&
      !includesTag(label, 'card', ...EXCLUDING_TAGS)
    ) {
      // Under an unknown label, the amount may be the new total or only a payment.
      const isUnknownLabel =
        label.some(isUnknownWord) && !includesTag(label, ...TOTAL_KEYWORD_TAGS);
      return {
        cents,
        isReliable: !isUnknownLabel && row.every(line => line.isReliable),
      };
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

/** Whether a payment or a discount under the total changes it by an amount of its own. */
function hasLaterDeduction(page, { field, amount }) {
  return getAdjustmentRows(page, field)
    .map(getRowTerms)
    .filter(terms => includesTag(terms, 'deduction'))
    .some(terms =>
      terms.some(
        term =>
          isMoney(term) && ![0, amount.cents].includes(term.tags.amount.cents),
      ),
    );
}

/** Finds a balance under `selected` that says another amount is owed. Change is not a balance. */
function findLaterBalance(page, selected, candidates) {
  const isChange = hasCashPayment(page, selected.field.rowIndex);
  return candidates.find(
    ({ field, amount, isAmountDue }) =>
      field.rowIndex > selected.field.rowIndex &&
      amount?.isMoney &&
      amount.cents !== selected.amount.cents &&
      (isAmountDue || (hasTag(field.keyword, 'balance') && !isChange)),
  );
}

/** Returns the cents that remain of the selected amount, or null if the paper leaves that open. */
export function findRemainingCents(page, selected, candidates) {
  const adjusted = findAdjustedTotal(page, selected);
  if (adjusted) {
    return adjusted.isReliable ? adjusted.cents : null;
  }
  if (selected.rank >= RANKS.debt) {
    return selected.amount.cents;
  }
  const balance = findLaterBalance(page, selected, candidates);
  if (!balance) {
    const isReduced =
      hasLaterDeduction(page, selected) &&
      !hasCashPayment(page, selected.field.rowIndex);
    return isReduced ? null : selected.amount.cents;
  }
  const { before, between, isReliable } = balance.field;
  const isPaid =
    balance.amount.cents === 0 &&
    isReliable &&
    ![...before, ...between].some(isUnknownWord);
  return isPaid ? 0 : null;
}
