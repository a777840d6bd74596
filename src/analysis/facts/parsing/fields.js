import { isMoney } from './amounts';
import { getUniqueValue, hasAnyTag } from './terms';
import { NO_TAGS } from './tokens';

/**
 * A keyword with the rest of its label and the value that belongs to it.
 *
 * @typedef {object} Field
 * @property {Term} keyword
 * @property {Term[]} sentence The terms before `keyword` in its sentence and line.
 * @property {Term[]} context The terms before `keyword`, back to the previous sum of money.
 * @property {Term[]} before The terms before `keyword`, back to the previous number.
 * @property {Term[]} between The terms from `keyword` to `value`, or to the end of the label.
 * @property {Term} [value]
 * @property {Term[]} after The terms that follow `value` in its sentence.
 * @property {Line} line The line of `keyword`.
 * @property {Line} [valueLine]
 * @property {number} rowIndex
 * @property {boolean} isBelow Whether `value` is under the label.
 * @property {boolean} isReliable
 */

const MAX_LABEL_TERM_COUNT = 12;
const MAX_CELL_DISTANCE = 4;
const MAX_ROW_DISTANCE = 4;
const MAX_GAP_IN_LINE_HEIGHTS = 2.5;

export function getRowTerms(row) {
  return row.flatMap(line => line.terms);
}

/** Returns the terms from `index` to the end of their sentence. */
function takeFollowingTerms(terms, index) {
  const run = terms.slice(index, index + MAX_LABEL_TERM_COUNT);
  const endIndex = run.findIndex(term => term.startsSentence);
  return endIndex === -1 ? run : run.slice(0, endIndex);
}

/** Returns the terms before `index`, back to the start of the sentence or to a boundary term. */
function takePrecedingTerms(terms, index, isBoundary) {
  const minStart = Math.max(0, index - MAX_LABEL_TERM_COUNT);
  let start = index;
  while (
    start > minStart &&
    !terms[start].startsSentence &&
    !isBoundary(terms[start - 1])
  ) {
    start -= 1;
  }
  return terms.slice(start, index);
}

function isNumber(term) {
  return hasAnyTag(term, ['amount', 'digits']);
}

function canPrecedeValue(term) {
  const isStrayCharacter = term.tags === NO_TAGS && term.text.length === 1;
  return (
    isStrayCharacter ||
    hasAnyTag(term, ['currency', 'weekday', 'shortWeekday', 'numberWord'])
  );
}

/** Returns the index of the value in a line that has no label of its own, or -1. */
function findUnlabelledValue(line, isValue) {
  const index = line.terms.findIndex(
    term => isValue(term, line) || !canPrecedeValue(term),
  );
  // In "l5/03/2027", the stray letter is a digit of the value.
  const value = line.terms[index];
  return value && isValue(value, line) && (index === 0 || value.gap !== '')
    ? index
    : -1;
}

function overlapsHorizontally(box, otherBox) {
  return box.left < otherBox.right && box.right > otherBox.left;
}

function findLineBelow(page, { box }, rowIndex) {
  const maxTop = box.bottom + (box.bottom - box.top) * MAX_GAP_IN_LINE_HEIGHTS;
  const lastIndex = Math.min(rowIndex + MAX_ROW_DISTANCE, page.rows.length - 1);
  for (let index = rowIndex + 1; index <= lastIndex; index++) {
    const lines = page.rows[index].filter(
      other => overlapsHorizontally(other.box, box) && other.box.top < maxTop,
    );
    if (lines.length > 0) {
      return lines.length === 1 ? { line: lines[0], rowIndex: index } : null;
    }
  }
  return null;
}

function findValueBeside(row, cellIndex, isValue) {
  const cells = row.slice(cellIndex + 1, cellIndex + 1 + MAX_CELL_DISTANCE);
  const line = cells.find(cell => !cell.terms.every(canPrecedeValue));
  const index = line ? findUnlabelledValue(line, isValue) : -1;
  return index === -1 ? null : { line, index };
}

