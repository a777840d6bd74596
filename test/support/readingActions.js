import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  capturePaper,
  createSetUpPhone,
  getHighlightedWord,
  renderApp,
} from './renderApp';
import { receiveText } from './userActions';

const POLL_INTERVAL_MS = 100;
const WAIT_TIMEOUT_MS = 30 * 1000;

/** Launches the app and photographs `paragraphs`. `phoneOptions` go to `createSetUpPhone`. */
export async function openPaper(paragraphs, phoneOptions) {
  const phone = await renderApp(createSetUpPhone(phoneOptions));
  await capturePaper(phone, paragraphs);
  return phone;
}

/** Launches the app with shared `text`, which reaches Reading without page layout. */
export async function openText(text, phoneOptions) {
  const phone = await renderApp(createSetUpPhone(phoneOptions));
  await receiveText(phone, text);
  return phone;
}

async function advanceUntil(isConditionMet, conditionName) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!isConditionMet()) {
    if (Date.now() >= deadlineMs) {
      throw new Error(
        `Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${conditionName}`,
      );
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
}

export function advanceToWord(word) {
  return advanceUntil(() => getHighlightedWord() === word, `word "${word}"`);
}

/** With a screen reader on, speech starts only after it has described the new screen. */
export function advanceToStartOfSpeech(phone) {
  return advanceUntil(() => getActiveSpeech(phone) !== null, 'speech');
}

/** The text that the engine is speaking, or null while it is silent. */
export function getActiveSpeech(phone) {
  return phone.speechEngine.getActiveRequest()?.text ?? null;
}

export async function moveAppToBackground(phone) {
  act(() => phone.appLifecycle.setInForeground(false));
  await advanceTime();
}

/** The mounted notices, key facts and rows of text, each of which can be pressed to hear it. */
export function listPassageButtons() {
  return screen.getAllByHintText('Reads aloud from here');
}
