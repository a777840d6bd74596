import { createCodedError } from '../../src/utils/errors';
import { createEmitter } from './createEmitter';
import { createFakeFileSynthesizer } from './createFakeFileSynthesizer';

const START_DELAY_MS = 20;
const CHARACTER_DURATION_MS = 65;

/** Each language's regions, best voice first. */
const VOICE_REGIONS = {
  en: ['US', 'GB', 'IN', 'AU'],
  hi: ['IN', 'IN', 'FJ'],
  mr: ['IN'],
  es: ['ES', 'MX'],
  pt: ['BR'],
  fr: ['FR'],
  de: ['DE'],
  id: ['ID'],
  bn: ['IN'],
  te: ['IN'],
  ta: ['IN'],
  gu: ['IN'],
  ur: ['PK'],
  kn: ['IN'],
};

export const DEFAULT_VOICES = Object.entries(VOICE_REGIONS).flatMap(
  ([lang, regions]) =>
    regions.map((region, index) => ({
      id: `${lang}-${region}-${index + 1}`,
      lang,
      region,
      quality: index === 0 ? 400 : 300,
    })),
);

export function getSpeechDurationMs(text, rate) {
  return Math.round((text.length * CHARACTER_DURATION_MS) / rate);
}

/** A silent speaker that emits each utterance's events on timers. */
export function createFakeSpeechEngine(
  fileSystem,
  {
    voices = DEFAULT_VOICES,
    hasEngine = true,
    hasInstaller = true,
    sendsWordEvents = true,
    canSynthesizeToFile = true,
  } = {},
) {
  const engine = { voices, hasEngine, sendsWordEvents };
  const events = createEmitter();
  const synthesizer = createFakeFileSynthesizer(fileSystem);
  const requests = [];
  const openedInstallers = [];
  let activeRequest = null;
  let timers = [];

  function cancelScheduledEvents() {
    timers.forEach(timer => clearTimeout(timer));
    timers = [];
  }

  function endUtterance() {
    cancelScheduledEvents();
    activeRequest = null;
  }

  function emitEvent(event) {
    const isFinal = ['finish', 'cancel', 'error'].includes(event.type);
    if (isFinal && event.utteranceId === activeRequest?.utteranceId) {
      endUtterance();
    }
    events.emit(event);
  }

  function scheduleEvents({ utteranceId, text, rate }) {
    function scheduleEvent(spokenText, event) {
      const delayMs = START_DELAY_MS + getSpeechDurationMs(spokenText, rate);
      timers.push(
        setTimeout(() => emitEvent({ ...event, utteranceId }), delayMs),
      );
    }

    scheduleEvent('', { type: 'start' });
    if (engine.sendsWordEvents) {
      for (const { index } of text.matchAll(/\S+/g)) {
        scheduleEvent(text.slice(0, index), { type: 'word', charIndex: index });
      }
    }
    scheduleEvent(text, { type: 'finish' });
  }

  function getVoices() {
    if (!engine.hasEngine) {
      throw createCodedError('NO_ENGINE', 'No speech engine is installed');
    }
    return engine.voices;
  }

  async function speak(request) {
    if (!getVoices().some(voice => voice.id === request.voiceId)) {
      throw new Error(`No installed voice has voiceId ${request.voiceId}`);
    }
    if (activeRequest) {
      throw new Error(`utteranceId ${activeRequest.utteranceId} is in flight`);
    }
    requests.push(request);
    activeRequest = request;
    scheduleEvents(request);
  }

  async function stop() {
    if (activeRequest) {
      const { utteranceId } = activeRequest;
      endUtterance();
      setTimeout(() => events.emit({ type: 'cancel', utteranceId }), 0);
    }
  }

  async function openInstaller(kind) {
    if (hasInstaller) {
      openedInstallers.push(kind);
    }
    return hasInstaller;
  }

  const adapter = {
    listVoices: async () => getVoices(),
    speak,
    stop,
    subscribe: events.subscribe,
    openVoiceInstaller: () => openInstaller('voice'),
    openEngineInstaller: () => openInstaller('engine'),
    canSynthesizeToFile: async () => canSynthesizeToFile,
    synthesizeToFile: synthesizer.synthesizeToFile,
    cancelFileSynthesis: synthesizer.cancelFileSynthesis,
  };

  return {
    adapter,
    requests,
    synthesisRequests: synthesizer.requests,
    openedInstallers,
    emitEvent,
    cancelScheduledEvents,
    getSpokenTexts: () => requests.map(request => request.text),
    getActiveRequest: () => activeRequest,
    getListenerCount: events.getListenerCount,
    getVoices,
    setVoices(nextVoices) {
      engine.voices = nextVoices;
    },
    setHasEngine(isInstalled) {
      engine.hasEngine = isInstalled;
    },
    setSendsWordEvents(isEnabled) {
      engine.sendsWordEvents = isEnabled;
    },
  };
}
