import { NO_VOICES, hangCall, rejectCall } from './fixtures';
import { fillField, pressControl } from './steps';

const STEP_NAMES = [
  'readLang',
  'listenLang',
  'voice',
  'speed',
  'packs',
  'shortcut',
  'contact',
];

/** Setup resumes at its stored step. */
function resumeSetup(stepName, settings) {
  const setupStepIndex = STEP_NAMES.indexOf(stepName);
  return {
    seed: { settings: { setupDone: false, setupStepIndex, ...settings } },
    expectedKey: `setup.headlines.${stepName}`,
  };
}

const PACKS_STEP = resumeSetup('packs', { listenLang: 'hi' });

export const SETUP_STATES = {
  'setup-1-read-language': { ...resumeSetup('readLang'), isMultilingual: true },
  'setup-2-listen-language': {
    ...resumeSetup('listenLang'),
    isMultilingual: true,
  },
  'setup-3-voice': { ...resumeSetup('voice'), isMultilingual: true },
  'setup-3-voice-missing': {
    ...resumeSetup('voice'),
    phoneOptions: NO_VOICES,
    expectedKey: 'voice.missing',
  },
  'setup-4-speed': { ...resumeSetup('speed'), isMultilingual: true },
  'setup-5-packs': { ...PACKS_STEP, isMultilingual: true },
  'setup-5-packs-offline': {
    ...resumeSetup('packs'),
    conditions: { network: 'offline' },
    expectedKey: 'packs.needsWifi',
  },
  'setup-5-packs-downloading': {
    ...PACKS_STEP,
    faults: [hangCall('translator.downloadModel')],
    steps: [pressControl('packs.download')],
    expectedKey: 'packs.downloading',
  },
  'setup-5-packs-failed': {
    ...PACKS_STEP,
    faults: [rejectCall('translator.downloadModel')],
    steps: [pressControl('packs.download')],
    expectedKey: 'packs.failed',
  },
  'setup-6-shortcut': { ...resumeSetup('shortcut'), isMultilingual: true },
  'setup-6-shortcut-added': {
    ...resumeSetup('shortcut'),
    steps: [pressControl('shortcut.add')],
    expectedKey: 'shortcut.added',
  },
  'setup-6-shortcut-declined': {
    ...resumeSetup('shortcut'),
    phoneOptions: { cameraShortcut: { requestResult: 'declined' } },
    steps: [pressControl('shortcut.add')],
    expectedKey: 'shortcut.declined',
  },
  'setup-6-shortcut-unsupported': {
    ...resumeSetup('shortcut'),
    phoneOptions: { cameraShortcut: { status: 'unsupported' } },
    expectedKey: 'shortcut.unsupported',
  },
  'setup-6-shortcut-quick-action': {
    ...resumeSetup('shortcut'),
    phoneOptions: { cameraShortcut: { status: 'quickAction' } },
    expectedKey: 'shortcut.quickAction',
  },
  'setup-7-contact': { ...resumeSetup('contact'), isMultilingual: true },
  'setup-7-contact-skip-dialog': {
    ...resumeSetup('contact'),
    steps: [fillField('contacts.name', 'Anita'), pressControl('setup.skip')],
    expectedKey: 'contacts.discardTitle',
  },
};
