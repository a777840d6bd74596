import { summarizeRead } from '../../../src/services/storage/readRecords';
import { createFakePhone } from '../../fakes/createFakePhone';

/** A read with the id "read-<number>" and one photo. A higher number is newer. */
export function createRead(number, fields) {
  return {
    id: `read-${number}`,
    createdAt: new Date(Date.UTC(2027, 0, 1, 0, number)).toISOString(),
    source: 'camera',
    imagePath: `images/read-${number}_first.jpg`,
    extraImagePaths: [],
    text: `Paper ${number}`,
    lang: 'en',
    kind: 'other',
    keyFacts: null,
    translatedText: null,
    translatedLang: null,
    starred: false,
    lowConfidence: false,
    cutOffEdges: [],
    isTruncated: false,
    ...fields,
  };
}

/** A phone that stores reads 1 to `readCount`, with their photos and their index. */
export function createPhoneWithReads(readCount, getFields = () => ({})) {
  const phone = createFakePhone({
    fileSystem: {
      entries: new Map([
        ['/documents/images', { isDirectory: true }],
        ['/cache/outgoing', { isDirectory: true }],
      ]),
    },
  });
  const storeRecord = (name, data) =>
    phone.keyValueStore.setJson(`papertell:${name}`, { version: 1, data });
  const summaries = [];
  for (let number = 1; number <= readCount; number += 1) {
    const read = createRead(number, getFields(number));
    storeRecord(`read:${read.id}`, read);
    phone.fileSystem.writeFile(`/documents/${read.imagePath}`);
    summaries.unshift(summarizeRead(read));
  }
  storeRecord('read-index', { summaries });
  return phone;
}

/** Saves `read`, with a cached capture as the source of each of its photos. */
export function saveWithPhotos({ historyRepository, phone }, read) {
  const capturePath = phone.fileSystem.writeTemporaryFile('capture.jpg');
  const temporaryPaths = Object.fromEntries(
    [read.imagePath, ...read.extraImagePaths].map(path => [path, capturePath]),
  );
  return historyRepository.saveRead(read, temporaryPaths);
}

export function listReadIds({ historyRepository }) {
  return historyRepository.getState().summaries.map(({ id }) => id);
}

export function getStoredText(phone) {
  return [...phone.keyValueStore.entries.values()].join();
}
