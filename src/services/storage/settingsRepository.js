import {
  ALL_LANGS,
  DEFAULT_LANG,
  RECOGNITION_LANGS,
} from '../../constants/languages';
import { RATE_RANGE, TEXT_SCALE_RANGE } from '../../constants/limits';
import { clampNumber } from '../../utils/numbers';
import { createObservable } from '../../utils/observable';

/**
 * @typedef {object} Settings
 * @property {string} readLang Selects the recognition script.
 * @property {string} listenLang
 * @property {string | null} uiLang Null follows `listenLang`.
 * @property {string} voiceId The voice for `listenLang`; empty selects the best one.
 * @property {number} rate
 * @property {number} textScale
 * @property {boolean} highContrast
 * @property {boolean} autoReadOnShortcut
 * @property {boolean} setupDone
 * @property {number} setupStepIndex Where Setup resumes.
 */

const DEFAULT_RATE = 0.9;
const MIN_DEFAULT_TEXT_SCALE = 1.25;

function findPreferredLang(locale, supportedLangs) {
  return (
    locale.langs.find(lang => supportedLangs.includes(lang)) ?? DEFAULT_LANG
  );
}

function createDefaultSettings(locale, fontScale) {
  return {
    readLang: findPreferredLang(locale, RECOGNITION_LANGS),
    listenLang: findPreferredLang(locale, ALL_LANGS),
    uiLang: null,
    voiceId: '',
    rate: DEFAULT_RATE,
    textScale: clampNumber(
      fontScale,
      MIN_DEFAULT_TEXT_SCALE,
      TEXT_SCALE_RANGE.max,
    ),
    highContrast: false,
    autoReadOnShortcut: true,
    setupDone: false,
    setupStepIndex: 0,
  };
}

function isValidSettings({ readLang, listenLang, uiLang, rate, textScale }) {
  const isInRange = (value, { min, max }) => value >= min && value <= max;
  return (
    RECOGNITION_LANGS.includes(readLang) &&
    ALL_LANGS.includes(listenLang) &&
    ALL_LANGS.includes(uiLang ?? listenLang) &&
    isInRange(rate, RATE_RANGE) &&
    isInRange(textScale, TEXT_SCALE_RANGE)
  );
}

export function createSettingsRepository({ recordStore, locale, fontScale }) {
  const defaults = createDefaultSettings(locale, fontScale);
  const { getState, setState, subscribe } = createObservable({
    status: 'loading',
    settings: defaults,
  });
  const record = recordStore.openRecord({
    name: 'settings',
    isValid: storedSettings =>
      isValidSettings({ ...defaults, ...storedSettings }),
    emptyValue: defaults,
  });
  // Every write holds all changes since launch, so it also stores those whose own write failed.
  const changedSettings = {};

  const getSettings = () => getState().settings;

  async function loadSettings() {
    try {
      const storedSettings = await record.loadValue();
      setState({
        status: 'ready',
        settings: { ...defaults, ...storedSettings },
      });
    } catch {
      setState({ status: 'failed' });
    }
  }

  /** Opens the app after a failed load, without Setup and without touching the stored settings. */
  function continueWithDefaults() {
    setState({ status: 'ready', settings: { ...defaults, setupDone: true } });
  }

  /** Applies `patch` at once. The promise rejects if it could not be stored. */
  function updateSettings(patch) {
    Object.assign(changedSettings, patch);
    setState({ settings: { ...getSettings(), ...patch } });
    return record.updateValue(storedSettings => ({
      ...storedSettings,
      ...changedSettings,
    }));
  }

  function getInterfaceLang() {
    const { setupDone, uiLang, listenLang } = getSettings();
    return setupDone
      ? uiLang ?? listenLang
      : findPreferredLang(locale, ALL_LANGS);
  }

  return {
    continueWithDefaults,
    getInterfaceLang,
    getSettings,
    getState,
    loadSettings,
    subscribe,
    updateSettings,
  };
}
