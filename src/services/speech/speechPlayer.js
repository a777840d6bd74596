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
    // Where the current utterance resumes, as an index in its text.
    let resumeIndex = 0;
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
        resumeIndex = word.start;
        setState({ word });
      }
    }

    function handleEnd(outcome) {
      if (outcome === 'finish') {
        startUtterance(utteranceIndex + 1);
      } else {
        // The engine cancels an utterance by itself when another app takes it over.
        releaseEngine({ status: outcome === 'cancel' ? 'paused' : 'failed' });
      }
    }

    function speakFromResumeIndex(position) {
      const { text, lang, voiceId } = utterances[utteranceIndex];
      const voice = voiceCatalog.selectVoice(lang, voiceId);
      if (!voice || !appLifecycle.isInForeground()) {
        releaseEngine({ ...position, status: voice ? 'paused' : 'failed' });
        return;
      }
      if (activePlayback !== playback) {
        activePlayback?.pause();
        setActivePlayback(playback);
      }

      const offset = resumeIndex;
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
      resumeIndex = 0;
      speakFromResumeIndex({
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
        speakFromResumeIndex({ utterance, word });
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
