import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTextDirection } from '../constants/languages';
import { createFormatter } from '../i18n/formatter';
import { useServices } from './ServicesContext';

const LocaleContext = createContext(null);

/** Renders nothing until the settings have selected a language and its catalogue has loaded. */
export const LocaleProvider = ({ children }) => {
  const { i18n, locale } = useServices();
  const { t, ready: isReady } = useTranslation();
  const lang = i18n.language;

  const value = useMemo(
    () =>
      isReady &&
      lang && {
        ...createFormatter({ ...locale, t, lang }),
        direction: getTextDirection(lang),
      },
    [isReady, lang, locale, t],
  );

  return value ? (
    <LocaleContext.Provider value={value}>{children}</LocaleContext.Provider>
  ) : null;
};

/** The interface language's formatter (see `createFormatter`), with its layout `direction`. */
export function useLocale() {
  return useContext(LocaleContext);
}
