import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import { createCodedError } from '../utils/errors';
import { createSpeechEventRouter } from './speechEventRouter';
import { createSpeechFileSynthesizer } from './speechFileSynthesizer';
import { getNativeRate } from './speechRate';
import { selectUsableVoices } from './speechVoices';

const ENGINE_UNAVAILABLE_CODES = ['not_ready', 'no_engine'];

function getWordRange(payload) {
  return Platform.OS === 'android'
    ? { startIndex: payload.start, endIndex: payload.end }
    : {
        startIndex: payload.location,
        endIndex: payload.location + payload.length,
      };
}

/** @param {(event: NativeSpeechEvent) => void} listener Stays subscribed until the app exits. */
function subscribeToEngine(listener) {
  const forwardEvent = (eventName, type, getDetails) =>
    Tts.addEventListener(eventName, payload =>
      listener({
        type,
        nativeId: payload.utteranceId,
        ...getDetails?.(payload),
      }),
    );

  forwardEvent('tts-start', 'start');
  forwardEvent('tts-progress', 'word', getWordRange);
  forwardEvent('tts-finish', 'finish');
  forwardEvent('tts-cancel', 'cancel');
  // iOS has no error event, and logs an error for a listener of one.
  if (Platform.OS === 'android') {
    forwardEvent('tts-error', 'error');
  }
}

async function waitForEngine() {
  try {
    await Tts.getInitStatus();
  } catch (error) {
    if (error.code !== 'no_engine') {
      throw error;
    }
    throw createCodedError('NO_ENGINE', error.message, error);
  }
}

function configureEngine({ voiceId, rate }) {
  const skipsRateTransform = true;
  return Promise.all([
    // Rejects for a missing voice, so the engine's default, which may use the network, never speaks.
    Tts.setDefaultVoice(voiceId),
    Tts.setDefaultRate(getNativeRate(rate), skipsRateTransform),
    Tts.setIgnoreSilentSwitch('ignore'),
  ]);
}

async function openAndroidInstaller(startActivity) {
  if (Platform.OS !== 'android') {
    return false;
  }
  try {
    await startActivity();
    return true;
  } catch {
    // No installed app handles the intent.
    return false;
  }
}

/** @returns {SpeechEngine} */
export function createSpeechEngine() {
  const listeners = new Set();
  let currentRequest = null;
  // The voice and rate that the engine is known to hold, or null. While they match the request,
  // a sentence costs one native call.
  let engineSettings = null;

  const eventRouter = createSpeechEventRouter(event =>
    [...listeners].forEach(listener => listener(event)),
  );
  subscribeToEngine(eventRouter.routeEvent);

  async function prepareEngine(request) {
    engineSettings = null;
    await waitForEngine();
    if (request !== currentRequest) {
      return;
    }
    await configureEngine(request);
    if (request === currentRequest) {
      engineSettings = { voiceId: request.voiceId, rate: request.rate };
    }
  }

  return {
    ...createSpeechFileSynthesizer(),

    async listVoices() {
      // The selected voice may have been uninstalled since the previous listing.
      engineSettings = null;
      await waitForEngine();
      return selectUsableVoices(await Tts.voices());
    },

    async speak(request) {
      currentRequest = request;
      if (
        request.voiceId !== engineSettings?.voiceId ||
        request.rate !== engineSettings?.rate
      ) {
        await prepareEngine(request);
      }
      if (request === currentRequest) {
        await eventRouter.trackUtterance(request, Tts.speak(request.text));
      }
    },

    // Native calls run in order, so this also stops a request whose `speak` has not resolved.
    async stop() {
      currentRequest = null;
      const waitsForWordBoundary = false;
      try {
        await Tts.stop(waitsForWordBoundary);
      } catch (error) {
        if (!ENGINE_UNAVAILABLE_CODES.includes(error.code)) {
          throw error;
        }
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    openVoiceInstaller: () =>
      openAndroidInstaller(() => Tts.requestInstallData()),

    openEngineInstaller: () =>
      openAndroidInstaller(() => Tts.requestInstallEngine()),
  };
}
