import { flushPromises } from '../launchServices';
import { createUtterances, setUpPlayback } from './setUpPlayback';

const SENTENCES = ['Take one tablet daily.', 'Keep it dry.'];

describe('playing', () => {
  test('sends one sentence at a time', async () => {
    const { engine } = await setUpPlayback(SENTENCES);

    expect(engine.getSpokenTexts()).toEqual(['Take one tablet daily.']);
  });

  test('speaks every sentence and becomes idle', async () => {
    const { engine, playback } = await setUpPlayback(SENTENCES);

    await jest.runAllTimersAsync();

    expect(engine.getSpokenTexts()).toEqual(SENTENCES);
    expect(playback.getState()).toEqual({
      status: 'idle',
      utterance: null,
      word: null,
    });
  });

  test('speaks each utterance with the voice of its language', async () => {
    const { engine, playback } = await setUpPlayback([]);

    playback.play([
      { text: 'जेवणानंतर', lang: 'mr' },
      { text: 'One tablet', lang: 'en' },
    ]);
    await jest.runAllTimersAsync();

    expect(engine.requests.map(({ voiceId }) => voiceId)).toEqual([
      'mr-IN-1',
      'en-US-1',
    ]);
  });

  test('applies a new rate from the next sentence', async () => {
    const { engine, settingsRepository } = await setUpPlayback(SENTENCES);

    settingsRepository.updateSettings({ rate: 1.2 });
    await jest.runAllTimersAsync();

    expect(engine.requests.map(({ rate }) => rate)).toEqual([0.9, 1.2]);
  });

  test('continues past a sentence without words', async () => {
    const { engine } = await setUpPlayback(['* * *', 'Keep it dry.']);

    await jest.runAllTimersAsync();

    expect(engine.getSpokenTexts()).toEqual(['* * *', 'Keep it dry.']);
  });

  test('keeps the screen awake only while speaking', async () => {
    const { phone, playback } = await setUpPlayback(SENTENCES);
    expect(phone.keepAwake.isEnabled()).toBe(true);

    playback.pause();

    expect(phone.keepAwake.isEnabled()).toBe(false);
  });

  test('leaves no listener or timer after stopping', async () => {
    const { engine, emitEvent, playback } = await setUpPlayback(SENTENCES);
    emitEvent('start');

    playback.stop();
    await flushPromises();

    expect(engine.getListenerCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the spoken word', () => {
  test.each([
    ['word events', { sendsWordEvents: true }],
    ['estimates', { sendsWordEvents: false }],
  ])('visits every word in order from %s', async (_, engineOptions) => {
    const { playback, getSpokenWord } = await setUpPlayback(
      ['Pay (now) 1,240.50.', 'रोज एक गोली।'],
      engineOptions,
    );
    const words = [getSpokenWord()];
    playback.subscribe(() => words.push(getSpokenWord()));

    await jest.runAllTimersAsync();

    expect(words).toEqual([
      'Pay',
      'now',
      '1,240.50',
      'रोज',
      'एक',
      'गोली',
      null,
    ]);
  });

  test.each([
    [0.5, 'one'],
    [1, 'tablet'],
    [2, 'daily'],
  ])('at rate %d is estimated as "%s" after 725 ms', async (rate, expected) => {
    const { playback, getSpokenWord, settingsRepository } = await setUpPlayback(
      [],
      { sendsWordEvents: false },
    );
    settingsRepository.updateSettings({ rate });

    playback.play(createUtterances('Take one tablet daily.'));
    await jest.advanceTimersByTimeAsync(725);

    expect(getSpokenWord()).toBe(expected);
  });

  test('is no longer estimated once a word event has arrived', async () => {
    const { engine, emitEvent, emitWord, getSpokenWord } = await setUpPlayback(
      SENTENCES,
    );
    engine.cancelScheduledEvents();

    emitEvent('start');
    emitWord('one');
    await jest.advanceTimersByTimeAsync(3000);

    expect(getSpokenWord()).toBe('one');
  });

  test('follows word events after a resume', async () => {
    const { playback, emitWord, getSpokenWord } = await setUpPlayback(
      SENTENCES,
    );
    emitWord('tablet');
    playback.pause();
    playback.resume();

    emitWord('daily');

    expect(getSpokenWord()).toBe('daily');
  });
});

describe('pausing', () => {
  test('silences the engine and keeps the word', async () => {
    const { engine, playback, emitWord, getSpokenWord } = await setUpPlayback(
      SENTENCES,
    );
    emitWord('tablet');

    playback.pause();
    await jest.runAllTimersAsync();

    expect(engine.getActiveRequest()).toBeNull();
    expect(getSpokenWord()).toBe('tablet');
  });

  test.each([
    ['Take one tablet daily.', 'tablet', 'tablet daily.'],
    ['Take 2 tablets daily.', 'tablets', 'tablets daily.'],
    ['Take 2 tablets daily.', '2', '2 tablets daily.'],
    ['रोज एक गोली लें।', 'गोली', 'गोली लें।'],
    ['Take 1 1/2 tablets.', '1/2', '1 1/2 tablets.'],
    ['Take 1 ½ tablets.', '½', '1 ½ tablets.'],
    ['Take .5 mg daily.', '5', '.5 mg daily.'],
    ['Payez 12 001 240,50 €.', '240', '12 001 240,50 €.'],
    ['Balance -40.00 today.', '40', '-40.00 today.'],
  ])('in "%s" at "%s" resumes with "%s"', async (text, word, expected) => {
    const { engine, playback, emitWord } = await setUpPlayback([text]);
    emitWord(word);

    playback.pause();
    playback.resume();

    expect(engine.getActiveRequest().text).toBe(expected);
  });

  test('happens when the app leaves the foreground', async () => {
    const { phone, playback } = await setUpPlayback(SENTENCES);

    phone.appLifecycle.setInForeground(false);

    expect(playback.getState().status).toBe('paused');
  });

  test('happens at once for a playback that starts in the background', async () => {
    const { engine, phone, playback } = await setUpPlayback([]);
    phone.appLifecycle.setInForeground(false);

    playback.play(createUtterances('Keep it dry.'));

    expect(playback.getState().status).toBe('paused');
    expect(engine.requests).toEqual([]);
  });

  test('happens when another app takes the engine', async () => {
    const { playback, emitEvent } = await setUpPlayback(SENTENCES);

    emitEvent('cancel');

    expect(playback.getState().status).toBe('paused');
  });
});

test.each(['start', 'word', 'finish', 'cancel', 'error'])(
  'ignores a late %s event of a stopped utterance',
  async type => {
    const { engine, playback } = await setUpPlayback(SENTENCES);
    const { utteranceId } = engine.getActiveRequest();
    playback.play(createUtterances(...SENTENCES));
    const state = playback.getState();

    engine.emitEvent({ type, utteranceId, charIndex: 9 });

    expect(playback.getState()).toBe(state);
  },
);

describe('a second playback', () => {
  test('pauses the first', async () => {
    const { engine, playback, speechPlayer } = await setUpPlayback(SENTENCES);

    speechPlayer.createPlayback().play(createUtterances('Hold steady'));

    expect(playback.getState().status).toBe('paused');
    expect(engine.getActiveRequest().text).toBe('Hold steady');
  });

  test.each(['pause', 'stop'])('cannot %s the first', async methodName => {
    const { engine, speechPlayer } = await setUpPlayback(SENTENCES);

    speechPlayer.createPlayback()[methodName]();

    expect(speechPlayer.getState().isSpeaking).toBe(true);
    expect(engine.getActiveRequest().text).toBe('Take one tablet daily.');
  });
});
