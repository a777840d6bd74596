import {
  splitParagraphs,
  truncateOutsideNumber,
  truncateText,
} from '../../src/utils/text';

test.each([
  ['One\nline\n\nTwo', ['One\nline', 'Two']],
  ['\n One \r\n \r\n\r\nTwo\n', ['One', 'Two']],
  [' \n\n ', []],
])('the paragraphs of %j are %j', (text, expected) => {
  expect(splitParagraphs(text)).toEqual(expected);
});

test.each([
  ['text at the limit', 'abc', 3, 'abc'],
  ['plain text', 'abcd', 3, 'abc'],
  ['a surrogate pair', 'ab👍', 3, 'ab'],
  ['a skin tone', 'a👍🏽', 3, 'a'],
  ['a joined emoji', 'a👩‍⚕️', 4, 'a'],
  ['a combining accent', 'cafe\u0301', 4, 'caf'],
  ['a vowel sign', 'गोली', 3, 'गो'],
  ['a conjunct', 'रक्षा', 3, 'र'],
])('truncating %s keeps whole characters', (_, text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test('truncating an endless emoji sequence leaves no half of a surrogate pair', () => {
  expect(truncateText('👩\u200D'.repeat(20), 20)).toBe('👩\u200D');
});

test.each([
  ['Pay 1,240.50 now', 7, 'Pay '],
  ['Pay 1,240.50 now', 9, 'Pay '],
  ['Pay 1,240.50 now', 10, 'Pay '],
  ['Pay 1,240.50 now', 12, 'Pay 1,240.50'],
  ['Pay 1,240.50 now', 14, 'Pay 1,240.50 n'],
  ['Take 1 1/2', 6, 'Take '],
  ['Due 05/03/2027', 12, 'Due '],
  ['कुल १२४०', 6, 'कुल '],
])(
  '"%s" truncated outside a number at %d is "%s"',
  (text, maxLength, expected) => {
    expect(truncateOutsideNumber(text, maxLength)).toBe(expected);
  },
);
