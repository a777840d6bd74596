import { createRead } from '../services/storage/historyFixtures';
import { listStoredReads } from './renderApp';

const MINUTE_MS = 60 * 1000;

function saveRecord(phone, name, data) {
  phone.keyValueStore.setJson(`papertell:${name}`, { version: 1, data });
}

function loadRecord(phone, name) {
  return phone.keyValueStore.getJson(`papertell:${name}`)?.data;
}

/**
 * Stores one read for each set of fields in `reads`, newest first. Unless its `imagePath` is null,
 * a read has a photo whose content is "Photo of <text>". The app builds the index at launch.
 */
export async function seedReads(phone, reads) {
  await phone.adapters.fileSystem.createDirectory('/documents/images');
  reads.forEach((fields, index) => {
    const read = createRead(index + 1, {
      createdAt: new Date(Date.now() - (index + 1) * MINUTE_MS).toISOString(),
      ...fields,
    });
    saveRecord(phone, `read:${read.id}`, read);
    if (read.imagePath) {
      phone.fileSystem.writeFile(`/documents/${read.imagePath}`, {
        content: `Photo of ${read.text}`,
      });
    }
  });
}

/** Stores each `{name, phone}` of `contacts`, in that order. */
export function seedContacts(phone, contacts) {
  saveRecord(
    phone,
    'contacts',
    contacts.map((contact, order) => ({
      id: `contact${order + 1}`,
      order,
      ...contact,
    })),
  );
}

export function getStoredSettings(phone) {
  return loadRecord(phone, 'settings');
}

export function listStoredContacts(phone) {
  return loadRecord(phone, 'contacts') ?? [];
}

export function listStoredTexts(phone) {
  return listStoredReads(phone).map(read => read.text);
}
