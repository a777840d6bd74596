import {
  countWords,
  endsWithHyphen,
  endsWithHyphenatedLetter,
  endsWithPauseMark,
  hasLowercase,
  isCurrencySymbol,
  startsWithLetter,
  startsWithListMarker,
  startsWithNumber,
} from './textPatterns';

const RANGE_START = /(?:^|[ (])(\d+(?:[.,]\d)?)[-–]$/;
// The hyphen of "Strom- und Gasrechnung" or "pre- or post-meal" does not split a word.
const LEADING_CONJUNCTION = /^(and|or|und|oder|bzw\.) /;

const parseDecimal = text => parseFloat(text.replace(',', '.'));

/** Whether a line break falls inside a range such as "1-2". */
export function isSplitRange(before, after) {
  const match = RANGE_START.exec(before);
  return match !== null && parseDecimal(match[1]) < parseDecimal(after);
}

/** Whether a line break falls after a hyphen inside a word. */
export function isSplitWord(before, after) {
  return (
    endsWithHyphen(before) &&
    startsWithLetter(after) &&
    !LEADING_CONJUNCTION.test(after)
  );
}

/** Returns `line` with the ending that joins it to `nextLine`. */
function formatWrappedLine(line, nextLine) {
  if (isSplitRange(line, nextLine)) {
    return line;
  }
  if (!isSplitWord(line, nextLine)) {
    return `${line} `;
  }
  // A digit or a change of case marks a printed hyphen, as in "10-day" and "Baden-Württemberg".
  const isTypesetHyphen =
    endsWithHyphenatedLetter(line) &&
    hasLowercase(line.slice(-2)) === hasLowercase(nextLine[0]);
  return isTypesetHyphen ? line.slice(0, -1) : line;
}

/** Returns `cell` with the separator that keeps it apart from `nextCell` in speech. */
function formatCell(cell, nextCell, index) {
  const isListMarker =
    index === 0 && countWords(cell) === 1 && startsWithListMarker(cell);
  const needsNoComma =
    isListMarker ||
    endsWithPauseMark(cell) ||
    nextCell.startsWith(':') ||
    (isCurrencySymbol(cell) && startsWithNumber(nextCell));
  return needsNoComma ? `${cell} ` : `${cell}, `;
}

function joinTexts(texts, formatText) {
  return texts
    .map((text, index) =>
      index + 1 < texts.length
        ? formatText(text, texts[index + 1], index)
        : text,
    )
    .join('');
}

/** Joins the lines of a paragraph, and rejoins words that are hyphenated across them. */
export function joinWrappedLines(texts) {
  return joinTexts(texts, formatWrappedLine);
}

/** Joins the cells of a row with commas, since "2 500" would be spoken as one number. */
export function joinCells(texts) {
  return joinTexts(texts, formatCell);
}
