import { createCodedError } from '../../utils/errors';
import { createTaskQueue } from '../../utils/promises';

const KEY_PREFIX = 'papertell:';
const FORMAT_VERSION = 1;

function parseRecord(name, json, isValid) {
  try {
    const { version, data } = JSON.parse(json);
    if (version === FORMAT_VERSION && isValid(data)) {
      return data;
    }
  } catch {
    // The parser's message can quote the stored text, so it is not passed on.
  }
  throw createCodedError(
    'DAMAGED_RECORD',
    `Record "${name}" is not valid in format version ${FORMAT_VERSION}`,
  );
}

/** Stores named JSON records as `{version, data}`. */
export function createRecordStore({ keyValueStore }) {
  const enqueueTask = createTaskQueue();

  /** Resolves null for a missing record. Rejects with code `DAMAGED_RECORD` for an invalid one. */
  async function loadRecord(name, isValid) {
    const json = await keyValueStore.getItem(KEY_PREFIX + name);
    return json === null ? null : parseRecord(name, json, isValid);
  }

  function saveRecord(name, data) {
    const json = JSON.stringify({ version: FORMAT_VERSION, data });
    return keyValueStore.multiSet([[KEY_PREFIX + name, json]]);
  }

  /** Like `loadRecord`, but copies a damaged record to a backup key and resolves null. */
  async function loadOrQuarantineRecord(name, isValid) {
    try {
      return await loadRecord(name, isValid);
    } catch (error) {
      if (error.code !== 'DAMAGED_RECORD') {
        throw error;
      }
      const json = await keyValueStore.getItem(KEY_PREFIX + name);
      await keyValueStore.multiSet([[`${KEY_PREFIX}damaged:${name}`, json]]);
      return null;
    }
  }

  /**
   * Returns access to one record that is loaded before every write, so that a failed load is never
   * followed by an overwrite.
   */
  function openRecord({ name, isValid, emptyValue }) {
    const loadValue = async () =>
      (await loadOrQuarantineRecord(name, isValid)) ?? emptyValue;

    const updateValue = transformValue =>
      enqueueTask(async () => {
        const value = transformValue(await loadValue());
        await saveRecord(name, value);
        return value;
      });

    return { loadValue, updateValue };
  }

  async function listRecordNames() {
    const keys = await keyValueStore.getAllKeys();
    return keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  }

  async function deleteRecords(names) {
    if (names.length > 0) {
      await keyValueStore.multiRemove(names.map(name => KEY_PREFIX + name));
    }
  }

  return { deleteRecords, listRecordNames, loadRecord, openRecord, saveRecord };
}
