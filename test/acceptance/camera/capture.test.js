import { screen } from '@testing-library/react-native';
import { createTextBlocks } from '../../fakes/createTextBlocks';
import { CORRUPT_IMAGE_CONTENT } from '../../fakes/imageFakes';
import { sleepFor } from '../../fakes/sleepFor';
import { openCamera } from '../../support/cameraActions';
import { getActiveSpeech } from '../../support/readingActions';
import {
  advanceTime,
  createSetUpPhone,
  listStoredReads,
  pressControl,
} from '../../support/renderApp';

const NO_TEXT_MESSAGE = 'No text found. Move closer and try again.';
const RECOGNITION_DURATION_MS = 2000;

/** Presses the shutter on a phone whose first recognition takes `RECOGNITION_DURATION_MS`. */
async function startSlowCapture() {
  const phone = createSetUpPhone();
  jest
    .spyOn(phone.adapters.textRecognizer, 'recognizeText')
    .mockImplementationOnce(async () => {
      await sleepFor(RECOGNITION_DURATION_MS);
      return createTextBlocks(['This is the slow page.']);
    });
  await openCamera(phone);
  await pressControl('Read');
  return phone;
}

describe('shutter', () => {
  test('shows "Reading…" while the photo is recognised', async () => {
    await startSlowCapture();

    expect(screen.getByRole('button', { name: 'Reading…' })).toBeBusy();
  });

  test.each([0, 1000])(
    'takes one photo when it is pressed again after %d ms',
    async delayMs => {
      const phone = await startSlowCapture();

      await advanceTime(delayMs);
      await pressControl('Reading…');
      await advanceTime(RECOGNITION_DURATION_MS);

      expect(phone.camera.capturedPaths).toHaveLength(1);
      expect(listStoredReads(phone)).toHaveLength(1);
    },
  );

  test('vibrates once for a capture', async () => {
    const phone = await startSlowCapture();

    expect(phone.haptics.getVibrationCount()).toBe(1);
  });

  test('says so if the photo was not taken', async () => {
    const phone = await openCamera();
    phone.camera.setPhotoSource(() => Promise.reject(new Error('No frame')));

    await pressControl('Read');

    expect(getActiveSpeech(phone)).toBe(
      'The photo was not taken. Please try again.',
    );
  });
});

describe('a photo without text', () => {
  async function captureBlankPage() {
    const phone = await openCamera();
    phone.textRecognizer.setBlocks([]);
    await pressControl('Read');
    return phone;
  }

  test('shows and speaks the no-text message at every attempt', async () => {
    const phone = await captureBlankPage();

    await advanceTime(5000);
    await pressControl('Read');

    expect(screen.getByText(NO_TEXT_MESSAGE)).toBeOnTheScreen();
    expect(phone.speechEngine.getSpokenTexts()).toEqual([
      NO_TEXT_MESSAGE,
      NO_TEXT_MESSAGE,
    ]);
  });

  test('leaves no read and no file', async () => {
    const phone = await captureBlankPage();

    expect(listStoredReads(phone)).toEqual([]);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

describe('Pick photo', () => {
  test('stays silent on Camera if the picker is cancelled', async () => {
    const phone = await openCamera();
    phone.imagePicker.setFile(null);

    await pressControl('Pick photo');

    expect(screen.getByRole('button', { name: 'Read' })).toBeEnabled();
    expect(phone.speechEngine.getSpokenTexts()).toEqual([]);
  });

  test.each([
    [
      { content: CORRUPT_IMAGE_CONTENT },
      'This photo could not be opened. Try another one.',
    ],
    [{ size: 51 * 1024 * 1024 }, 'This file is too large. The limit is 50 MB.'],
  ])('refuses the file %j with "%s"', async (file, expectedMessage) => {
    const phone = await openCamera();
    phone.imagePicker.setFile(file);

    await pressControl('Pick photo');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getActiveSpeech(phone)).toBe(expectedMessage);
  });
});

describe('a late recognition result', () => {
  test('is discarded with its files after the user left Camera', async () => {
    const phone = await startSlowCapture();

    await pressControl('Back');
    await advanceTime(RECOGNITION_DURATION_MS);

    expect(phone.speechEngine.getSpokenTexts()).toEqual([]);
    expect(listStoredReads(phone)).toEqual([]);
    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  test('is discarded with its files after a newer photo was picked', async () => {
    const phone = await startSlowCapture();

    await pressControl('Pick photo');
    await advanceTime(RECOGNITION_DURATION_MS);

    expect(listStoredReads(phone)).toMatchObject([
      { source: 'gallery', text: 'Your new glasses are ready.' },
    ]);
    expect(phone.fileSystem.listPaths()).toHaveLength(1);
  });
});
