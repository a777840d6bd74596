import { resolveDate } from '../parsing/dateOrder';
import { readMonthEnd } from '../parsing/dates';
import { findFields, reportAgreedValue } from '../parsing/fields';
import { hasAnyTag, hasTag, includesTag } from '../parsing/terms';

const LABEL_TAGS = ['expiry', 'filler', 'dateFiller', 'deadline', 'onDate'];
const MAX_MONTH_TERM_COUNT = 4;

function canStartDate(term) {
  return hasAnyTag(term, ['date', 'monthName', 'digits', 'amount']);
}

/**
 * Finds the expiry labels that directly follow a label without a value, as in "MFG / EXP" or a
 * stack of labels. The first date after them is the other label's.
 */
function findSharedLabels({ terms }) {
  const labels = terms.filter(term => !hasTag(term, 'filler'));
  return new Set(
    labels.filter(
      (term, index) =>
        hasTag(term, 'expiry') && hasTag(labels[index - 1], 'packLabel'),
    ),
  );
}

function hasOwnValue(field, sharedLabels) {
  const isAloneInCell = !includesTag(field.before, 'packLabel');
  return (
    field.value !== undefined &&
    field.between.every(term => hasAnyTag(term, LABEL_TAGS)) &&
    !includesTag(field.before, 'notExpiry') &&
    (!sharedLabels.has(field.keyword) || (isAloneInCell && !field.isStacked))
  );
}

/** @returns {import('../keyFacts').Findings} */
export function findExpiry(page) {
  const sharedLabels = findSharedLabels(page);
  const phrases = page.lines.flatMap(line => line.phrases);
  const phraseIndexes = new Map(
    phrases.map((term, index) => [term.start, index]),
  );
  const readDate = ({ value, valueLine }) => {
    if (hasTag(value, 'date')) {
      return resolveDate(value, page);
    }
    const index = phraseIndexes.get(value.start);
    const terms = phrases.slice(index, index + MAX_MONTH_TERM_COUNT);
    return {
      value: readMonthEnd(terms.filter(term => term.start < valueLine.end)),
    };
  };
  const candidates = findFields(page, ['expiry'], canStartDate)
    .filter(field =>
      hasOwnValue(
        {
          ...field,
          isStacked: field.isBelow && page.rows[field.rowIndex].length === 1,
        },
        sharedLabels,
      ),
    )
    .map(field => ({ ...readDate(field), isReliable: field.isReliable }))
    .filter(({ value, isReliable }) => value !== null || !isReliable);
  return reportAgreedValue('expiry', candidates);
}
