import {
  analyzePaper,
  createBlurredCell,
  createCutOffCell,
} from './facts/papers';

const FRENCH_BILL =
  'N° client : 31 047\nTotal à payer : 2 315,40 €\nÉchéance : 6 août 2027';

test('gives a bill every key-fact field', () => {
  expect(
    analyzePaper('Total due 1,240.50\nDue 05/03/2027', { region: 'US' })
      .keyFacts,
  ).toEqual({
    total: '1240.50',
    currency: null,
    isAmountDue: true,
    dueDate: '2027-03-05',
    dueDateAsPrinted: '05/03/2027',
    accountNo: null,
    dosesPerDay: null,
    timing: null,
    food: null,
    days: null,
    expiry: null,
    expiryAsPrinted: null,
    withheldFields: [],
  });
});

test('reads a photographed medicine label', () => {
  expect(
    analyzePaper([['1 tablet twice daily after food for 5 days, EXP 01/2025']])
      .keyFacts,
  ).toMatchObject({
    dosesPerDay: 2,
    timing: '1 tablet twice daily after food for 5 days',
    food: 'after',
    days: 5,
    expiry: '2025-01-31',
  });
});

test('returns shared text unchanged', () => {
  const text = ' Total\u00a0due  1O.00\r\n\r\n';

  expect(analyzePaper(text)).toMatchObject({
    text,
    lowConfidence: false,
    cutOffEdges: [],
  });
});

test('reports low confidence', () => {
  expect(
    analyzePaper([[createBlurredCell('See you on Sunday')]]).lowConfidence,
  ).toBe(true);
});

test('reports the edge that cuts text off', () => {
  const paper = ['We are coming on Sun', 'and will bring the chil'].map(
    text => [createCutOffCell(text)],
  );

  expect(analyzePaper(paper).cutOffEdges).toEqual(['right']);
});

test('matches the keywords of the reading language too', () => {
  expect(
    analyzePaper('एकूण देय रक्कम ₹120', { lang: 'hi', readLang: 'mr' }).keyFacts
      .total,
  ).toBe('120.00');
});

test('matches English keywords in a language without any', () => {
  expect(
    analyzePaper('மின் கட்டணம்\nTotal due ₹௧௨௦', { lang: 'ta' }).keyFacts.total,
  ).toBe('120.00');
});

test.each([
  ['CRLF line ends', FRENCH_BILL.replaceAll('\n', '\r\n')],
  ['non-breaking spaces', FRENCH_BILL.replaceAll(' ', '\u00a0')],
  ['narrow spaces', FRENCH_BILL.replaceAll(' ', '\u202f')],
  ['doubled spaces', FRENCH_BILL.replaceAll(' ', '  ')],
  ['decomposed accents', FRENCH_BILL.normalize('NFD')],
  ['a byte order mark', `\ufeff${FRENCH_BILL}`],
  ['upper case', FRENCH_BILL.toUpperCase()],
])('finds the same facts with %s', (_, text) => {
  expect(analyzePaper(text, { lang: 'fr' }).keyFacts).toMatchObject({
    total: '2315.40',
    currency: 'EUR',
    dueDate: '2027-08-06',
    accountNo: '31 047',
  });
});
