import { screen } from '@testing-library/react-native';
import hindiCatalogue from '../../../src/i18n/locales/hi.json';
import { DEFAULT_VOICES } from '../../fakes/createFakeSpeechEngine';
import { createMedicineLabel, LETTER } from '../../support/paperTexts';
import {
  getActiveSpeech,
  openPaper,
  openText,
} from '../../support/readingActions';
import { getHighlightedWord, pressControl } from '../../support/renderApp';
import { finishSpeech, suspendApp } from '../../support/userActions';

const MISSING_VOICE_NOTICE = 'This phone has no English voice yet.';

const omitVoices = lang => ({
  voices: DEFAULT_VOICES.filter(voice => voice.lang !== lang),
});

describe('without a voice for the paper', () => {
  test.each([
    ['voice', omitVoices('en')],
    ['engine', { hasEngine: false }],
  ])(
    'the text shows with a notice that opens the %s installer',
    async (expectedInstaller, speechEngine) => {
      const phone = await openPaper(LETTER, { speechEngine });
      expect(screen.getByText('The shop closes at noon.')).toBeOnTheScreen();
      expect(screen.getByText(MISSING_VOICE_NOTICE)).toBeOnTheScreen();

      await pressControl('Get the voice');

      expect(phone.speechEngine.openedInstallers).toEqual([expectedInstaller]);
    },
  );

  test('the steps are described where no installer can open', async () => {
    await openPaper(LETTER, {
      speechEngine: { voices: [], hasInstaller: false },
    });

    await pressControl('Get the voice');

    expect(screen.getByText('How to add a voice')).toBeOnTheScreen();
  });

  test('the paper is spoken on return from installing the voice', async () => {
    const phone = await openPaper(LETTER, { speechEngine: omitVoices('en') });

    await suspendApp(phone, () => phone.speechEngine.setVoices(DEFAULT_VOICES));

    expect(screen.queryByText(MISSING_VOICE_NOTICE)).not.toBeOnTheScreen();
    expect(getActiveSpeech(phone)).toBe('Your new glasses are ready.');
  });
});

describe('an expired English medicine label in a Hindi interface', () => {
  const openLabel = speechEngine =>
    openText(createMedicineLabel('01/2025').join('\n\n'), {
      settings: { listenLang: 'hi' },
      speechEngine,
    });

  test('only the printed instruction and the body use the English voice', async () => {
    const phone = await openLabel();
    await finishSpeech();

    const englishTexts = phone.speechEngine.requests
      .filter(({ voiceId }) => voiceId === 'en-US-1')
      .map(({ text }) => text);
    expect(englishTexts).toEqual([
      '1 tablet twice daily after food for 5 days',
      ...createMedicineLabel('01/2025'),
    ]);
  });

  test('without a Hindi voice, the warning shows in Hindi and is spoken in English', async () => {
    const phone = await openLabel(omitVoices('hi'));

    expect(getHighlightedWord()).toBe(hindiCatalogue.facts.expired);
    expect(phone.speechEngine.requests).toMatchObject([
      { text: 'This medicine is past its expiry date.', voiceId: 'en-US-1' },
    ]);
  });

  test('without an English voice, the warning is still spoken in Hindi', async () => {
    const phone = await openLabel(omitVoices('en'));
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toContain(
      hindiCatalogue.facts.expired,
    );
  });
});

test('without a voice for the English interface, a Spanish bill has its key facts spoken in Spanish', async () => {
  const phone = await openPaper(
    [
      'Factura de la luz para usted',
      'Total a pagar 84,20 €',
      'Fecha de vencimiento 25/03/2027',
    ],
    { speechEngine: omitVoices('en') },
  );
  await finishSpeech();

  expect(phone.speechEngine.getSpokenTexts()).toEqual(
    expect.arrayContaining(['84,20 euros', '25 de marzo de 2027']),
  );
});
