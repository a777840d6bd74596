import { launchServices } from '../launchServices';
import {
  createPhoneWithReads,
  createRead,
  getStoredText,
  listReadIds,
  saveWithPhotos,
} from './historyFixtures';

const TRANSLATION = { translatedText: 'कागज़', translatedLang: 'hi' };

test('a saved read is unchanged after a restart', async () => {
  const services = await launchServices();
  await saveWithPhotos(services, createRead(1));

  const { historyRepository, phone } = await launchServices(services.phone);

  expect(await historyRepository.loadRead('read-1')).toEqual(createRead(1));
  expect(phone.fileSystem.listPaths('/documents')).toEqual([
    '/documents/images/read-1_first.jpg',
  ]);
});

test('two saves at once are both kept, newest first', async () => {
  const services = await launchServices();

  await Promise.all([
    saveWithPhotos(services, createRead(1)),
    saveWithPhotos(services, createRead(2)),
  ]);

  expect(listReadIds(services)).toEqual(['read-2', 'read-1']);
  expect(listReadIds(await launchServices(services.phone))).toEqual([
    'read-2',
    'read-1',
  ]);
});

test('a star and a translation at once are both kept', async () => {
  const { historyRepository } = await launchServices(createPhoneWithReads(1));

  await Promise.all([
    historyRepository.setStarred('read-1', true),
    historyRepository.setTranslation('read-1', TRANSLATION),
  ]);

  expect(await historyRepository.loadRead('read-1')).toEqual(
    createRead(1, { starred: true, ...TRANSLATION }),
  );
});

test('a star and a new page at once are both kept', async () => {
  const services = await launchServices(createPhoneWithReads(1));

  await Promise.all([
    services.historyRepository.setStarred('read-1', true),
    saveWithPhotos(services, createRead(1, { text: 'Two pages' })),
  ]);

  expect(await services.historyRepository.loadRead('read-1')).toMatchObject({
    starred: true,
    text: 'Two pages',
  });
});

test.each([
  ['setStarred', 'deleteRead'],
  ['deleteRead', 'setStarred'],
  ['deleteRead', 'setTranslation'],
  ['deleteAllReads', 'setStarred'],
])('%s and %s at once leave nothing of the read', async (...names) => {
  const { historyRepository, phone } = await launchServices(
    createPhoneWithReads(1),
  );
  const values = { setStarred: true, setTranslation: TRANSLATION };

  await Promise.all(
    names.map(name => historyRepository[name]('read-1', values[name])),
  );

  expect(historyRepository.getState().summaries).toEqual([]);
  expect(getStoredText(phone)).not.toContain('read-1');
  expect(phone.fileSystem.listPaths()).toEqual([]);
});

test("deleting a read deletes its photo, audio and shared copies, and no other read's", async () => {
  const { historyRepository, phone } = await launchServices(
    createPhoneWithReads(2),
  );
  phone.fileSystem.writeFile('/cache/outgoing/read-1_audio.wav');
  phone.fileSystem.writeFile('/cache/outgoing/read-1_copy.jpg');
  phone.fileSystem.writeFile('/cache/outgoing/read-2_audio.wav');

  await historyRepository.deleteRead('read-1');

  expect(phone.fileSystem.listPaths()).toEqual([
    '/cache/outgoing/read-2_audio.wav',
    '/documents/images/read-2_first.jpg',
  ]);
});

describe('deleting all reads', () => {
  test('removes starred and damaged reads and keeps the settings', async () => {
    const phone = createPhoneWithReads(2, () => ({ starred: true }));
    phone.keyValueStore.entries.set('papertell:read:damaged', '{"vers');
    const { historyRepository, settingsRepository } = await launchServices(
      phone,
    );
    await settingsRepository.updateSettings({ rate: 1.2 });

    await historyRepository.deleteAllReads();

    expect([...phone.keyValueStore.entries.keys()]).toEqual([
      'papertell:settings',
    ]);
  });

  test('removes every file, also the audio of a read that was never stored', async () => {
    const { historyRepository, phone } = await launchServices(
      createPhoneWithReads(2),
    );
    phone.fileSystem.writeFile('/cache/outgoing/unsaved_audio.wav');

    await historyRepository.deleteAllReads();

    expect(phone.fileSystem.listPaths()).toEqual([]);
  });
});

describe('the cap of 500 reads', () => {
  test.each([
    [0, 'read-1'],
    [499, 'read-500'],
  ])(
    'with %d stars, the 501st read evicts %s',
    async (starCount, evictedId) => {
      const phone = createPhoneWithReads(500, number => ({
        starred: number <= starCount,
      }));
      const services = await launchServices(phone);
      const expectedIds = [
        'read-501',
        ...listReadIds(services).filter(id => id !== evictedId),
      ];

      await saveWithPhotos(services, createRead(501));

      expect(phone.fileSystem.listPaths('/documents')).toEqual(
        expectedIds.map(id => `/documents/images/${id}_first.jpg`).sort(),
      );
      expect(listReadIds(await launchServices(phone))).toEqual(expectedIds);
    },
  );

  test('never evicts the new read, even if the clock was set back', async () => {
    const services = await launchServices(createPhoneWithReads(500));

    await saveWithPhotos(
      services,
      createRead(501, { createdAt: '2001-01-01T00:00:00.000Z' }),
    );

    expect(listReadIds(await launchServices(services.phone))).toContain(
      'read-501',
    );
  });

  test('refuses the 500th star', async () => {
    const { historyRepository } = await launchServices(
      createPhoneWithReads(500, number => ({ starred: number < 500 })),
    );

    await expect(
      historyRepository.setStarred('read-500', true),
    ).rejects.toMatchObject({ code: 'STAR_LIMIT' });
  });
});
