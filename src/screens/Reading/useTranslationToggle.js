import { useMemo, useState } from 'react';
import { useSetting } from '../../hooks/useSetting';

/** `translation` is `{text, lang}` while the read's saved translation is shown, else null. */
export function useTranslationToggle({ translatedText, translatedLang }) {
  const listenLang = useSetting('listenLang');
  const [isTranslationShown, setIsTranslationShown] = useState(false);

  const translation = useMemo(
    () =>
      isTranslationShown && translatedText
        ? { text: translatedText, lang: translatedLang }
        : null,
    [isTranslationShown, translatedLang, translatedText],
  );

  return {
    hasUsableTranslation: translatedLang === listenLang,
    setIsTranslationShown,
    translation,
  };
}
