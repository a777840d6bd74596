const EMPTY_FILE_URI = 'data:,';

export function createFileRecord(blob) {
  return { content: blob, size: blob.size };
}

/** Serves the fake's files, whose contents are Blobs, through object URLs. */
export function createBrowserFileSystem(fake) {
  const uriByBlob = new WeakMap();

  function getFileUri(path) {
    if (!fake.isFile(path)) {
      return EMPTY_FILE_URI;
    }
    const { content } = fake.readFile(path);
    if (!uriByBlob.has(content)) {
      uriByBlob.set(content, URL.createObjectURL(content));
    }
    return uriByBlob.get(content);
  }

  return { ...fake, adapter: { ...fake.adapter, getFileUri } };
}
