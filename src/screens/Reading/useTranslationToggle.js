import { useMemo, useState } from 'react';
import { useSetting } from '../../hooks/useSetting';

/** `translation` is `{text, lang}` while the read's saved translation is shown, else null. */
export function useTranslationToggle({ translatedText, translatedLang }) {
  const listenLang = useSetting('listenLang');
  // Null until the first toggle.
  const [isTranslationShown, setIsTranslationShown] = useState(null);

  const translation = useMemo(
    () =>
      isTranslationShown && translatedText
        ? { text: translatedText, lang: translatedLang }
        : null,
    [isTranslationShown, translatedLang, translatedText],
  );

  return {
    // Another language is asked for once each time that the read is opened.
    hasUsableTranslation:
      translatedLang === listenLang ||
      (translatedLang !== null && isTranslationShown !== null),
    setIsTranslationShown,
    translation,
  };
}
