import { splitWords } from '../../analysis/words';
import { ignoreError } from '../../utils/errors';
import { estimateSpeechDurationMs } from './wordTiming';

const START_TIMEOUT_MS = 10000;
// An utterance that sends no event for this many times its estimated duration has stalled.
const STALL_FACTOR = 3;

/**
 * Sends one request to the engine and follows it to its end. Words come from the engine's events,
 * or from an estimate until the first such event arrives.
 *
 * @param {SpeechEngine} speechEngine
 * @param {SpeechRequest} request
 * @param {object} callbacks
 * @param {(word: {start: number, end: number}) => void} callbacks.onWord
 * @param {(outcome: 'finish' | 'cancel' | 'error') => void} callbacks.onEnd Called at most once.
 * @returns {() => void} Stops the request. No callback runs afterwards.
 */
export function startSpeechRequest(speechEngine, request, { onWord, onEnd }) {
  const { utteranceId, text, rate } = request;
  const words = splitWords(text);
  const stallTimeoutMs =
    START_TIMEOUT_MS + STALL_FACTOR * estimateSpeechDurationMs(text, rate);
  let lastConfirmedWord = words[0];
  let isActive = true;
  let hasStarted = false;
  let estimateTimer;
  let watchdogTimer = setTimeout(handleFailure, START_TIMEOUT_MS);
  const unsubscribe = speechEngine.subscribe(handleEvent);

  function releaseResources() {
    isActive = false;
    unsubscribe();
    clearTimeout(estimateTimer);
    clearTimeout(watchdogTimer);
  }

  function stopRequest() {
    if (isActive) {
      releaseResources();
      speechEngine.stop().catch(ignoreError);
    }
  }

  function handleFailure() {
    if (isActive) {
      stopRequest();
      // The estimate keeps running during a stall, past words that were never spoken.
      if (lastConfirmedWord) {
        onWord(lastConfirmedWord);
      }
      onEnd('error');
    }
  }

  function scheduleEstimatedWord(wordIndex) {
    if (wordIndex < words.length) {
      const precedingText = text.slice(
        words[wordIndex - 1].start,
        words[wordIndex].start,
      );
      estimateTimer = setTimeout(() => {
        scheduleEstimatedWord(wordIndex + 1);
        onWord(words[wordIndex]);
      }, estimateSpeechDurationMs(precedingText, rate));
    }
  }

  function handleProgress() {
    clearTimeout(watchdogTimer);
    watchdogTimer = setTimeout(handleFailure, stallTimeoutMs);
    if (!hasStarted) {
      hasStarted = true;
      scheduleEstimatedWord(1);
    }
  }

  function handleWord(charIndex) {
    handleProgress();
    clearTimeout(estimateTimer);
    const word = words.find(({ end }) => end > charIndex);
    if (word) {
      lastConfirmedWord = word;
      onWord(word);
    }
  }

  function handleEvent(event) {
    if (!isActive || event.utteranceId !== utteranceId) {
      return;
    }
    if (event.type === 'start') {
      handleProgress();
    } else if (event.type === 'word') {
      handleWord(event.charIndex);
    } else {
      releaseResources();
      onEnd(event.type);
    }
  }

  speechEngine.speak(request).catch(handleFailure);
  return stopRequest;
}
