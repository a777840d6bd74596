import { resolveDate } from '../parsing/dateOrder';
import { readMonthEnd } from '../parsing/dates';
import { findFields, reportAgreedValue } from '../parsing/fields';
import { hasAnyTag, hasTag, includesTag } from '../parsing/terms';

const LABEL_TAGS = ['expiry', 'filler', 'dateFiller', 'deadline', 'onDate'];
const MAX_MONTH_TERM_COUNT = 4;
// A blister repeats its expiry on each pocket. A paper with more is a stock list.
const MAX_EXPIRY_COUNT = 40;

function canStartDate(term) {
  return hasAnyTag(term, ['date', 'monthName', 'digits', 'amount']);
}

/** Finds the expiry labels that directly follow another label, as in "MFG / EXP". */
function findTrailingLabels({ terms }) {
  const labels = terms.filter(term => !hasTag(term, 'filler'));
  return new Set(
    labels.filter(
      (term, index) =>
        hasTag(term, 'expiry') && hasTag(labels[index - 1], 'packLabel'),
    ),
  );
}

/** After a run or a stack of labels, the first date is not the last label's. */
function findExpiryFields(page) {
  const trailingLabels = findTrailingLabels(page);
  const hasOwnColumn = ({ before, rowIndex }) =>
    !includesTag(before, 'packLabel') && page.rows[rowIndex].length > 1;
  return findFields(page, ['expiry'], canStartDate).filter(
    field =>
      field.value &&
      field.between.every(term => hasAnyTag(term, LABEL_TAGS)) &&
      !includesTag(field.before, 'notExpiry') &&
      (!trailingLabels.has(field.keyword) || hasOwnColumn(field)),
  );
}

function readExpiry({ value, valueLine }, page) {
  if (hasTag(value, 'date')) {
    return resolveDate(value, page);
  }
  // "01.2029" was merged as an amount, so its parts come from the unmerged phrases.
  const index = valueLine.phrases.findIndex(term => term.start === value.start);
  return {
    value: readMonthEnd(
      valueLine.phrases.slice(index, index + MAX_MONTH_TERM_COUNT),
    ),
  };
}

/** @returns {import('../keyFacts').Findings} */
export function findExpiry(page) {
  const fields = findExpiryFields(page);
  if (fields.length > MAX_EXPIRY_COUNT) {
    return { expiry: null };
  }
  const candidates = fields
    .map(field => ({
      ...readExpiry(field, page),
      isReliable: field.isReliable,
    }))
    .filter(({ value, isReliable }) => value !== null || !isReliable);
  return reportAgreedValue('expiry', candidates);
}
