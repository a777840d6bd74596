import { fireEvent, screen } from '@testing-library/react-native';
import { fireGesture } from '../../support/fireGesture';
import {
  advanceTime,
  capturePaper,
  createSetUpPhone,
  getHighlightedWord,
  listStoredReads,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import {
  listLabels,
  queryButton,
  queryHeading,
} from '../../support/screenQueries';
import { getStoredSettings } from '../../support/storedData';
import { finishSpeech, pressButtons } from '../../support/userActions';

const LETTER = 'Your new glasses are ready.';
const BILL = ['City Water', 'Total due 1,240.50', 'Due 05/03/2027'];
const MEDICINE_LABEL =
  '1 tablet twice daily after food for 5 days, EXP 01/2025';
const OFFLINE = { networkMonitor: { connection: 'offline' } };

describe('2. a letter photographed in airplane mode', () => {
  test('is spoken with each word highlighted in turn', async () => {
    const phone = await renderApp(createSetUpPhone(OFFLINE));
    await capturePaper(phone, [LETTER]);

    const highlightedWords = new Set();
    while (phone.speechEngine.getActiveRequest()) {
      highlightedWords.add(getHighlightedWord());
      await advanceTime(200);
    }

    expect(phone.speechEngine.getSpokenTexts()).toEqual([LETTER]);
    expect([...highlightedWords].join(' ')).toMatch(
      /^Your new glasses are ready\.?$/,
    );
  });

  test('appears in History', async () => {
    const phone = await renderApp(createSetUpPhone(OFFLINE));
    await capturePaper(phone, [LETTER]);
    await pressButtons('Back', 'Past reads');

    expect(queryButton(`${LETTER}, Paper, 9 January`)).toBeOnTheScreen();
  });
});

describe.each(['IN', 'US'])('3. a bill on a phone in region %s', region => {
  async function captureBill() {
    const phone = await renderApp(
      createSetUpPhone({ deviceLocale: { region } }),
    );
    await capturePaper(phone, BILL);
    return phone;
  }

  test('the Key facts card shows the total and 5 March 2027', async () => {
    await captureBill();

    expect(queryHeading('Key facts')).toBeOnTheScreen();
    expect(listLabels('button', { name: /^(Amount to pay|Pay by)/ })).toEqual([
      'Amount to pay, 1,240.50',
      'Pay by, 5 March 2027, Printed as 05/03/2027',
    ]);
  });

  test('the facts are spoken before the body', async () => {
    const phone = await captureBill();
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      'Amount to pay',
      '1240.50',
      'Pay by',
      '5 March 2027',
      'Check against the paper.',
      'Ask your pharmacist or the sender if unsure.',
      ...BILL,
    ]);
  });
});

describe('4. an expired medicine label', () => {
  test('the facts show "After food" and 5 days', async () => {
    await capturePaper(await renderApp(), [MEDICINE_LABEL]);

    expect(queryButton('Food, After food')).toBeOnTheScreen();
    expect(queryButton('How long, 5 days')).toBeOnTheScreen();
  });

  test('the expired message is spoken first', async () => {
    const phone = await renderApp();
    await capturePaper(phone, [MEDICINE_LABEL]);

    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      'This medicine is past its expiry date.',
    ]);
  });
});

describe('5. pressing + speed three times', () => {
  test.each([
    { rate: 0.9, expectedRates: [1, 1.1, 1.2] },
    { rate: 1.8, expectedRates: [1.9, 2, 2] },
  ])(
    'steps the rate from $rate through $expectedRates',
    async ({ rate, expectedRates }) => {
      const phone = await renderApp(createSetUpPhone({ settings: { rate } }));
      await capturePaper(phone, [LETTER]);

      for (const expectedRate of expectedRates) {
        await pressControl('Faster');
        expect(getStoredSettings(phone).rate).toBe(expectedRate);
      }
    },
  );

  test('sets the rate of speech after a restart', async () => {
    const phone = await renderApp();
    await capturePaper(phone, [LETTER]);
    await pressButtons('Faster', 'Faster', 'Faster');

    await restartApp(phone);
    await capturePaper(phone, [LETTER]);

    expect(screen.getByText('1.2×')).toBeOnTheScreen();
    expect(phone.speechEngine.getActiveRequest().rate).toBe(1.2);
  });
});

describe('6. dragging the zoom slider to its end', () => {
  test('renders the text at 400% with no limit on its lines', async () => {
    const sliderWidth = 200;
    const phone = await renderApp(
      createSetUpPhone({ settings: { textScale: 1 } }),
    );
    await capturePaper(phone, [LETTER]);
    const getPassageText = () => queryButton(LETTER).findByType('Text');
    expect(getPassageText()).toHaveStyle({ fontSize: 24 });

    fireEvent(screen.getByLabelText('Text size'), 'layout', {
      nativeEvent: { layout: { width: sliderWidth } },
    });
    await advanceTime();
    await fireGesture('slider-drag', { x: sliderWidth });

    expect(screen.getByText('400%')).toBeOnTheScreen();
    expect(getPassageText()).toHaveStyle({ fontSize: 96 });
    expect(getPassageText()).not.toHaveProp('numberOfLines');
  });
});

describe('7. translating a Spanish letter for a Hindi listener', () => {
  test('shows, speaks and saves the Hindi text', async () => {
    const phone = await renderApp(
      createSetUpPhone({
        settings: { readLang: 'es', listenLang: 'hi', uiLang: 'en' },
        translator: { downloadedLangs: ['es', 'hi'] },
      }),
    );
    await capturePaper(phone, ['Su cita es el lunes.']);
    await pressButtons('Translate');

    const translatedText = '[hi] Su cita es el lunes.';
    expect(queryButton(translatedText)).toBeOnTheScreen();
    expect(phone.speechEngine.getActiveRequest()).toMatchObject({
      text: translatedText,
      voiceId: 'hi-IN-1',
    });
    expect(listStoredReads(phone)).toMatchObject([
      { translatedText, translatedLang: 'hi' },
    ]);
  });
});

describe('12. a blurry photo', () => {
  test.each([
    { platform: 'Android', confidence: 0.4 },
    { platform: 'iOS', confidence: null },
  ])(
    'starts with the warning on $platform, where confidence is $confidence',
    async ({ confidence }) => {
      const phone = await renderApp();
      phone.imageResizer.setBlurred(true);
      await capturePaper(phone, [LETTER], { confidence });
      await finishSpeech();

      expect(phone.speechEngine.getSpokenTexts()).toEqual([
        'Some words may be wrong, please check the paper',
        LETTER,
      ]);
    },
  );
});
