import { findAccountNumber } from './bill/accountNumber';
import { findDueDate } from './bill/dueDate';
import { findTotal } from './bill/total';
import { findDoseFacts } from './medicine/doseFacts';
import { findExpiry } from './medicine/expiry';

/**
 * Every field is present for both kinds. Null means that the fact is omitted.
 *
 * @typedef {object} KeyFacts
 * @property {?string} total A decimal string with two decimals, such as "1240.50".
 * @property {?string} currency The ISO 4217 code of `total`.
 * @property {boolean} isAmountDue Whether the paper labels `total` as the amount to pay.
 * @property {?string} dueDate An ISO 8601 calendar date.
 * @property {?string} dueDateAsPrinted Set only if the printed day and month could be swapped.
 * @property {?string} accountNo With its printed spacing, in ASCII digits.
 * @property {?number} dosesPerDay
 * @property {?string} timing The printed directions with their qualifiers, on one line.
 * @property {?('before' | 'after' | 'with')} food
 * @property {?number} days The length of the course.
 * @property {?string} expiry An ISO 8601 calendar date.
 * @property {?string} expiryAsPrinted Set only if the printed day and month could be swapped.
 * @property {string[]} withheldFields The omitted facts that no later page may fill.
 */

/**
 * What one rule found. A missing field is not printed or not legible, so another page may supply
 * it. A null field is withheld: the paper rules it out or contradicts itself.
 *
 * @typedef {Partial<KeyFacts>} Findings
 */

/** Each fact, with the fields that describe it and their values when it is omitted. */
export const FACT_DETAILS = {
  total: { currency: null, isAmountDue: false },
  dueDate: { dueDateAsPrinted: null },
  accountNo: {},
  dosesPerDay: {},
  timing: {},
  food: {},
  days: {},
  expiry: { expiryAsPrinted: null },
};

/**
 * @param {Findings} findings
 * @returns {KeyFacts}
 */
export function createKeyFacts(findings) {
  const keyFacts = {};
  for (const [field, details] of Object.entries(FACT_DETAILS)) {
    keyFacts[field] = findings[field] ?? null;
    for (const [name, defaultValue] of Object.entries(details)) {
      keyFacts[name] =
        keyFacts[field] === null
          ? defaultValue
          : findings[name] ?? defaultValue;
    }
  }
  keyFacts.withheldFields = Object.keys(FACT_DETAILS).filter(
    field => findings[field] === null,
  );
  return keyFacts;
}

/** @returns {?KeyFacts} Null for the kind "other". */
export function extractKeyFacts(page, kind) {
  switch (kind) {
    case 'bill':
      return createKeyFacts({
        ...findAccountNumber(page),
        ...findDueDate(page),
        ...findTotal(page),
      });
    case 'medicine':
      return createKeyFacts({ ...findDoseFacts(page), ...findExpiry(page) });
    default:
      return null;
  }
}
