import { analyzePaper } from './papers';

test.each([
  ['en', 'Customer number 31047\nTotal £12.00'],
  ['en', 'T O T A L 12.00\nDUEDATE 20/05/2027'],
  ['es', 'Total a pagar 12,00 €'],
  ['pt', 'Valor total R$ 12,00\nVencimento 20/05/2027'],
  ['fr', 'TOTAL TTC 12,00 €\nECHEANCE 20/05/2027'],
  ['de', 'Kundennummer 31047\nEndbetrag 12,00 €'],
  ['id', 'Jumlah Rp 12.000\nJatuh tempo 20/05/2027'],
  ['hi', 'कुल ₹120\nदेय तिथि 20/05/2027'],
  ['mr', 'एकूण ₹120\nग्राहक क्रमांक 31047'],
])('classifies %s %j as a bill', (lang, text) => {
  expect(analyzePaper(text, { lang }).kind).toBe('bill');
});

test.each([
  ['en', 'Cough syrup\nEXP 06/2029'],
  ['es', 'Jarabe\nDosis: 5 ml'],
  ['pt', 'Xarope\nValidade 06/2029'],
  ['fr', 'Gélules 20 mg'],
  ['de', '1 Kapsel nach dem Essen'],
  ['id', 'Kapsul 20 mg'],
  ['hi', '1 गोली खाने के बाद'],
  ['mr', '1 गोळी जेवणानंतर'],
])('classifies %s %j as medicine', (lang, text) => {
  expect(analyzePaper(text, { lang }).kind).toBe('medicine');
});

test.each([
  ['one keyword group, repeated', 'Total 14 coats\nTotal 9 blankets'],
  ['a library slip', 'Large-print novel\nDue date 20/05/2027'],
  ['"mg" without a number', 'MG Road tablet repairs'],
  ['a pharmacy receipt', 'Aspirin 75 mg tablets 2.10\nTotal £2.10'],
  ['a nutrition label', 'Nutrition facts\nSodium 140 mg\nEXP 06/2029'],
  [
    'a letter that says to stop a medicine',
    'Dear Mr Bell,\nPlease stop your 5 mg tablet twice a day.',
  ],
])('classifies %s as other, without facts', (_, text) => {
  expect(analyzePaper(text)).toMatchObject({ kind: 'other', keyFacts: null });
});

test('classifies a bank statement as other', () => {
  const text =
    'Account number 31047822\nTotal paid in £900.00\nTotal paid out £650.00\nBalance £250.00';

  expect(analyzePaper(text).kind).toBe('other');
});

test('lets medicine win a tie when a priced label has directions', () => {
  expect(
    analyzePaper('Aspirin 75 mg\nTake 1 tablet daily\nTotal due £2.10').kind,
  ).toBe('medicine');
});
