/**
 * Every interface, speech and translation language, in display order.
 * `recognitionScript` is set for the languages whose print the app recognises.
 */
export const LANGUAGES = {
  en: { nativeName: 'English', recognitionScript: 'Latin' },
  hi: { nativeName: 'हिन्दी', recognitionScript: 'Devanagari' },
  mr: { nativeName: 'मराठी', recognitionScript: 'Devanagari' },
  es: { nativeName: 'Español', recognitionScript: 'Latin' },
  pt: { nativeName: 'Português', recognitionScript: 'Latin' },
  fr: { nativeName: 'Français', recognitionScript: 'Latin' },
  de: { nativeName: 'Deutsch', recognitionScript: 'Latin' },
  id: { nativeName: 'Bahasa Indonesia', recognitionScript: 'Latin' },
  bn: { nativeName: 'বাংলা' },
  te: { nativeName: 'తెలుగు' },
  ta: { nativeName: 'தமிழ்' },
  gu: { nativeName: 'ગુજરાતી' },
  ur: { nativeName: 'اردو', isRightToLeft: true },
  kn: { nativeName: 'ಕನ್ನಡ' },
};

export const DEFAULT_LANG = 'en';

export const ALL_LANGS = Object.keys(LANGUAGES);

export const RECOGNITION_LANGS = ALL_LANGS.filter(
  lang => LANGUAGES[lang].recognitionScript,
);

export function getTextDirection(lang) {
  return LANGUAGES[lang].isRightToLeft ? 'rtl' : 'ltr';
}

export function usesLatinScript(lang) {
  return LANGUAGES[lang].recognitionScript === 'Latin';
}
