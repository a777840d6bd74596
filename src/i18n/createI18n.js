import 'intl-pluralrules';
import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { DEFAULT_LANG } from '../constants/languages';
import { CATALOGUE_LOADERS } from './catalogueLoaders';

/** Creates an i18next instance that has no language until `changeLanguage` is called. */
export function createI18n() {
  const i18n = createInstance();
  i18n
    .use(
      resourcesToBackend((lang, namespace) =>
        CATALOGUE_LOADERS[namespace][lang](),
      ),
    )
    .init({
      fallbackLng: DEFAULT_LANG,
      initAsync: false,
      interpolation: { escapeValue: false },
      ns: Object.keys(CATALOGUE_LOADERS),
      react: { useSuspense: false },
    });
  return i18n;
}
