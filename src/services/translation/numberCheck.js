import { foldDigits } from '../../analysis/foldText';
import { splitParagraphs } from '../../utils/text';

// "1,240.50", "05/03/2027", "1-2", ".5" or "½".
const NUMBER = /(?:(?<!\S)[.,])?\d+(?:[.,:/-]\d+)*|[¼-¾⅐-⅞]/g;
const NUMERIC_DATE = /^\d{1,4}([./-])\d{1,2}\1\d{2,4}$/;
// "1.250" is a decimal or a thousand, so losing its separator can multiply it by 1,000.
const AMBIGUOUS_NUMBER = /^\d*[.,]\d{3}$/;
const GROUP_SEPARATOR = /[.,](?=\d{3}(?!\d)|\d{2},\d{2,3})/g;

/** Removes the differences in notation that keep the value. "1/2", "1-2" and "1.2" stay distinct. */
function normalizeNumber(number) {
  if (NUMERIC_DATE.test(number)) {
    return number.replace(/\D/g, '/');
  }
  const ungroupedNumber = AMBIGUOUS_NUMBER.test(number)
    ? number
    : number.replace(GROUP_SEPARATOR, '');
  return ungroupedNumber.replace(/,/g, '.');
}

/** Sorted, because word order differs between languages. */
function serializeNumbers(paragraph) {
  const numbers = foldDigits(paragraph).match(NUMBER) ?? [];
  return numbers.map(normalizeNumber).sort().join(' ');
}

/** Whether any paragraph gained, lost or changed a number in translation. */
export function hasChangedNumbers(text, translatedText) {
  const translatedParagraphs = splitParagraphs(translatedText);
  return splitParagraphs(text).some(
    (paragraph, index) =>
      serializeNumbers(paragraph) !==
      serializeNumbers(translatedParagraphs[index] ?? ''),
  );
}
