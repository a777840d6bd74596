import {
  advanceTime,
  capturePaper,
  pressControl,
} from '../../support/renderApp';
import { answerDialog, pressButtons } from '../../support/userActions';

export const STORED_TEXT = 'Su cita es el lunes.';
const NEW_TEXT = 'Your new glasses are ready.';
const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000;

const CAMERA_FAILED = 'The camera did not start';
const IMAGE_UNREADABLE = 'This photo could not be opened. Try another one.';
const NOT_KEPT = /^This paper could not be kept in Past reads/;
const SHARE_FAILED = 'Sharing did not open. Please try again.';
const DELETE_FAILED = 'Could not delete. Please try again.';
const VOICE_MISSING = 'This phone has no English voice yet.';

// Without confidence, as on iOS, the photo's luminance is read too.
const readNewPaper = phone =>
  capturePaper(phone, [NEW_TEXT], { confidence: null });
const pressOnCamera = (...names) => pressButtons('Read a paper', ...names);
const pressOnReading = (...names) =>
  pressButtons('Past reads', /^Su cita/, ...names);
const pressOnPacks = (...names) =>
  pressButtons('Settings', /^Language packs/, ...names);
const requestVoice = () => pressButtons('Settings', /^Voice/, 'Get the voice');

async function deleteStoredRead() {
  await pressOnReading('Delete');
  await answerDialog('Delete this read?', 'Delete');
}

async function cancelAudio() {
  await pressOnReading('Share', 'Share audio');
  await pressControl('Cancel');
}

async function removePack() {
  await pressOnPacks('Remove: Translate Spanish');
  await answerDialog('Remove this pack?', 'Remove');
}

/** Waits on Settings, which spares the test ten minutes of the progress bar's animation frames. */
async function downloadPack() {
  await pressOnPacks('Download: Translate Hindi', 'Back');
  await advanceTime(DOWNLOAD_TIMEOUT_MS);
  await pressButtons(/^Language packs/);
}

const SAVED_PAPER = {
  runFlow: readNewPaper,
  text: NEW_TEXT,
  button: 'Replay',
  addedTexts: [NEW_TEXT],
};
const UNSAVED_PAPER = {
  runFlow: readNewPaper,
  text: NOT_KEPT,
  button: 'Replay',
};
const UNREADABLE_PHOTO = {
  runFlow: readNewPaper,
  text: IMAGE_UNREADABLE,
  button: 'Read',
};
const FAILED_CAMERA = {
  runFlow: () => pressOnCamera(),
  text: CAMERA_FAILED,
  button: 'Try again',
};

/**
 * What the user is left with when an adapter method fails.
 *
 * @typedef {object} FaultCase
 * @property {(phone: object) => Promise<void>} runFlow Leads from Home to a call of the method.
 * @property {string | RegExp} text The message, or the result of a flow that the fault cannot harm.
 * @property {string | RegExp} [pendingText] Replaces `text` while a method that waits for the user
 *   hangs, since such a method has no timeout.
 * @property {string} button The way on.
 * @property {string[]} [addedTexts] The reads that the flow stores.
 * @property {object} [phoneOptions]
 *
 * @type {Record<string, FaultCase>}
 */
