import { createKeyFacts } from '../../../src/analysis/facts/keyFacts';
import { ALL_LANGS } from '../../../src/constants/languages';
import { getHighlightRange } from '../../../src/services/reading/passages';
import { buildReadingScript } from '../../../src/services/reading/readingScript';
import { loadFormatter } from '../../i18n/loadFormatter';
import { createRead } from '../storage/historyFixtures';

const LOW_CONFIDENCE_WARNING =
  'Some words may be wrong, please check the paper';
const EXPIRED_WARNING = 'This medicine is past its expiry date.';
const CHECK_WARNING = [
  'Check against the paper.',
  'Ask your pharmacist or the sender if unsure.',
];

async function buildScript(
  { facts, isExpired = false, ...readFields },
  {
    uiLang = 'en',
    speechLang = uiLang,
    voiceLangs = ALL_LANGS,
    translation = null,
  } = {},
) {
  return buildReadingScript({
    read: createRead(1, {
      text: 'The body.',
      keyFacts: facts ? createKeyFacts(facts) : null,
      ...readFields,
    }),
    translation,
    displayFormatter: await loadFormatter(uiLang),
    speechFormatter: await loadFormatter(speechLang),
    hasVoice: lang => voiceLangs.includes(lang),
    isExpired,
  });
}

const listTexts = utterances => utterances.map(({ text }) => text);
const getFacts = script =>
  script.rows.find(({ type }) => type === 'facts').facts;

describe('the spoken order', () => {
  test('is the body alone for a plain paper', async () => {
    const { utterances } = await buildScript({
      text: 'Dear Ann\n\nCome in. We are open.',
    });

    expect(listTexts(utterances)).toEqual([
      'Dear Ann',
      'Come in.',
      'We are open.',
    ]);
  });

  test('is facts, warning and body for a bill', async () => {
    const { utterances } = await buildScript({
      facts: {
        total: '1240.50',
        currency: 'INR',
        isAmountDue: true,
        dueDate: '2027-03-05',
        accountNo: '4471-09 X2',
      },
    });

    expect(listTexts(utterances)).toEqual([
      'Amount to pay',
      '1240.50 Indian rupees',
      'Pay by',
      '5 March 2027',
      'Account number',
      '4 4 7 1 0 9',
      'X 2',
      ...CHECK_WARNING,
      'The body.',
    ]);
  });

  test('starts with the capture notices and the expired warning for a medicine', async () => {
    const { utterances } = await buildScript({
      lowConfidence: true,
      cutOffEdges: ['left'],
      isExpired: true,
      facts: {
        timing: '1 tablet twice daily',
        dosesPerDay: 2,
        food: 'after',
        days: 1,
        expiry: '2025-01-31',
      },
    });

    expect(listTexts(utterances)).toEqual([
      LOW_CONFIDENCE_WARNING,
      'The left side of the paper may be missing.',
      EXPIRED_WARNING,
      'The label says',
      '1 tablet twice daily',
      'How often',
      '2 times a day',
      'Food',
      'After food',
      'How long',
      '1 day',
      'Expiry date',
      '31 January 2025',
      ...CHECK_WARNING,
      'The body.',
    ]);
  });

  test('keeps the warnings when speech skips to a later paragraph', async () => {
    const script = await buildScript({
      text: 'Page one.\n\nPage two.',
      lowConfidence: true,
      isExpired: true,
      facts: { expiry: '2025-01-31' },
    });

    expect(listTexts(script.listUtterancesFromParagraph(1))).toEqual([
      LOW_CONFIDENCE_WARNING,
      EXPIRED_WARNING,
      'Page two.',
    ]);
  });
});

test.each([
  [{ facts: { expiry: '2025-01-31' }, isExpired: true }, EXPIRED_WARNING],
  [{ facts: { expiry: '2027-01-31' } }, 'Expiry date'],
  [{ facts: { total: '12.00', isAmountDue: false } }, 'Total'],
  [{ facts: {} }, 'No key facts could be read for sure.'],
  [{ isTruncated: true }, 'This text is very long.'],
])('a read with %j starts with "%s"', async (readFields, expected) => {
  const { utterances } = await buildScript(readFields);

  expect(utterances[0].text).toBe(expected);
});

