import { applyConditions } from '../../../dev/conditions';
import { seedPhone } from '../../../dev/seedPhone';
import { createBrowserCamera } from '../../../dev/standIns/camera';
import { createBrowserFileSystem } from '../../../dev/standIns/fileSystem';
import { assemblePhone, createFakePhone } from '../../fakes/createFakePhone';
import { createManualSpeechEngine } from './createManualSpeechEngine';

const FAULT_OUTCOMES = {
  hang: () => new Promise(() => {}),
  reject: error => Promise.reject(error),
  throw: error => {
    throw error;
  },
};

/**
 * @typedef {object} Fault
 * @property {string} method As "adapterName.methodName".
 * @property {'hang' | 'reject' | 'throw'} outcome
 * @property {*} [argument] Limits the fault to calls with this first argument.
 */
function injectFault(adapters, { method, outcome, argument }) {
  const [adapterName, methodName] = method.split('.');
  const originalMethod = adapters[adapterName][methodName];
  adapters[adapterName][methodName] = (...args) =>
    argument === undefined || argument === args[0]
      ? FAULT_OUTCOMES[outcome](new Error(`Injected fault in ${method}`))
      : originalMethod(...args);
}

/**
 * The tests' fake phone, with the preview's camera picture and speech that advances on request.
 *
 * @typedef {object} LaunchOptions
 * @property {string} [lang] The language of the phone and of the interface.
 * @property {object} [seed] The stored data; see `seedPhone`.
 * @property {object} [conditions] The preview's URL parameters; see `CONDITIONS`.
 * @property {object} [phoneOptions] See `createFakePhone`.
 * @property {Fault[]} [faults]
 */
export async function createHostPhone({
  lang,
  seed = {},
  conditions,
  phoneOptions,
  faults = [],
}) {
  const { adapters: _adapters, ...fakes } = createFakePhone({
    deviceLocale: { langs: [lang], region: 'IN' },
    ...phoneOptions,
  });
  const phone = assemblePhone({
    ...fakes,
    camera: createBrowserCamera(fakes.camera),
    fileSystem: createBrowserFileSystem(fakes.fileSystem),
    speechEngine: createManualSpeechEngine(fakes.speechEngine),
  });

  await seedPhone(phone, {
    ...seed,
    settings: { uiLang: lang, ...seed.settings },
  });
  applyConditions(phone, new URLSearchParams(conditions));
  faults.forEach(fault => injectFault(phone.adapters, fault));

  return { ...phone, injectFault: fault => injectFault(phone.adapters, fault) };
}
