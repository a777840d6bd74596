import { NO_VOICES, PAST_READS, rejectCall } from './fixtures';
import { pressControl, scrollToMessage } from './steps';

const pressInSettings = (...keys) =>
  ['settings.title', ...keys].map(key => pressControl(key));

const HINDI_PACK = { settings: { listenLang: 'hi' }, downloadedLangs: ['hi'] };

export const SETTINGS_STATES = {
  settings: {
    steps: pressInSettings(),
    expectedKey: 'settings.listening',
    isMultilingual: true,
  },
  'settings-speed-sample': {
    steps: pressInSettings('settings.faster'),
    expectedKey: 'settings.listening',
  },
  'settings-text-400': {
    seed: { settings: { textScale: 4 } },
    steps: [...pressInSettings(), scrollToMessage('settings.textSample')],
    expectedKey: 'settings.textSample',
  },
  'settings-save-failed-toast': {
    faults: [rejectCall('keyValueStore.multiSet')],
    steps: pressInSettings('settings.largerText'),
    expectedKey: 'common.saveFailed',
  },
  'settings-delete-all-dialog': {
    seed: PAST_READS,
    steps: pressInSettings('settings.deleteAll'),
    expectedKey: 'settings.deleteAllMessage',
  },
  'settings-deleted-all-toast': {
    seed: PAST_READS,
    steps: pressInSettings('settings.deleteAll', 'common.delete'),
    expectedKey: 'settings.deletedAll',
  },
  'settings-voice': {
    steps: pressInSettings('voice.title'),
    expectedKey: 'voice.name',
    isMultilingual: true,
  },
  'settings-voice-missing': {
    phoneOptions: NO_VOICES,
    steps: pressInSettings('voice.title'),
    expectedKey: 'voice.missing',
  },
  'settings-voice-install-dialog': {
    phoneOptions: NO_VOICES,
    steps: pressInSettings('voice.title', 'voice.install'),
    expectedKey: 'voice.installTitle',
  },
  'settings-read-language': {
    steps: pressInSettings('settings.readLang'),
    expectedKey: 'settings.readLang',
    isMultilingual: true,
  },
  'settings-listen-language': {
    steps: pressInSettings('settings.listenLang'),
    expectedKey: 'settings.listenLang',
    isMultilingual: true,
  },
  'settings-app-language': {
    steps: pressInSettings('settings.uiLang'),
    expectedKey: 'settings.sameAsListening',
    isMultilingual: true,
  },
  'settings-packs': {
    seed: HINDI_PACK,
    steps: pressInSettings('packs.title'),
    expectedKey: 'packs.remove',
    isMultilingual: true,
  },
  'settings-packs-offline': {
    conditions: { network: 'offline' },
    steps: pressInSettings('packs.title'),
    expectedKey: 'packs.needsWifi',
  },
  'settings-packs-offline-dialog': {
    conditions: { network: 'offline' },
    steps: pressInSettings('packs.title', 'packs.download'),
    expectedKey: 'packs.offline',
  },
  'settings-packs-metered-dialog': {
    conditions: { network: 'metered' },
    steps: pressInSettings('packs.title', 'packs.download'),
    expectedKey: 'packs.meteredMessage',
  },
  'settings-packs-remove-dialog': {
    seed: HINDI_PACK,
    steps: pressInSettings('packs.title', 'packs.remove'),
    expectedKey: 'packs.removeTitle',
  },
  'settings-about': {
    steps: pressInSettings('about.title'),
    expectedKey: 'about.advice',
    isMultilingual: true,
  },
};
