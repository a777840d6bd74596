import {
  getReadRecordName,
  INDEX_RECORD_NAME,
  isValidIndex,
  isValidRead,
  listStoredReadIds,
  summarizeRead,
} from './readRecords';

function skipDamagedRecord(error) {
  if (error.code !== 'DAMAGED_RECORD') {
    throw error;
  }
  return null;
}

/**
 * Loads the index and reconciles it with the stored reads, which are the source of truth.
 *
 * The index is written before the read that it describes and names that read as `lastWrittenId`.
 * After an interruption, only that summary can be stale, so only that read is loaded again, along
 * with any read that the index lacks.
 *
 * @returns {Promise<{summaries: object[], damagedIds: string[], isRepaired: boolean}>} Summaries
 *   are newest first. `isRepaired` is true if they differ from the stored index.
 */
export async function loadRepairedIndex(recordStore) {
  const [index, storedIds] = await Promise.all([
    recordStore
      .loadRecord(INDEX_RECORD_NAME, isValidIndex)
      .catch(skipDamagedRecord),
    listStoredReadIds(recordStore),
  ]);
  const trustedSummaries = new Map(
    index?.summaries.map(summary => [summary.id, summary]),
  );
  trustedSummaries.delete(index?.lastWrittenId);

  async function loadSummary(id) {
    const read = await recordStore
      .loadRecord(getReadRecordName(id), isValidRead)
      .catch(skipDamagedRecord);
    return read && summarizeRead(read);
  }

  const summaries = [];
  const damagedIds = [];
  for (const id of storedIds) {
    const summary = trustedSummaries.get(id) ?? (await loadSummary(id));
    if (summary) {
      summaries.push(summary);
    } else {
      damagedIds.push(id);
    }
  }
  summaries.sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1,
  );
  const isRepaired =
    JSON.stringify(summaries) !== JSON.stringify(index?.summaries ?? []);
  return { summaries, damagedIds, isRepaired };
}
