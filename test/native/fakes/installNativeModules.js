import { Platform } from 'react-native';
import { installCameraLibrary } from './cameraLibrary';
import {
  installAccessibilityInfo,
  installAppState,
  installLinking,
  installVibration,
} from './coreModules';
import {
  installAsyncStorageModule,
  installKeepAwakeModule,
  installLocalizeModule,
  installNetInfoModule,
  installShareModule,
} from './deviceModules';
import { installFileSystemModule } from './fileSystemModule';
import {
  installImageDecoderLibrary,
  installImagePickerModule,
  installImageResizerModule,
} from './imageModules';
import { installOwnModules } from './ownModules';
import { installSpeechModule } from './speechModule';
import { installTextRecognitionModule } from './textRecognitionModule';

export const PLATFORMS = ['android', 'ios'];

/**
 * Sets `Platform.OS` and installs a fresh set of fake native modules. The libraries look their
 * modules up on import, so load src/native/ with `require` after this call.
 *
 * @param {'android' | 'ios'} platform
 * @returns {object} The controls of each fake, keyed by the adapter that runs over it.
 *
 * @example
 * const phone = installNativeModules('android');
 * const { createNativeAdapters } = require('../../src/native/createNativeAdapters');
 * phone.textRecognizer.setParagraphs(['Dear customer']);
 * render(<App adapters={createNativeAdapters()} />);
 */
export function installNativeModules(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const fileSystem = installFileSystemModule(platform);

  return {
    ...installOwnModules(platform),
    appLifecycle: installAppState(),
    camera: installCameraLibrary(platform, fileSystem),
    deviceLocale: installLocalizeModule(),
    fileSystem,
    haptics: installVibration(),
    imageDecoder: installImageDecoderLibrary(platform, fileSystem),
    imagePicker: installImagePickerModule(platform, fileSystem),
    imageResizer: installImageResizerModule(platform, fileSystem),
    keepAwake: installKeepAwakeModule(),
    keyValueStore: installAsyncStorageModule(),
    linking: installLinking(),
    networkMonitor: installNetInfoModule(platform),
    screenReader: installAccessibilityInfo(),
    shareSheet: installShareModule(),
    speechEngine: installSpeechModule(platform),
    textRecognizer: installTextRecognitionModule(platform, fileSystem),
  };
}
