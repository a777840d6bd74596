import { getLast } from '../../collections';
import { isMoney } from '../parsing/amounts';
import { findFields } from '../parsing/fields';
import { hasAnyTag, hasTag, includesTag } from '../parsing/terms';
import { splitClauses, startsInLowerCase } from '../parsing/tokens';

// What a status may say about itself, as in "Paid by card on DATE, thank you".
const STATUS_DETAIL_TAGS = [
  'closedStatus',
  'filler',
  'date',
  'onDate',
  'deadline',
  'including',
  'connective',
  'card',
  'tender',
];

/** Matches "PAID IN FULL" on a line of its own, but not "unless paid in full". */
export function hasPaidStamp(page) {
  return page.lines.some(
    ({ terms, start }) =>
      terms.length === 1 &&
      hasTag(terms[0], 'paidNotice') &&
      !startsInLowerCase(page.source[start]),
  );
}

/** Matches "PAID" and "This invoice is cancelled", but not "Paid £30.00" or "If paid, ignore". */
export function isClosed(page) {
  return findFields(page, ['closedStatus'], isMoney).some(
    ({ keyword, sentence, between, value, rowIndex }) => {
      const clause = splitClauses([...sentence, keyword, ...between]).find(
        terms => terms.includes(keyword),
      );
      const isColumnHeading = page.rows[rowIndex].length > 2;
      const isBlankField = hasAnyTag(getLast(clause), ['onDate', 'deadline']);
      return (
        !value &&
        !isBlankField &&
        !isColumnHeading &&
        !startsInLowerCase(page.source[clause[0].start]) &&
        clause.every(term => hasAnyTag(term, STATUS_DETAIL_TAGS))
      );
    },
  );
}

/** Whether the paper says anywhere that it is paid or is not a request to pay. */
export function hasNoPaymentNotice(page) {
  return includesTag(page.terms, 'paidNotice', 'noPaymentNotice');
}
