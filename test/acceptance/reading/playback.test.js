import { act, screen } from '@testing-library/react-native';
import { LETTER, LETTER_SENTENCES } from '../../support/paperTexts';
import {
  advanceToWord,
  getActiveSpeech,
  moveAppToBackground,
  openPaper,
} from '../../support/readingActions';
import {
  advanceTime,
  getHighlightedWord,
  pressControl,
} from '../../support/renderApp';
import { finishSpeech, suspendApp } from '../../support/userActions';

describe('highlight', () => {
  async function collectHighlightedWords() {
    const words = new Set();
    while (getHighlightedWord() !== null) {
      words.add(getHighlightedWord());
      await advanceTime(50);
    }
    return [...words];
  }

  test.each([
    ['follows the word events', true],
    ['is estimated without word events', false],
  ])('%s, through every word in turn', async (_, sendsWordEvents) => {
    await openPaper(['Your glasses are ready. Come tomorrow.'], {
      speechEngine: { sendsWordEvents },
    });

    expect((await collectHighlightedWords()).join(' ')).toBe(
      'Your glasses are ready Come tomorrow',
    );
  });

  test('covers a Devanagari word with its vowel signs', async () => {
    await openPaper(['आपका चश्मा तैयार है। कृपया आइए।'], {
      settings: { readLang: 'hi' },
    });

    expect((await collectHighlightedWords()).join(' ')).toBe(
      'आपका चश्मा तैयार है कृपया आइए',
    );
  });
});

describe('controls', () => {
  test('Pause silences the voice and keeps the highlight', async () => {
    const phone = await openPaper(LETTER);
    await advanceToWord('collect');

    await pressControl('Pause');
    await advanceTime(1000);

    expect(getActiveSpeech(phone)).toBeNull();
    expect(getHighlightedWord()).toBe('collect');
  });

  test('Play resumes at the paused word and reads to the end', async () => {
    const phone = await openPaper(LETTER);
    await advanceToWord('collect');
    await pressControl('Pause');
    await advanceTime(1000);

    await pressControl('Play');
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts().slice(2)).toEqual([
      'collect them on Friday.',
      'The shop closes at noon.',
    ]);
  });

  test('Play after the end reads the whole paper again', async () => {
    const phone = await openPaper(LETTER);
    await finishSpeech();

    await pressControl('Play');
    await finishSpeech();

    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      ...LETTER_SENTENCES,
      ...LETTER_SENTENCES,
    ]);
  });

  test('Replay starts again from the first sentence', async () => {
    const phone = await openPaper(LETTER);
    await advanceToWord('shop');

    await pressControl('Replay');

    expect(getActiveSpeech(phone)).toBe('Your new glasses are ready.');
  });

  test('a new speed applies from the next sentence', async () => {
    const phone = await openPaper(LETTER);

    await pressControl('Slower');
    await finishSpeech();

    expect(phone.speechEngine.requests.map(({ rate }) => rate)).toEqual([
      0.9, 0.8, 0.8,
    ]);
  });

  test('after an engine error, a message offers Play, which resumes at the word', async () => {
    const phone = await openPaper(LETTER);
    await advanceToWord('glasses');
    const { utteranceId } = phone.speechEngine.getActiveRequest();

    act(() => phone.speechEngine.emitEvent({ type: 'error', utteranceId }));
    expect(
      screen.getByText('The voice stopped. Press Play to go on.'),
    ).toBeOnTheScreen();

    await pressControl('Play');
    expect(getActiveSpeech(phone)).toBe('glasses are ready.');
  });
});

describe('leaving', () => {
  test.each([
    ['Back', () => pressControl('Back')],
    ['opening the photo', () => pressControl(/^See the photo/)],
    ['leaving the app', moveAppToBackground],
  ])('%s stops the voice and lets the screen sleep', async (_, leaveScreen) => {
    const phone = await openPaper(LETTER);

    await leaveScreen(phone);

    expect(getActiveSpeech(phone)).toBeNull();
    expect(phone.keepAwake.isEnabled()).toBe(false);
  });

  test('on return to the app, speech waits for Play and resumes at the word', async () => {
    const phone = await openPaper(LETTER);
    await advanceToWord('Friday');

    await suspendApp(phone);
    expect(getActiveSpeech(phone)).toBeNull();

    await pressControl('Play');
    expect(getActiveSpeech(phone)).toBe('Friday.');
  });
});

test('the screen stays awake until the last sentence ends', async () => {
  const phone = await openPaper(LETTER);

  await advanceToWord('noon');
  expect(phone.keepAwake.isEnabled()).toBe(true);

  await finishSpeech();
  expect(phone.keepAwake.isEnabled()).toBe(false);
});
