import {
  createPendingPromise,
  flushPromises,
  rejectCalls,
} from '../launchServices';
import { createUtterances, setUpPlayback } from './setUpPlayback';

const SENTENCES = ['Take one tablet daily.', 'Keep it dry.'];

test('an engine error fails the playback without skipping the sentence', async () => {
  const { engine, playback, emitEvent } = await setUpPlayback(SENTENCES);

  emitEvent('error');
  await jest.runAllTimersAsync();

  expect(playback.getState().status).toBe('failed');
  expect(engine.getSpokenTexts()).toEqual(['Take one tablet daily.']);
});

test('a failed playback resumes at its word', async () => {
  const { engine, playback, emitEvent, emitWord } = await setUpPlayback(
    SENTENCES,
  );
  emitWord('tablet');
  emitEvent('error');

  playback.resume();

  expect(engine.getActiveRequest().text).toBe('tablet daily.');
});

test('a rejected request fails the playback', async () => {
  const { adapters, playback } = await setUpPlayback([]);
  rejectCalls(adapters.speechEngine, 'speak');

  playback.play(createUtterances('Keep it dry.'));
  await flushPromises();

  expect(playback.getState().status).toBe('failed');
});

test('a request that never starts fails after 10 seconds', async () => {
  const { adapters, playback } = await setUpPlayback([]);
  jest
    .spyOn(adapters.speechEngine, 'speak')
    .mockImplementation(createPendingPromise);

  playback.play(createUtterances('Keep it dry.'));
  await jest.advanceTimersByTimeAsync(10000);

  expect(playback.getState().status).toBe('failed');
});

test('a stalled utterance is stopped and fails the playback', async () => {
  const { engine, playback, emitWord } = await setUpPlayback(SENTENCES);
  emitWord('one');

  engine.cancelScheduledEvents();
  await jest.advanceTimersByTimeAsync(20000);

  expect(playback.getState().status).toBe('failed');
  expect(engine.getActiveRequest()).toBeNull();
});

test('resuming after a stall repeats the words that were only estimated', async () => {
  const { engine, playback, emitEvent } = await setUpPlayback(SENTENCES);
  engine.cancelScheduledEvents();
  emitEvent('start');
  await jest.advanceTimersByTimeAsync(20000);

  playback.resume();

  expect(engine.getActiveRequest().text).toBe('Take one tablet daily.');
});

test('a slow utterance that still sends words has not stalled', async () => {
  const { engine, playback, emitWord } = await setUpPlayback(SENTENCES);
  engine.cancelScheduledEvents();

  for (const word of ['Take', 'one', 'tablet', 'daily']) {
    emitWord(word);
    await jest.advanceTimersByTimeAsync(9000);
  }

  expect(playback.getState().status).toBe('playing');
});

test('a language without a voice fails without a request', async () => {
  const { engine, playback } = await setUpPlayback(SENTENCES, { voices: [] });

  expect(playback.getState().status).toBe('failed');
  expect(engine.requests).toEqual([]);
});

test('resuming replaces a voice that was uninstalled during playback', async () => {
  const { engine, playback } = await setUpPlayback(SENTENCES);
  engine.setVoices([{ id: 'en-GB', lang: 'en', region: 'GB', quality: 300 }]);
  await jest.runAllTimersAsync();

  playback.resume();

  expect(engine.getActiveRequest()).toMatchObject({
    text: 'Keep it dry.',
    voiceId: 'en-GB',
  });
});
