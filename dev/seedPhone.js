import {
  addPageToRead,
  createEmptyRead,
} from '../src/services/reading/readAssembly';
import { createReadFiles } from '../src/services/storage/readFiles';
import {
  getImagePaths,
  getReadRecordName,
} from '../src/services/storage/readRecords';
import { createRecordStore } from '../src/services/storage/recordStore';
import { guessLanguage } from '../test/fakes/guessLanguage';
import { getPaperPhoto, getPaperText } from './papers/paperContent';
import { createFileRecord } from './standIns/fileSystem';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function createPage(paperId) {
  const text = getPaperText(paperId);
  const lang = guessLanguage(text);
  return {
    source: 'camera',
    temporaryImagePath: `${paperId}.jpg`,
    isTruncated: false,
    analysisInput: { text, lang, readLang: lang, region: 'IN' },
  };
}

async function storePhotos({ adapters, fileSystem }, read, paperIds) {
  const readFiles = createReadFiles(adapters);
  for (const [pageIndex, imagePath] of getImagePaths(read).entries()) {
    const file = createFileRecord(await getPaperPhoto(paperIds[pageIndex]));
    const temporaryPath = fileSystem.writeTemporaryFile('seed.jpg', file);
    await readFiles.storeImage(temporaryPath, imagePath);
    await readFiles.deleteTemporaryFiles([temporaryPath]);
  }
}

/**
 * Stores data on an erased phone, as if the app had been used.
 *
 * @param {object} seed
 * @param {Partial<Settings>} [seed.settings] Overrides a Setup that was finished in English.
 * @param {{paperIds: string[], ageDays?: number}[]} [seed.reads] Newest first, with one sample
 *   paper per page. Any other property overrides that field of the `Read`.
 * @param {{name: string, phone: string}[]} [seed.contacts]
 * @param {string[]} [seed.downloadedLangs] The languages whose translation packs are ready.
 */
export async function seedPhone(
  phone,
  { settings, reads = [], contacts = [], downloadedLangs = [] },
) {
  const { saveRecord } = createRecordStore(phone.adapters);

  phone.translator.setDownloadedLangs(downloadedLangs);
  await saveRecord('settings', {
    setupDone: true,
    readLang: 'en',
    listenLang: 'en',
    ...settings,
  });
  await saveRecord(
    'contacts',
    contacts.map((contact, order) => ({
      ...contact,
      id: `contact-${order}`,
      order,
    })),
  );
  for (const [index, { paperIds, ageDays = 0, ...fields }] of reads.entries()) {
    const createdAtMs = Date.now() - ageDays * DAY_MS - index * MINUTE_MS;
    const read = {
      ...paperIds
        .map(createPage)
        .reduce(addPageToRead, createEmptyRead(`read-${index}`)),
      createdAt: new Date(createdAtMs).toISOString(),
      ...fields,
    };
    await storePhotos(phone, read, paperIds);
    await saveRecord(getReadRecordName(read.id), read);
  }
}
