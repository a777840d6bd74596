import { ALL_LANGS } from '../../src/constants/languages';
import { loadFormatter } from './loadFormatter';
import { readCatalogue } from './readCatalogue';

const listKeys = catalogue => [...catalogue.keys()].sort();
const listPlaceholders = message => message.match(/\{+[^}]*\}+/g)?.sort();
const listTags = message => message.match(/<[^>]*>/g);

function mapMessages(lang, transformMessage) {
  return Object.fromEntries(
    [...readCatalogue(lang)].map(([key, message]) => [
      key,
      transformMessage(message),
    ]),
  );
}

describe.each(ALL_LANGS.filter(lang => lang !== 'en'))(
  'the %s catalogue',
  lang => {
    test.each(['locales', 'regions'])(
      "has exactly English's keys in %s/",
      directory => {
        expect(listKeys(readCatalogue(lang, directory))).toEqual(
          listKeys(readCatalogue('en', directory)),
        );
      },
    );

    test("has English's placeholders", () => {
      expect(mapMessages(lang, listPlaceholders)).toEqual(
        mapMessages('en', listPlaceholders),
      );
    });

    test("has English's tags, in the same order", () => {
      expect(mapMessages(lang, listTags)).toEqual(mapMessages('en', listTags));
    });

    test('has no blank message', () => {
      expect(
        [...readCatalogue(lang)].filter(([, message]) => !message.trim()),
      ).toEqual([]);
    });

    test('is the one that its language loads', async () => {
      const { t, formatRegion } = await loadFormatter(lang);

      expect(t('facts.warning')).toBe(readCatalogue(lang).get('facts.warning'));
      expect(formatRegion('DE')).toBe(readCatalogue(lang, 'regions').get('DE'));
    });

    test('has a plural form for every count up to 365', async () => {
      const { t } = await loadFormatter(lang);

      const usedLangs = Array.from(
        { length: 366 },
        (_, count) =>
          t('facts.dayCount', { count, returnDetails: true }).usedLng,
      );

      expect([...new Set(usedLangs)]).toEqual([lang]);
    });
  },
);
