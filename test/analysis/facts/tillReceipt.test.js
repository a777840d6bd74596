import { createBlurredCell, getTotal } from './papers';

test.each([
  ['cash and change', 'Subtotal 14.00\nCash 20.00\nChange 6.00'],
  ['a card payment', 'Subtotal 14.00\nVisa 14.00'],
])('takes a subtotal as the total if it agrees with %s', (_, text) => {
  expect(getTotal(text)).toBe('14.00');
});

test.each([
  ['no payment', 'Subtotal 14.00\nVAT 2.80'],
  ['a different payment', 'Subtotal 14.00\nCash 20.00\nChange 3.20'],
  [
    'a part payment that equals an item',
    'Tea 9.00\nSubtotal 14.00\nCard 5.00\nCash 10.00\nChange 1.00',
  ],
  [
    'a blurred total',
    [
      ['Subtotal', '14.00'],
      ['Total', createBlurredCell('11.00')],
      ['Visa', '14.00'],
    ],
  ],
])('omits the total given a subtotal and %s', (_, paper) => {
  expect(getTotal(paper)).toBeNull();
});

test('does not mistake the cash for the total, whatever its label', () => {
  expect(
    getTotal('Total 14.000\nJumlah bayar 20.000\nKembali 6.000', 'id'),
  ).toBe('14000.00');
});

test('does not mistake the change for a balance due', () => {
  expect(getTotal('Total 14.00\nCash 20.00\nBalance due 6.00')).toBe('14.00');
});

test.each([
  ['en', 'Filter 20.00\nLabour 60.00\nPrice change 40.00\nTotal 120.00'],
  ['es', 'Filtro 20,00\nTaller 60,00\nCambio de aceite 40,00\nTotal 120,00'],
  ['es', 'Filtro 20,00\nTaller 60,00\nCambio 40,00\nTotal 120,00'],
])('does not mistake a charge for change in %s %j', (lang, text) => {
  expect(getTotal(text, lang)).toBe('120.00');
});

test('does not treat an invoice that mentions cash as a till receipt', () => {
  expect(getTotal('Total £90.00\nDeposit £30.00\nWe accept cash')).toBeNull();
});
