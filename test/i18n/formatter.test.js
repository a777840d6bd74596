import fc from 'fast-check';
import { foldDigits } from '../../src/analysis/foldText';
import { ALL_LANGS } from '../../src/constants/languages';
import { formatReadError } from '../../src/i18n/formatReadError';
import { loadFormatter } from './loadFormatter';

const normalizeSpaces = text => text.replace(/\s/g, ' ');

afterEach(() => {
  jest.restoreAllMocks();
});

describe('an amount', () => {
  test.each`
    lang    | region  | total          | currency | shown              | spoken
    ${'en'} | ${'US'} | ${'1240.50'}   | ${'USD'} | ${'$1,240.50'}     | ${'1240.50 US dollars'}
    ${'en'} | ${'US'} | ${'1.00'}      | ${'USD'} | ${'$1.00'}         | ${'1 US dollar'}
    ${'en'} | ${'US'} | ${'0.00'}      | ${'EUR'} | ${'€0.00'}         | ${'0 euros'}
    ${'en'} | ${'US'} | ${'99.50'}     | ${'JPY'} | ${'¥99.50'}        | ${'99.50 Japanese yen'}
    ${'en'} | ${'IN'} | ${'124000.05'} | ${'INR'} | ${'₹1,24,000.05'}  | ${'124000.05 Indian rupees'}
    ${'en'} | ${null} | ${'1240.00'}   | ${null}  | ${'1,240.00'}      | ${'1240'}
    ${'en'} | ${'DE'} | ${'158.00'}    | ${null}  | ${'158,00'}        | ${'158'}
    ${'de'} | ${'DE'} | ${'1240.50'}   | ${'EUR'} | ${'1.240,50 €'}    | ${'1240,50 Euro'}
    ${'fr'} | ${'FR'} | ${'1240.50'}   | ${'EUR'} | ${'1 240,50 €'}    | ${'1240,50 euros'}
    ${'es'} | ${'ES'} | ${'12400.50'}  | ${'EUR'} | ${'12.400,50 €'}   | ${'12400,50 euros'}
    ${'es'} | ${'MX'} | ${'12400.50'}  | ${'MXN'} | ${'$12,400.50'}    | ${'12400.50 pesos mexicanos'}
    ${'pt'} | ${'BR'} | ${'1240.50'}   | ${'BRL'} | ${'R$ 1.240,50'}   | ${'1240,50 Reais brasileiros'}
    ${'id'} | ${'ID'} | ${'150000.50'} | ${'IDR'} | ${'Rp 150.000,50'} | ${'150000,50 Rupiah Indonesia'}
    ${'hi'} | ${'IN'} | ${'1240.50'}   | ${'INR'} | ${'₹1,240.50'}     | ${'1240.50 भारतीय रुपए'}
    ${'ur'} | ${'IN'} | ${'1240.50'}   | ${null}  | ${'1,240.50'}      | ${'1240.50'}
    ${'mr'} | ${'IN'} | ${'1240.50'}   | ${'INR'} | ${'₹१,२४०.५०'}     | ${'1240.50 भारतीय रुपये'}
  `(
    'in $lang-$region, $total $currency is shown as $shown and spoken as $spoken',
    async ({ lang, region, shown, spoken, ...amount }) => {
      const { formatAmount, formatSpokenAmount } = await loadFormatter(lang, {
        region,
      });

      expect(normalizeSpaces(formatAmount(amount))).toBe(shown);
      expect(normalizeSpaces(formatSpokenAmount(amount))).toBe(spoken);
    },
  );

  test('is spoken before its currency on Android, whose format starts with the name', async () => {
    const { formatSpokenAmount } = await loadFormatter('en', { region: 'GB' });
    jest
      .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
      .mockReturnValueOnce(() => '1240.50')
      .mockReturnValueOnce(() => 'British Pound1240.50');

    expect(formatSpokenAmount({ total: '1240.50', currency: 'GBP' })).toBe(
      '1240.50 British Pound',
    );
  });

  describe('in any language, region and currency', () => {
    const PARAMETERS = { seed: 20270109, numRuns: 1000 };
    const caseArbitrary = fc.record({
      lang: fc.constantFrom(...ALL_LANGS),
      region: fc.constantFrom(
        null,
        'US',
        'IN',
        'BR',
        'ID',
        'DE',
        'CH',
        'MX',
        'PK',
        'BD',
        'ZA',
      ),
      currency: fc.constantFrom(
        null,
        'USD',
        'INR',
        'EUR',
        'BRL',
        'IDR',
        'JPY',
        'CLP',
        'CHF',
        'PKR',
      ),
      total: fc
        .integer({ min: 0, max: 1e13 })
        .map(cents => (cents / 100).toFixed(2)),
    });

    test('is shown with every digit', async () => {
      await fc.assert(
        fc.asyncProperty(caseArbitrary, async ({ lang, region, ...amount }) => {
          const { formatAmount } = await loadFormatter(lang, { region });

          const digits = foldDigits(formatAmount(amount)).replace(/\D/g, '');

          // A currency without minor units drops ".00".
          expect([
            amount.total.replace('.', ''),
            amount.total.replace('.00', ''),
          ]).toContain(digits);
        }),
        PARAMETERS,
      );
    });

    test('is spoken as one ungrouped number of the same value', async () => {
      await fc.assert(
        fc.asyncProperty(caseArbitrary, async ({ lang, region, ...amount }) => {
          const { formatSpokenAmount } = await loadFormatter(lang, { region });

          const numbers = foldDigits(formatSpokenAmount(amount)).match(
            /\d+([.,]\d+)?/g,
          );

          expect(numbers.map(number => number.replace(',', '.'))).toEqual([
            amount.total.replace('.00', ''),
          ]);
        }),
        PARAMETERS,
      );
    });
  });
});