export const FAULT_CASES = {
  'camera.hasDevice': FAILED_CAMERA,
  'camera.hasPermission': FAILED_CAMERA,
  'camera.requestPermission': {
    phoneOptions: { camera: { hasPermission: false } },
    runFlow: () => pressOnCamera(),
    text: CAMERA_FAILED,
    pendingText: 'The camera is needed to read papers',
    button: 'Pick a photo',
  },
  'cameraShortcut.getStatus': {
    runFlow: () => pressButtons('Settings'),
    text: 'Camera shortcut',
    button: 'Add the shortcut',
  },
  'cameraShortcut.requestShortcut': {
    runFlow: () => pressButtons('Settings', 'Add the shortcut'),
    text: 'The shortcut was not added. You can try again.',
    pendingText: 'Camera shortcut',
    button: 'Add the shortcut',
  },
  'fileSystem.copyFile': UNSAVED_PAPER,
  'fileSystem.createDirectory': UNSAVED_PAPER,
  'fileSystem.deleteFile': SAVED_PAPER,
  'fileSystem.getFileSize': UNREADABLE_PHOTO,
  'fileSystem.hasFile': {
    runFlow: () => pressOnReading('Share', 'Send to family'),
    text: SHARE_FAILED,
    button: 'Share text',
  },
  'fileSystem.listFiles': SAVED_PAPER,
  'imagePicker.pickImage': {
    runFlow: () => pressOnCamera('Pick photo'),
    text: IMAGE_UNREADABLE,
    pendingText: 'Pick photo',
    button: 'Read',
  },
  'imageResizer.readLuminance': SAVED_PAPER,
  'imageResizer.resizeImage': UNREADABLE_PHOTO,
  'keyValueStore.getAllKeys': {
    runFlow: () => pressButtons('Past reads'),
    text: 'Past reads could not be opened',
    button: 'Try again',
  },
  'keyValueStore.getItem': {
    runFlow: () => advanceTime(),
    text: 'Could not open your settings',
    button: 'Continue',
  },
  'keyValueStore.multiRemove': {
    runFlow: deleteStoredRead,
    text: DELETE_FAILED,
    button: 'Delete',
  },
  'keyValueStore.multiSet': UNSAVED_PAPER,
  'linking.openAppSettings': {
    phoneOptions: { camera: { hasPermission: false } },
    runFlow: () => pressOnCamera('Open settings'),
    text: /^Open the phone’s Settings and allow Papertell/,
    button: 'Pick a photo',
  },
  'linking.openDialer': {
    runFlow: () => pressButtons('Family help', 'Call Asha'),
    text: 'The dialer did not open. Please dial the number yourself.',
    button: 'Call Asha',
  },
  'networkMonitor.getConnection': {
    runFlow: () => pressOnPacks('Download: Translate Hindi'),
    text: 'Use mobile data?',
    button: 'Use mobile data',
  },
  'screenReader.isEnabled': SAVED_PAPER,
  'shareSheet.shareFiles': {
    runFlow: () => pressButtons('Family help', 'Send photo to Asha'),
    text: SHARE_FAILED,
    pendingText: 'Last paper',
    button: 'Send photo to Asha',
  },
  'shareSheet.shareText': {
    runFlow: () => pressOnReading('Share', 'Share text'),
    text: SHARE_FAILED,
    pendingText: 'Share this paper',
    button: 'Close',
  },
  'speechEngine.canSynthesizeToFile': {
    runFlow: () => pressOnReading('Share'),
    text: 'Share this paper',
    button: 'Share text',
  },
  'speechEngine.cancelFileSynthesis': {
    runFlow: cancelAudio,
    text: STORED_TEXT,
    button: 'Play',
  },
  'speechEngine.listVoices': { ...SAVED_PAPER, text: VOICE_MISSING },
  'speechEngine.openEngineInstaller': {
    phoneOptions: { speechEngine: { hasEngine: false } },
    runFlow: requestVoice,
    text: 'How to add a voice',
    button: 'Get the voice',
  },
  'speechEngine.openVoiceInstaller': {
    phoneOptions: { speechEngine: { voices: [] } },
    runFlow: requestVoice,
    text: 'How to add a voice',
    button: 'Get the voice',
  },
  'speechEngine.speak': {
    ...SAVED_PAPER,
    text: 'The voice stopped. Press Play to go on.',
    button: 'Play',
  },
  'speechEngine.stop': {
    runFlow: () => pressOnReading('Pause'),
    text: STORED_TEXT,
    button: 'Play',
  },
  'speechEngine.synthesizeToFile': {
    runFlow: () => pressOnReading('Share', 'Share audio'),
    text: 'The audio could not be made. You can share the text instead.',
    button: 'Share text',
  },
  'textRecognizer.recognizeText': {
    runFlow: readNewPaper,
    text: 'No text found. Move closer and try again.',
    button: 'Read',
  },
  'translator.deleteModel': {
    runFlow: removePack,
    text: DELETE_FAILED,
    button: 'Remove: Translate Spanish',
  },
  'translator.downloadModel': {
    runFlow: downloadPack,
    text: 'Did not finish',
    button: 'Retry: Translate Hindi',
  },
  'translator.identifyLanguage': SAVED_PAPER,
  'translator.isModelDownloaded': {
    runFlow: () => pressOnReading('Translate', 'Download'),
    text: `[en] ${STORED_TEXT}`,
    button: 'Original',
  },
  'translator.translate': {
    runFlow: () => pressOnReading('Translate'),
    text: 'The translation did not work.',
    button: 'Try again',
  },
};
