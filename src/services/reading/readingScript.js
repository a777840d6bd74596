import { splitParagraphs } from '../../utils/text';
import { hasChangedNumbers } from '../translation/numberCheck';
import { listCaptureWarnings } from './captureWarnings';
import { createFactPassages } from './factPassages';
import { createMessageFactory, splitIntoPassages } from './passages';

/**
 * Everything that Reading shows and speaks, as one list, so that whatever is spoken is on screen.
 *
 * @typedef {object} ScriptRow
 * @property {'notice' | 'facts' | 'translation' | 'paperHeader' | 'text' | 'paperFooter'} type
 * @property {Passage[]} passages In spoken order.
 * @property {Passage[]} [warnings] The passages that are spoken even when speech skips ahead.
 */

function createNoticeRow(name, passage, { isWarning }) {
  return {
    type: 'notice',
    name,
    passages: [passage],
    warnings: isWarning ? [passage] : [],
  };
}

function createCaptureNoticeRows(read, createMessage) {
  return listCaptureWarnings(read).map(({ name, formatText }) =>
    createNoticeRow(name, createMessage(formatText), { isWarning: true }),
  );
}

function createMissingVoiceRow(lang, createMessage) {
  const passage = createMessage(({ t, formatLanguage }) =>
    t('voice.missing', { language: formatLanguage(lang) }),
  );
  return createNoticeRow('missingVoice', passage, { isWarning: true });
}

function createKeyFactRows(
  read,
  { createMessage, speechLang, hasVoice, isExpired },
) {
  const facts = createFactPassages(read, { createMessage, speechLang });
  const expiredMessage = isExpired
    ? createMessage(({ t }) => t('facts.expired'))
    : null;
  const emptyMessage =
    facts.length === 0 ? createMessage(({ t }) => t('facts.none')) : null;
  // A label without its value would sound like the label of the next fact.
  const speakableFacts = facts.filter(({ value }) =>
    value.utterances.every(({ lang }) => hasVoice(lang)),
  );

  return [
    {
      type: 'facts',
      kind: read.kind,
      facts,
      expiredMessage,
      emptyMessage,
      passages: [
        expiredMessage,
        emptyMessage,
        ...speakableFacts.flatMap(({ label, value }) => [label, value]),
      ].filter(Boolean),
      warnings: [expiredMessage].filter(Boolean),
    },
    createNoticeRow(
      'checkPaper',
      createMessage(({ t }) => t('facts.warning')),
      { isWarning: false },
    ),
  ];
}

function createTranslationRows(read, translation, createMessage) {
  const rows = [
    {
      type: 'translation',
      sourceLang: read.lang,
      targetLang: translation.lang,
      passages: [],
    },
  ];
  if (hasChangedNumbers(read.text, translation.text)) {
    const passage = createMessage(({ t }) => t('translate.numbersChanged'));
    rows.push(createNoticeRow('numbersChanged', passage, { isWarning: true }));
  }
  return rows;
}

function createTextRows({ text, lang }) {
  return splitParagraphs(text).flatMap((paragraph, paragraphIndex) =>
    splitIntoPassages(paragraph, lang).map((passage, passageIndex) => ({
      type: 'text',
      passages: [passage],
      paragraphIndex,
      isParagraphStart: passageIndex === 0,
    })),
  );
}

/**
 * @param {object} options
 * @param {Read} options.read
 * @param {{text: string, lang: string} | null} options.translation Replaces the body if given.
 * @param {object} options.displayFormatter For the interface language.
 * @param {object} options.speechFormatter For the language in which messages are spoken.
 * @param {(lang: string) => boolean} options.hasVoice
 * @param {boolean} options.isExpired Whether the read's expiry date has passed.
 * @returns {{rows: ScriptRow[], utterances: PassageUtterance[], listUtterancesFromParagraph: Function}}
 */
export function buildReadingScript({
  read,
  translation,
  displayFormatter,
  speechFormatter,
  hasVoice,
  isExpired,
}) {
  const createMessage = createMessageFactory(displayFormatter, speechFormatter);
  const body = translation ?? read;
  const rows = [
    ...createCaptureNoticeRows(read, createMessage),
    ...(hasVoice(body.lang)
      ? []
      : [createMissingVoiceRow(body.lang, createMessage)]),
    ...(read.keyFacts
      ? createKeyFactRows(read, {
          createMessage,
          speechLang: speechFormatter.lang,
          hasVoice,
          isExpired,
        })
      : []),
    ...(translation
      ? createTranslationRows(read, translation, createMessage)
      : []),
    { type: 'paperHeader', passages: [] },
    ...createTextRows(body),
    { type: 'paperFooter', passages: [] },
  ];

  const listSpeakableUtterances = passages =>
    passages
      .flatMap(passage => passage.utterances)
      .filter(utterance => hasVoice(utterance.lang));

  /** The warnings, optionally the key facts, then the body from the paragraph at `startIndex`. */
  function listUtterancesFromParagraph(
    startIndex,
    { includesFacts = false } = {},
  ) {
    const isSpokenWhole = row =>
      row.type === 'text' ? row.paragraphIndex >= startIndex : includesFacts;
    return listSpeakableUtterances(
      rows.flatMap(row =>
        isSpokenWhole(row) ? row.passages : row.warnings ?? [],
      ),
    );
  }

  return {
    rows,
    utterances: listSpeakableUtterances(rows.flatMap(row => row.passages)),
    listUtterancesFromParagraph,
  };
}
