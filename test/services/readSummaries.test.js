import {
  filterSummaries,
  getReadTitle,
} from '../../src/services/readSummaries';

const SUMMARIES = [
  { id: 'french', excerpt: 'Facture d’ÉLECTRICITÉ (mars)', starred: true },
  { id: 'german', excerpt: 'Apotheke Hauptstraße 12', starred: false },
  { id: 'hindi', excerpt: 'बिजली बिल १२४०', starred: true },
];

function findIds(query, isStarredOnly = false) {
  return filterSummaries(SUMMARIES, { query, isStarredOnly }).map(
    ({ id }) => id,
  );
}

test.each([
  [' ', ['french', 'german', 'hindi']],
  ['electricite', ['french']],
  ['MÁRS facture', ['french']],
  ['(mars', ['french']],
  ['strasse', ['german']],
  ['बिल', ['hindi']],
  ['12', ['german', 'hindi']],
  ['facture apotheke', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(findIds(query)).toEqual(expected);
});

test.each([
  ['', ['french', 'hindi']],
  ['12', ['hindi']],
])('among starred reads, the query "%s" finds %j', (query, expected) => {
  expect(findIds(query, true)).toEqual(expected);
});

test.each([
  ['\n City Water \nTotal 12.00', 'City Water'],
  [
    'Please pay the amount that is due on your account, of Rs 1,240.50',
    'Please pay the amount that is due on your account, of Rs…',
  ],
  ['x'.repeat(70), `${'x'.repeat(60)}…`],
])('the title of %j is %j', (text, expected) => {
  expect(getReadTitle(text)).toBe(expected);
});
