import { createEmitter } from './createEmitter';

/** `requestResult` is the outcome of the launcher's prompt to pin the shortcut. */
export function createFakeCameraShortcut({
  status = 'available',
  requestResult = 'added',
} = {}) {
  const launcher = { status, requestResult };
  const launches = createEmitter({ buffersEvents: true });
  const requestedLabels = [];

  async function requestShortcut(label) {
    requestedLabels.push(label);
    if (['unsupported', 'quickAction'].includes(launcher.status)) {
      return 'unsupported';
    }
    if (launcher.requestResult === 'added') {
      launcher.status = 'added';
    }
    return launcher.requestResult;
  }

  return {
    adapter: {
      getStatus: async () => launcher.status,
      requestShortcut,
      subscribe: launches.subscribe,
    },
    requestedLabels,
    setStatus(nextStatus) {
      launcher.status = nextStatus;
    },
    setRequestResult(nextResult) {
      launcher.requestResult = nextResult;
    },
    emitLaunch: () => launches.emit(),
    getListenerCount: launches.getListenerCount,
  };
}

export function createFakeLinking() {
  const dialedNumbers = [];
  let settingsOpenCount = 0;
  return {
    adapter: {
      async openDialer(phoneNumber) {
        dialedNumbers.push(phoneNumber);
      },
      async openAppSettings() {
        settingsOpenCount += 1;
      },
    },
    dialedNumbers,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

export function createFakeShareReceiver(fileSystem) {
  const shares = createEmitter({ buffersEvents: true });
  return {
    adapter: { subscribe: shares.subscribe },
    emitShare: shares.emit,
    /** Shares a temporary copy of `file`, an optional `{content, size}`, and returns its path. */
    emitImageShare(file) {
      const path = fileSystem.writeTemporaryFile('shared.jpg', file);
      shares.emit({ type: 'image', path });
      return path;
    },
    getListenerCount: shares.getListenerCount,
  };
}

export function createFakeShareSheet(fileSystem) {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    adapter: {
      async shareText(text) {
        sharedTexts.push(text);
      },
      async shareFiles(files) {
        const cachedPaths = fileSystem.listPaths(
          fileSystem.adapter.cacheDirectory,
        );
        if (!files.paths.every(path => cachedPaths.includes(path))) {
          throw new Error(`Paths ${files.paths} are not all in cacheDirectory`);
        }
        sharedFiles.push(files);
      },
    },
    sharedTexts,
    sharedFiles,
  };
}
