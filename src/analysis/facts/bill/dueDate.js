import { isMoney } from '../parsing/amounts';
import { resolveDate } from '../parsing/dateOrder';
import { findFields, reportAgreedValue } from '../parsing/fields';
import { hasPlainPrefix } from '../parsing/labelPrefix';
import { hasAnyTag, hasTag, includesTag } from '../parsing/terms';
import { CLAUSE_BREAK, startsInLowerCase } from '../parsing/tokens';
import { TOTAL_KEYWORD_TAGS } from './totalGrammar';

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
const MAX_CLAUSE_TERM_COUNT = 20;

function isDate(term) {
  return hasTag(term, 'date');
}

/** Returns the terms of `terms` that follow its last date. */
function takeAfterLastDate(terms) {
  return terms.slice(terms.map(isDate).lastIndexOf(true) + 1);
}

/** Matches the rest of "payable by 10.02.2027 with 2% discount". */
function hasDiscountSuffix({ after }) {
  const endIndex = after.findIndex(term => CLAUSE_BREAK.test(term.gap));
  return includesTag(
    endIndex === -1 ? after : after.slice(0, endIndex),
    'early',
  );
}

/** A keyword in lower case continues a phrase, which must be about this payment: not "MOT due DATE". */
function isOtherDateLabel({ source }, { keyword, sentence, before }) {
  if (!startsInLowerCase(source[keyword.start])) {
    return includesTag(takeAfterLastDate(before), ...EXCLUDING_TAGS);
  }
  const subject = takeAfterLastDate(sentence);
  const isPayment =
    subject.some(isMoney) ||
    includesTag(subject, 'payVerb', 'billSubject', ...TOTAL_KEYWORD_TAGS) ||
    hasPlainPrefix([...subject, keyword], source);
  return !isPayment || includesTag(subject, ...EXCLUDING_TAGS);
}

function findLabelledDates(page) {
  return findFields(page, ['dueDate'], isDate)
    .filter(
      field =>
        field.value &&
        field.between.every(term => hasAnyTag(term, LABEL_TAGS)) &&
        !isOtherDateLabel(page, field) &&
        !hasDiscountSuffix(field) &&
        !isDate(field.after[0]),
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

function findClauseRange(page, index) {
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
  return { start, end };
}

function getPreposition({ before }) {
  return before
    .filter(term => !hasAnyTag(term, ['weekday', 'shortWeekday']))
    .pop();
}

function hasDeadline(clause) {
  return (
    hasTag(getPreposition(clause), 'deadline') ||
    hasTag(clause.after[0], 'deadlineSuffix')
  );
}

/** Matches "pay … by DATE" and "DATE तक भुगतान करें". */
function isPaymentClause(clause) {
  return (
    hasDeadline(clause) &&
    includesTag(clause.terms, 'payVerb', 'amountDue', 'dueDate', 'paymentTerms')
  );
}

/** Matches "will be debited on DATE". */
function isDebitClause(clause) {
  return (
    (hasDeadline(clause) || hasTag(getPreposition(clause), 'onDate')) &&
    includesTag(clause.terms, 'debitVerb')
  );
}

/** Returns each date of the page with its clause, unless the clause is about another date. */
function findDateClauses(page) {
  const reliabilities = page.lines.flatMap(line =>
    line.terms.map(() => line.isReliable),
  );
  const dateIndexes = [...page.terms.keys()].filter(index =>
    isDate(page.terms[index]),
  );
  return dateIndexes
    .map(index => {
      const { start, end } = findClauseRange(page, index);
      return {
        term: page.terms[index],
        terms: page.terms.slice(start, end),
        before: page.terms.slice(start, index),
        after: page.terms.slice(index + 1, end),
        isReliable: reliabilities.slice(start, end).every(Boolean),
      };
    })
    .filter(({ terms }) => !includesTag(terms, ...EXCLUDING_TAGS));
}

/** Returns the dates by which to pay or, failing those, the dates of a direct debit. */
export function findDueDateCandidates(page) {
  const clauses = findDateClauses(page);
  const deadlines = [
    ...findLabelledDates(page),
    ...clauses.filter(isPaymentClause),
  ];
  return deadlines.length > 0 ? deadlines : clauses.filter(isDebitClause);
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
