import { screen } from '@testing-library/react-native';
import hi from '../../../src/i18n/locales/hi.json';
import { DOWNLOAD_DURATION_MS } from '../../fakes/createFakeTranslator';
import {
  delayAdapterMethod,
  FAULTS,
  spyOnAdapterMethod,
} from '../../support/adapterFaults';
import {
  advanceTime,
  createSetUpPhone,
  getHighlightedWord,
  listStoredReads,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { listLabels, queryButton } from '../../support/screenQueries';
import {
  answerDialog,
  pressButtons,
  receiveText,
} from '../../support/userActions';

const FIRST_PARAGRAPH = 'Su cita es el lunes.';
const LETTER = `${FIRST_PARAGRAPH}\n\nEl precio es de 25 euros.`;
const TRANSLATED_PARAGRAPH = `[hi] ${FIRST_PARAGRAPH}`;
const TRANSLATED_LETTER = `${TRANSLATED_PARAGRAPH}\n\n[hi] El precio es de 25 euros.`;

function createHindiListenerPhone({
  downloadedLangs = ['es', 'hi'],
  connection = 'wifi',
} = {}) {
  return createSetUpPhone({
    settings: { listenLang: 'hi', uiLang: 'en' },
    translator: { downloadedLangs },
    networkMonitor: { connection },
  });
}

async function translateLetter(phone = createHindiListenerPhone()) {
  await renderApp(phone);
  await receiveText(phone, LETTER);
  await pressButtons('Translate');
  return phone;
}

function translateLetterWithPrice(translatedPrice) {
  const phone = createHindiListenerPhone();
  spyOnAdapterMethod(phone, 'translator.translate').mockImplementation(
    async text => text.replace('25', translatedPrice),
  );
  return translateLetter(phone);
}

describe('a translation', () => {
  test('is marked as machine-made', async () => {
    await translateLetter();

    expect(screen.getByText('Spanish to Hindi')).toBeOnTheScreen();
    expect(
      screen.getByText('Machine translation, powered by Google Translate'),
    ).toBeOnTheScreen();
  });

  test('has its spoken word highlighted', async () => {
    await translateLetter();
    await advanceTime(700);

    expect(getHighlightedWord()).toBe('cita');
  });

  test('toggles back to the original text and voice', async () => {
    const phone = await translateLetter();
    await pressButtons('Original');

    expect(queryButton(TRANSLATED_PARAGRAPH)).toBeNull();
    expect(phone.speechEngine.getActiveRequest()).toMatchObject({
      text: FIRST_PARAGRAPH,
      voiceId: 'es-ES-1',
    });
  });

  test('is available after a restart, even without the packs', async () => {
    const phone = await translateLetter();
    phone.translator.setDownloadedLangs([]);
    await restartApp(phone);
    await pressButtons('Past reads', /^Su cita/, 'Translate');

    expect(queryButton(TRANSLATED_PARAGRAPH)).toBeOnTheScreen();
  });

  test('is what Share text and Share audio send while it is on screen', async () => {
    const phone = await translateLetter();
    await pressButtons('Share', 'Share text', 'Share', 'Share audio');

    expect(phone.shareSheet.sharedTexts).toEqual([TRANSLATED_LETTER]);
    expect(phone.speechEngine.synthesisRequests).toMatchObject([
      { chunks: [TRANSLATED_LETTER], voiceId: 'hi-IN-1' },
    ]);
  });

  test.each([
    {
      number: '2.5',
      firstUtterance: 'Some numbers changed in the translation.',
    },
    { number: '२५', firstUtterance: FIRST_PARAGRAPH },
  ])(
    'that turns 25 into $number starts with "$firstUtterance"',
    async ({ number, firstUtterance }) => {
      const phone = await translateLetterWithPrice(number);

      expect(screen.getByText(firstUtterance)).toBeOnTheScreen();
      expect(phone.speechEngine.getActiveRequest().text).toBe(firstUtterance);
    },
  );

  test('with a changed number is shared with the warning in its own language', async () => {
    const phone = await translateLetterWithPrice('2.5');
    await pressButtons('Share', 'Share text');

    expect(phone.shareSheet.sharedTexts).toEqual([
      `${hi.translate.numbersChanged}\n\n${LETTER.replace('25', '2.5')}`,
    ]);
  });

  test('of a paper in the listening language goes to a chosen language', async () => {
    const phone = await renderApp(
      createSetUpPhone({ translator: { downloadedLangs: ['ta'] } }),
    );
    await receiveText(phone, 'See you at noon.');
    await pressButtons('Translate');
    expect(listLabels('radio')).not.toContain('English');

    await pressControl('தமிழ், Tamil', 'radio');
    expect(phone.speechEngine.getActiveRequest()).toMatchObject({
      text: '[ta] See you at noon.',
      voiceId: 'ta-IN-1',
    });
  });

  test('that failed succeeds on Try again', async () => {
    const phone = createHindiListenerPhone();
    spyOnAdapterMethod(phone, 'translator.translate').mockImplementationOnce(
      FAULTS.rejects,
    );
    await translateLetter(phone);
    await pressButtons('Try again');

    expect(queryButton(TRANSLATED_PARAGRAPH)).toBeOnTheScreen();
  });
});

describe('a translation in progress', () => {
  const PARAGRAPH_DURATION_MS = 2000;

  async function translateFirstParagraph() {
    const phone = createHindiListenerPhone();
    delayAdapterMethod(phone, 'translator.translate', PARAGRAPH_DURATION_MS);
    await translateLetter(phone);
    await advanceTime(PARAGRAPH_DURATION_MS);
    return phone;
  }

  test('shows the share of the text that is done', async () => {
    await translateFirstParagraph();

    expect(
      screen.getByRole('progressbar', { name: 'Translating…' }),
    ).toHaveAccessibilityValue({ now: 43 });
  });

  test('does not bring back a read that is deleted after Cancel', async () => {
    const phone = await translateFirstParagraph();
    await pressButtons('Cancel', 'Delete');
    await answerDialog('Delete this read?', 'Delete');
    await advanceTime(PARAGRAPH_DURATION_MS);

    expect(listStoredReads(phone)).toEqual([]);
    expect(phone.speechEngine.getActiveRequest()).toBeNull();
  });

  test('is saved on neither read if a share replaces the screen', async () => {
    const phone = await translateFirstParagraph();
    await receiveText(phone, 'See you at noon.');
    await advanceTime(PARAGRAPH_DURATION_MS);

    expect(listStoredReads(phone)).toMatchObject([
      { translatedText: null },
      { translatedText: null },
    ]);
  });
});

describe('Translate with packs missing', () => {
  test('offers the download with its size, and continues after it', async () => {
    await translateLetter(createHindiListenerPhone({ downloadedLangs: [] }));
    expect(
      screen.getByText(/^Needs a one-time download of about 60 MB/),
    ).toBeOnTheScreen();

    await pressButtons('Download');
    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(queryButton(TRANSLATED_PARAGRAPH)).toBeOnTheScreen();
  });

  test('retries only the pack whose download failed', async () => {
    const phone = createHindiListenerPhone({ downloadedLangs: [] });
    const downloadModel = spyOnAdapterMethod(phone, 'translator.downloadModel');
    downloadModel.mockImplementationOnce(FAULTS.rejects);
    await translateLetter(phone);
    await pressButtons('Download');
    await advanceTime(DOWNLOAD_DURATION_MS);
    await pressButtons('Retry');

    expect(downloadModel.mock.calls.map(([lang]) => lang)).toEqual([
      'hi',
      'es',
      'hi',
    ]);
  });

  test('uses mobile data only after consent', async () => {
    const phone = await translateLetter(
      createHindiListenerPhone({
        downloadedLangs: ['hi'],
        connection: 'metered',
      }),
    );
    expect(phone.translator.downloadRequests).toEqual([]);

    await pressButtons('Use mobile data');
    expect(phone.translator.downloadRequests).toEqual([
      { lang: 'es', allowsMeteredNetwork: true },
    ]);
  });

  test('asks for Wi-Fi while offline', async () => {
    await translateLetter(
      createHindiListenerPhone({ downloadedLangs: [], connection: 'offline' }),
    );

    expect(
      screen.getByText('Needs a one-time download. Connect to Wi-Fi.'),
    ).toBeOnTheScreen();
  });

  test('offers a pack again that the phone removed while the app was open', async () => {
    const phone = await renderApp(createHindiListenerPhone());
    await receiveText(phone, LETTER);
    phone.translator.setDownloadedLangs(['es']);
    await pressButtons('Translate');

    expect(queryButton('Download')).toBeOnTheScreen();
  });
});
