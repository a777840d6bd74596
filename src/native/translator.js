import TranslateText from '@react-native-ml-kit/translate-text';
import { NativeModules, Platform } from 'react-native';

const { MlKitLanguage } = NativeModules;

// ML Kit includes English, which can be neither downloaded nor deleted.
const BUILT_IN_LANG = 'en';

// Excludes "und" (undetermined) and romanized text such as "hi-Latn", which the language's
// translation model does not accept.
const TWO_LETTER_TAG_PATTERN = /^[a-z]{2}$/;

/** @returns {import('./adapterTypes').Translator} */
export function createTranslator() {
  return {
    async identifyLanguage(text) {
      const languageTag = await MlKitLanguage.identifyLanguage(text);
      return TWO_LETTER_TAG_PATTERN.test(languageTag) ? languageTag : null;
    },

    async isModelDownloaded(lang) {
      return lang === BUILT_IN_LANG || MlKitLanguage.isModelDownloaded(lang);
    },

    async downloadModel(lang, { allowsMeteredNetwork }) {
      if (lang !== BUILT_IN_LANG) {
        await MlKitLanguage.downloadModel(lang, allowsMeteredNetwork);
      }
    },

    async deleteModel(lang) {
      if (lang !== BUILT_IN_LANG) {
        await MlKitLanguage.deleteModel(lang);
      }
    },

    translate: Platform.select({
      android: (text, sourceLang, targetLang) =>
        TranslateText.translate({
          text,
          sourceLanguage: sourceLang,
          targetLanguage: targetLang,
          // The package's own download ignores `requireWifi` and would use mobile data.
          downloadModelIfNeeded: false,
        }),
      // The package has no iOS implementation.
      ios: (text, sourceLang, targetLang) =>
        MlKitLanguage.translate(text, sourceLang, targetLang),
    }),
  };
}
