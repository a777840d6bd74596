import { splitWords } from '../../analysis/words';
import { createObservable } from '../../utils/observable';
import { startSpeechRequest } from './speechRequest';

/**
 * @typedef {{text: string, lang: string, voiceId?: string}} Utterance One sentence. `voiceId`
 *   overrides the chosen voice. Callers may add fields.
 *
 * @typedef {object} PlaybackState
 * @property {'idle' | 'playing' | 'paused' | 'failed'} status
 * @property {Utterance | null} utterance Null while idle.
 * @property {{start: number, end: number} | null} word The spoken word's range in `utterance.text`.
 */

const IDLE_STATE = { status: 'idle', utterance: null, word: null };

const NUMBER_AT_START = /^\p{N}/u;
const NUMBER_PREFIX_AT_END = /(\S*\p{N}[^\S\n]+)*\S*$/u;

/** Speech never resumes inside a number, where "1 1/2" would become "1/2" and ".5" would become "5". */
function findResumeIndex(text, wordStart) {
  return NUMBER_AT_START.test(text.slice(wordStart))
    ? text.slice(0, wordStart).search(NUMBER_PREFIX_AT_END)
    : wordStart;
}

/**
 * The only user of the speech engine. Each screen creates its own playback and controls only that
 * one; starting a playback pauses any other. The player's own state is `{isSpeaking}`.
 */
export function createSpeechPlayer({
  speechEngine,
  keepAwake,
  appLifecycle,
  settingsRepository,
  voiceCatalog,
}) {
  const playerState = createObservable({ isSpeaking: false });
  let activePlayback = null;
  let lastUtteranceId = 0;

  function setActivePlayback(playback) {
    activePlayback = playback;
    const isSpeaking = playback !== null;
    if (isSpeaking !== playerState.getState().isSpeaking) {
      keepAwake.setEnabled(isSpeaking);
      playerState.setState({ isSpeaking });
    }
  }

  function createPlayback() {
    const { getState, setState, subscribe } = createObservable(IDLE_STATE);
    const playback = { getState, pause, play, resume, stop, subscribe };
    let utterances = [];
    let utteranceIndex = 0;
    // The length of the current utterance's text that has been spoken.
    let spokenLength = 0;
    let stopRequest = null;

    function releaseEngine(nextState) {
      stopRequest?.();
      setState(nextState);
      if (activePlayback === playback) {
        setActivePlayback(null);
      }
    }

    function handleWord(word) {
      if (word.start !== getState().word?.start) {
        spokenLength = word.start;
        setState({ word });
      }
    }

    function handleEnd(outcome) {
      if (outcome === 'finish') {
        startUtterance(utteranceIndex + 1);
      } else if (outcome === 'cancel') {
        // The engine cancels an utterance by itself when another app takes it over.
        releaseEngine({ status: 'paused' });
      } else {
        releaseEngine({ status: 'failed' });
        // If the voice was uninstalled, resuming needs another one.
        voiceCatalog.refreshVoices();
      }
    }

    function speakRemainingText(position) {
      const { text, lang, voiceId } = utterances[utteranceIndex];
      const voice = voiceCatalog.selectVoice(lang, voiceId);
      if (!voice || !appLifecycle.isInForeground()) {
        releaseEngine({ ...position, status: voice ? 'paused' : 'failed' });
        return;
      }
      if (activePlayback !== playback) {
        // In this order `isSpeaking` stays true, so no held announcement is released in between.
        const previousPlayback = activePlayback;
        setActivePlayback(playback);
        previousPlayback?.pause();
      }

      const offset = findResumeIndex(text, spokenLength);
      lastUtteranceId += 1;
      const request = {
        utteranceId: lastUtteranceId,
        text: text.slice(offset),
        voiceId: voice.id,
        rate: settingsRepository.getSettings().rate,
      };
      stopRequest?.();
      stopRequest = startSpeechRequest(speechEngine, request, {
        onWord: ({ start, end }) =>
          handleWord({ start: offset + start, end: offset + end }),
        onEnd: handleEnd,
      });
      setState({ ...position, status: 'playing' });
    }

    function startUtterance(index) {
      const utterance = utterances[index];
      if (!utterance) {
        stop();
        return;
      }
      utteranceIndex = index;
      spokenLength = 0;
      speakRemainingText({
        utterance,
        word: splitWords(utterance.text)[0] ?? null,
      });
    }

    /** Replaces whatever this playback was speaking. */
    function play(newUtterances) {
      utterances = newUtterances;
      startUtterance(0);
    }

    function pause() {
      if (getState().status === 'playing') {
        releaseEngine({ status: 'paused' });
      }
    }

    /** Continues at the word at which the playback paused or failed. */
    function resume() {
      const { status, utterance, word } = getState();
      if (status === 'paused' || status === 'failed') {
        speakRemainingText({ utterance, word });
      }
    }

    function stop() {
      releaseEngine(IDLE_STATE);
    }

    return playback;
  }

  return {
    createPlayback,
    getState: playerState.getState,
    pauseActivePlayback: () => activePlayback?.pause(),
    subscribe: playerState.subscribe,
  };
}
