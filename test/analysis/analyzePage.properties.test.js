import fc from 'fast-check';
import { appendPage } from '../../src/analysis/appendPage';
import { ALL_LANGS } from '../../src/constants/languages';
import {
  analyzePaper,
  createPageInput,
  extractBillFacts,
  extractMedicineFacts,
} from './facts/papers';

const RUN_OPTIONS = { seed: 27, numRuns: 400 };
const WORDS =
  'total due account no EXP mg tablet take twice daily for days then not if after food morning x $ € / - . , ( ½ 0 1 12 2027 Mar देय गोली'.split(
    ' ',
  );
const LABELS = [
  'Total',
  'Amount due',
  'Subtotal',
  'Deposit',
  'Rounding',
  'Balance',
  'Due date',
  'Issued',
  'EXP',
  'Account no',
  'Invoice no',
];

function createPhotoArbitrary(cell) {
  return fc.array(fc.array(cell, { minLength: 1, maxLength: 3 }), {
    maxLength: 12,
  });
}

const noise = fc
  .array(
    fc.tuple(
      fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...WORDS) },
        fc.string({ unit: 'binary' }),
      ),
      fc.constantFrom(' ', ' ', '', '\n', '\t'),
    ),
    { size: 'medium', maxLength: 40 },
  )
  .map(parts => parts.flat().join(''));

const amount = fc.integer({ min: 0, max: 99999999 }).map(cents => ({
  printed: `£${(cents / 100).toLocaleString('en-GB', {
    minimumFractionDigits: 2,
  })}`,
  value: (cents / 100).toFixed(2),
}));
const date = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  })
  .map(instant => {
    const value = instant.toISOString().slice(0, 10);
    return { printed: value.split('-').reverse().join('/'), value };
  });
const identifier = fc
  .integer({ min: 1000, max: 99999999 })
  .map(number => ({ printed: `K${number}`, value: `K${number}` }));
const labelledValues = fc.array(
  fc.tuple(fc.constantFrom(...LABELS), fc.oneof(amount, date, identifier)),
  { minLength: 1 },
);

test('never throws, for one page or two', () => {
  const paper = fc.oneof(noise, createPhotoArbitrary(noise));
  fc.assert(
    fc.property(
      paper,
      noise,
      fc.constantFrom(...ALL_LANGS),
      (firstPage, secondPage, lang) => {
        expect(() =>
          appendPage(
            analyzePaper(firstPage, { lang }),
            createPageInput(secondPage, { lang }),
          ),
        ).not.toThrow();
      },
    ),
    RUN_OPTIONS,
  );
});

test('loses no recognised word', () => {
  const listWords = text =>
    text
      .split(/[\s,]+/)
      .filter(Boolean)
      .sort();
  fc.assert(
    fc.property(
      createPhotoArbitrary(fc.constantFrom(...LABELS, '£12.00', 'गोली')),
      rows => {
        expect(listWords(analyzePaper(rows).text)).toEqual(
          listWords(rows.flat().join(' ')),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('reports no amount, date or account number that is not printed', () => {
  fc.assert(
    fc.property(
      labelledValues,
      fc.constantFrom(' ', '\n'),
      (entries, separator) => {
        const text = entries
          .map(([label, { printed }]) => `${label} ${printed}`)
          .join(separator);
        const { total, dueDate, accountNo } = extractBillFacts(text);
        const reportedValues = [
          total,
          dueDate,
          accountNo,
          extractMedicineFacts(text).expiry,
        ].filter(Boolean);

        expect(entries.map(([, { value }]) => value)).toEqual(
          expect.arrayContaining(reportedValues),
        );
      },
    ),
    RUN_OPTIONS,
  );
});
