import { act } from '@testing-library/react-native';
import { createTextBlocks } from '../fakes/createTextBlocks';
import {
  advanceTime,
  createSetUpPhone,
  pressControl,
  renderApp,
} from './renderApp';
import { pressButtons } from './userActions';

const FRAME_INTERVAL_MS = 250;
const FRAME_QUALITIES = {
  blurred: { sharpness: 0.05, brightness: 180 },
  dark: { sharpness: 0.15, brightness: 20 },
  sharp: { sharpness: 0.15, brightness: 180 },
};

/** Launches the app on `phone`, opens Camera, and returns that phone. */
export async function openCamera(phone = createSetUpPhone()) {
  await renderApp(phone);
  await pressControl('Read a paper');
  return phone;
}

/** Sends 'blurred', 'dark' or 'sharp' preview frames for `durationMs`. */
export async function emitFrames(phone, qualityName, durationMs) {
  const endMs = Date.now() + durationMs;
  while (Date.now() < endMs) {
    act(() => phone.camera.emitFrameQuality(FRAME_QUALITIES[qualityName]));
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

/** On Camera, photographs a page on which the recogniser finds `blocks`. */
export async function captureBlocks(phone, blocks) {
  phone.textRecognizer.setBlocks(blocks);
  await pressControl('Read');
}

/** On Reading, photographs a further page with `paragraphs`. `options` go to `createTextBlocks`. */
export async function addPage(phone, paragraphs, options) {
  await pressButtons('Add a page');
  await captureBlocks(phone, createTextBlocks(paragraphs, options));
}
