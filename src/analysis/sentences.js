import { getLast } from './collections';
import { foldText } from './foldText';
import { getSentenceRules } from './lexicons/index';

// A run of non-space characters. Indic and Urdu terminators end it even without a space, except
// for an Urdu full stop before a digit, which is a decimal point.
const CHUNK = /(?=\S)[^\s।॥۔؟]*(?:۔[\d۰-۹][^\s।॥۔؟]*)*(?:[।॥۔؟]+["'”’»)\]]*)?/g;
const LINE_BREAK = /\r\n|[\n\r\u2028]/g;
const OPENERS = new Set('"\'“‘„‚«»([¿¡,');
const CLOSERS = new Set('"\'”“’‘»«)]');
const UNAMBIGUOUS_TERMINATORS = new Set('।॥۔؟');
const CONTINUATION_MARKS = new Set(',-–—/&(');
const BULLETS = new Set('•◦▪●■‣⁃');
const LIST_MARKER = /^(?:[-–*]|\d{1,2}(?:\.\)?|\))|[a-z]\.?\))$/;
const ITEM_NUMBER = /^\d{1,2}(?:\.\)?|\))$/;
const ORDINAL = /^(?:\d{1,2}\.){1,2}$/;
const INITIALS = /^(?:[a-z]\.)+$/;
const LEADING_DIGIT = /^\d/;
const TRAILING_VALUE = /[\d€$%]$/;
// A line is taken as wrapped if the next word would have passed this share of the longest line.
const MIN_WRAPPED_WIDTH_RATIO = 0.75;
const MAX_LABEL_WORD_COUNT = 3;

function stripEnclosers(text) {
  let start = 0;
  let end = text.length;
  while (start < end && OPENERS.has(text[start])) {
    start += 1;
  }
  while (end > start && CLOSERS.has(text[end - 1])) {
    end -= 1;
  }
  return text.slice(start, end);
}

function createChunk(match) {
  const core = stripEnclosers(match[0]);
  const initial = core.charAt(0);
  return {
    printed: match[0],
    folded: foldText(core),
    isLowerCase: initial !== initial.toUpperCase(),
    isUpperCase: initial !== initial.toLowerCase(),
    start: match.index,
    end: match.index + match[0].length,
  };
}

/** Returns paragraphs, each an array of lines, each an array of chunks. */
function listChunksByParagraph(text) {
  const paragraphs = [];
  let previousEnd = 0;
  for (const match of text.matchAll(CHUNK)) {
    const gap = text.slice(previousEnd, match.index);
    const lineBreakCount = gap === ' ' ? 0 : gap.match(LINE_BREAK)?.length;
    if (paragraphs.length === 0 || lineBreakCount > 1) {
      paragraphs.push([[]]);
    } else if (lineBreakCount === 1) {
      getLast(paragraphs).push([]);
    }
    const chunk = createChunk(match);
    getLast(getLast(paragraphs)).push(chunk);
    previousEnd = chunk.end;
  }
  return paragraphs;
}

function getLineWidth(line) {
  return getLast(line).end - line[0].start;
}

function startsWithLabel(line) {
  return line
    .slice(0, MAX_LABEL_WORD_COUNT)
    .some(chunk => chunk.printed.endsWith(':'));
}

function endsWithValue(line) {
  return TRAILING_VALUE.test(getLast(line).folded);
}

/** Distinguishes a list item, table row or heading from a wrapped line. */
function startsRow(line, previousLine, maxWidth, rules) {
  const previous = getLast(previousLine);
  if (LIST_MARKER.test(line[0].printed) && !ORDINAL.test(line[0].printed)) {
    return true;
  }
  if (
    line[0].isLowerCase ||
    CONTINUATION_MARKS.has(getLast(previous.printed)) ||
    rules.abbreviations.has(previous.folded)
  ) {
    return false;
  }
  const unwrappedWidth =
    getLineWidth(previousLine) + 1 + line[0].printed.length;
  return (
    unwrappedWidth <= maxWidth * MIN_WRAPPED_WIDTH_RATIO ||
    [previousLine, line].every(
      row => startsWithLabel(row) || endsWithValue(row),
    )
  );
}

/** Whether the period that ends `chunk` also ends the sentence. */
function isFinalPeriod(chunk, next, rules) {
  const { folded } = chunk;
  if (folded === '.' || folded.endsWith('...')) {
    return folded !== '.' && next.isUpperCase;
  }
  if (rules.abbreviations.has(folded)) {
    return false;
  }
  if (INITIALS.test(folded) || rules.trailingAbbreviations.has(folded)) {
    return rules.sentenceStarters.has(next.folded);
  }
  if (rules.hasOrdinalPeriod && ORDINAL.test(folded)) {
    return rules.sentenceStarters.has(next.folded);
  }
  return !(
    rules.numberAbbreviations.has(folded) && LEADING_DIGIT.test(next.folded)
  );
}

function endsSentence(chunk, next, rules) {
  const terminator = getLast(chunk.folded);
  if (UNAMBIGUOUS_TERMINATORS.has(terminator)) {
    return true;
  }
  if (next.isLowerCase || ':;.!?»)'.includes(next.printed)) {
    return false;
  }
  return terminator === '.'
    ? isFinalPeriod(chunk, next, rules)
    : terminator === '!' || terminator === '?';
}

/** Finds "1.", "2.", … where the numbering starts a line or continues one that did. */
function findItemNumbers(lines) {
  const itemNumbers = new Set();
  let nextNumber = null;
  for (const line of lines) {
    for (const chunk of line.filter(item => ITEM_NUMBER.test(item.printed))) {
      const number = parseInt(chunk.printed, 10);
      const startsList =
        chunk === line[0] && (number === 1 || line === lines[0]);
      if (chunk !== getLast(line) && (startsList || number === nextNumber)) {
        itemNumbers.add(chunk);
        nextNumber = number + 1;
      }
    }
  }
  return itemNumbers;
}

function findRowStarts(lines, rules) {
  const maxWidth = lines.reduce(
    (width, line) => Math.max(width, getLineWidth(line)),
    0,
  );
  return new Set(
    lines
      .slice(1)
      .filter((line, index) => startsRow(line, lines[index], maxWidth, rules))
      .map(line => line[0]),
  );
}

function splitParagraph(lines, rules) {
  const rowStarts = findRowStarts(lines, rules);
  const itemNumbers = findItemNumbers(lines);
  const sentences = [];
  let previous = null;
  for (const chunk of lines.flat()) {
    const startsSentence =
      previous === null ||
      rowStarts.has(chunk) ||
      itemNumbers.has(chunk) ||
      BULLETS.has(chunk.printed[0]) ||
      (!itemNumbers.has(previous) && endsSentence(previous, chunk, rules));
    if (startsSentence) {
      sentences.push({ start: chunk.start, end: chunk.end });
    } else {
      getLast(sentences).end = chunk.end;
    }
    // A quotation mark set off by spaces, as in French, does not hide the terminator before it.
    if (startsSentence || chunk.folded !== '') {
      previous = chunk;
    }
  }
  return sentences;
}

/**
 * Splits `text` into the units that are spoken one at a time. A blank line always ends a sentence.
 * A single line break does so only between list items, table rows and headings.
 *
 * @returns {{start: number, end: number}[]} Trimmed UTF-16 ranges that cover all non-space text.
 */
export function splitSentences(text, lang) {
  const rules = getSentenceRules(lang);
  return listChunksByParagraph(text).flatMap(lines =>
    splitParagraph(lines, rules),
  );
}
