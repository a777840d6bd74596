import { foldText } from '../../src/analysis/foldText';

test('lowers the case and removes Latin accents', () => {
  expect(foldText('ÉCHÉANCE, Fällig, Março')).toBe('echeance, fallig, marco');
});

test('spells out ligatures', () => {
  expect(foldText('Straße, Œil')).toBe('strasse, oeil');
});

test.each(['१९०', '১৯০', '૧૯૦', '௧௯௦', '౧౯౦', '೧೯೦', '۱۹۰', '١٩٠'])(
  'converts %s to ASCII digits',
  digits => {
    expect(foldText(digits)).toBe('190');
  },
);

test.each(['किताबें', 'கொடு', 'آپ'])('keeps the vowel signs of %s', word => {
  expect(foldText(word)).toBe(word);
});
