import { classifyFrame } from '../analysis/frameQuality';

const STABLE_DURATION_MS = 700;
const MIN_HINT_INTERVAL_MS = 3000;

/**
 * Turns the quality of preview frames into hints: 'dark', 'blurred' or 'sharp'. A hint waits until
 * its state is stable, never repeats the previous one, and never interrupts speech.
 */
export function createCameraGuide({ speechPlayer, onHint }) {
  let frameState = null;
  let frameStateSinceMs = 0;
  let lastHint = null;
  let lastHintAtMs = -Infinity;

  function addFrame(quality) {
    const nowMs = Date.now();
    const newFrameState = classifyFrame(quality);
    if (newFrameState !== frameState) {
      frameState = newFrameState;
      frameStateSinceMs = nowMs;
    }
    const isStable = nowMs - frameStateSinceMs >= STABLE_DURATION_MS;
    const isDue =
      nowMs - lastHintAtMs >= MIN_HINT_INTERVAL_MS &&
      !speechPlayer.getState().isSpeaking;
    if (isStable && isDue && frameState !== lastHint) {
      lastHint = frameState;
      lastHintAtMs = nowMs;
      onHint(frameState);
    }
  }

  /** Restarts the interval between hints, after which the previous hint may be given again. */
  function postponeHints() {
    lastHint = null;
    lastHintAtMs = Date.now();
  }

  return { addFrame, postponeHints };
}
