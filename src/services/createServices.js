import { createI18n } from '../i18n/createI18n';
import { ignoreError } from '../utils/errors';
import { applyAdapterTimeouts } from './adapterTimeouts';
import { createReadSessions } from './reading/readSessions';
import { createRecognitionPipeline } from './reading/recognitionPipeline';
import { createReadSharer } from './readSharer';
import { createAnnouncer } from './speech/announcer';
import { createSpeechPlayer } from './speech/speechPlayer';
import { createVoiceCatalog } from './speech/voiceCatalog';
import { createContactRepository } from './storage/contactRepository';
import { createHistoryRepository } from './storage/historyRepository';
import { createReadFiles } from './storage/readFiles';
import { createRecordStore } from './storage/recordStore';
import { createSettingsRepository } from './storage/settingsRepository';
import { createLanguagePackManager } from './translation/languagePackManager';

/** Builds every service over the adapters. Nothing is loaded or subscribed until `startServices`. */
export function createServices(untimedAdapters, fontScale = 1) {
  const adapters = applyAdapterTimeouts(untimedAdapters);
  const locale = adapters.deviceLocale.getLocale();
  const recordStore = createRecordStore(adapters);
  const readFiles = createReadFiles(adapters);
  const settingsRepository = createSettingsRepository({
    recordStore,
    locale,
    fontScale,
  });
  const historyRepository = createHistoryRepository({ recordStore, readFiles });
  const readSessions = createReadSessions({ historyRepository, readFiles });
  const voiceCatalog = createVoiceCatalog({
    ...adapters,
    settingsRepository,
    locale,
  });
  const speechPlayer = createSpeechPlayer({
    ...adapters,
    settingsRepository,
    voiceCatalog,
  });

  return {
    adapters,
    announcer: createAnnouncer({ ...adapters, speechPlayer }),
    contactRepository: createContactRepository({ recordStore }),
    historyRepository,
    i18n: createI18n(),
    languagePackManager: createLanguagePackManager({
      ...adapters,
      recordStore,
    }),
    locale,
    readFiles,
    readSessions,
    readSharer: createReadSharer({
      ...adapters,
      readFiles,
      settingsRepository,
      voiceCatalog,
    }),
    recognitionPipeline: createRecognitionPipeline({
      ...adapters,
      locale,
      readFiles,
      settingsRepository,
    }),
    settingsRepository,
    speechPlayer,
    voiceCatalog,
  };
}

/** Loads stored data and subscribes to the phone. Returns a function that unsubscribes. */
export function startServices(services) {
  const { i18n, settingsRepository } = services;
  // `i18n.language` changes only after the catalogue has loaded.
  let requestedLang = null;

  function syncInterfaceLang() {
    const lang = settingsRepository.getInterfaceLang();
    if (lang !== requestedLang) {
      requestedLang = lang;
      i18n.changeLanguage(lang);
    }
  }

  // Voices and models can change, and files can expire, while the app is in the background.
  function refreshPhoneState() {
    services.voiceCatalog.refreshVoices();
    services.languagePackManager.refreshPacks();
    services.readFiles.deleteExpiredOutgoingFiles().catch(ignoreError);
  }

  function handleLifecycleChange(isInForeground) {
    if (isInForeground) {
      refreshPhoneState();
    } else {
      services.speechPlayer.pauseActivePlayback();
    }
  }

  const unsubscribeFunctions = [
    settingsRepository.subscribe(syncInterfaceLang),
    services.adapters.appLifecycle.subscribe(handleLifecycleChange),
    services.announcer.watchScreenReader(),
    services.languagePackManager.watchConnection(),
  ];
  settingsRepository.loadSettings();
  services.contactRepository.loadContacts();
  services.historyRepository.loadIndex();
  services.readFiles.deleteAbandonedCaptures().catch(ignoreError);
  refreshPhoneState();

  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
