import fc from 'fast-check';
import { createUtterances, setUpPlayback } from './setUpPlayback';

const SENTENCES = [
  'Take one tablet daily.',
  'Swallow it whole.',
  'Keep the bottle dry.',
  'Finish the course.',
];
const PARAMETERS = { seed: 20270109, numRuns: 200 };

const actionArbitrary = fc.oneof(
  fc.record({ name: fc.constantFrom('pause', 'resume', 'replay') }),
  fc.record({ name: fc.constant('setRate'), rate: fc.constantFrom(0.5, 1, 2) }),
  fc.record({ name: fc.constant('advanceTime'), durationMs: fc.nat(3000) }),
  fc.record({
    name: fc.constant('emitLateEvent'),
    type: fc.constantFrom('start', 'word', 'finish', 'cancel', 'error'),
    charIndex: fc.nat(30),
  }),
);
const scenarioArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
  sendsWordEvents: fc.boolean(),
});

/** Runs the actions, lets the playback end, and reports what the engine did. */
async function runScenario({ actions, sendsWordEvents }) {
  const { adapters, engine, playback, settingsRepository } =
    await setUpPlayback(SENTENCES, { sendsWordEvents });
  const { speak } = engine.adapter;
  const overlappingRequests = [];
  let finishedSentences = [];
  let isEventLate = false;

  adapters.speechEngine.speak = request => {
    if (engine.getActiveRequest()) {
      overlappingRequests.push(request);
    }
    return speak(request);
  };
  engine.adapter.subscribe(({ type, utteranceId }) => {
    if (type === 'finish' && !isEventLate) {
      const { text } = engine.requests.find(
        request => request.utteranceId === utteranceId,
      );
      finishedSentences.push(
        SENTENCES.find(sentence => sentence.endsWith(text)),
      );
    }
  });

  const handlers = {
    pause: playback.pause,
    resume: playback.resume,
    replay() {
      finishedSentences = [];
      playback.play(createUtterances(...SENTENCES));
    },
    setRate: ({ rate }) => settingsRepository.updateSettings({ rate }),
    advanceTime: ({ durationMs }) => jest.advanceTimersByTime(durationMs),
    emitLateEvent({ type, charIndex }) {
      isEventLate = true;
      engine.requests
        .filter(request => request !== engine.getActiveRequest())
        .forEach(({ utteranceId }) =>
          engine.emitEvent({ type, utteranceId, charIndex }),
        );
      isEventLate = false;
    },
  };
  for (const action of actions) {
    await handlers[action.name](action);
  }
  playback.resume();
  jest.runAllTimers();
  return { finishedSentences, overlappingRequests };
}

test('two utterances never overlap', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { overlappingRequests } = await runScenario(scenario);

      expect(overlappingRequests).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('every sentence is finished once and in order after the last replay', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { finishedSentences } = await runScenario(scenario);

      expect(finishedSentences).toEqual(SENTENCES);
    }),
    PARAMETERS,
  );
});
