import { resolveDate } from '../parsing/dateOrder';
import { findFields, reportAgreedValue } from '../parsing/fields';
import { hasAnyTag, hasTag, includesTag } from '../parsing/terms';
import { startsInLowerCase } from '../parsing/tokens';

const LABEL_TAGS = [
  'dueDate',
  'deadline',
  'onDate',
  'filler',
  'dateFiller',
  'weekday',
  'shortWeekday',
  'payVerb',
];
const EXCLUDING_TAGS = ['late', 'early', 'otherPeriod', 'otherDate'];
const MAX_CLAUSE_TERM_COUNT = 16;
const CLAUSE_BREAK = /[,;]/;

function isDate(term) {
  return hasTag(term, 'date');
}

/** Returns the terms of `terms` that follow its last date. */
function takeAfterLastDate(terms) {
  return terms.slice(terms.map(isDate).lastIndexOf(true) + 1);
}

function findLabelledDates(page) {
  return findFields(page, ['dueDate'], isDate)
    .filter(
      ({ value, before, between }) =>
        value &&
        between.every(term => hasAnyTag(term, LABEL_TAGS)) &&
        !includesTag(takeAfterLastDate(before), ...EXCLUDING_TAGS),
    )
    .map(({ value, isReliable }) => ({ term: value, isReliable }));
}

/** A clause runs on over a line break only where the line is clearly wrapped. */
function startsClause(page, index) {
  const term = page.terms[index];
  if (term.startsSentence || CLAUSE_BREAK.test(term.gap)) {
    return true;
  }
  return (
    term.gap.includes('\n') &&
    !startsInLowerCase(page.source[term.start]) &&
    !hasAnyTag(page.terms[index - 1], [
      'deadline',
      'onDate',
      'filler',
      'debitVerb',
    ])
  );
}

function getClause(page, index) {
  const { terms } = page;
  let start = index;
  while (
    index - start < MAX_CLAUSE_TERM_COUNT &&
    !startsClause(page, start) &&
    !isDate(terms[start - 1])
  ) {
    start -= 1;
  }
  let end = index + 1;
  while (
    end < Math.min(terms.length, index + MAX_CLAUSE_TERM_COUNT) &&
    !startsClause(page, end) &&
    !isDate(terms[end])
  ) {
    end += 1;
  }
  return {
    before: terms.slice(start, index),
    after: terms.slice(index + 1, end),
  };
}

/** Matches "pay … by DATE", "will be debited on DATE" and "DATE तक भुगतान करें". */
function isPaymentClause({ before, after }) {
  const clause = [...before, ...after];
  const preposition = before
    .filter(term => !hasAnyTag(term, ['weekday', 'shortWeekday']))
    .pop();
  const isDeadline =
    hasTag(preposition, 'deadline') || hasTag(after[0], 'deadlineSuffix');
  const isPayment =
    isDeadline &&
    includesTag(clause, 'payVerb', 'amountDue', 'dueDate', 'paymentTerms');
  const isDebit =
    (isDeadline || hasTag(preposition, 'onDate')) &&
    includesTag(clause, 'debitVerb');
  return (isPayment || isDebit) && !includesTag(clause, ...EXCLUDING_TAGS);
}

function findDatesInProse(page) {
  const reliabilities = page.lines.flatMap(line =>
    line.terms.map(() => line.isReliable),
  );
  return page.terms.flatMap((term, index) => {
    const clause = isDate(term) && getClause(page, index);
    if (!clause || !isPaymentClause(clause)) {
      return [];
    }
    const isReliable = reliabilities
      .slice(index - clause.before.length, index + clause.after.length + 1)
      .every(Boolean);
    return [{ term, isReliable }];
  });
}

/** Returns the dates with a due-date label or, failing that, those in a sentence about paying. */
export function findDueDateCandidates(page) {
  const labelledDates = findLabelledDates(page);
  return labelledDates.length > 0 ? labelledDates : findDatesInProse(page);
}

/** @returns {import('../keyFacts').Findings} */
export function findDueDate(page) {
  return reportAgreedValue(
    'dueDate',
    findDueDateCandidates(page).map(({ term, isReliable }) => ({
      ...resolveDate(term, page),
      isReliable,
    })),
  );
}
