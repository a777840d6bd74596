import { ignoreError } from '../../../src/utils/errors';
import { flushPromises, launchServices } from '../launchServices';
import {
  createPhoneWithReads,
  createRead,
  saveWithPhotos,
} from './historyFixtures';
import { injectStorageFault } from './injectStorageFault';

const OPERATIONS = {
  'saving a read': services => saveWithPhotos(services, createRead(4)),
  'adding a page': services =>
    saveWithPhotos(
      services,
      createRead(2, {
        text: 'Paper 2\n\nSecond page',
        extraImagePaths: ['images/read-2_second.jpg'],
      }),
    ),
  'retaking a page': services =>
    saveWithPhotos(
      services,
      createRead(2, {
        text: 'Retaken page',
        imagePath: 'images/read-2_retaken.jpg',
      }),
    ),
  starring: ({ historyRepository }) =>
    historyRepository.setStarred('read-2', true),
  translating: ({ historyRepository }) =>
    historyRepository.setTranslation('read-2', {
      translatedText: 'कागज़ 2',
      translatedLang: 'hi',
    }),
  'deleting a read': ({ historyRepository }) =>
    historyRepository.deleteRead('read-2'),
};

/** Restarts the app, and returns everything that it lists or stores, grouped by read id. */
async function captureAfterRestart(phone) {
  const { historyRepository } = await launchServices(phone);
  const { entries, getJson } = phone.keyValueStore;
  const snapshot = {};
  const addItem = (id, item) => {
    snapshot[id] = [...(snapshot[id] ?? []), JSON.stringify(item)];
  };
  const listedSummaries = historyRepository.getState().summaries;
  const storedSummaries = getJson('papertell:read-index')?.data.summaries ?? [];
  const storedReads = [...entries.keys()]
    .filter(key => key.startsWith('papertell:read:'))
    .map(key => getJson(key).data);

  [...listedSummaries, ...storedSummaries, ...storedReads].forEach(item =>
    addItem(item.id, item),
  );
  ['/documents', '/cache/outgoing']
    .flatMap(phone.fileSystem.listPaths)
    .forEach(path => addItem(path.match(/read-\d+/)[0], path));
  return snapshot;
}

/**
 * Runs `operation` once for each of its storage steps, with `fault` at that step, and once without.
 * Returns the snapshots before it, after it, and after each faulty run.
 */
async function runWithFaultAtEachStep({ operation, fault, readCount = 3 }) {
  function createPhone() {
    const phone = createPhoneWithReads(readCount);
    phone.fileSystem.writeFile('/cache/outgoing/read-2_audio.wav');
    return phone;
  }

  const snapshots = [];
  let isFaultReached = true;
  while (isFaultReached) {
    const services = await launchServices(createPhone());
    const removeFault = injectStorageFault(
      services.phone,
      fault,
      snapshots.length,
    );
    operation(services).catch(ignoreError);
    await (fault === 'crash' ? flushPromises() : jest.runAllTimersAsync());
    jest.clearAllTimers();
    isFaultReached = removeFault();
    snapshots.push(await captureAfterRestart(services.phone));
  }
  return {
    before: await captureAfterRestart(createPhone()),
    after: snapshots.pop(),
    faultySnapshots: snapshots,
  };
}

describe.each(['crash', 'rejection', 'timeout'])(
  'after a %s at any storage step',
  fault => {
    test.each(Object.entries(OPERATIONS))(
      '%s is applied completely or not at all',
      async (_, operation) => {
        const { before, after, faultySnapshots } = await runWithFaultAtEachStep(
          { operation, fault },
        );

        expect(after).not.toEqual(before);
        expect(faultySnapshots.length).toBeGreaterThan(2);
        faultySnapshots.forEach(snapshot =>
          expect([before, after]).toContainEqual(snapshot),
        );
      },
    );

    test('deleting all reads leaves each read intact or completely gone', async () => {
      const { before, after, faultySnapshots } = await runWithFaultAtEachStep({
        operation: ({ historyRepository }) =>
          historyRepository.deleteAllReads(),
        fault,
      });

      expect(after).toEqual({});
      faultySnapshots.forEach(snapshot =>
        expect(before).toMatchObject(snapshot),
      );
    });

    test('the oldest read is evicted only once the 501st is stored', async () => {
      const { before, after, faultySnapshots } = await runWithFaultAtEachStep({
        operation: services => saveWithPhotos(services, createRead(501)),
        fault,
        readCount: 500,
      });

      const beforeEviction = { ...before, ...after };
      expect(Object.keys(beforeEviction)).toHaveLength(501);
      faultySnapshots.forEach(snapshot =>
        expect([before, beforeEviction, after]).toContainEqual(snapshot),
      );
    });
  },
);

test('a write that follows a timed-out one keeps the photo of the added page', async () => {
  const { faultySnapshots } = await runWithFaultAtEachStep({
    operation: async services => {
      await OPERATIONS['adding a page'](services).catch(ignoreError);
      await services.historyRepository.setStarred('read-3', true);
    },
    fault: 'timeout',
  });

  const readVersions = new Set(
    faultySnapshots.map(snapshot => snapshot['read-2'].join()),
  );
  expect([...readVersions]).toEqual([
    expect.not.stringContaining('read-2_second.jpg'),
    expect.stringContaining('/documents/images/read-2_second.jpg'),
  ]);
});
