import { assemblePhone, createFakePhone } from '../test/fakes/createFakePhone';
import { applyConditions } from './conditions';
import { createCallLog } from './createCallLog';
import { observeCalls } from './observeCalls';
import { openPersistentMap } from './openPersistentMap';
import { SCENARIOS } from './scenarios';
import { seedPhone } from './seedPhone';
import { createBrowserCamera } from './standIns/camera';
import { getBrowserLocale } from './standIns/deviceLocale';
import { createBrowserFileSystem } from './standIns/fileSystem';
import { createBrowserImagePicker } from './standIns/imagePicker';
import { createBrowserImageResizer } from './standIns/imageResizer';
import { createBrowserShareReceiver } from './standIns/shareReceiver';
import { createBrowserSpeechEngine } from './standIns/speechEngine';
import { createBrowserTextRecognizer } from './standIns/textRecognizer';

function addBrowserStandIns({ adapters: _adapters, ...fakes }) {
  const { fileSystem } = fakes;
  return assemblePhone({
    ...fakes,
    camera: createBrowserCamera(fakes.camera),
    fileSystem: createBrowserFileSystem(fileSystem),
    imagePicker: createBrowserImagePicker(fileSystem),
    imageResizer: createBrowserImageResizer(fileSystem),
    shareReceiver: createBrowserShareReceiver(fakes.shareReceiver),
    speechEngine: createBrowserSpeechEngine(fakes.speechEngine, fileSystem),
    textRecognizer: createBrowserTextRecognizer(fileSystem),
  });
}

/** Translation models and the pinned shortcut belong to the system, so they outlive a restart. */
function persistSystemState({ translator, cameraShortcut }, systemState) {
  const saveModels = () =>
    systemState.set('downloadedLangs', translator.getDownloadedLangs());
  observeCalls(translator, 'setDownloadedLangs', saveModels);
  observeCalls(translator.adapter, 'downloadModel', saveModels);
  observeCalls(translator.adapter, 'deleteModel', saveModels);
  observeCalls(cameraShortcut.adapter, 'requestShortcut', async () =>
    systemState.set('shortcutStatus', await cameraShortcut.adapter.getStatus()),
  );
}

/** The tests' fake phone with browser stand-ins, stored data, and the state that `params` names. */
export async function createPreviewPhone(params) {
  const stores = await Promise.all(
    ['files', 'keyValues', 'systemState'].map(openPersistentMap),
  );
  const [files, keyValues, systemState] = stores;

  async function flushData() {
    await Promise.all(stores.map(store => store.flush()));
  }

  async function eraseData() {
    stores.forEach(store => store.clear());
    await flushData();
  }

  const scenarioName = params.get('scenario');
  const needsSeeding =
    Object.hasOwn(SCENARIOS, scenarioName) &&
    systemState.get('scenarioName') !== scenarioName;
  if (needsSeeding) {
    await eraseData();
  }

  const phone = addBrowserStandIns(
    createFakePhone({
      cameraShortcut: { status: systemState.get('shortcutStatus') },
      deviceLocale: getBrowserLocale(),
      fileSystem: { entries: files },
      keyValueStore: { entries: keyValues },
      translator: { downloadedLangs: systemState.get('downloadedLangs') },
    }),
  );
  persistSystemState(phone, systemState);
  document.addEventListener('visibilitychange', () =>
    phone.appLifecycle.setInForeground(!document.hidden),
  );

  if (needsSeeding) {
    await seedPhone(phone, SCENARIOS[scenarioName].seed);
    systemState.set('scenarioName', scenarioName);
    await flushData();
  }
  applyConditions(phone, params);

  return {
    ...phone,
    callLog: createCallLog(phone.adapters),
    flushData,
    eraseData,
  };
}
