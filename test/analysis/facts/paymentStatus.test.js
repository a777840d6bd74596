import { extractBillFacts } from './papers';

function extractFactsAbove(line, lang) {
  return extractBillFacts(`Amount due €61.00\nDue date 20/05/2027\n${line}`, {
    lang,
  });
}

test.each([
  ['en', 'PAID'],
  ['en', 'Paid by card on 12/05/2027, thank you'],
  ['en', 'This invoice has been cancelled.'],
  ['es', 'ANULADA'],
  ['pt', 'Situação: Quitada'],
  ['fr', 'PAYÉ'],
  ['de', 'STORNIERT'],
  ['id', 'LUNAS'],
  ['hi', 'निरस्त'],
  ['mr', 'रद्द'],
])('asks for no payment and gives no due date above %s %j', (lang, line) => {
  expect(extractFactsAbove(line, lang)).toMatchObject({
    total: '61.00',
    isAmountDue: false,
    dueDate: null,
  });
});

test.each([
  ['en', 'This is not a bill'],
  ['en', 'DO NOT PAY - AutoPay is on'],
  ['de', 'Bitte nicht überweisen'],
])('asks for no payment above %s %j', (lang, line) => {
  expect(extractFactsAbove(line, lang).isAmountDue).toBe(false);
});

test.each([
  'If already paid, ignore this notice.',
  'NOT PAID',
  'Date paid',
  'Paid on ________',
  'Paid €0.00',
  'Do not pay cash to our staff.',
  'Cancelled visits are charged.',
])('still asks for payment above %j', line => {
  expect(extractFactsAbove(line)).toMatchObject({
    isAmountDue: true,
    dueDate: '2027-05-20',
  });
});
