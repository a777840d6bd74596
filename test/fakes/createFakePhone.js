import { createFakeCamera } from './createFakeCamera';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeSpeechEngine } from './createFakeSpeechEngine';
import { createFakeTranslator } from './createFakeTranslator';
import {
  createFakeAppLifecycle,
  createFakeDeviceLocale,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeNetworkMonitor,
  createFakeScreenReader,
} from './deviceFakes';
import {
  createFakeImagePicker,
  createFakeImageResizer,
  createFakeTextRecognizer,
} from './imageFakes';
import {
  createFakeCameraShortcut,
  createFakeLinking,
  createFakeShareReceiver,
  createFakeShareSheet,
} from './interAppFakes';

/** Adds `adapters`, the prop for `App`, to a set of `{adapter, ...controls}` keyed by name. */
export function assemblePhone(fakes) {
  const adapters = Object.fromEntries(
    Object.entries(fakes).map(([name, fake]) => [name, fake.adapter]),
  );
  return { adapters, ...fakes };
}

/**
 * An in-memory phone. Its controls and `options` are both grouped by adapter name.
 *
 * @example
 * const phone = createFakePhone({ networkMonitor: { connection: 'offline' } });
 * render(<App adapters={phone.adapters} />);
 * phone.shareReceiver.emitShare({ type: 'text', text: 'Hello' });
 */
export function createFakePhone(options = {}) {
  const fileSystem = createFakeFileSystem(options.fileSystem);
  const networkMonitor = createFakeNetworkMonitor(options.networkMonitor);

  return assemblePhone({
    appLifecycle: createFakeAppLifecycle(),
    camera: createFakeCamera(fileSystem, options.camera),
    cameraShortcut: createFakeCameraShortcut(options.cameraShortcut),
    deviceLocale: createFakeDeviceLocale(options.deviceLocale),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(fileSystem, options.imagePicker),
    imageResizer: createFakeImageResizer(fileSystem),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(options.keyValueStore),
    linking: createFakeLinking(),
    networkMonitor,
    screenReader: createFakeScreenReader(options.screenReader),
    shareReceiver: createFakeShareReceiver(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    speechEngine: createFakeSpeechEngine(fileSystem, options.speechEngine),
    textRecognizer: createFakeTextRecognizer(
      fileSystem,
      options.textRecognizer,
    ),
    translator: createFakeTranslator(networkMonitor, options.translator),
  });
}
