import { PLATFORMS } from './fakes/installNativeModules';
import { setUpSpeechEngine } from './setUpSpeechEngine';

let adapter, engine, events, speak, speakDeferred, unsubscribe;

function setUpPlatform(platform) {
  ({ adapter, engine, events, speak, speakDeferred, unsubscribe } =
    setUpSpeechEngine(platform));
}

const formatEvents = () =>
  events.map(({ type, utteranceId }) => `${type} ${utteranceId}`);

describe.each(PLATFORMS)('speech events on %s', platform => {
  beforeEach(() => setUpPlatform(platform));

  test("carry the caller's utteranceId", async () => {
    await speak({ utteranceId: 7, text: 'Pay by Friday.' });

    engine.emitStart();
    engine.emitWord('Friday.');
    engine.emitFinish();

    expect(events).toEqual([
      { type: 'start', utteranceId: 7 },
      { type: 'word', utteranceId: 7, charIndex: 7 },
      { type: 'finish', utteranceId: 7 },
    ]);
  });

  test.each([
    ['empty', 2, 2],
    ['reversed', 3, 1],
    ['negative', -1, 2],
    ['past the end', 2, 5],
    ['NSNotFound', 2 ** 63, 2 ** 63],
  ])('a word range that is %s is dropped', async (_, start, end) => {
    await speak({ text: 'Pay.' });

    engine.emitRange(start, end);

    expect(events).toEqual([]);
  });

  test('events that precede the native id are delivered in order', async () => {
    const resolveSpeak = await speakDeferred({ utteranceId: 1 });
    engine.emitStart();
    engine.emitWord('Pay');
    engine.emitFinish();

    await resolveSpeak();

    expect(formatEvents()).toEqual(['start 1', 'word 1', 'finish 1']);
  });

  test('late events keep the id of the stopped utterance when its text is replayed', async () => {
    await speak({ utteranceId: 1 });
    await adapter.stop();
    await speak({ utteranceId: 2 });

    engine.emitWord('Pay', engine.utterances[0]);
    engine.emitCancel(engine.utterances[0]);

    expect(formatEvents()).toEqual(['word 1', 'cancel 1']);
  });

  test('events of a request that never returned its id do not reach the next one', async () => {
    await speakDeferred({ utteranceId: 1 });
    await adapter.stop();
    const resolveSpeak = await speakDeferred({ utteranceId: 2 });
    engine.emitFinish(engine.utterances[0]);
    engine.emitStart(engine.utterances[1]);

    await resolveSpeak();

    expect(formatEvents()).toEqual(['start 2']);
  });

  test('nothing follows the final event of an utterance', async () => {
    await speak({ utteranceId: 1 });

    engine.emitFinish();
    engine.emitCancel();

    expect(formatEvents()).toEqual(['finish 1']);
  });

  test('only the latest eight utterances without a final event are tracked', async () => {
    for (let utteranceId = 1; utteranceId <= 20; utteranceId += 1) {
      await speak({ utteranceId });
      await adapter.stop();
    }

    engine.utterances.forEach(engine.emitCancel);

    expect(events.map(event => event.utteranceId)).toEqual([
      13, 14, 15, 16, 17, 18, 19, 20,
    ]);
  });

  test('a removed listener receives nothing', async () => {
    await speak();

    unsubscribe();
    engine.emitStart();

    expect(events).toEqual([]);
  });
});

test('an engine error on Android is reported', async () => {
  setUpPlatform('android');
  await speak({ utteranceId: 1 });

  engine.emitError();

  expect(formatEvents()).toEqual(['error 1']);
});

describe('an iOS utterance that reuses the previous native id', () => {
  beforeEach(async () => {
    setUpPlatform('ios');
    await speak({ utteranceId: 1 });
    engine.nextNativeId = engine.utterances[0].nativeId;
  });

  test('receives its own events', async () => {
    await speak({ utteranceId: 2 });

    engine.emitStart();

    expect(formatEvents()).toEqual(['start 2']);
  });

  test("does not receive the previous utterance's late finish", async () => {
    const resolveSpeak = await speakDeferred({ utteranceId: 2 });
    engine.emitFinish(engine.utterances[0]);
    engine.emitStart(engine.utterances[1]);

    await resolveSpeak();

    expect(formatEvents()).toEqual(['finish 1', 'start 2']);
  });

  test("does not receive the previous utterance's second final event", async () => {
    engine.emitCancel();
    engine.emitFinish();

    await speak({ utteranceId: 2 });

    expect(formatEvents()).toEqual(['cancel 1']);
  });

  test('receives an early start although the previous utterance sent no final event', async () => {
    engine.emitStart();
    const resolveSpeak = await speakDeferred({ utteranceId: 2 });
    engine.emitStart();

    await resolveSpeak();

    expect(formatEvents()).toEqual(['start 1', 'start 2']);
  });
});
