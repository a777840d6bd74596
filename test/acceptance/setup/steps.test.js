import { screen } from '@testing-library/react-native';
import de from '../../../src/i18n/locales/de.json';
import en from '../../../src/i18n/locales/en.json';
import ur from '../../../src/i18n/locales/ur.json';
import { createFakePhone } from '../../fakes/createFakePhone';
import { DOWNLOAD_DURATION_MS } from '../../fakes/createFakeTranslator';
import { delayAdapterMethod } from '../../support/adapterFaults';
import {
  advanceTime,
  createSetUpPhone,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { listLabels, queryButton } from '../../support/screenQueries';
import {
  answerDialog,
  pressButtons,
  typeText,
} from '../../support/userActions';

const STEP_INDEXES = { voice: 2, speed: 3, packs: 4, shortcut: 5, contact: 6 };

function createPhoneAtStep(stepName, { settings, ...phoneOptions } = {}) {
  return createSetUpPhone({
    ...phoneOptions,
    settings: {
      ...settings,
      setupDone: false,
      setupStepIndex: STEP_INDEXES[stepName],
    },
  });
}

describe('the language steps', () => {
  test.each([
    {
      phoneLang: 'de',
      catalogue: de,
      readLang: /^Deutsch/,
      listenLang: /^Deutsch/,
    },
    {
      phoneLang: 'ur',
      catalogue: ur,
      readLang: /^English/,
      listenLang: /^اردو/,
    },
    {
      phoneLang: 'ja',
      catalogue: en,
      readLang: /^English/,
      listenLang: /^English/,
    },
  ])(
    'take their defaults from a phone in $phoneLang',
    async ({ phoneLang, catalogue, readLang, listenLang }) => {
      await renderApp(
        createFakePhone({ deviceLocale: { langs: [phoneLang] } }),
      );
      expect(screen.getByRole('radio', { name: readLang })).toBeChecked();

      await pressButtons(catalogue.setup.next);
      expect(screen.getByRole('radio', { name: listenLang })).toBeChecked();
    },
  );

  test('offer 8 languages to read, then 14 to listen in with the first choice selected', async () => {
    await renderApp(createFakePhone());
    expect(listLabels('radio')).toHaveLength(8);

    await pressControl('Español, Spanish', 'radio');
    await pressButtons('Next');
    expect(listLabels('radio')).toHaveLength(14);
    expect(listLabels('radio', { checked: true })).toEqual([
      'Español, Spanish',
    ]);
  });

  test('set the language of the interface after Setup', async () => {
    await renderApp(
      createPhoneAtStep('contact', { settings: { listenLang: 'de' } }),
    );
    await pressButtons('Finish');

    expect(queryButton(de.home.read)).toBeOnTheScreen();
  });
});

describe('the voice step', () => {
  test('speaks a sample of a voice without selecting it', async () => {
    const phone = await renderApp(
      createPhoneAtStep('voice', { deviceLocale: { region: 'IN' } }),
    );
    await pressButtons('Hear a sample of Voice 2, United States');

    expect(phone.speechEngine.requests).toMatchObject([{ voiceId: 'en-US-1' }]);
    expect(listLabels('radio', { checked: true })).toEqual(['Voice 1, India']);
  });

  test('speaks the sample in the listening language', async () => {
    const phone = await renderApp(
      createPhoneAtStep('voice', { settings: { listenLang: 'de' } }),
    );
    await pressControl('Voice 1, Germany', 'radio');

    expect(phone.speechEngine.requests).toMatchObject([
      { text: de.voice.sample, voiceId: 'de-DE-1' },
    ]);
  });

  test('reports no missing voice while the engine is starting', async () => {
    const phone = createPhoneAtStep('voice');
    delayAdapterMethod(phone, 'speechEngine.listVoices', 3000);
    await renderApp(phone);
    expect(queryButton('Get the voice')).toBeNull();

    await advanceTime(3000);
    expect(listLabels('radio')).toHaveLength(4);
  });
});

describe('the speed step', () => {
  test('speaks at the chosen rate until the step is left', async () => {
    const phone = await renderApp(createPhoneAtStep('speed'));
    await pressButtons('Slower', 'Slower');
    expect(phone.speechEngine.getActiveRequest().rate).toBe(0.7);

    await pressButtons('Next');
    expect(phone.speechEngine.getActiveRequest()).toBeNull();
  });
});

describe('the packs step', () => {
  test('offers the needed pack with its size, and downloads it without blocking', async () => {
    const phone = await renderApp(
      createPhoneAtStep('packs', { settings: { listenLang: 'hi' } }),
    );
    expect(screen.getByText('About 30 MB')).toBeOnTheScreen();

    await pressButtons('Download: Translate Hindi', 'Next');
    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(screen.getByText('Step 6 of 7')).toBeOnTheScreen();
    expect(phone.translator.getDownloadedLangs()).toEqual(['hi']);
  });
});

describe('the shortcut step', () => {
  test.each([
    ['added', 'The shortcut is on your home screen.'],
    ['declined', 'The shortcut was not added. You can try again.'],
    ['unsupported', /^This phone cannot add the shortcut\./],
  ])('reports the result "%s"', async (requestResult, message) => {
    await renderApp(
      createPhoneAtStep('shortcut', { cameraShortcut: { requestResult } }),
    );
    await pressButtons('Add the shortcut');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('describes the quick action on iOS', async () => {
    await renderApp(
      createPhoneAtStep('shortcut', {
        cameraShortcut: { status: 'quickAction' },
      }),
    );

    expect(
      screen.getByText(/^Press and hold the Papertell icon/),
    ).toBeOnTheScreen();
    expect(queryButton('Add the shortcut')).toBeNull();
  });
});

describe('the contact step', () => {
  async function fillContact(number) {
    const phone = await renderApp(createPhoneAtStep('contact'));
    typeText('Name', 'Maria');
    typeText('Phone number', number);
    return phone;
  }

  test('saves the contact on Finish', async () => {
    const phone = await fillContact('(202) 555-0142');
    await pressButtons('Finish', 'Family help', 'Call Maria');

    expect(phone.linking.dialedNumbers).toEqual(['+12025550142']);
  });

  test('does not finish with an invalid number', async () => {
    await fillContact('202');
    await pressButtons('Finish');

    expect(screen.getByText('This number is too short.')).toBeOnTheScreen();
  });

  test('asks before Skip discards typed text', async () => {
    await fillContact('202');
    await pressButtons('Skip');
    await answerDialog('Leave without saving?', 'Leave');

    expect(queryButton('Read a paper')).toBeOnTheScreen();
  });
});
