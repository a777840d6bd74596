// Writes src/i18n/regions/<lang>.json from the Unicode CLDR data in Node.
// The app cannot ask the phone for these names: Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';
import { getCountries } from 'libphonenumber-js/max';
import { ALL_LANGS } from '../src/constants/languages.js';

for (const lang of ALL_LANGS) {
  const displayNames = new Intl.DisplayNames(lang, { type: 'region' });
  const names = Object.fromEntries(
    getCountries().map(region => [region, displayNames.of(region)]),
  );
  const outputUrl = new URL(
    `../src/i18n/regions/${lang}.json`,
    import.meta.url,
  );
  writeFileSync(outputUrl, `${JSON.stringify(names, null, 2)}\n`);
}
