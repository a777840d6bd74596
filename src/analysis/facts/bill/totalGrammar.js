/**
 * The wording in which a label states its own amount. Any other wording may state a change, a
 * limit, a share or an example, so this module lists what is accepted and rejects the rest.
 */
import { getLast } from '../../collections';
import { isMoney } from '../parsing/amounts';
import { hasPlainPrefix } from '../parsing/labelPrefix';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isCommonWord,
  isUnknownWord,
} from '../parsing/terms';
import {
  CLAUSE_BREAK,
  isQuestionEnd,
  NO_TAGS,
  startsInLowerCase,
} from '../parsing/tokens';

const TOTAL_TAGS = ['amountDue', 'debt', 'grandTotal', 'total'];
export const TOTAL_KEYWORD_TAGS = [...TOTAL_TAGS, 'balance', 'amountWord'];

const DATE_TAGS = ['date', 'monthName', 'weekday', 'shortWeekday'];
const PREPOSITION_TAGS = ['deadline', 'onDate', 'otherDate', 'numberLink'];
const PREPOSITION_OBJECT_TAGS = [
  ...DATE_TAGS,
  'dueDate',
  'account',
  'card',
  'debitVerb',
];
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
  'card',
  'bankDetail',
  'numberWord',
];
const CONTINUATION_TAGS = [
  ...LABEL_TAGS,
  'connective',
  'creditMark',
  'deadline',
  'onDate',
  'numberLink',
];
const MULTIPLICATION_SIGN = 'x';
const OPERATOR = /^ ?[/+<>≤≥] ?$/;
const NUMBER_TAGS = ['amount', 'digits', 'quantity'];

/** Drops what follows "including": the tax in "Total including tax" does not change the label. */
export function dropInclusions(terms) {
  const index = terms.findIndex(term => hasTag(term, 'including'));
  return index === -1 ? terms : terms.slice(0, index);
}

/** A preposition needs its object: "due by 3 May", but not "due up by £12". */
function isLabelTerm(term, index, terms) {
  if (hasAnyTag(term, LABEL_TAGS)) {
    return true;
  }
  if (hasAnyTag(term, PREPOSITION_TAGS)) {
    return includesTag(terms.slice(index + 1), ...PREPOSITION_OBJECT_TAGS);
  }
  // A quantity must end the label, as in "Total (3 items)". In "2% of £500" it is a factor.
  if (hasAnyTag(term, NUMBER_TAGS)) {
    return !hasTag(term, 'quantity') || index === terms.length - 1;
  }
  return term.tags === NO_TAGS && term.text !== MULTIPLICATION_SIGN;
}

/** Matches a further column or field, as in "54.00 Cash 60.00", and the amount in words. */
function startsOtherValue(after, source) {
  const [first, ...rest] = after;
  const isField =
    !hasTag(first, 'filler') &&
    !startsInLowerCase(source[first.start]) &&
    rest.some(isMoney);
  const isInWords = first.gap.includes('(') && includesTag(rest, 'currency');
  return hasTag(first, 'amount') || isField || isInWords;
}

/** Accepts "£80 is due by DATE", but not "£12 higher", "£12/month" or "£100, now £80". */
function isPlainSuffix({ after }, source) {
  const next = after.find(term => !hasTag(term, 'filler'));
  const isStrayCharacter = after.length === 1 && after[0].text.length === 1;
  if (after.length === 0 || isStrayCharacter) {
    return true;
  }
  return (
    !OPERATOR.test(after[0].gap) &&
    (next === undefined ||
      hasAnyTag(next, CONTINUATION_TAGS) ||
      startsOtherValue(after, source))
  );
}

/** Matches "£40 on DATE and £40 on DATE". */
function hasFurtherPayment({ after }) {
  return after.some(
    (term, index) => hasTag(term, 'numberLink') && isMoney(after[index + 1]),
  );
}

/** Matches the name in "Amount due on your Acme Bank card". */
function isAccountName(label, index, source) {
  return (
    !isCommonWord(label[index], source) &&
    includesTag(label.slice(index), 'account', 'card')
  );
}

/** The amount in "Total includes a fee of £4" belongs to the inclusion, as its fillers show. */
function isPlainSentence({ context, keyword, between, value }, source) {
  const label = dropInclusions(between);
  return (
    !CLAUSE_BREAK.test(value.gap) &&
    hasPlainPrefix([...context, keyword], source) &&
    label.every(
      (term, index) =>
        !isUnknownWord(term) || isAccountName(label, index, source),
    ) &&
    !includesTag(between.slice(label.length), 'filler')
  );
}

/** Matches a table cell, "Total for parking: £5" and "Takeaway Total £5", but not "Total rose £5". */
function isFormField({ line, valueLine, value, after }, label, source) {
  if (valueLine !== line) {
    return true;
  }
  const unknownWords = label.filter(isUnknownWord);
  if (after.length > 0 || unknownWords.length !== 1) {
    return false;
  }
  const isTitle =
    !isCommonWord(unknownWords[0], source) && !includesTag(label, 'filler');
  return isTitle || value.gap.includes(':');
}

/**
 * Whether `field` says that its value is the amount that its keyword names. In a form, an unknown
 * word leaves "Takeaway total" a total, but it is the subject of "Loan amount".
 */
export function statesAmount(field, { source }) {
  const { before, keyword, value, after } = field;
  if (!value) {
    return false;
  }
  const between = dropInclusions(field.between);
  const label = [...before, keyword, ...between];
  const isPlainLabel = isFormField(field, label, source)
    ? !label.some(isUnknownWord) || includesTag(label, ...TOTAL_TAGS)
    : isPlainSentence(field, source);
  return (
    isPlainLabel &&
    between.every(isLabelTerm) &&
    !OPERATOR.test(value.gap) &&
    isPlainSuffix(field, source) &&
    !hasFurtherPayment(field) &&
    !isQuestionEnd(source, getLast([value, ...after]).end)
  );
}
