import { readFileSync } from 'node:fs';
import { ALL_LANGS } from '../../src/constants/languages';
import { readXmlElements } from './readXmlElements';

const ANDROID_VALUES_DIRECTORIES = { en: 'values', id: 'values-in' };

function readAndroidStrings(lang) {
  const directory = ANDROID_VALUES_DIRECTORIES[lang] ?? `values-${lang}`;
  return readXmlElements(
    `android/app/src/main/res/${directory}/strings.xml`,
    'string',
  )
    .filter(element => element.getAttribute('translatable') !== 'false')
    .map(element => [element.getAttribute('name'), element.textContent]);
}

function readIosStrings(path) {
  return [...readFileSync(path, 'utf8').matchAll(/^"(.+)" = "(.+)";$/gm)].map(
    ([, key, text]) => [key, text],
  );
}

function readNativeStrings(lang) {
  return Object.fromEntries([
    ...readAndroidStrings(lang),
    ...readIosStrings(`ios/Papertell/${lang}.lproj/InfoPlist.strings`),
    ...readIosStrings(`ios/ShareExtension/${lang}.lproj/Localizable.strings`),
  ]);
}

const englishStrings = readNativeStrings('en');

describe.each(ALL_LANGS.filter(lang => lang !== 'en'))(
  'native strings in %s',
  lang => {
    test('have the same keys as English', () => {
      expect(Object.keys(readNativeStrings(lang))).toEqual(
        Object.keys(englishStrings),
      );
    });

    test('all differ from English', () => {
      const untranslatedEntries = Object.entries(
        readNativeStrings(lang),
      ).filter(([key, text]) => text === englishStrings[key]);

      expect(untranslatedEntries).toEqual([]);
    });
  },
);

test.each(ALL_LANGS)("native strings in %s use the app's wording", lang => {
  const catalogue = JSON.parse(
    readFileSync(`src/i18n/locales/${lang}.json`, 'utf8'),
  );

  expect(readNativeStrings(lang)).toMatchObject({
    camera_shortcut_title: catalogue.home.read,
    share_close: catalogue.common.close,
    share_failed: catalogue.readErrors.shareUnreadable,
  });
});
