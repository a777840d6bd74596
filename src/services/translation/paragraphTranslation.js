import { splitSentences } from '../../analysis/sentences';
import { throwIfAborted } from '../../utils/errors';
import { splitParagraphs } from '../../utils/text';
import { splitIntoChunks } from '../speech/textChunks';

// Keeps each call well inside its timeout, and the progress moving.
const MAX_CHUNK_LENGTH = 1000;

/** Splits at the line breaks that end a sentence: after table rows, list items and headings. */
function splitRows(paragraph, lang) {
  const rows = [];
  for (const { start, end } of splitSentences(paragraph, lang)) {
    const lastRow = rows[rows.length - 1];
    if (lastRow && !paragraph.slice(lastRow.end, start).includes('\n')) {
      lastRow.end = end;
    } else {
      rows.push({ start, end });
    }
  }
  return rows.map(({ start, end }) => paragraph.slice(start, end));
}

function splitLongRow(row, lang) {
  return row.length <= MAX_CHUNK_LENGTH
    ? [row]
    : splitIntoChunks(row, lang, MAX_CHUNK_LENGTH).map(chunk => chunk.text);
}

async function translateAndJoin(parts, translatePart, separator) {
  const translatedParts = [];
  for (const part of parts) {
    translatedParts.push(await translatePart(part));
  }
  return translatedParts.join(separator);
}

/**
 * Translates each paragraph and row of `text` separately. Line breaks do not survive a translation
 * call, and without them one row's amount would run into the next row. The result has as many
 * paragraphs as `text`.
 */
export function translateParagraphs(
  translator,
  { text, sourceLang, targetLang, onProgress, signal },
) {
  let completedLength = 0;

  async function translateChunk(chunk) {
    const translatedChunk = await translator.translate(
      chunk,
      sourceLang,
      targetLang,
    );
    throwIfAborted(signal);
    completedLength += chunk.length;
    onProgress(completedLength / text.length);
    // An empty result would drop text silently.
    return splitParagraphs(translatedChunk).join('\n') || chunk;
  }

  const translateRow = row =>
    translateAndJoin(splitLongRow(row, sourceLang), translateChunk, ' ');

  const translateParagraph = paragraph =>
    translateAndJoin(splitRows(paragraph, sourceLang), translateRow, '\n');

  return translateAndJoin(splitParagraphs(text), translateParagraph, '\n\n');
}
