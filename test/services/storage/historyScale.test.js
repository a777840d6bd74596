import { launchServices } from '../launchServices';
import {
  createPhoneWithReads,
  createRead,
  saveWithPhotos,
} from './historyFixtures';

const LONG_TEXT = 'क'.repeat(20000);

/** The largest read: 20,000 three-byte characters, their translation and ten pages. */
function getLargeFields(number) {
  return {
    text: LONG_TEXT,
    translatedText: LONG_TEXT,
    extraImagePaths: Array.from(
      { length: 9 },
      (_, index) => `images/read-${number}_${String(index).repeat(36)}.jpg`,
    ),
  };
}

function listWrittenKeys(multiSetSpy) {
  return multiSetSpy.mock.calls.flatMap(([entries]) =>
    entries.map(([key]) => key),
  );
}

describe('with 500 reads of 20,000 Devanagari characters', () => {
  let phone;

  beforeEach(() => {
    phone = createPhoneWithReads(500, getLargeFields);
  });

  test('no stored value exceeds 1 MB', async () => {
    await saveWithPhotos(
      await launchServices(phone),
      createRead(501, getLargeFields(501)),
    );

    const byteCounts = [...phone.keyValueStore.entries.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1e6);
  });

  test('opening History loads the index only', async () => {
    const { historyRepository } = await launchServices(phone);
    const getItem = jest.spyOn(phone.adapters.keyValueStore, 'getItem');

    await historyRepository.loadIndex();

    expect(getItem.mock.calls).toEqual([['papertell:read-index']]);
  });

  test('a launch checks only the read that was written last', async () => {
    const { historyRepository } = await launchServices(phone);
    await historyRepository.setStarred('read-7', true);
    const getItem = jest.spyOn(phone.adapters.keyValueStore, 'getItem');

    await launchServices(phone);

    expect(
      getItem.mock.calls.flat().filter(key => key.startsWith('papertell:read')),
    ).toEqual(['papertell:read-index', 'papertell:read:read-7']);
  });

  test('a launch writes nothing', async () => {
    await saveWithPhotos(await launchServices(phone), createRead(501));
    const multiSet = jest.spyOn(phone.adapters.keyValueStore, 'multiSet');

    await launchServices(phone);

    expect(listWrittenKeys(multiSet)).toEqual([]);
  });

  test('saving writes the index and one read', async () => {
    const services = await launchServices(phone);
    const multiSet = jest.spyOn(phone.adapters.keyValueStore, 'multiSet');

    await saveWithPhotos(services, createRead(501));

    expect(listWrittenKeys(multiSet)).toEqual([
      'papertell:read-index',
      'papertell:read:read-501',
    ]);
  });

  test('starring writes the index and one read', async () => {
    const { historyRepository } = await launchServices(phone);
    const multiSet = jest.spyOn(phone.adapters.keyValueStore, 'multiSet');

    await historyRepository.setStarred('read-7', true);

    expect(listWrittenKeys(multiSet)).toEqual([
      'papertell:read-index',
      'papertell:read:read-7',
    ]);
  });
});
