/**
 * The wording in which a label states its own amount. Any other wording may state a change, a
 * limit, a share or an example, so this module lists what is accepted and rejects the rest.
 */
import { getLast } from '../../collections';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import {
  isQuestionEnd,
  NO_TAGS,
  splitClauses,
  startsInLowerCase,
} from '../parsing/tokens';

export const TOTAL_KEYWORD_TAGS = [
  'amountDue',
  'debt',
  'grandTotal',
  'total',
  'balance',
  'amountWord',
];

const DATE_TAGS = ['date', 'monthName', 'weekday', 'shortWeekday'];
const DATE_PREPOSITION_TAGS = ['deadline', 'onDate', 'otherDate', 'numberLink'];
const LABEL_TAGS = [
  ...TOTAL_KEYWORD_TAGS,
  ...DATE_TAGS,
  'filler',
  'billSubject',
  'currency',
  'including',
  'rounding',
  'dueDate',
  'paymentTerms',
  'deadlineSuffix',
  'payVerb',
  'debitVerb',
  'customer',
  'customerNumber',
  'serviceNumber',
  'account',
  'numberWord',
];
const CONTINUATION_TAGS = [
  ...LABEL_TAGS,
  'creditMark',
  'deadline',
  'onDate',
  'numberLink',
];
const NUMBER_TAGS = ['amount', 'digits', 'quantity'];

/** Drops what follows "including": the tax in "Total including tax" does not change the label. */
export function dropInclusions(terms) {
  const index = terms.findIndex(term => hasTag(term, 'including'));
  return index === -1 ? terms : terms.slice(0, index);
}

/**
 * Accepts a greeting and a proper name, as in "Hi Jo, your Acme bill is". Any other unknown
 * word may change the label: "Suppose the total is", "Your typical bill is".
 */
function isPlainPrefix({ context, keyword }, { source }) {
  const [first, second] = getLast(splitClauses([...context, keyword]));
  // Any word can start a phrase with a capital, so that one is a name only in "Acme Water".
  const hasUnknownStart =
    isUnknownWord(first) && !hasTag(second, 'billSubject');
  const isCommonWord = term =>
    isUnknownWord(term) && startsInLowerCase(source[term.start]);
  return !hasUnknownStart && !context.some(isCommonWord);
}

/** A preposition needs its object: "due by 3 May", but not "due up by £12". */
function isLabelTerm(term, index, terms) {
  const next = terms[index + 1];
  if (hasAnyTag(term, LABEL_TAGS)) {
    return true;
  }
  if (hasAnyTag(term, DATE_PREPOSITION_TAGS)) {
    return includesTag(
      terms.slice(index + 1),
      'account',
      'dueDate',
      ...DATE_TAGS,
    );
  }
  // A count or a reference ends its phrase. In "2% of £500" the number is a factor.
  if (hasAnyTag(term, NUMBER_TAGS)) {
    return !hasTag(term, 'quantity') || next === undefined;
  }
  return term.tags === NO_TAGS;
}

/** Accepts "£80 is due by DATE" and further columns, but not "£12 higher" or "£100, now £80". */
function isPlainSuffix({ after }) {
  const next = after.find(term => !hasTag(term, 'filler'));
  const isStrayCharacter = after.length === 1 && after[0].text.length === 1;
  return (
    next === undefined ||
    isStrayCharacter ||
    hasTag(after[0], 'amount') ||
    hasAnyTag(next, CONTINUATION_TAGS)
  );
}

/**
 * Whether `field` says that its value is the amount that its keyword names. Unknown words may
 * extend a label that a table cell sets apart from its value, but not one in running text.
 */
export function statesAmount(field, page) {
  const { value, after, line, valueLine } = field;
  if (!value) {
    return false;
  }
  const between = dropInclusions(field.between);
  const isRunningText = valueLine === line;
  return (
    between.every(isLabelTerm) &&
    isPlainSuffix(field) &&
    !isQuestionEnd(page.source, getLast([value, ...after]).end) &&
    (!isRunningText ||
      (isPlainPrefix(field, page) && !between.some(isUnknownWord)))
  );
}
