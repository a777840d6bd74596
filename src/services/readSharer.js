import { createCodedError, ignoreError, throwIfAborted } from '../utils/errors';
import { splitIntoChunks } from './speech/textChunks';

// Android's engine fails at about 4,000 characters.
const MAX_AUDIO_CHUNK_LENGTH = 1000;
const AUDIO_PROGRESS_TIMEOUT_MS = 60000;

/** Hands a read's text, audio or photos to the system share sheet. */
export function createReadSharer({
  fileSystem,
  shareSheet,
  speechEngine,
  readFiles,
  settingsRepository,
  voiceCatalog,
}) {
  /** Shares the photos that still exist, or the text if there is none. */
  async function sharePhotos({ readId, photoPaths, caption, text }) {
    const paths = [];
    for (const photoPath of photoPaths) {
      if (await fileSystem.hasFile(photoPath)) {
        // Android can share files from the cache only.
        const outgoingPath = await readFiles.createOutgoingPath(readId, 'jpg');
        await fileSystem.copyFile(photoPath, outgoingPath);
        paths.push(outgoingPath);
      }
    }
    if (paths.length > 0) {
      await shareSheet.shareFiles({ paths, mimeType: 'image/jpeg', caption });
    } else {
      await shareSheet.shareText(text);
    }
  }

  /** Rejects as soon as `signal` aborts or the engine stops reporting progress. */
  function synthesizeAudio(request, { onProgress, signal }) {
    let isActive = true;
    let watchdogTimer;
    return new Promise((resolve, reject) => {
      // A cancellation applies to the engine's current synthesis, which may be a later one.
      function abortSynthesis(code) {
        if (isActive) {
          reject(createCodedError(code, `File synthesis ended with ${code}`));
          speechEngine.cancelFileSynthesis().catch(ignoreError);
        }
      }
      function handleProgress(fraction) {
        if (isActive) {
          clearTimeout(watchdogTimer);
          watchdogTimer = setTimeout(
            () => abortSynthesis('TIMEOUT'),
            AUDIO_PROGRESS_TIMEOUT_MS,
          );
          onProgress(fraction);
        }
      }
      signal.addEventListener('abort', () => abortSynthesis('CANCELLED'));
      handleProgress(0);
      speechEngine
        .synthesizeToFile({ ...request, onProgress: handleProgress })
        .then(resolve, reject);
    }).finally(() => {
      isActive = false;
      clearTimeout(watchdogTimer);
    });
  }

  /** Speaks `text` into a WAV file with the chosen voice and rate, and resolves its path. */
  async function createAudioFile({ readId, text, lang, onProgress, signal }) {
    const outputPath = await readFiles.createOutgoingPath(readId, 'wav');
    throwIfAborted(signal);
    const request = {
      chunks: splitIntoChunks(text, lang, MAX_AUDIO_CHUNK_LENGTH).map(
        chunk => chunk.text,
      ),
      voiceId: voiceCatalog.selectVoice(lang).id,
      rate: settingsRepository.getSettings().rate,
      outputPath,
    };
    await synthesizeAudio(request, { onProgress, signal });
    return outputPath;
  }

  return {
    canCreateAudioFile: () =>
      speechEngine.canSynthesizeToFile().catch(() => false),
    createAudioFile,
    shareAudioFile: path =>
      shareSheet.shareFiles({ paths: [path], mimeType: 'audio/wav' }),
    sharePhotos,
    shareText: text => shareSheet.shareText(text),
  };
}
