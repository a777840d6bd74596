import { getLast } from '../../collections';
import { getRowTerms } from '../parsing/fields';
import {
  filterByTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { dropInclusions } from './totalGrammar';

/**
 * A row that ends in an amount.
 *
 * @typedef {object} AmountRow
 * @property {Term[]} label
 * @property {Term} value
 * @property {?number} cents
 * @property {number} rowIndex
 * @property {boolean} isReliable
 */

const MAX_SUMMARY_ROW_COUNT = 4;
const PAYMENT_TAGS = ['tender', 'card'];
const PARTIAL_AMOUNT_TAGS = [...PAYMENT_TAGS, 'deduction', 'tax'];

/** @returns {AmountRow[]} */
function listAmountRows(page) {
  return page.rows.flatMap((row, rowIndex) => {
    const terms = getRowTerms(row);
    const value = getLast(filterByTag(terms, 'amount'));
    if (!value?.tags.amount.isMoney && !hasTag(getLast(terms), 'amount')) {
      return [];
    }
    return {
      label: dropInclusions(terms),
      value,
      cents: value.tags.amount.cents,
      rowIndex,
      isReliable: row.every(line => line.isReliable),
    };
  });
}

/** Whether cash or change is printed with an amount, from the row at `rowIndex` on. */
export function hasCashPayment(page, rowIndex) {
  return listAmountRows(page).some(
    row =>
      row.rowIndex >= rowIndex && includesTag(row.label, 'tender', 'change'),
  );
}

/** Matches "Change", and "Balance" under the cash, but not the charge for an "Oil change". */
function isChange({ label }, previousRow) {
  const hasKeyword =
    hasTag(label[0], 'change') ||
    (hasTag(label[0], 'balance') && includesTag(previousRow.label, 'tender'));
  return hasKeyword && !label.some(isUnknownWord);
}

/** The payment is the row above the change, whatever its label, or else the first labelled one. */
function findPayment(rows) {
  const index = rows
    .slice(1)
    .findIndex((row, previousIndex) => isChange(row, rows[previousIndex]));
  return index === -1
    ? { payment: rows.find(row => includesTag(row.label, ...PAYMENT_TAGS)) }
    : { payment: rows[index], change: rows[index + 1] };
}

/**
 * Finds the printed amount that equals the payment less the change. Without change the arithmetic
 * proves little, so the amount must then be labelled as a total or a subtotal.
 *
 * @returns {?(AmountRow & {change?: AmountRow})}
 */
export function findPaidAmount(page) {
  const rows = listAmountRows(page).filter(row => row.cents !== 0);
  const { payment, change } = findPayment(rows);
  if (!payment?.cents || change?.cents === null) {
    return null;
  }
  const paidCents = payment.cents - (change?.cents ?? 0);
  const repeatsPayment = row => change && row.cents === payment.cents;
  const row = rows
    .slice(0, rows.indexOf(payment))
    .slice(-MAX_SUMMARY_ROW_COUNT)
    .filter(other => other.cents >= paidCents && !repeatsPayment(other))
    .pop();
  const isConfirmed =
    row?.cents === paidCents &&
    row.isReliable &&
    row.value.tags.amount.sign === 'plus' &&
    !includesTag(row.label, ...PARTIAL_AMOUNT_TAGS) &&
    (change || includesTag(row.label, 'subtotal', 'total', 'grandTotal'));
  return isConfirmed ? { ...row, change } : null;
}
