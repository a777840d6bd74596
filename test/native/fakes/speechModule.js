import { DeviceEventEmitter } from 'react-native';
import { createCodedError } from '../../../src/utils/errors';
import {
  EVENT_EMITTER_METHODS,
  registerNativeModule,
} from './registerNativeModule';

const EVENT_NAMES = [
  'tts-start',
  'tts-progress',
  'tts-finish',
  'tts-cancel',
  'tts-error',
];
const FIRST_IOS_OBJECT_HASH = 105553116266496;

export function createAndroidVoice(id, language, overrides) {
  return {
    id,
    name: id,
    language,
    quality: 400,
    latency: 200,
    networkConnectionRequired: false,
    notInstalled: false,
    ...overrides,
  };
}

export function createIosVoice(id, language, quality = 300) {
  return { id, name: id.split('.').at(-1), language, quality };
}

const DEFAULT_VOICES = {
  android: [
    createAndroidVoice('en-us-x-iom-network', 'en_US', {
      networkConnectionRequired: true,
    }),
    createAndroidVoice('en-us-x-iom-local', 'en_US'),
    createAndroidVoice('hi-in-x-hia-local', 'hi_IN'),
    createAndroidVoice('mr-in-x-mrf-local', 'mr_IN', { notInstalled: true }),
  ],
  ios: [
    createIosVoice('com.apple.speech.synthesis.voice.Bells', 'en-US'),
    createIosVoice('com.apple.voice.compact.en-US.Samantha', 'en-US'),
    createIosVoice('com.apple.voice.compact.hi-IN.Lekha', 'hi-IN'),
  ],
};

/**
 * The native side of react-native-tts, as patched. It records `utterances` as
 * `{nativeId, text, voiceId, rate}` and sends no event by itself. Each `emit` method takes one of
 * them, and defaults to the latest. `voices`, `hasEngine` and `nextNativeId` can be assigned.
 */
export function installSpeechModule(platform) {
  const isAndroid = platform === 'android';
  const utterances = [];
  const settings = { voiceId: null, rate: null };
  let isReady = !isAndroid;

  function emitEvent(eventName, utterance = utterances.at(-1), details = {}) {
    DeviceEventEmitter.emit(eventName, {
      utteranceId: utterance.nativeId,
      ...details,
    });
  }

  const engine = {
    utterances,
    voices: DEFAULT_VOICES[platform],
    hasEngine: true,
    nextNativeId: isAndroid ? 1 : FIRST_IOS_OBJECT_HASH,
    emitStart: utterance => emitEvent('tts-start', utterance),
    emitFinish: utterance => emitEvent('tts-finish', utterance),
    emitCancel: utterance => emitEvent('tts-cancel', utterance),
    emitError: utterance => emitEvent('tts-error', utterance),

    emitRange(start, end, utterance) {
      const range = isAndroid
        ? { start, end, frame: 120 }
        : { location: start, length: end - start };
      emitEvent('tts-progress', utterance, range);
    },

    emitWord(word, utterance = utterances.at(-1)) {
      const start = utterance.text.indexOf(word);
      if (start === -1) {
        throw new Error(`word "${word}" is not in text "${utterance.text}"`);
      }
      engine.emitRange(start, start + word.length, utterance);
    },

    /** The next `speak` reaches the engine, but resolves only when the returned function is called. */
    deferNextSpeak() {
      let resolveSpeak;
      engine.nativeModule.speak.mockImplementationOnce(text => {
        const nativeId = enqueueUtterance(text);
        return new Promise(resolve => {
          resolveSpeak = () => resolve(nativeId);
        });
      });
      return () => resolveSpeak();
    },
  };

  function assertReady() {
    if (!engine.hasEngine) {
      throw createCodedError('no_engine', 'No TTS engine installed');
    }
    if (!isReady) {
      throw createCodedError('not_ready', 'TTS is not ready');
    }
  }

  function enqueueUtterance(text) {
    assertReady();
    const nativeId = isAndroid
      ? String(engine.nextNativeId)
      : engine.nextNativeId;
    engine.nextNativeId += 1;
    utterances.push({ nativeId, text, ...settings });
    return nativeId;
  }

  EVENT_NAMES.forEach(eventName =>
    DeviceEventEmitter.removeAllListeners(eventName),
  );

  engine.nativeModule = registerNativeModule('TextToSpeech', {
    ...EVENT_EMITTER_METHODS,
    speak: async text => enqueueUtterance(text),
    setIgnoreSilentSwitch: async () => 'success',
    requestInstallData: async () => 'success',
    requestInstallEngine: async () => 'success',

    async getInitStatus() {
      isReady = true;
      assertReady();
      return 'success';
    },

    async voices() {
      assertReady();
      return engine.voices;
    },

    async setDefaultVoice(voiceId) {
      assertReady();
      if (!engine.voices.some(voice => voice.id === voiceId)) {
        throw createCodedError('not_found', 'Voice not found');
      }
      settings.voiceId = voiceId;
      return 'success';
    },

    async setDefaultRate(rate) {
      assertReady();
      if (!isAndroid && (rate <= 0 || rate >= 1)) {
        throw createCodedError('bad_rate', 'Wrong rate value');
      }
      settings.rate = rate;
      return 'success';
    },

    async stop() {
      assertReady();
      return true;
    },
  });

  return engine;
}
