import { MAX_READ_COUNT, MAX_STAR_COUNT } from '../../constants/limits';
import { createCodedError, ignoreError } from '../../utils/errors';
import { createObservable } from '../../utils/observable';
import { createTaskQueue } from '../../utils/promises';
import { loadRepairedIndex } from './indexRepair';
import {
  getImagePaths,
  getReadRecordName,
  INDEX_RECORD_NAME,
  isValidRead,
  listStoredReadIds,
  summarizeRead,
} from './readRecords';

function upsertSummary(summaries, newSummary) {
  return summaries.some(({ id }) => id === newSummary.id)
    ? summaries.map(summary =>
        summary.id === newSummary.id ? newSummary : summary,
      )
    : [newSummary, ...summaries];
}

function selectEvictedIds(summaries, protectedId) {
  const excessCount = summaries.length - MAX_READ_COUNT;
  if (excessCount <= 0) {
    return [];
  }
  return summaries
    .filter(({ id, starred }) => !starred && id !== protectedId)
    .slice(-excessCount)
    .map(({ id }) => id);
}

/** Stores one record per read, and an index of summaries. Every operation runs in one queue. */
export function createHistoryRepository({ recordStore, readFiles }) {
  const { getState, setState, subscribe } = createObservable({
    status: 'loading',
    summaries: [],
  });
  const enqueueTask = createTaskQueue();
  let isIndexCurrent = false;

  // On a full disk the index cannot be rewritten. Deleting it removes the excerpts of deleted reads
  // too, and the next launch rebuilds it.
  const replaceIndex = () =>
    recordStore
      .saveRecord(INDEX_RECORD_NAME, { summaries: getState().summaries })
      .catch(() => recordStore.deleteRecords([INDEX_RECORD_NAME]));

  async function reloadIndex() {
    isIndexCurrent = false;
    const index = await loadRepairedIndex(recordStore);
    isIndexCurrent = true;
    setState({ status: 'ready', summaries: index.summaries });
    if (index.isRepaired) {
      await replaceIndex().catch(ignoreError);
    }
    await readFiles.deleteOrphanedFiles(index).catch(ignoreError);
  }

  /** A write that failed or timed out may still have been applied, like an interrupted one. */
  function handleWriteFailure(error) {
    isIndexCurrent = false;
    enqueueTask(reloadIndex).catch(ignoreError);
    throw error;
  }

  /** Runs `task` only after the index has loaded, so that a failed load never leads to a write. */
  const enqueueWrite = task =>
    enqueueTask(async () => {
      if (!isIndexCurrent) {
        await reloadIndex();
      }
      await task().catch(handleWriteFailure);
    });

  const loadReadRecord = id =>
    recordStore.loadRecord(getReadRecordName(id), isValidRead);

  // Files that an interruption or a failure leaves behind are deleted at the next launch.
  async function removeReads(ids) {
    await recordStore.deleteRecords(ids.map(getReadRecordName));
    setState({
      summaries: getState().summaries.filter(({ id }) => !ids.includes(id)),
    });
    await readFiles.deleteFilesOfReads(ids).catch(ignoreError);
  }

  // `loadRepairedIndex` depends on this order: the index, the read, then the evictions.
  async function writeRead(read) {
    const summaries = upsertSummary(getState().summaries, summarizeRead(read));
    const evictedIds = selectEvictedIds(summaries, read.id);
    await recordStore.saveRecord(INDEX_RECORD_NAME, {
      summaries: summaries.filter(({ id }) => !evictedIds.includes(id)),
      lastWrittenId: read.id,
    });
    await recordStore.saveRecord(getReadRecordName(read.id), read);
    setState({ summaries });
    if (evictedIds.length > 0) {
      // The read is stored, and the next write repeats a failed eviction.
      await removeReads(evictedIds).catch(ignoreError);
    }
  }

  async function updateFields(id, fields) {
    const read = await loadReadRecord(id);
    if (read) {
      await writeRead({ ...read, ...fields });
    }
  }

  function loadIndex() {
    setState({ status: 'loading' });
    return enqueueTask(reloadIndex).catch(() => setState({ status: 'failed' }));
  }

  /**
   * Inserts or replaces `read`. A replacement keeps the stored star, which may be the newer one.
   *
   * @param {Record<string, string>} temporaryPaths The file to copy for each new image path.
   */
  const saveRead = (read, temporaryPaths = {}) =>
    enqueueWrite(async () => {
      const previous = getState().summaries.find(({ id }) => id === read.id);
      const previousPaths = previous?.imagePaths ?? [];
      const currentPaths = getImagePaths(read);
      const addedPaths = currentPaths.filter(
        path => !previousPaths.includes(path),
      );
      for (const path of addedPaths) {
        await readFiles.storeImage(temporaryPaths[path], path);
      }
      await writeRead({ ...read, starred: (previous ?? read).starred });
      const removedPaths = previousPaths.filter(
        path => !currentPaths.includes(path),
      );
      await readFiles.deleteImages(removedPaths).catch(ignoreError);
    });

  /** Rejects with code `STAR_LIMIT` if no unstarred read would be left for the cap to evict. */
  const setStarred = (id, starred) =>
    enqueueWrite(async () => {
      const starCount = getState().summaries.filter(
        summary => summary.starred && summary.id !== id,
      ).length;
      if (starred && starCount >= MAX_STAR_COUNT) {
        throw createCodedError(
          'STAR_LIMIT',
          `The star count is already ${starCount}`,
        );
      }
      await updateFields(id, { starred });
    });

  const setTranslation = (id, { translatedText, translatedLang }) =>
    enqueueWrite(() => updateFields(id, { translatedText, translatedLang }));

  const deleteRead = id =>
    enqueueWrite(async () => {
      await removeReads([id]);
      await replaceIndex();
    });

  // Needs no index, so it also works when the index cannot be loaded.
  async function removeAllReads() {
    const ids = await listStoredReadIds(recordStore);
    await recordStore.deleteRecords([
      INDEX_RECORD_NAME,
      ...ids.map(getReadRecordName),
    ]);
    setState({ status: 'ready', summaries: [] });
    await readFiles
      .deleteOrphanedFiles({ summaries: [], damagedIds: [] })
      .catch(ignoreError);
  }

  const deleteAllReads = () =>
    enqueueTask(() => removeAllReads().catch(handleWriteFailure));

  return {
    deleteAllReads,
    deleteRead,
    getState,
    loadIndex,
    /** Resolves null if the read is gone. */
    loadRead: id => enqueueTask(() => loadReadRecord(id)),
    saveRead,
    setStarred,
    setTranslation,
    subscribe,
  };
}
