import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createTextBlocks } from '../fakes/createTextBlocks';
import { advanceTime, pressControl } from './renderApp';

const PRESS_INTERVAL_MS = 500;
const MAX_SPEECH_DURATION_MS = 2 * 60 * 1000;

/** Presses each button in turn, slowly enough to pass the repeat guard. */
export async function pressButtons(...names) {
  for (const name of names) {
    await advanceTime(PRESS_INTERVAL_MS);
    await pressControl(name);
  }
}

/** Presses a button in the dialog titled `title`, even if the screen behind has one of that name. */
export async function answerDialog(title, buttonName) {
  const dialog = within(screen.getByLabelText(title));
  fireEvent.press(dialog.getByRole('button', { name: buttonName }));
  await advanceTime();
}

export function longPressButton(name) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
}

export function typeText(fieldLabel, text) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

export function finishSpeech() {
  return advanceTime(MAX_SPEECH_DURATION_MS);
}

/** Sends the app to the background, runs `whileInBackground`, and brings the app back. */
export async function suspendApp(phone, whileInBackground) {
  await act(async () => phone.appLifecycle.setInForeground(false));
  await whileInBackground?.();
  await act(async () => phone.appLifecycle.setInForeground(true));
  await advanceTime();
}

/** @param {IncomingShare} share */
export async function receiveShare(phone, share) {
  await act(async () => phone.shareReceiver.emitShare(share));
  await advanceTime();
}

export function receiveText(phone, text) {
  return receiveShare(phone, { type: 'text', text });
}

export function receivePhoto(phone, paragraphs) {
  phone.textRecognizer.setBlocks(createTextBlocks(paragraphs));
  const path = phone.fileSystem.writeTemporaryFile('shared.jpg');
  return receiveShare(phone, { type: 'image', path });
}
