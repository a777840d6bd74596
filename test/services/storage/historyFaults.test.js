import { flushPromises, launchServices, rejectCalls } from '../launchServices';
import {
  createPhoneWithReads,
  createRead,
  getStoredText,
  listReadIds,
  saveWithPhotos,
} from './historyFixtures';

const DAMAGED_VALUES = [
  ['cut-off JSON', '{"version":1,"data":{"id'],
  ['null', 'null'],
  ['missing fields', '{"version":1,"data":{}}'],
  ['a newer format', JSON.stringify({ version: 2, data: createRead(2) })],
];

describe('on a full disk', () => {
  test.each([
    ['fileSystem', 'copyFile'],
    ['keyValueStore', 'multiSet'],
  ])(
    'a save that fails in %s.%s changes nothing',
    async (adapterName, methodName) => {
      const phone = createPhoneWithReads(500);
      const services = await launchServices(phone);
      const storedText = getStoredText(phone);
      rejectCalls(phone.adapters[adapterName], methodName);

      await expect(saveWithPhotos(services, createRead(501))).rejects.toThrow(
        `${methodName} failed`,
      );
      await flushPromises();

      expect(getStoredText(phone)).toBe(storedText);
      expect(listReadIds(services)).not.toContain('read-501');
      expect(phone.fileSystem.listPaths('/documents')).toHaveLength(500);
    },
  );

  test('a read can still be deleted, with its excerpt', async () => {
    const { historyRepository, phone } = await launchServices(
      createPhoneWithReads(2),
    );
    rejectCalls(phone.adapters.keyValueStore, 'multiSet');

    await historyRepository.deleteRead('read-1');

    expect(getStoredText(phone)).not.toContain('Paper 1');
    expect(listReadIds(await launchServices(phone))).toEqual(['read-2']);
  });
});

test.each(DAMAGED_VALUES)('an index with %s is rebuilt', async (_, value) => {
  const phone = createPhoneWithReads(3, number => ({ starred: number === 2 }));
  const intactIndex = phone.keyValueStore.getJson('papertell:read-index');
  phone.keyValueStore.entries.set('papertell:read-index', value);

  const services = await launchServices(phone);

  expect(listReadIds(services)).toEqual(['read-3', 'read-2', 'read-1']);
  expect(phone.keyValueStore.getJson('papertell:read-index')).toEqual(
    intactIndex,
  );
});

test.each(DAMAGED_VALUES)(
  'a read with %s is skipped, and kept with its photo',
  async (_, value) => {
    const phone = createPhoneWithReads(3);
    phone.keyValueStore.entries.set('papertell:read:read-2', value);
    phone.keyValueStore.entries.delete('papertell:read-index');

    const services = await launchServices(phone);

    expect(listReadIds(services)).toEqual(['read-3', 'read-1']);
    expect(phone.keyValueStore.entries.get('papertell:read:read-2')).toBe(
      value,
    );
    expect(phone.fileSystem.listPaths()).toContain(
      '/documents/images/read-2_first.jpg',
    );
  },
);

test('starring does not overwrite a damaged read', async () => {
  const { historyRepository, phone } = await launchServices(
    createPhoneWithReads(1),
  );
  phone.keyValueStore.entries.set('papertell:read:read-1', 'Private words');

  await expect(
    historyRepository.setStarred('read-1', true),
  ).rejects.toMatchObject({ code: 'DAMAGED_RECORD' });

  expect(phone.keyValueStore.entries.get('papertell:read:read-1')).toBe(
    'Private words',
  );
});

test("the error for a damaged read does not quote the paper's text", async () => {
  const { historyRepository, phone } = await launchServices(
    createPhoneWithReads(1),
  );
  phone.keyValueStore.entries.set('papertell:read:read-1', 'Private words');

  await expect(historyRepository.loadRead('read-1')).rejects.toMatchObject({
    message: 'Record "read:read-1" is not valid in format version 1',
    cause: undefined,
  });
});

describe('a read whose photo is missing', () => {
  let services;

  beforeEach(async () => {
    const phone = createPhoneWithReads(1);
    await phone.adapters.fileSystem.deleteFile(
      '/documents/images/read-1_first.jpg',
    );
    services = await launchServices(phone);
  });

  test('still opens', async () => {
    expect(await services.historyRepository.loadRead('read-1')).toEqual(
      createRead(1),
    );
  });

  test('can be deleted', async () => {
    await services.historyRepository.deleteRead('read-1');

    expect(listReadIds(services)).toEqual([]);
  });
});

describe.each(['getItem', 'getAllKeys'])(
  'when %s fails at launch',
  methodName => {
    let phone;
    let failingMethod;

    beforeEach(() => {
      phone = createPhoneWithReads(2);
      failingMethod = rejectCalls(phone.adapters.keyValueStore, methodName);
    });

    test('the status is "failed"', async () => {
      const { historyRepository } = await launchServices(phone);

      expect(historyRepository.getState().status).toBe('failed');
    });

    test('a save is refused, and nothing is overwritten or deleted', async () => {
      const storedText = getStoredText(phone);
      const services = await launchServices(phone);

      await expect(saveWithPhotos(services, createRead(3))).rejects.toThrow(
        `${methodName} failed`,
      );

      expect(getStoredText(phone)).toBe(storedText);
      expect(phone.fileSystem.listPaths('/documents')).toHaveLength(2);
    });

    test('a save after the storage has recovered keeps the earlier reads', async () => {
      const services = await launchServices(phone);
      failingMethod.mockRestore();

      await saveWithPhotos(services, createRead(3));

      expect(listReadIds(services)).toEqual(['read-3', 'read-2', 'read-1']);
    });
  },
);

test('the next save repeats a failed eviction', async () => {
  const services = await launchServices(createPhoneWithReads(500));
  const multiRemove = rejectCalls(
    services.phone.adapters.keyValueStore,
    'multiRemove',
  );
  await saveWithPhotos(services, createRead(501));
  multiRemove.mockRestore();

  await saveWithPhotos(services, createRead(502));

  expect(listReadIds(await launchServices(services.phone))).toHaveLength(500);
});
