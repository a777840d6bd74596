import { createCodedError } from '../../src/utils/errors';
import { sleepFor } from './sleepFor';

const CHUNK_DURATION_MS = 200;

/** The part of the fake speech engine that writes audio files. */
export function createFakeFileSynthesizer(fileSystem) {
  const requests = [];
  let activeRequest = null;

  async function synthesizeToFile(request) {
    const { chunks, outputPath, onProgress } = request;
    requests.push(request);
    activeRequest = request;
    for (let index = 0; index < chunks.length; index += 1) {
      await sleepFor(CHUNK_DURATION_MS);
      if (activeRequest !== request) {
        throw createCodedError('CANCELLED', 'File synthesis was cancelled');
      }
      onProgress((index + 1) / chunks.length);
    }
    fileSystem.writeFile(outputPath, { content: chunks.join(' ') });
  }

  async function cancelFileSynthesis() {
    activeRequest = null;
  }

  return { requests, synthesizeToFile, cancelFileSynthesis };
}
