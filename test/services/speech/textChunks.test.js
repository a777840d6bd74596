import fc from 'fast-check';
import { splitIntoChunks } from '../../../src/services/speech/textChunks';

const PARAMETERS = { seed: 20270109, numRuns: 300 };

const textArbitrary = fc
  .array(
    fc.constantFrom(
      'Take',
      'tablet',
      'क्षेत्र',
      '1,240.50',
      '👍🏽',
      'x'.repeat(45),
      ' ',
      ' ',
      ' '.repeat(45),
      '. ',
      '। ',
      ', ',
      '\n',
      '\n\n',
    ),
    { maxLength: 80, size: 'max' },
  )
  .map(parts => parts.join(''));

const removeSpaces = text => text.replace(/\s/g, '');

function listChunkTexts(text, maxLength) {
  return splitIntoChunks(text, 'en', maxLength).map(chunk => chunk.text);
}

test('groups whole sentences up to the limit', () => {
  expect(splitIntoChunks('Sit down. Drink up. Rest well.', 'en', 20)).toEqual([
    {
      text: 'Sit down. Drink up.',
      sentences: [
        { start: 0, end: 9 },
        { start: 10, end: 19 },
      ],
    },
    { text: 'Rest well.', sentences: [{ start: 0, end: 10 }] },
  ]);
});

test.each([
  [
    'at a comma',
    'shake the bottle well, then pour it out',
    ['shake the bottle well,', 'then pour it out'],
  ],
  [
    'at a space',
    'shake the bottle well then pour it out',
    ['shake the bottle well then', 'pour it out'],
  ],
  [
    'before a number and its unit',
    'on every morning take 1 1/2 tablets',
    ['on every morning take', '1 1/2 tablets'],
  ],
  [
    'before a Devanagari number and its unit',
    'on every morning take १ १/२ tablets',
    ['on every morning take', '१ १/२ tablets'],
  ],
  [
    'at a wide gap before an amount',
    `Total${' '.repeat(22)}1,240.50`,
    ['Total', '1,240.50'],
  ],
  [
    'between characters if it has no space',
    `${'x'.repeat(29)}👍y`,
    ['x'.repeat(29), '👍y'],
  ],
])('splits a sentence above the limit %s', (_, text, expected) => {
  expect(listChunkTexts(text, 30)).toEqual(expected);
});

test.each([
  ['words', 'word '.repeat(4000)],
  ['Devanagari words', 'गोली '.repeat(4000)],
  ['digits', '7'.repeat(20000)],
])(
  'splits 20,000 characters of unpunctuated %s into full chunks',
  (_, text) => {
    const chunkTexts = listChunkTexts(text, 300);

    expect(chunkTexts).toHaveLength(67);
    expect(removeSpaces(chunkTexts.join(''))).toBe(removeSpaces(text));
  },
);

test('returns no chunk for blank text', () => {
  expect(listChunkTexts(' \n ', 300)).toEqual([]);
});

test('keeps every character in exactly one sentence', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const sentenceTexts = splitIntoChunks(text, 'en', 40).flatMap(chunk =>
        chunk.sentences.map(({ start, end }) => chunk.text.slice(start, end)),
      );

      expect(removeSpaces(sentenceTexts.join(''))).toBe(removeSpaces(text));
    }),
    PARAMETERS,
  );
});

test('never returns an empty chunk or one above the limit', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const invalidTexts = listChunkTexts(text, 40).filter(
        chunkText => !chunkText.trim() || chunkText.length > 40,
      );

      expect(invalidTexts).toEqual([]);
    }),
    PARAMETERS,
  );
});
