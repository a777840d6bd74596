import { createCodedError } from '../../src/utils/errors';

const DOCUMENTS_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';
const DEFAULT_FILE_SIZE = 400 * 1024;

function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * An in-memory file system that rejects a missing source or parent directory, as a phone's does.
 *
 * `entries` maps a path to `{isDirectory: true}` or `{content, size, modifiedAtMs}`. `content` is
 * opaque: a string in tests, a Blob in the preview.
 */
export function createFakeFileSystem({ entries = new Map() } = {}) {
  const rootDirectories = [DOCUMENTS_DIRECTORY, CACHE_DIRECTORY];

  const isDirectory = path =>
    rootDirectories.includes(path) || Boolean(entries.get(path)?.isDirectory);
  const isFile = path => entries.has(path) && !isDirectory(path);

  function readFile(path) {
    if (!isFile(path)) {
      throw createCodedError('ENOENT', `No file exists at path ${path}`);
    }
    return entries.get(path);
  }

  function writeFile(
    path,
    { content = '', size = DEFAULT_FILE_SIZE, modifiedAtMs = Date.now() } = {},
  ) {
    if (!isDirectory(getParentDirectory(path))) {
      throw createCodedError('ENOENT', `Path ${path} has no parent directory`);
    }
    if (isDirectory(path)) {
      throw createCodedError('EISDIR', `Path ${path} is a directory`);
    }
    entries.set(path, { content, size, modifiedAtMs });
  }

  let temporaryFileCount = 0;

  /** Writes `file` to an unused path in the cache that ends with `name`, and returns the path. */
  function writeTemporaryFile(name, file) {
    let path;
    do {
      temporaryFileCount += 1;
      path = `${CACHE_DIRECTORY}/${temporaryFileCount}-${name}`;
    } while (entries.has(path));
    writeFile(path, file);
    return path;
  }

  /** The sorted paths of the files at any depth under `directory`; of every file by default. */
  function listPaths(directory = '') {
    return [...entries.keys()]
      .filter(path => isFile(path) && path.startsWith(`${directory}/`))
      .sort();
  }

  async function createDirectory(path) {
    if (!rootDirectories.some(root => `${path}/`.startsWith(`${root}/`))) {
      throw createCodedError('EACCES', `Path ${path} is outside the sandbox`);
    }
    let directory = path;
    while (!isDirectory(directory)) {
      entries.set(directory, { isDirectory: true });
      directory = getParentDirectory(directory);
    }
  }

  async function listFiles(directory) {
    return listPaths(directory)
      .filter(path => getParentDirectory(path) === directory)
      .map(path => ({
        name: path.slice(directory.length + 1),
        path,
        modifiedAtMs: readFile(path).modifiedAtMs,
      }));
  }

  const adapter = {
    documentsDirectory: DOCUMENTS_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getFileUri: path => `file://${path}`,
    createDirectory,
    listFiles,
    hasFile: async path => isFile(path),
    getFileSize: async path => readFile(path).size,
    async copyFile(sourcePath, targetPath) {
      const { content, size } = readFile(sourcePath);
      writeFile(targetPath, { content, size });
    },
    async deleteFile(path) {
      if (isDirectory(path)) {
        throw createCodedError('EISDIR', `Path ${path} is a directory`);
      }
      entries.delete(path);
    },
  };

  return {
    adapter,
    isFile,
    readFile,
    writeFile,
    writeTemporaryFile,
    listPaths,
  };
}
