import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter } from '../../src/i18n/formatter';

export async function loadFormatter(lang, locale) {
  const t = await createI18n().changeLanguage(lang);
  return createFormatter({ t, lang, ...locale });
}
