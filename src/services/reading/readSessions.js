import uuid from 'react-native-uuid';
import { createEmptyRead } from './readAssembly';
import { createReadSession } from './readSession';

/** Holds the open read sessions by read id, since a route can carry only the id. */
export function createReadSessions(dependencies) {
  const sessions = new Map();

  /** Starts a new read with `page`, and returns its id. */
  function startSession(page) {
    const readId = uuid.v4();
    const session = createReadSession(dependencies, createEmptyRead(readId));
    session.addPage(page);
    sessions.set(readId, session);
    return readId;
  }

  /** Returns the open session of a read, or opens one that loads it from storage. */
  function openSession(readId) {
    if (!sessions.has(readId)) {
      const session = createReadSession(dependencies, null);
      session.loadRead(readId);
      sessions.set(readId, session);
    }
    return sessions.get(readId);
  }

  async function closeSession(readId) {
    const session = sessions.get(readId);
    sessions.delete(readId);
    await session?.deleteTemporaryFiles();
  }

  return { closeSession, openSession, startSession };
}
