import { createFakePhone } from '../../fakes/createFakePhone';
import { launchServices } from '../launchServices';

export function createUtterances(...texts) {
  return texts.map(text => ({ text, lang: 'en' }));
}

/** Starts a playback of `texts` on a fake phone whose speech engine has `engineOptions`. */
export async function setUpPlayback(texts, engineOptions) {
  const services = await launchServices(
    createFakePhone({ speechEngine: engineOptions }),
  );
  const engine = services.phone.speechEngine;
  const playback = services.speechPlayer.createPlayback();
  playback.play(createUtterances(...texts));

  function getSpokenWord() {
    const { utterance, word } = playback.getState();
    return word && utterance.text.slice(word.start, word.end);
  }

  /** Emits an event for the latest request. */
  function emitEvent(type, charIndex) {
    const { utteranceId } = engine.requests.at(-1);
    engine.emitEvent({ type, utteranceId, charIndex });
  }

  function emitWord(word) {
    emitEvent('word', engine.requests.at(-1).text.indexOf(word));
  }

  return { ...services, emitEvent, emitWord, engine, getSpokenWord, playback };
}
