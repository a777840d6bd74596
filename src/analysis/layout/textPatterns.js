// Contents of character classes for Latin and Devanagari, the recognised scripts. Explicit ranges
// are several times faster on Hermes than Unicode property escapes.
export const LOWERCASE = 'a-zß-öø-ÿœ';
export const UPPERCASE = 'A-ZÀ-ÖØ-ÞŒ';
export const DEVANAGARI = '\u0900-\u0963\u0971-\u097F';
export const DIGIT = '0-9०-९';
const LETTER = `${LOWERCASE}${UPPERCASE}${DEVANAGARI}`;
const CURRENCY = '$€£₹¥';

const LETTERS = new RegExp(`[${LETTER}]+`, 'g');
const DIGITS = new RegExp(`[${DIGIT}]+`, 'g');
const MAX_UNIT_LETTER_COUNT = 3;

function createMatcher(source) {
  const pattern = new RegExp(source);
  return text => pattern.test(text);
}

export const hasLowercase = createMatcher(`[${LOWERCASE}]`);
export const startsWithLowercase = createMatcher(`^[(]?[${LOWERCASE}]`);
export const startsWithoutCapital = createMatcher(
  `^[${LOWERCASE}${DEVANAGARI}]`,
);
export const startsWithLetter = createMatcher(`^[${LETTER}]`);
export const startsWithNumber = createMatcher(
  `^[-+${CURRENCY}]? ?[.,]?[${DIGIT}]`,
);
export const startsWithWebAddress = createMatcher(/^\S+(@|:\/\/|\.[a-z]{2})/);
/** A bullet, "1." or "a)". */
export const startsWithListMarker = createMatcher(
  `^([•·▪■●○◦]|([-–*]|[${DIGIT}]{1,2}[.)]|[(]?[a-z${DIGIT}][)])( |$))`,
);
/** "Due date: ..." */
export const startsWithLabel = createMatcher(`^[${LETTER}][^:,]{0,30}:( |$)`);

export const endsWithNumber = createMatcher(`[${DIGIT}] ?[-%${CURRENCY}]?$`);
export const endsWithHyphenatedLetter = createMatcher(
  `[${LOWERCASE}${UPPERCASE}]-$`,
);
export const endsWithHyphen = createMatcher(`[${LETTER}${DIGIT}]-$`);
export const endsWithSentenceMark = createMatcher(/[.!?:।]["'”’»)]?$/);
export const endsWithPauseMark = createMatcher(/[,;:]$/);

export const isQuantity = createMatcher(/^\d{1,4}([.,]\d+)?$/);
/** "2 tablets" */
export const isQuantityWithUnit = createMatcher(`^[${DIGIT}]{1,3} [^ ]+$`);
/** Four letters before the mark exclude most abbreviations. */
export const hasSentenceEnd = createMatcher(`[${LOWERCASE}]{4}[.!?]( |$)|।`);
export const hasDigit = createMatcher(`[${DIGIT}]`);
export const isCurrencySymbol = createMatcher(`^[${CURRENCY}]$`);
export const hasAmount = createMatcher(
  `[${CURRENCY}]|[${DIGIT}][.,][${DIGIT}]{2}`,
);
/** Five or six digits, or the Portuguese, British or Canadian form. */
export const hasPostalCode = createMatcher(
  /(^|[ -])(\d{5,6}(-\d{3,4})?|\d{4}-\d{3}|[A-Z]{1,2}\d\w? \d[A-Z]\w)(,? |$)/,
);

export const countWords = text => text.split(' ').length;

const countMatchedCharacters = (text, pattern) =>
  text.length - text.replace(pattern, '').length;

/** An amount, date, code or unit: text that means nothing without its label. */
export function isBareValue(text) {
  const letterCount = countMatchedCharacters(text, LETTERS);
  return (
    (letterCount <= MAX_UNIT_LETTER_COUNT ||
      letterCount <= countMatchedCharacters(text, DIGITS)) &&
    !startsWithLabel(text)
  );
}
