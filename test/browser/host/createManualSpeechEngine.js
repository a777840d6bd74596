/** Holds each utterance of the fake engine at its first word until `speakNextWord` is called. */
export function createManualSpeechEngine(fake) {
  let pendingEvents = [];

  function speakNextWord() {
    const { utteranceId } = fake.getActiveRequest();
    fake.emitEvent({ ...pendingEvents.shift(), utteranceId });
  }

  async function speak(request) {
    await fake.adapter.speak(request);
    fake.cancelScheduledEvents();
    setTimeout(() => {
      if (fake.getActiveRequest() === request) {
        const wordEvents = [...request.text.matchAll(/\S+/g)].map(match => ({
          type: 'word',
          charIndex: match.index,
        }));
        pendingEvents = [...wordEvents, { type: 'finish' }];
        fake.emitEvent({ type: 'start', utteranceId: request.utteranceId });
        speakNextWord();
      }
    });
  }

  return { ...fake, adapter: { ...fake.adapter, speak }, speakNextWord };
}
