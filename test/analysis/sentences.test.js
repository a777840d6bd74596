import fc from 'fast-check';
import { splitSentences } from '../../src/analysis/sentences';
import { ALL_LANGS } from '../../src/constants/languages';

function listSentences(text, lang = 'en') {
  return splitSentences(text, lang).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test.each([
  ['en', ['Is it paid?', 'Yes!', 'Keep it.']],
  ['es', ['Ya llegó.', '¿La pagaste?']],
  ['pt', ['A conta chegou.', 'Pague hoje.']],
  ['fr', ['Il a dit : « Payez ! »', 'Nous avons payé.']],
  ['de', ['Sie sagte: „Danke.“', 'Dann ging sie.']],
  ['id', ['Tagihan sudah tiba.', 'Harap bayar.']],
  ['hi', ['दवा लें।', 'पानी पिएँ।']],
  ['mr', ['औषध घ्या.', 'पाणी प्या.']],
  ['bn', ['ওষুধ খান।', 'জল খান।']],
  ['te', ['మందు తీసుకోండి.', 'నీరు తాగండి.']],
  ['ta', ['மருந்து எடுங்கள்.', 'நீர் குடியுங்கள்.']],
  ['gu', ['દવા લો.', 'પાણી પીઓ.']],
  ['ur', ['دوا لی؟', 'پانی پئیں۔', 'آرام کریں۔']],
  ['kn', ['ಔಷಧಿ ತೆಗೆದುಕೊಳ್ಳಿ.', 'ನೀರು ಕುಡಿಯಿರಿ.']],
])('splits at the terminators of %s', (lang, sentences) => {
  expect(listSentences(sentences.join(' '), lang)).toEqual(sentences);
});

test.each([
  ['en', 'Take 2.5 ml at night.'],
  ['mr', 'रात्री २.५ मिली घ्या.'],
  ['ur', 'رات کو ۲۔۵ ملی لیں۔'],
])('does not speak a decimal point as a sentence end in %s', (lang, text) => {
  expect(listSentences(text, lang)).toEqual([text]);
});

test.each([
  ['en', 'Ask Dr. J. Rao about invoice No. 12 for Rs. 300.'],
  ['es', 'La Sra. Vega vive en la Avda. Colón.'],
  ['de', 'Am 3. März kommt z. B. Hr. Roth.'],
  ['id', 'Bpk. Agus tinggal di Jl. Mawar.'],
  ['hi', 'डॉ. वर्मा को रु. 300 दें।'],
  ['ta', 'திரு. ராமன் ரூ. 300 தந்தார்.'],
])('does not split after an abbreviation in %s', (lang, text) => {
  expect(listSentences(text, lang)).toEqual([text]);
});

test('splits after an abbreviation when a new sentence clearly starts', () => {
  expect(listSentences('Come at 9 a.m. Please bring it.')).toEqual([
    'Come at 9 a.m.',
    'Please bring it.',
  ]);
});

test('splits at a danda that has no space after it', () => {
  expect(listSentences('दवा लें।पानी पिएँ।', 'hi')).toEqual([
    'दवा लें।',
    'पानी पिएँ।',
  ]);
});

test.each(['\n\n', '\r\n\r\n', '\n \n'])(
  'ends a sentence at the blank line %j',
  blankLine => {
    expect(listSentences(`Ask Dr.${blankLine}then rest`)).toEqual([
      'Ask Dr.',
      'then rest',
    ]);
  },
);

test.each([
  'Your appointment has been moved to\nthe afternoon.',
  'Your appointment has been moved to\r\nMonday afternoon.',
  'DO NOT TAKE THIS MEDICINE\nWITH GRAPEFRUIT JUICE.',
])('does not split the wrapped line in %j', text => {
  expect(listSentences(text)).toEqual([text]);
});

test.each([
  ['table rows', ['Water 12.50', 'Sewage 8.00']],
  ['labelled rows', ['Name: Ann Lee', 'Town: Leeds']],
  ['bullets', ['- milk', '- brown bread']],
  ['numbered items', ['1. Shake the bottle', '2. Pour one spoon']],
  ['a heading', ['Notice', 'The lift is closed for repairs all week.']],
])('speaks %s separately', (_, lines) => {
  expect(listSentences(lines.join('\n'))).toEqual(lines);
});

test('covers all non-space text with trimmed ranges', () => {
  const unit = fc.constantFrom(...'aZ1.?!।۔"»)•- \n\r\u00a0क');
  fc.assert(
    fc.property(
      fc.string({ unit, size: 'medium' }),
      fc.constantFrom(...ALL_LANGS),
      (text, lang) => {
        const sentences = listSentences(text, lang);

        expect(
          sentences.map(sentence => sentence.trim()).filter(Boolean),
        ).toEqual(sentences);
        expect(sentences.join('').replace(/\s/g, '')).toBe(
          text.replace(/\s/g, ''),
        );
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});
