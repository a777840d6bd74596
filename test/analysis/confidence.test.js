import { hasLowConfidence } from '../../src/analysis/confidence';

const SHARP = 0.15;
const BLURRED = 0.05;

describe("with the recogniser's confidence", () => {
  test.each([
    [[0.59], true],
    [[0], true],
    [[0.6, 0.6, 0.6], false],
    [[0.9, 0.4], false],
    [[0.7, 0.4], true],
    [[0.7, undefined], false],
    [[0.5, undefined], true],
  ])('confidences %j give %s', (confidences, expected) => {
    const lines = confidences.map(confidence => ({
      text: 'Water bill',
      confidence,
    }));
    expect(hasLowConfidence(lines)).toBe(expected);
  });

  test('averages over words, so a stray mark does not outweigh a sentence', () => {
    const lines = [
      { text: 'Take one tablet twice daily', confidence: 0.9 },
      { text: '~', confidence: 0.1 },
    ];
    expect(hasLowConfidence(lines)).toBe(false);
  });

  test("ignores the photo's sharpness", () => {
    expect(
      hasLowConfidence([{ text: 'Water bill', confidence: 0.9 }], BLURRED),
    ).toBe(false);
  });
});

describe("without the recogniser's confidence", () => {
  test.each([
    [BLURRED, true],
    [SHARP, false],
    [undefined, false],
  ])('clean text at sharpness %s gives %s', (sharpness, expected) => {
    expect(hasLowConfidence([{ text: 'Water bill' }], sharpness)).toBe(
      expected,
    );
  });

  test.each([
    'Ta|<e 0ne tabIEt twlc3 dai1y aft~r food',
    'Dear Mrs wrtlk hmnn the srvlc of',
    'ाोली िदन में दोa बार ेलं',
  ])('flags the garbled text "%s"', text => {
    expect(hasLowConfidence([{ text }], SHARP)).toBe(true);
  });

  test.each([
    'A/C No: 4471-0092-XK INV#2027/0142 Due 05/03/2027 £1,240.50 (312 kWh @ 28.6p)',
    'IBAN DE02 1203 0000 0000 2020 51 Stadtwerke GmbH zzgl. 19% MwSt. 84,20 €',
    'Amoxicillin 500mg 2x10 caps 5 mL B.No. AX2291 EXP 01/2028 M.R.P. Rs120/-',
    "N° client : 12 345 — Prélevé le 1er mars, d'un montant de 62,80 €",
    'कुल देय राशि ₹१,२४०.५० देय तिथि 05/03/2027।',
    '******** TOTAL ........ 12.00 ========',
  ])('accepts the clean text "%s"', text => {
    expect(hasLowConfidence([{ text }], SHARP)).toBe(false);
  });
});
