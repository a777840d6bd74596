import { getTotal } from './papers';

test.each([
  ['a past amount', 'Amount due was £70.00'],
  ['a replaced amount', 'Amount due £70.00, now £61.00'],
  ['a change before the amount', 'Your total due went down by £9.00'],
  ['a change after the amount', 'Your bill is £9.00 lower'],
  ['a threshold', 'Call us if the amount due is above £70.00'],
  ['a supposition', 'Suppose the amount due is £70.00'],
  ['a share', 'Amount due: 5% of £700.00'],
  ['instalments', 'Total due: 4 parts of £25.00'],
  ['a factor', 'Total due 4x of £25.00'],
  ['two payments', 'Total due £25.00 on 1 May 2027 and £25.00 on 1 June 2027'],
  ['an included charge', 'The total includes a booking charge of £4.00'],
  ['a rate', 'Total due £25.00/month'],
  ['a question', 'Is the amount due £70.00?'],
])('omits the total for %s', (_, text) => {
  expect(getTotal(text)).toBeNull();
});

test.each([
  ['es', 'El total a pagar bajó 9,00 €'],
  ['pt', 'O total a pagar caiu R$ 9,00'],
  ['fr', 'Le total à payer a baissé de 9,00 €'],
  ['de', 'Der Rechnungsbetrag ist 9,00 € niedriger'],
  ['id', 'Total tagihan turun Rp 9.000'],
  ['hi', 'कुल देय राशि ₹ 90 घट गई'],
  ['mr', 'देय रक्कम ₹ 90 कमी झाली'],
])('omits a change in the total: %s %j', (lang, text) => {
  expect(getTotal(text, lang)).toBeNull();
});

test.each([
  ['en', 'Hi Jo, your Acme bill amount is £61.00, payable by 20 May 2027.'],
  ['en', 'Please note that the amount due on your account is £61.00.'],
  ['en', 'Total due Rs 61.00 (Rupees Sixty One Only)'],
  ['en', 'Total 61.00 Cash 70.00 Change 9.00'],
  ['en', 'The amount due on your Acme Bank card is £61.00.'],
  ['pt', 'Valor total: R$ 61,00 (sessenta e um reais)'],
  ['es', 'El importe de su factura asciende a 61,00 €.'],
  ['pt', 'Total a pagar até o vencimento R$ 61,00'],
  ['fr', "Le montant de votre facture s'élève à 61,00 € TTC."],
  ['de', 'Der Gesamtbetrag von 61,00 € wird am 20.05.2027 abgebucht.'],
  ['id', 'Total tagihan listrik Anda sebesar Rp 61'],
  ['hi', 'आपके बिजली बिल की राशि ₹ 61 है।'],
  ['mr', 'देय रक्कम रु. 61 फक्त'],
])('reads a total in running text: %s %j', (lang, text) => {
  expect(getTotal(text, lang)).toBe('61.00');
});

test('keeps the amount due beside a sentence about another amount', () => {
  expect(getTotal('Amount due £61.00\nThe amount due was £70.00')).toBe(
    '61.00',
  );
});

test('accepts an unknown word in the label of a table cell', () => {
  expect(getTotal([['Takeaway total', '£61.00']])).toBe('61.00');
});

test.each(['Takeaway Total £61.00', 'Total for parking: £61.00'])(
  'accepts one unknown word in the form field %j',
  text => {
    expect(getTotal(text)).toBe('61.00');
  },
);

test('omits the amount of an unknown subject in a table cell', () => {
  expect(getTotal([['Loan amount', '£6,100.00']])).toBeNull();
});