test.each(ALL_LANGS)(
  'in %s, an amount and a date are each one utterance',
  async uiLang => {
    const script = await buildScript(
      { facts: { total: '240.50', dueDate: '2027-03-05' } },
      { uiLang },
    );

    expect(
      getFacts(script).map(({ value }) => value.utterances.length),
    ).toEqual([1, 1]);
  },
);

test('an amount is highlighted whole, since its spoken form differs', async () => {
  const script = await buildScript({
    facts: { total: '1240.50', currency: 'INR' },
  });
  const [{ value }] = getFacts(script);

  const { start, end } = getHighlightRange({
    utterance: value.utterances[0],
    word: { start: 8, end: 14 },
  });

  expect(value.text.slice(start, end)).toBe('₹1,240.50');
});

test('a paragraph of 20,000 characters becomes rows of at most 300', async () => {
  const text = 'Take it daily. '.repeat(1334).trim();

  const { rows } = await buildScript({ text });

  const rowTexts = rows
    .filter(({ type }) => type === 'text')
    .map(({ passages }) => passages[0].text);
  expect(Math.max(...rowTexts.map(({ length }) => length))).toBe(299);
  expect(rowTexts.join(' ')).toBe(text);
});

describe('an English label in a Marathi interface', () => {
  const LABEL = {
    lowConfidence: true,
    facts: { timing: 'One at night', days: 5 },
  };

  test('speaks only the printed words in English', async () => {
    const { utterances } = await buildScript(LABEL, { uiLang: 'mr' });

    expect(utterances.filter(({ lang }) => lang !== 'mr')).toMatchObject([
      { text: 'One at night', lang: 'en' },
      { text: 'The body.', lang: 'en' },
    ]);
  });

  test('without a Marathi voice, shows the warning in Marathi and speaks it in English', async () => {
    const { t } = await loadFormatter('mr');

    const { rows, utterances } = await buildScript(LABEL, {
      uiLang: 'mr',
      speechLang: 'en',
      voiceLangs: ['en'],
    });

    expect(rows[0].passages[0].text).toBe(t('reading.notices.lowConfidence'));
    expect(utterances[0]).toMatchObject({
      text: LOW_CONFIDENCE_WARNING,
      lang: 'en',
    });
  });

  test('without an English voice, still shows the body, below a notice', async () => {
    const { rows } = await buildScript(
      {},
      { uiLang: 'mr', voiceLangs: ['mr'] },
    );

    expect(rows.map(({ name, type }) => name ?? type)).toEqual([
      'missingVoice',
      'paperHeader',
      'text',
      'paperFooter',
    ]);
  });

  test('without an English voice, speaks no label whose value it cannot speak', async () => {
    const { t } = await loadFormatter('mr');

    const { utterances } = await buildScript(LABEL, {
      uiLang: 'mr',
      voiceLangs: ['mr'],
    });

    expect(listTexts(utterances)).toContain(t('facts.labels.days'));
    expect(listTexts(utterances)).not.toContain(t('facts.labels.timing'));
  });
});

describe('a translation', () => {
  test('replaces the body, in its own language', async () => {
    const { utterances } = await buildScript(
      { text: 'Take 2 tablets.' },
      { translation: { text: '2 गोलियाँ लें।', lang: 'hi' } },
    );

    expect(utterances).toMatchObject([{ text: '2 गोलियाँ लें।', lang: 'hi' }]);
  });

  test('follows a warning if a number changed', async () => {
    const { utterances } = await buildScript(
      { text: 'Take 2 tablets.' },
      { translation: { text: '3 गोलियाँ लें।', lang: 'hi' } },
    );

    expect(listTexts(utterances)).toEqual([
      'Some numbers changed in the translation.',
      'Check them against the paper.',
      '3 गोलियाँ लें।',
    ]);
  });
});
