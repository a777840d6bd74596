import { act, screen } from '@testing-library/react-native';
import {
  installNativeModules,
  PLATFORMS,
} from '../native/fakes/installNativeModules';
import { createAndroidVoice } from '../native/fakes/speechModule';
import { LETTER } from '../support/paperTexts';
import {
  advanceTime,
  getHighlightedWord,
  pressControl,
  renderApp,
} from '../support/renderApp';

const NETWORK_VOICE = createAndroidVoice('en-us-x-iom-network', 'en_US', {
  networkConnectionRequired: true,
  quality: 500,
});

/** Launches the app on the phone adapters over fake native modules, and presses the shutter. */
async function captureOnPlatform(platform, paragraphs, { voices } = {}) {
  const phone = installNativeModules(platform);
  const {
    createNativeAdapters,
  } = require('../../src/native/createNativeAdapters');
  phone.keyValueStore.items.set(
    'papertell:settings',
    JSON.stringify({ version: 1, data: { setupDone: true } }),
  );
  phone.speechEngine.voices = voices ?? phone.speechEngine.voices;
  phone.textRecognizer.setParagraphs(paragraphs);

  await renderApp({ adapters: createNativeAdapters() });
  await pressControl('Read a paper');
  await pressControl('Read');
  return phone;
}

const listTexts = engine => engine.utterances.map(({ text }) => text);

describe.each(PLATFORMS)('on %s', platform => {
  test('the shutter leads to speech whose word events move the highlight', async () => {
    const { speechEngine } = await captureOnPlatform(platform, LETTER);

    act(() => speechEngine.emitStart());
    act(() => speechEngine.emitWord('glasses'));

    expect(listTexts(speechEngine)).toEqual(['Your new glasses are ready.']);
    expect(getHighlightedWord()).toBe('glasses');
  });

  test('the end of a sentence starts the next one', async () => {
    const { speechEngine } = await captureOnPlatform(platform, LETTER);

    act(() => speechEngine.emitFinish());
    await advanceTime();

    expect(listTexts(speechEngine)).toEqual([
      'Your new glasses are ready.',
      'Please collect them on Friday.',
    ]);
  });

  test('the only file left is the stored photo, 2048 px on its long side', async () => {
    const { fileSystem } = await captureOnPlatform(platform, LETTER);

    expect([...fileSystem.files]).toMatchObject([
      [
        expect.stringContaining('/images/'),
        { image: { width: 1536, height: 2048 } },
      ],
    ]);
  });

  test('a blank page is answered with the no-text message', async () => {
    const { speechEngine } = await captureOnPlatform(platform, []);

    expect(listTexts(speechEngine)).toEqual([
      'No text found. Move closer and try again.',
    ]);
  });
});

test.each([
  ['android', 'en-us-x-iom-local', 0.9],
  ['ios', 'com.apple.voice.compact.en-US.Samantha', 0.45],
])(
  'on %s the default speech uses the offline voice %s at native rate %d',
  async (platform, voiceId, rate) => {
    const { speechEngine } = await captureOnPlatform(platform, LETTER);

    expect(speechEngine.utterances).toMatchObject([{ voiceId, rate }]);
  },
);

test('a network voice is not used even if it is the only one', async () => {
  const { speechEngine } = await captureOnPlatform('android', LETTER, {
    voices: [NETWORK_VOICE],
  });

  expect(speechEngine.utterances).toEqual([]);
  expect(
    screen.getByText('This phone has no English voice yet.'),
  ).toBeOnTheScreen();
});
