import { hasChangedNumbers } from '../../../src/services/translation/numberCheck';

test.each([
  ['no numbers', 'Hello', 'Hola'],
  ['another digit script', 'Take 25 mg', '२५ mg लें'],
  ['another word order', '2 tablets for 5 days', '5 दिन तक 2 गोलियाँ'],
  ['another decimal mark', 'Take 2.5 ml', 'Tome 2,5 ml'],
  ['other separators', 'Pay 1,240.50.', 'Pague 1.240,50.'],
  ['no grouping', 'Pay 1,240.50', 'Pague 1240,50'],
  ['Indian grouping', 'Pay 12,500,000', '1,25,00,000 दें'],
  ['another date separator', 'Due 05/03/2027', 'Fällig 05.03.2027'],
])('accepts %s: "%s" as "%s"', (_, text, translatedText) => {
  expect(hasChangedNumbers(text, translatedText)).toBe(false);
});

test.each([
  ['a changed digit', 'Take 2 tablets', 'Tome 3 pastillas'],
  ['a lost number', 'Take 2 for 2 days', 'Tome 2'],
  ['an added number', 'Take tablets', 'Tome 2 pastillas'],
  ['a lost decimal mark', 'Take 2.5 ml', 'Tome 25 ml'],
  ['a lost leading decimal mark', 'Take .5 mg', 'Tome 5 mg'],
  ['a lost mark before three decimals', 'Take 1.250 mg', 'Tome 1250 mg'],
  ['a fraction that became a range', 'Take 1/2 tablet', 'Tome 1-2 pastillas'],
  ['a range that became a decimal', 'Take 1-2 ml', 'Tome 1,2 ml'],
  ['a lost half', 'Take 1½ tablets', 'Tome 1 pastilla'],
  ['a swapped day and month', 'Due 05/03/2027', 'Vence 03/05/2027'],
  ['numbers that swapped paragraphs', 'Dose 1\n\nDays 5', 'Dosis 5\n\nDías 1'],
  ['a lost paragraph', 'Dose 1\n\nDays 5', 'Dosis 1'],
])('reports %s: %j as %j', (_, text, translatedText) => {
  expect(hasChangedNumbers(text, translatedText)).toBe(true);
});
