const STORE_NAME = 'entries';

function getRequestResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** A Map that writes each change through to IndexedDB, which holds Blobs and has no 5 MB limit. */
class PersistentMap extends Map {
  constructor(database, keys, values) {
    super();
    this.database = database;
    keys.forEach((key, index) => super.set(key, values[index]));
  }

  commitChange(applyChange) {
    const transaction = this.database.transaction(STORE_NAME, 'readwrite');
    applyChange(transaction.objectStore(STORE_NAME));
    // Without an explicit commit, an immediate reload aborts the transaction.
    transaction.commit();
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  set(key, value) {
    this.commitChange(store => store.put(value, key));
    return super.set(key, value);
  }

  delete(key) {
    this.commitChange(store => store.delete(key));
    return super.delete(key);
  }

  clear() {
    this.commitChange(store => store.clear());
    super.clear();
  }

  /** Resolves once every earlier change is stored. */
  flush() {
    return this.commitChange(store => store.count());
  }
}

export async function openPersistentMap(name) {
  const request = indexedDB.open(`papertell-preview-${name}`);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  const database = await getRequestResult(request);

  const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
  const [keys, values] = await Promise.all(
    [store.getAllKeys(), store.getAll()].map(getRequestResult),
  );
  return new PersistentMap(database, keys, values);
}