test.each([
  ['en', 'US', '5 March 2027'],
  ['de', 'DE', '5. März 2027'],
  ['pt', 'BR', '5 de março de 2027'],
  ['id', 'ID', '5 Maret 2027'],
  ['hi', 'IN', '5 मार्च 2027'],
  ['en', 'TH', '5 March 2027'],
])('in %s-%s, 2027-03-05 is "%s"', async (lang, region, expected) => {
  const { formatCalendarDate } = await loadFormatter(lang, { region });

  expect(formatCalendarDate('2027-03-05')).toBe(expected);
});

test.each([
  ['en', false, '2027-01-09T00:05', 'Today, 12:05 am'],
  ['en', true, '2027-01-08T23:59', 'Yesterday, 23:59'],
  ['en', true, '2027-01-07T15:30', '7 January, 15:30'],
  ['en', true, '2026-12-31T15:30', '31 December 2026, 15:30'],
  ['hi', false, '2027-01-09T15:30', 'आज, 15:30'],
])(
  'on 9 January 2027, in %s with a 24-hour clock %s, local time %s is "%s"',
  async (lang, uses24HourClock, localTime, expected) => {
    const { formatDayAndTime } = await loadFormatter(lang, { uses24HourClock });
    jest.useFakeTimers({ now: new Date('2027-01-09T18:00') });

    expect(
      normalizeSpaces(formatDayAndTime(new Date(localTime).toISOString())),
    ).toBe(expected);
  },
);

test.each([
  ['en', 1, '1.0×'],
  ['de', 0.9, '0,9×'],
])('in %s, the rate %d is "%s"', async (lang, rate, expected) => {
  const { formatRate } = await loadFormatter(lang);

  expect(formatRate(rate)).toBe(expected);
});

test.each([
  ['IMAGE_TOO_LARGE', 'This file is too large. The limit is 50 MB.'],
  ['UNSUPPORTED_TYPE', 'Can only read photos and text.'],
  [undefined, 'Something went wrong'],
])('the error code %s is explained as "%s"', async (code, expected) => {
  const { t } = await loadFormatter('en');

  expect(formatReadError(t, { code })).toBe(expected);
});
