import { screen } from '@testing-library/react-native';
import {
  delayAdapterMethod,
  FAULTS,
  spyOnAdapterMethod,
} from '../../support/adapterFaults';
import { emitFrames, openCamera } from '../../support/cameraActions';
import { getActiveSpeech } from '../../support/readingActions';
import { createSetUpPhone, pressControl } from '../../support/renderApp';

test.each([
  ['blurred', { hasTorch: true }, 'Hold steady'],
  ['sharp', { hasTorch: true }, 'Ready'],
  ['dark', { hasTorch: true }, 'Too dark. Press Light.'],
  ['dark', { hasTorch: false }, 'Too dark. Move to a brighter place.'],
])(
  'a preview that stays %s on a camera with %j shows "%s" and says it once',
  async (qualityName, camera, expectedHint) => {
    const phone = await openCamera(createSetUpPhone({ camera }));

    await emitFrames(phone, qualityName, 10000);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(phone.speechEngine.getSpokenTexts()).toEqual([expectedHint]);
  },
);

test('Light is not suggested while the torch is on', async () => {
  const phone = await openCamera();
  await pressControl('Light', 'switch');

  await emitFrames(phone, 'dark', 5000);

  expect(phone.speechEngine.getSpokenTexts()).toEqual([
    'Too dark. Move to a brighter place.',
  ]);
});

test('a preview that keeps changing gives no hint', async () => {
  const phone = await openCamera();

  for (const qualityName of ['blurred', 'sharp', 'dark', 'sharp', 'blurred']) {
    await emitFrames(phone, qualityName, 500);
  }

  expect(phone.speechEngine.getSpokenTexts()).toEqual([]);
});

test('the next hint is held back for 3 seconds', async () => {
  const phone = await openCamera();
  await emitFrames(phone, 'blurred', 1000);

  await emitFrames(phone, 'sharp', 2500);
  expect(phone.speechEngine.getSpokenTexts()).toEqual(['Hold steady']);

  await emitFrames(phone, 'sharp', 1000);
  expect(phone.speechEngine.getSpokenTexts()).toEqual(['Hold steady', 'Ready']);
});

test('the shutter works while "Hold steady" is being spoken', async () => {
  const phone = await openCamera();
  await emitFrames(phone, 'blurred', 1000);
  expect(getActiveSpeech(phone)).toBe('Hold steady');

  await pressControl('Read');

  expect(getActiveSpeech(phone)).toBe('Your new glasses are ready.');
});

test('the hint for a dark room returns after the no-text message', async () => {
  const phone = await openCamera();
  phone.textRecognizer.setBlocks([]);
  delayAdapterMethod(phone, 'textRecognizer.recognizeText', 500);
  await emitFrames(phone, 'dark', 1000);

  await pressControl('Read');
  await emitFrames(phone, 'dark', 8000);

  expect(phone.speechEngine.getSpokenTexts()).toEqual([
    'Too dark. Press Light.',
    'No text found. Move closer and try again.',
    'Too dark. Press Light.',
  ]);
});

// On iOS the picker covers Camera while the app stays in the foreground.
test('no hint is spoken while the photo picker is open', async () => {
  const phone = createSetUpPhone();
  spyOnAdapterMethod(phone, 'imagePicker.pickImage').mockImplementation(
    FAULTS.hangs,
  );
  await openCamera(phone);

  await pressControl('Pick photo');
  await emitFrames(phone, 'blurred', 5000);

  expect(phone.speechEngine.getSpokenTexts()).toEqual([]);
});
