import { foldText } from '../../analysis/foldText';
import { throwIfAborted } from '../../utils/errors';
import { splitParagraphs } from '../../utils/text';
import { splitIntoChunks } from '../speech/textChunks';

// Keeps each call well inside its timeout, and the progress moving.
const MAX_CHUNK_LENGTH = 1000;

const NUMBER = /\d+(?:[.,:/-]\d+)*/g;
const THOUSANDS_SEPARATOR = /(?<=[1-9]\d{0,2})[.,](?=\d{3}(?!\d)|\d{2},\d{3})/g;

/**
 * Translates `text` paragraph by paragraph, since line breaks do not survive a translation call.
 * The result has as many paragraphs as `text`.
 */
export async function translateParagraphs(
  translator,
  { text, sourceLang, targetLang, onProgress, signal },
) {
  const translatedParagraphs = [];
  let completedLength = 0;
  for (const paragraph of splitParagraphs(text)) {
    const translatedChunks = [];
    for (const chunk of splitIntoChunks(
      paragraph,
      sourceLang,
      MAX_CHUNK_LENGTH,
    )) {
      const translatedChunk = await translator.translate(
        chunk.text,
        sourceLang,
        targetLang,
      );
      throwIfAborted(signal);
      // An empty result would drop text silently.
      translatedChunks.push(
        splitParagraphs(translatedChunk).join('\n') || chunk.text,
      );
      completedLength += chunk.text.length;
      onProgress(completedLength / text.length);
    }
    translatedParagraphs.push(translatedChunks.join(' '));
  }
  return translatedParagraphs.join('\n\n');
}

/** Lists a paragraph's numbers so that word order, digit script and separator style do not matter. */
function serializeNumbers(paragraph) {
  const numbers = foldText(paragraph).match(NUMBER) ?? [];
  return numbers
    .map(number => number.replace(THOUSANDS_SEPARATOR, '').replace(/\D/g, '.'))
    .sort()
    .join(' ');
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
