import { splitBoundedSentences, splitIntoChunks } from '../speech/textChunks';

/**
 * A run of text on screen, with the utterances that speak it.
 *
 * @typedef {{text: string, lang: string, utterances: PassageUtterance[]}} Passage
 *
 * @typedef {object} PassageUtterance
 * @property {string} text
 * @property {string} lang
 * @property {number} start Where its part of the passage's text starts.
 * @property {number} end
 * @property {boolean} isVerbatim False if `text` differs from that part, which is then highlighted
 *   whole.
 */

const MAX_PASSAGE_LENGTH = 300;

function createVerbatimPassage({ text, sentences }, lang) {
  const utterances = sentences.map(({ start, end }) => ({
    text: text.slice(start, end),
    lang,
    start,
    end,
    isVerbatim: true,
  }));
  return { text, lang, utterances };
}

export function createPassage(text, lang) {
  return createVerbatimPassage(
    { text, sentences: splitBoundedSentences(text, lang, MAX_PASSAGE_LENGTH) },
    lang,
  );
}

/** Splits a paragraph into passages that are short enough to render again at every word. */
export function splitIntoPassages(paragraph, lang) {
  return splitIntoChunks(paragraph, lang, MAX_PASSAGE_LENGTH).map(chunk =>
    createVerbatimPassage(chunk, lang),
  );
}

/**
 * Returns `createMessage`, which builds a passage from the catalogues. Its arguments take a
 * formatter and return text, so that a message can be shown in one language and spoken in another.
 */
export function createMessageFactory(displayFormatter, speechFormatter) {
  return function createMessage(formatText, formatSpokenText = formatText) {
    const text = formatText(displayFormatter);
    const spokenText = formatSpokenText(speechFormatter);
    if (spokenText === text && speechFormatter.lang === displayFormatter.lang) {
      return createPassage(text, displayFormatter.lang);
    }
    const utterance = {
      text: spokenText,
      lang: speechFormatter.lang,
      start: 0,
      end: text.length,
      isVerbatim: false,
    };
    return { text, lang: displayFormatter.lang, utterances: [utterance] };
  };
}

/** The range to highlight, relative to the spoken utterance's part of the passage. */
export function getHighlightRange({ utterance, word }) {
  return utterance.isVerbatim && word
    ? word
    : { start: 0, end: utterance.end - utterance.start };
}
