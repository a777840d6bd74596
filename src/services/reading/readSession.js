import { ignoreError } from '../../utils/errors';
import { createObservable } from '../../utils/observable';
import { getImagePaths } from '../storage/readRecords';
import { addPageToRead } from './readAssembly';

/**
 * The read that is open on screen. Changes apply in memory at once and are stored in the
 * background, so speech never waits for storage and a read that cannot be stored is still usable.
 *
 * @typedef {object} ReadSessionState
 * @property {'loading' | 'ready' | 'failed'} status
 * @property {Read | null} read
 * @property {Read | null} readBeforeLastPage Set if the last page was added in this session.
 * @property {Record<string, string>} temporaryPaths The cached file of each image that is not
 *   stored yet, by image path.
 * @property {boolean} isSaveFailed
 */

export function createReadSession(
  { historyRepository, readFiles },
  initialRead,
) {
  const { getState, setState, subscribe } = createObservable({
    status: 'loading',
    read: initialRead,
    readBeforeLastPage: null,
    temporaryPaths: {},
    isSaveFailed: false,
  });
  let lastSave = Promise.resolve();

  const updateRead = fields =>
    setState({ read: { ...getState().read, ...fields } });

  async function loadRead(readId) {
    setState({ status: 'loading' });
    const read = await historyRepository.loadRead(readId).catch(() => null);
    setState({ status: read ? 'ready' : 'failed', read });
  }

  async function saveRead() {
    const { read, temporaryPaths } = getState();
    try {
      await historyRepository.saveRead(read, temporaryPaths);
    } catch (error) {
      setState({ isSaveFailed: true });
      throw error;
    }
    const unsavedEntries = Object.entries(getState().temporaryPaths).filter(
      ([imagePath]) => !temporaryPaths[imagePath],
    );
    setState({
      isSaveFailed: false,
      temporaryPaths: Object.fromEntries(unsavedEntries),
    });
    await readFiles.deleteTemporaryFiles(Object.values(temporaryPaths));
  }

  function startSave() {
    const save = saveRead();
    lastSave = save.catch(ignoreError);
    return save;
  }

  function setLastPage(readBeforeLastPage, page) {
    const read = {
      ...addPageToRead(readBeforeLastPage, page),
      starred: getState().read.starred,
    };
    const temporaryPaths = { ...getState().temporaryPaths };
    if (page.temporaryImagePath) {
      temporaryPaths[getImagePaths(read).pop()] = page.temporaryImagePath;
    }
    setState({ status: 'ready', read, readBeforeLastPage, temporaryPaths });
    startSave();
  }

  /** A star tells the user that the read is kept, so this rejects unless the read is stored. */
  async function setStarred(starred) {
    await lastSave;
    if (getState().isSaveFailed) {
      await startSave();
    }
    await historyRepository.setStarred(getState().read.id, starred);
    updateRead({ starred });
  }

  /** Applies `translation` at once. The promise rejects if it could not be stored. */
  function setTranslation(translation) {
    updateRead(translation);
    return historyRepository.setTranslation(getState().read.id, translation);
  }

  /** The absolute path of each page's photo, whether or not it has been stored. */
  function getPhotoPaths() {
    const { read, temporaryPaths } = getState();
    return getImagePaths(read).map(
      path => temporaryPaths[path] ?? readFiles.resolveImagePath(path),
    );
  }

  async function deleteTemporaryFiles() {
    await lastSave;
    await readFiles.deleteTemporaryFiles(
      Object.values(getState().temporaryPaths),
    );
  }

  return {
    addPage: page => setLastPage(getState().read, page),
    deleteTemporaryFiles,
    getPhotoPaths,
    getState,
    loadRead,
    replaceLastPage: page => setLastPage(getState().readBeforeLastPage, page),
    setStarred,
    setTranslation,
    subscribe,
  };
}
