import { screen } from '@testing-library/react-native';
import {
  createServices,
  startServices,
} from '../../../src/services/createServices';
import {
  advanceTime,
  capturePaper,
  createSetUpPhone,
  listStoredReads,
  renderApp,
} from '../../support/renderApp';
import { pressButtons, receivePhoto } from '../../support/userActions';

const LETTER = 'Your new glasses are ready.';
// Ends in the middle of the sentence, so that each read is interrupted.
const READ_DURATION_MS = 1000;

function countResources(phone) {
  return {
    listenerCount: Object.values(phone).reduce(
      (count, fake) => count + (fake.getListenerCount?.() ?? 0),
      0,
    ),
    timerCount: jest.getTimerCount(),
    temporaryFileCount: phone.fileSystem.listPaths('/cache').length,
  };
}

async function countResourcesAfterEachRead(phone, readCount, readPaper) {
  const counts = [];
  while (counts.length < readCount) {
    await readPaper();
    counts.push(countResources(phone));
  }
  return counts;
}

test('200 reads without rendering leave no more listeners, timers or temporary files than one', async () => {
  const phone = createSetUpPhone();
  const services = createServices(phone.adapters);
  startServices(services);
  await advanceTime();

  const counts = await countResourcesAfterEachRead(phone, 200, async () => {
    const page = await services.recognitionPipeline.recognizePhoto({
      path: phone.fileSystem.writeTemporaryFile('capture.jpg'),
      source: 'camera',
      signal: new AbortController().signal,
    });
    const readId = services.readSessions.startSession(page);
    const playback = services.speechPlayer.createPlayback();
    playback.play([{ text: LETTER, lang: 'en' }]);
    await advanceTime(READ_DURATION_MS);
    await services.readSessions.closeSession(readId);
  });

  expect(listStoredReads(phone)).toHaveLength(200);
  expect(counts.at(-1)).toEqual(counts[0]);
});

test.each([
  [
    'the camera',
    phone => capturePaper(phone, [LETTER]).then(() => pressButtons('Back')),
  ],
  ['another app', phone => receivePhoto(phone, [LETTER])],
])(
  '5 reads on screen from %s leave no more listeners, timers or temporary files than one',
  async (_, readPaper) => {
    const phone = await renderApp();

    const counts = await countResourcesAfterEachRead(phone, 5, async () => {
      await readPaper(phone);
      await advanceTime(READ_DURATION_MS);
    });

    expect(listStoredReads(phone)).toHaveLength(5);
    expect(counts.at(-1)).toEqual(counts[0]);
  },
);

test('closing the app during a reading removes every listener', async () => {
  const phone = await renderApp();
  await capturePaper(phone, [LETTER]);
  screen.unmount();

  expect(countResources(phone).listenerCount).toBe(0);
});
