import { createRef } from 'react';
import { render } from '@testing-library/react-native';
import {
  classifyFrame,
  measureFrameQuality,
} from '../../src/analysis/frameQuality';
import { ALL_LANGS } from '../../src/constants/languages';
import { createFakePhone } from './createFakePhone';

const REQUEST = {
  utteranceId: 7,
  text: 'Pay now',
  voiceId: 'en-US-1',
  rate: 1,
};

let phone;
let adapters;

function recordEvents(adapter) {
  const events = [];
  adapter.subscribe(event => events.push(event));
  return events;
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createFakePhone();
  adapters = phone.adapters;
});

test('a share that starts the app reaches the first subscriber once', async () => {
  phone.shareReceiver.emitShare({ type: 'text', text: 'Hello' });

  const shares = recordEvents(adapters.shareReceiver);
  await jest.runAllTimersAsync();

  expect(shares).toEqual([{ type: 'text', text: 'Hello' }]);
});

test('a capture leaves a file for the caller to delete', async () => {
  const ref = createRef();
  render(<adapters.camera.Preview ref={ref} isActive onStarted={() => {}} />);

  const path = await ref.current.capturePhoto();

  expect(phone.fileSystem.listPaths()).toEqual([path]);
});

test('copying a file into a missing directory rejects', async () => {
  phone.fileSystem.writeFile('/cache/a.jpg');

  await expect(
    adapters.fileSystem.copyFile('/cache/a.jpg', '/documents/images/a.jpg'),
  ).rejects.toMatchObject({ code: 'ENOENT' });
});

test.each([
  [false, 'sharp'],
  [true, 'blurred'],
])(
  'after setBlurred(%s) a photo measures as %s',
  async (isBlurred, expected) => {
    phone.fileSystem.writeFile('/cache/a.jpg');
    phone.imageResizer.setBlurred(isBlurred);

    const frame = await adapters.imageResizer.readLuminance('/cache/a.jpg');

    expect(classifyFrame(measureFrameQuality(frame))).toBe(expected);
  },
);

test('every language has a voice', async () => {
  const voices = await adapters.speechEngine.listVoices();

  expect(new Set(voices.map(voice => voice.lang))).toEqual(new Set(ALL_LANGS));
});

test('an utterance starts, reports each word and finishes', async () => {
  const events = recordEvents(adapters.speechEngine);

  await adapters.speechEngine.speak(REQUEST);
  await jest.runAllTimersAsync();

  expect(events).toEqual([
    { utteranceId: 7, type: 'start' },
    { utteranceId: 7, type: 'word', charIndex: 0 },
    { utteranceId: 7, type: 'word', charIndex: 4 },
    { utteranceId: 7, type: 'finish' },
  ]);
});

test('a stopped utterance sends only a cancel event', async () => {
  const events = recordEvents(adapters.speechEngine);

  await adapters.speechEngine.speak(REQUEST);
  await adapters.speechEngine.stop();
  await jest.runAllTimersAsync();

  expect(events).toEqual([{ utteranceId: 7, type: 'cancel' }]);
});

test('a cancelled file synthesis rejects with CANCELLED', async () => {
  const synthesis = adapters.speechEngine.synthesizeToFile({
    chunks: ['Pay now'],
    outputPath: '/cache/a.wav',
  });

  await adapters.speechEngine.cancelFileSynthesis();
  jest.runAllTimers();

  await expect(synthesis).rejects.toMatchObject({ code: 'CANCELLED' });
});

test.each([
  ['wifi', false, true],
  ['metered', true, true],
  ['metered', false, false],
  ['offline', true, false],
])(
  'on %s with allowsMeteredNetwork %s, a model downloads: %s',
  async (connection, allowsMeteredNetwork, expected) => {
    phone.networkMonitor.setConnection(connection);

    await Promise.allSettled([
      adapters.translator.downloadModel('hi', { allowsMeteredNetwork }),
      jest.runAllTimersAsync(),
    ]);

    expect(await adapters.translator.isModelDownloaded('hi')).toBe(expected);
  },
);
