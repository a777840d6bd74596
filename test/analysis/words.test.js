import { splitWords } from '../../src/analysis/words';

function listWords(text) {
  return splitWords(text).map(({ start, end }) => text.slice(start, end));
}

test.each([
  '1,240.50',
  '10:30',
  '05/03/2027',
  '₹386',
  '19%',
  "don't",
  'l’eau',
  'well-known',
  '१,२४०.५०',
  'गोळ्यांच्या',
  'दुसर्\u200dया',
  'மாத்திரை',
])('keeps %s as one word', word => {
  expect(listWords(word)).toEqual([word]);
});

test.each([
  ['"Wait," she said (twice).', ['Wait', 'she', 'said', 'twice']],
  ['¿Cuánto es?', ['Cuánto', 'es']],
  ['दवा लें।', ['दवा', 'लें']],
  ['دوا لیں۔', ['دوا', 'لیں']],
])('leaves out the punctuation around the words of %s', (text, expected) => {
  expect(listWords(text)).toEqual(expected);
});

test('splits letters at a comma, slash or dash that has no space', () => {
  expect(listWords('gas,water/power—all')).toEqual([
    'gas',
    'water',
    'power',
    'all',
  ]);
});

test('finds no word in punctuation alone', () => {
  expect(listWords(' … — * ')).toEqual([]);
});
