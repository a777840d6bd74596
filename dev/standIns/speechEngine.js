import { createToneWav } from './createToneWav';
import { createFileRecord } from './fileSystem';

/** A voice without `localService` would send the text to a server. */
function findLocalVoice({ lang, region }) {
  const voices = speechSynthesis
    .getVoices()
    .filter(
      voice => voice.localService && voice.lang.split(/[-_]/)[0] === lang,
    );
  return voices.find(voice => voice.lang.endsWith(region)) ?? voices[0];
}

/** Browsers refuse to speak before the first press, and automated runs need the fake's timing. */
function canPlayAudio() {
  return navigator.userActivation.hasBeenActive && !navigator.webdriver;
}

/** Speaks aloud where the browser has a local voice; otherwise the fake's timers stand in. */
export function createBrowserSpeechEngine(fake, fileSystem) {
  // The first call starts loading the browser's voices.
  speechSynthesis.getVoices();

  function speakAloud({ utteranceId, text, rate }, voice) {
    const emitEvent = event => fake.emitEvent({ ...event, utteranceId });
    const utterance = new SpeechSynthesisUtterance(text);
    Object.assign(utterance, { voice, rate, lang: voice.lang });
    utterance.onstart = () => emitEvent({ type: 'start' });
    utterance.onend = () => emitEvent({ type: 'finish' });
    utterance.onerror = () => emitEvent({ type: 'error' });
    utterance.onboundary = ({ name, charIndex }) => {
      if (name === 'word') {
        emitEvent({ type: 'word', charIndex });
      }
    };
    speechSynthesis.speak(utterance);
  }

  async function speak(request) {
    await fake.adapter.speak(request);
    const voice = findLocalVoice(
      fake.getVoices().find(({ id }) => id === request.voiceId),
    );
    if (voice && canPlayAudio() && fake.getActiveRequest() === request) {
      fake.cancelScheduledEvents();
      speakAloud(request, voice);
    }
  }

  async function stop() {
    speechSynthesis.cancel();
    await fake.adapter.stop();
  }

  async function synthesizeToFile(request) {
    await fake.adapter.synthesizeToFile(request);
    const wav = createToneWav(request.chunks.join(' '), request.rate);
    fileSystem.writeFile(request.outputPath, createFileRecord(wav));
  }

  return {
    ...fake,
    adapter: { ...fake.adapter, speak, stop, synthesizeToFile },
  };
}
