import { installNativeModules } from './fakes/installNativeModules';

const VOICE_IDS = {
  android: { en: 'en-us-x-iom-local', hi: 'hi-in-x-hia-local' },
  ios: {
    en: 'com.apple.voice.compact.en-US.Samantha',
    hi: 'com.apple.voice.compact.hi-IN.Lekha',
  },
};

export const flushPromises = () => new Promise(setImmediate);

/** The adapter over a fake `engine`. `events` collects what the adapter reports. */
export function setUpSpeechEngine(platform) {
  const engine = installNativeModules(platform).speechEngine;
  const adapter = require('../../src/native/speechEngine').createSpeechEngine();
  const voiceIds = VOICE_IDS[platform];
  const events = [];
  const unsubscribe = adapter.subscribe(event => events.push(event));

  const speak = overrides =>
    adapter.speak({
      utteranceId: 1,
      text: 'Pay by Friday.',
      voiceId: voiceIds.en,
      rate: 1,
      ...overrides,
    });

  /** Sends a request whose native id is withheld until the returned function is called. */
  async function speakDeferred(overrides) {
    const resolveSpeak = engine.deferNextSpeak();
    const speakPromise = speak(overrides);
    await flushPromises();
    return () => {
      resolveSpeak();
      return speakPromise;
    };
  }

  return {
    adapter,
    engine,
    events,
    speak,
    speakDeferred,
    unsubscribe,
    voiceIds,
  };
}
