import { findAccountFields } from './bill/accountNumber';
import { findDueDateCandidates } from './bill/dueDate';
import { findTotalCandidates } from './bill/totalCandidates';
import { splitStatements } from './medicine/statements';
import { hasAnyTag, hasTag, includesTag } from './parsing/terms';

const MIN_GROUP_COUNT = 2;

function countTrue(conditions) {
  return conditions.filter(Boolean).length;
}

function isTotalLabel({ field }) {
  return hasAnyTag(field.keyword, ['total', 'grandTotal']);
}

function isPlainBalance({ field, isQualified }) {
  return hasTag(field.keyword, 'balance') && !isQualified;
}

function countBillGroups(page, totals) {
  // "Due" alone is a due-date keyword only before a date.
  const hasDueDateLabel = page.terms.some(
    term =>
      hasAnyTag(term, ['dueDate', 'paymentTerms']) &&
      !hasTag(term, 'amountDue'),
  );
  return countTrue([
    totals.some(isTotalLabel),
    totals.some(total => total.isAmountDue || isPlainBalance(total)),
    hasDueDateLabel || findDueDateCandidates(page).length > 0,
    findAccountFields(page).length > 0,
  ]);
}

function hasStrength({ phrases }) {
  return phrases.some(
    (term, index) =>
      hasTag(term, 'strengthUnit') && hasTag(phrases[index - 1], 'number'),
  );
}

/** Food packs, letters and pharmacy receipts use a medicine label's words without being one. */
function countMedicineGroups(page, totals, minCount) {
  const groupCount = countTrue([
    includesTag(page.terms, 'form'),
    page.lines.some(hasStrength),
    includesTag(page.terms, 'doseWord'),
    includesTag(page.terms, 'expiry'),
  ]);
  const isLetter = page.lines.some(line => hasTag(line.terms[0], 'salutation'));
  // Food is the only group left, and finding it takes a second pass over the page.
  const canReachMinCount = groupCount + 1 >= minCount;
  if (!canReachMinCount || isLetter || includesTag(page.terms, 'nutrition')) {
    return 0;
  }
  const statements = splitStatements(page);
  const hasDirections = statements.some(
    ({ role, terms }) =>
      role === 'instruction' ||
      (role === 'restriction' && includesTag(terms, 'verb', 'frequency')),
  );
  const hasPricedTotal = totals.some(
    total =>
      total.amount?.isMoney && (total.isAmountDue || isTotalLabel(total)),
  );
  if (hasPricedTotal && !hasDirections) {
    return 0;
  }
  const hasFood = statements.some(({ terms }) =>
    includesTag(terms, 'food', 'emptyStomach'),
  );
  return groupCount + (hasFood ? 1 : 0);
}

/** @returns {'bill' | 'medicine' | 'other'} The kind with more keyword groups, and at least two. */
export function classifyPage(page) {
  const totals = findTotalCandidates(page);
  const billGroupCount = countBillGroups(page, totals);
  const minCount = Math.max(billGroupCount, MIN_GROUP_COUNT);
  if (countMedicineGroups(page, totals, minCount) >= minCount) {
    return 'medicine';
  }
  return billGroupCount >= MIN_GROUP_COUNT ? 'bill' : 'other';
}