function findValueBelow(page, labelLine, rowIndex, isValue) {
  const below = findLineBelow(page, labelLine, rowIndex);
  if (below?.line.terms.every(canPrecedeValue)) {
    // The label wraps, as "Total" above "EUR" does, and its value is beside the second line.
    const row = page.rows[below.rowIndex];
    return findValueBeside(row, row.indexOf(below.line), isValue);
  }
  const index = below ? findUnlabelledValue(below.line, isValue) : -1;
  if (index === -1) {
    return null;
  }
  // Among several values of one type, side by side or stacked, the label's own is not known.
  const { line } = below;
  const type = ['date', 'amount'].filter(tag => tag in line.terms[index].tags);
  const isSameType = (term, termLine) =>
    hasAnyTag(term, type) && isValue(term, termLine);
  const next = findLineBelow(page, line, below.rowIndex)?.line;
  const isAmbiguous =
    line.terms.slice(index + 1).some(term => isSameType(term, line)) ||
    (next?.terms.length === 1 && isSameType(next.terms[0], next));
  return isAmbiguous ? null : { line, index, isBelow: true };
}

function readField(page, { rowIndex, cellIndex, termIndex }, isValue) {
  const row = page.rows[rowIndex];
  const line = row[cellIndex];
  const following = takeFollowingTerms(line.terms, termIndex + 1);
  const offset = following.findIndex(term => isValue(term, line));
  const endsLine = termIndex + following.length === line.terms.length - 1;
  let position = offset === -1 ? null : { line, index: termIndex + 1 + offset };
  if (!position && endsLine) {
    position =
      findValueBeside(row, cellIndex, isValue) ??
      findValueBelow(page, line, rowIndex, isValue);
  }
  return {
    keyword: line.terms[termIndex],
    sentence: takePrecedingTerms(line.terms, termIndex, () => false),
    context: takePrecedingTerms(line.terms, termIndex, isMoney),
    before: takePrecedingTerms(line.terms, termIndex, isNumber),
    between: offset === -1 ? following : following.slice(0, offset),
    value: position?.line.terms[position.index],
    after: position
      ? takeFollowingTerms(position.line.terms, position.index + 1)
      : [],
    line,
    valueLine: position?.line,
    rowIndex,
    isBelow: position?.isBelow === true,
    isReliable: line.isReliable && (position?.line.isReliable ?? true),
  };
}

/**
 * Finds every keyword that has one of `keywordTags`. Its value is the first term that passes
 * `isValue` on its row or, failing that, directly below it.
 *
 * @param {(term: Term, line: Line) => boolean} isValue
 * @returns {Field[]} Top to bottom.
 */
export function findFields(page, keywordTags, isValue) {
  const fields = [];
  page.rows.forEach((row, rowIndex) => {
    row.forEach((line, cellIndex) => {
      line.terms.forEach((term, termIndex) => {
        if (hasAnyTag(term, keywordTags)) {
          fields.push(
            readField(page, { rowIndex, cellIndex, termIndex }, isValue),
          );
        }
      });
    });
  });
  return fields;
}

/** Returns the terms just above and below a label if they have no value, and so may be part of it. */
export function findAdjoiningLabels(
  page,
  { line: { box }, rowIndex },
  isValue,
) {
  const height = box.bottom - box.top;
  const isAdjoining = other =>
    overlapsHorizontally(other.box, box) &&
    other.box.top < box.bottom + height &&
    other.box.bottom > box.top - height;
  const findLabel = (row = []) => {
    const cellIndex = row.findIndex(isAdjoining);
    const cell = row[cellIndex];
    const isLabel =
      cell?.terms.length <= MAX_LABEL_TERM_COUNT &&
      !cell.terms.some(term => isValue(term, cell)) &&
      !findValueBeside(row, cellIndex, isValue);
    return isLabel ? cell.terms : [];
  };
  return {
    above: findLabel(page.rows[rowIndex - 1]),
    below: findLabel(page.rows[rowIndex + 1]),
  };
}

/**
 * Reports the value on which all `candidates` agree, if one of them is reliable.
 *
 * @param {{value: ?string, asPrinted?: ?string, isReliable: boolean}[]} candidates
 * @returns {import('../keyFacts').Findings}
 */
export function reportAgreedValue(fieldName, candidates) {
  if (!candidates.some(candidate => candidate.isReliable)) {
    return {};
  }
  const value = getUniqueValue(candidates.map(candidate => candidate.value));
  const isAmbiguous =
    value !== null && candidates.every(candidate => candidate.asPrinted);
  return isAmbiguous
    ? { [fieldName]: value, [`${fieldName}AsPrinted`]: candidates[0].asPrinted }
    : { [fieldName]: value };
}
