import { ALL_LANGS } from '../../constants/languages';
import { ignoreError } from '../../utils/errors';
import { createObservable } from '../../utils/observable';
import { applyTimeout } from '../../utils/promises';

/**
 * @typedef {object} LanguagePack
 * @property {string} lang
 * @property {'ocr' | 'translate' | 'voice'} kind Only `translate` packs are stored: recognition
 *   models are built in, and voices belong to the phone.
 * @property {number} sizeMb
 * @property {'absent' | 'downloading' | 'ready' | 'failed'} state
 * @property {number} progress 0 or 1, since ML Kit reports nothing in between.
 */

export const RECOGNITION_PACK_SIZE_MB = 4;
const TRANSLATION_PACK_SIZE_MB = 30;

// ML Kit translates through English, whose model is built in.
const DOWNLOADABLE_LANGS = ALL_LANGS.filter(lang => lang !== 'en');

const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000;

function createTranslationPack(lang, state) {
  return {
    lang,
    kind: 'translate',
    sizeMb: TRANSLATION_PACK_SIZE_MB,
    state,
    progress: state === 'ready' ? 1 : 0,
  };
}

function canDownload(connection, { allowsMeteredNetwork }) {
  return (
    connection === 'wifi' || (connection === 'metered' && allowsMeteredNetwork)
  );
}

/** The packs that translating between two languages needs. */
export function selectRequiredPacks(packs, sourceLang, targetLang) {
  return sourceLang === targetLang
    ? []
    : packs.filter(({ lang }) => lang === sourceLang || lang === targetLang);
}

/** Downloads and removes translation models. Its state is `{packs, connection}`. */
export function createLanguagePackManager({
  translator,
  networkMonitor,
  recordStore,
}) {
  const { getState, setState, subscribe } = createObservable({
    packs: DOWNLOADABLE_LANGS.map(lang =>
      createTranslationPack(lang, 'absent'),
    ),
    // Until the phone reports otherwise, a download needs consent.
    connection: 'metered',
  });
  const record = recordStore.openRecord({
    name: 'language-packs',
    isValid: packs => packs.every(pack => typeof pack.lang === 'string'),
    emptyValue: [],
  });

  const findPack = (packs, lang) => packs.find(pack => pack.lang === lang);

  function setPackState(lang, state) {
    const newPack = createTranslationPack(lang, state);
    setState({
      packs: getState().packs.map(pack =>
        pack.lang === lang ? newPack : pack,
      ),
    });
    return newPack;
  }

  // The phone is the source of truth, so a failed write only loses the offer to retry.
  function savePackState(lang, state) {
    const newPack = setPackState(lang, state);
    record
      .updateValue(packs => [
        ...packs.filter(pack => pack.lang !== lang),
        newPack,
      ])
      .catch(ignoreError);
  }

  async function refreshPack(pack, storedPack) {
    const isDownloaded = await translator.isModelDownloaded(pack.lang);
    const isUnchanged = findPack(getState().packs, pack.lang) === pack;
    if (isUnchanged && pack.state !== 'downloading') {
      const wasUnfinished = ['downloading', 'failed'].includes(
        storedPack?.state,
      );
      const missingState = wasUnfinished ? 'failed' : 'absent';
      setPackState(pack.lang, isDownloaded ? 'ready' : missingState);
    }
  }

  /** Reconciles each pack with the phone. A download that was interrupted becomes `failed`. */
  async function refreshPacks() {
    const { packs } = getState();
    const storedPacks = await record.loadValue().catch(() => []);
    await Promise.all(
      packs.map(pack =>
        refreshPack(pack, findPack(storedPacks, pack.lang)).catch(ignoreError),
      ),
    );
  }

  /** ML Kit's download stays pending without an allowed connection, so that counts as a failure. */
  function downloadWhileConnected(lang, options) {
    let unsubscribe;
    return new Promise((resolve, reject) => {
      unsubscribe = subscribe(({ connection }) => {
        if (!canDownload(connection, options)) {
          reject(
            new Error(
              `connection became "${connection}" during downloadModel("${lang}")`,
            ),
          );
        }
      });
      applyTimeout(
        translator.downloadModel(lang, options),
        DOWNLOAD_TIMEOUT_MS,
        'translator.downloadModel',
      ).then(resolve, reject);
    }).finally(() => unsubscribe());
  }

  /**
   * Never rejects: the outcome is the pack's state. Without `allowsMeteredNetwork` the download
   * starts only on Wi-Fi, and the phone is told to keep it there.
   */
  async function downloadPack(lang, { allowsMeteredNetwork }) {
    const { packs, connection } = getState();
    if (
      !canDownload(connection, { allowsMeteredNetwork }) ||
      ['downloading', 'ready'].includes(findPack(packs, lang).state)
    ) {
      return;
    }
    savePackState(lang, 'downloading');
    try {
      await downloadWhileConnected(lang, { allowsMeteredNetwork });
      savePackState(lang, 'ready');
    } catch {
      savePackState(lang, 'failed');
    }
  }

  async function removePack(lang) {
    await translator.deleteModel(lang);
    savePackState(lang, 'absent');
  }

  function watchConnection() {
    const handleChange = connection => setState({ connection });
    networkMonitor.getConnection().then(handleChange, ignoreError);
    return networkMonitor.subscribe(handleChange);
  }

  return {
    downloadPack,
    getState,
    refreshPacks,
    removePack,
    subscribe,
    watchConnection,
  };
}
