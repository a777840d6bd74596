import { createAppLifecycle } from './appLifecycle';
import { createCamera } from './camera';
import { createCameraShortcut } from './cameraShortcut';
import { createDeviceLocale } from './deviceLocale';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createImagePicker } from './imagePicker';
import { createImageResizer } from './imageResizer';
import { createKeepAwake } from './keepAwake';
import { createKeyValueStore } from './keyValueStore';
import { createLinking } from './linking';
import { createNetworkMonitor } from './networkMonitor';
import { createScreenReader } from './screenReader';
import { createShareReceiver } from './shareReceiver';
import { createShareSheet } from './shareSheet';
import { createSpeechEngine } from './speechEngine';
import { createTextRecognizer } from './textRecognizer';
import { createTranslator } from './translator';

/**
 * Call once: some adapters subscribe to native events for the life of the app.
 *
 * @returns {Adapters}
 */
export function createNativeAdapters() {
  return {
    appLifecycle: createAppLifecycle(),
    camera: createCamera(),
    cameraShortcut: createCameraShortcut(),
    deviceLocale: createDeviceLocale(),
    fileSystem: createFileSystem(),
    haptics: createHaptics(),
    imagePicker: createImagePicker(),
    imageResizer: createImageResizer(),
    keepAwake: createKeepAwake(),
    keyValueStore: createKeyValueStore(),
    linking: createLinking(),
    networkMonitor: createNetworkMonitor(),
    screenReader: createScreenReader(),
    shareReceiver: createShareReceiver(),
    shareSheet: createShareSheet(),
    speechEngine: createSpeechEngine(),
    textRecognizer: createTextRecognizer(),
    translator: createTranslator(),
  };
}
