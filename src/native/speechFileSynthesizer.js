import { NativeModules } from 'react-native';
import { createFileSystem } from './fileSystem';
import { getNativeRate } from './speechRate';

const { SpeechFileSynthesizer } = NativeModules;

function createSynthesisError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Settles as `startCall()` does, but rejects as soon as `signal` is aborted. */
function callUntilAborted(signal, startCall) {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () =>
      reject(createSynthesisError('CANCELLED', 'The synthesis was cancelled.'));
    if (signal.aborted) {
      rejectAsCancelled();
      return;
    }
    signal.addEventListener('abort', rejectAsCancelled);
    startCall()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}

async function appendChunks({ chunks, onProgress }, signal) {
  // An engine may report an error, or nothing at all, for blank text.
  const spokenChunks = chunks.filter(chunk => chunk.trim() !== '');
  const totalLength = spokenChunks.join('').length;
  let completedLength = 0;
  let fileHasAudio = false;

  for (const chunk of spokenChunks) {
    const chunkHasAudio = await callUntilAborted(signal, () =>
      SpeechFileSynthesizer.appendSpeech(chunk),
    );
    fileHasAudio = fileHasAudio || chunkHasAudio;
    completedLength += chunk.length;
    onProgress(completedLength / totalLength);
  }
  if (!fileHasAudio) {
    throw createSynthesisError('NO_AUDIO', 'The chunks produced no audio.');
  }
}

async function writeSpeechFile(request, signal) {
  const { outputPath, voiceId, rate } = request;
  try {
    await callUntilAborted(signal, () =>
      SpeechFileSynthesizer.openFile(outputPath, voiceId, getNativeRate(rate)),
    );
    await appendChunks(request, signal);
    await callUntilAborted(signal, () => SpeechFileSynthesizer.closeFile());
  } catch (error) {
    await SpeechFileSynthesizer.closeFile();
    await createFileSystem().deleteFile(outputPath);
    throw error;
  }
}

/**
 * The audio-file methods of the `SpeechEngine` adapter. The native module writes one file at a
 * time, so a new request cancels the one in progress.
 */
export function createSpeechFileSynthesizer() {
  let abortController = null;
  let lastSynthesis = Promise.resolve();

  /** Resolves once the engine is released and the partial file is deleted. */
  async function cancelFileSynthesis() {
    abortController?.abort();
    await Promise.allSettled([lastSynthesis]);
  }

  function synthesizeToFile(request) {
    const cancellation = cancelFileSynthesis();
    abortController = new AbortController();
    const { signal } = abortController;
    lastSynthesis = cancellation.then(() => writeSpeechFile(request, signal));
    return lastSynthesis;
  }

  return {
    canSynthesizeToFile: () => SpeechFileSynthesizer.isAvailable(),
    synthesizeToFile,
    cancelFileSynthesis,
  };
}
