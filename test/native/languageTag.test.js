import { parseLanguageTag } from '../../src/native/languageTag';

test.each([
  ['en-US', 'en', 'US'],
  ['mr_IN', 'mr', 'IN'],
  ['EN-au', 'en', 'AU'],
  ['de', 'de', null],
  ['in_ID', 'id', 'ID'],
  ['ind_IDN', 'id', 'ID'],
  ['hin_IND_f00', 'hi', 'IN'],
  ['eng_ZAF', 'en', null],
  ['hi-Deva-IN', 'hi', 'IN'],
  ['ur_PK_#Arab', 'ur', 'PK'],
  ['en-GB-u-sd-gbsct', 'en', 'GB'],
  ['es-419', 'es', null],
  ['fil_PH', null, 'PH'],
  ['', null, null],
])('parses "%s" as language %s and region %s', (tag, lang, region) => {
  expect(parseLanguageTag(tag)).toEqual({ lang, region });
});
