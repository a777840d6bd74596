import { applyTimeout } from '../utils/promises';

const QUERY_TIMEOUT_MS = 5000;
const STORAGE_TIMEOUT_MS = 10000;
const ENGINE_START_TIMEOUT_MS = 10000;
const PROCESSING_TIMEOUT_MS = 30000;

/**
 * The longest wait for each adapter method. Not listed are the methods that wait for the user, which
 * never block the screen, and those whose caller monitors their progress (speech and downloads).
 */
const TIMEOUTS_MS = {
  camera: { hasDevice: QUERY_TIMEOUT_MS, hasPermission: QUERY_TIMEOUT_MS },
  cameraShortcut: { getStatus: QUERY_TIMEOUT_MS },
  fileSystem: {
    copyFile: STORAGE_TIMEOUT_MS,
    createDirectory: STORAGE_TIMEOUT_MS,
    deleteFile: STORAGE_TIMEOUT_MS,
    getFileSize: STORAGE_TIMEOUT_MS,
    hasFile: STORAGE_TIMEOUT_MS,
    listFiles: STORAGE_TIMEOUT_MS,
  },
  imageResizer: {
    readLuminance: QUERY_TIMEOUT_MS,
    resizeImage: PROCESSING_TIMEOUT_MS,
  },
  keyValueStore: {
    getAllKeys: STORAGE_TIMEOUT_MS,
    getItem: STORAGE_TIMEOUT_MS,
    multiRemove: STORAGE_TIMEOUT_MS,
    multiSet: STORAGE_TIMEOUT_MS,
  },
  // iOS answers `openDialer` only after the user has confirmed or cancelled.
  linking: {
    openAppSettings: QUERY_TIMEOUT_MS,
    openDialer: PROCESSING_TIMEOUT_MS,
  },
  networkMonitor: { getConnection: QUERY_TIMEOUT_MS },
  speechEngine: {
    canSynthesizeToFile: QUERY_TIMEOUT_MS,
    listVoices: ENGINE_START_TIMEOUT_MS,
    openEngineInstaller: QUERY_TIMEOUT_MS,
    openVoiceInstaller: QUERY_TIMEOUT_MS,
  },
  textRecognizer: { recognizeText: PROCESSING_TIMEOUT_MS },
  translator: {
    deleteModel: STORAGE_TIMEOUT_MS,
    identifyLanguage: QUERY_TIMEOUT_MS,
    isModelDownloaded: QUERY_TIMEOUT_MS,
    translate: PROCESSING_TIMEOUT_MS,
  },
};

/** Returns adapters whose methods reject with code `TIMEOUT` when the phone does not answer. */
export function applyAdapterTimeouts(adapters) {
  const timedAdapters = { ...adapters };
  for (const [adapterName, timeouts] of Object.entries(TIMEOUTS_MS)) {
    const adapter = adapters[adapterName];
    timedAdapters[adapterName] = { ...adapter };
    for (const [methodName, timeoutMs] of Object.entries(timeouts)) {
      timedAdapters[adapterName][methodName] = async (...args) =>
        applyTimeout(
          adapter[methodName](...args),
          timeoutMs,
          `${adapterName}.${methodName}`,
        );
    }
  }
  return timedAdapters;
}
