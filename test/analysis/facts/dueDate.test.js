import { createBlurredCell, extractBillFacts } from './papers';

function getDueDate(paper, options) {
  return extractBillFacts(paper, options).dueDate;
}

test.each([
  ['en', 'Due 06/04/2027'],
  ['en', 'Due date: 2027-04-06'],
  ['en', 'Due date: 06-APR-27'],
  ['en', 'Past due after April the 6th, 2027'],
  ['en', 'Due date: O6/O4/2O27'],
  ['en', 'Pay by Tuesday, April 6th, 2027'],
  ['en', 'Please pay £40.00 by 6 April 2027.'],
  ['en', '£40.00 will be debited on\n6 April 2027.'],
  ['es', 'Vence el 6 de abril de 2027'],
  ['pt', 'Pagável até 06/04/2027'],
  ['fr', 'Date d’échéance : 6 avr. 2027'],
  ['de', 'Wir buchen den Betrag am 6. April 2027 ab.'],
  ['id', 'Bayar paling lambat 6 April 2027'],
  ['hi', 'कृपया ०६/०४/२०२७ तक भुगतान करें।'],
  ['mr', 'अंतिम तारीख: 6 एप्रिल 2027'],
])('reads %s %j as 6 April', (lang, text) => {
  expect(getDueDate(text, { lang })).toBe('2027-04-06');
});

test('skips the bill date beside the due date', () => {
  expect(getDueDate('Bill date 14/03/2027 Due date 14/04/2027')).toBe(
    '2027-04-14',
  );
});

test('reads the date under its column heading', () => {
  expect(
    getDueDate([
      ['Bill date', 'Due date'],
      ['14/03/2027', '14/04/2027'],
    ]),
  ).toBe('2027-04-14');
});

test('skips the deadline for a discount', () => {
  const text =
    'Zahlbar bis 14.03.2027 mit 3 % Skonto, bis 14.04.2027 ohne Abzug';

  expect(getDueDate(text, { lang: 'de' })).toBe('2027-04-14');
});

test.each([
  ['an impossible date', 'Due date 31/04/2027'],
  ['a date without a year', 'Due date 6 April'],
  ['a damaged year', 'Due date 06/04/20Z7'],
  ['the date of another label', 'Due on receipt Invoice date 06/04/2027'],
  ['the next bill', 'Next payment due 06/04/2027'],
  ['the next instalment', 'Next instalment £40.00 due on 06/04/2027'],
  ['a date on which no payment is due', 'Your eye test is due on 06/04/2027'],
  ['the end of an offer', 'Pay online before 06/04/2027 and win a prize'],
  [
    'a letter in place of a digit in a sentence',
    'Please pay £40.00 by l6/04/2027',
  ],
  ['two different due dates', 'Due date 16/04/2027\nPay by 26/04/2027'],
  ['a blurred date', [['Due date', createBlurredCell('06/04/2027')]]],
  ['a letter in place of a digit', [['Due date', 'l6/04/2027']]],
])('omits %s', (_, paper) => {
  expect(getDueDate(paper)).toBeNull();
});

describe('order of day and month', () => {
  test.each([
    ['a US phone alone', '', 'US', '2027-04-06'],
    ['dollars on a US phone', 'Total $9.00', 'US', '2027-06-04'],
    ['dollars on an Australian phone', 'Total $9.00', 'AU', '2027-04-06'],
    ['a state and ZIP code', 'Salem, OR 97301', 'GB', '2027-06-04'],
    ['a customer ID of five digits', 'Customer ID 97301', 'GB', '2027-04-06'],
    ['a month-first date', 'Issued 05/20/2027', 'GB', '2027-06-04'],
    [
      'a day-first date and dollars',
      'Issued 20/03/2027\nTotal $9.00',
      'US',
      '2027-04-06',
    ],
    ['a sort code', 'Sort code 04-29-09', 'GB', '2027-04-06'],
    ['dates in both orders', 'Issued 20/03/2027\nSent 03/21/2027', 'GB', null],
  ])('with %s', (_, evidence, region, expected) => {
    expect(getDueDate(`${evidence}\nDue 06/04/2027`, { region })).toBe(
      expected,
    );
  });

  test('is day-first on a Spanish paper with dollars on a US phone', () => {
    expect(
      getDueDate('Total $9.00\nVence 06/04/2027', { lang: 'es', region: 'US' }),
    ).toBe('2027-04-06');
  });

  test.each([
    ['06/04/2027', '06/04/2027'],
    ['16/04/2027', null],
    ['04/04/2027', null],
    ['6 April 2027', null],
  ])('reports the printed form of %s as %s', (printed, expected) => {
    expect(extractBillFacts(`Due ${printed}`).dueDateAsPrinted).toBe(expected);
  });
});
