import {
  createBlurredCell,
  createCutOffCell,
  extractBillFacts,
  getTotal,
} from './papers';

describe('number formats', () => {
  test.each([
    ['2,315.40', '2315.40'],
    ['2.315,40 €', '2315.40'],
    ['2 315,40 €', '2315.40'],
    ["CHF 2'315.40", '2315.40'],
    ['Rp 2.315.400', '2315400.00'],
    ['Rs. 2,31,540.00', '231540.00'],
    ['₹ २,३१५.४०', '2315.40'],
    ['₹315/-', '315.00'],
    ['31,- €', '31.00'],
    ['$2O5.4O', '205.40'],
    ['31€40', '31.40'],
    ['31 dollars and 40 cents', '31.40'],
    ['31 dollars 4 cents', '31.04'],
  ])('reads %s as %s', (printed, expected) => {
    expect(getTotal(`Amount due ${printed}`)).toBe(expected);
  });

  test.each([
    '$l24.50',
    '96.4Z',
    '$1,2A0.50',
    '$96 42',
    '$.50',
    'Rs 500 212 units',
    '12 x $45.00',
    '1,24,0.50',
    '2 150.00',
    '$1.2 million',
    '£5k',
    '31 € 40',
    '£40 to £50',
  ])('omits the doubtful amount %s', printed => {
    expect(getTotal(`Total 80.00\nAmount due ${printed}`)).toBeNull();
  });

  test.each([
    'Amount due KWD 31.400',
    'Amount due (OMR)\t31.400',
    'All amounts in Bahraini dinars\nAmount due 31.400',
  ])('omits an amount with three decimals: %j', text => {
    expect(getTotal(text)).toBeNull();
  });
});

describe('ranking', () => {
  test('prefers the amount due to a larger total', () => {
    expect(
      extractBillFacts('Total £900.00\nBalance due £150.00'),
    ).toMatchObject({ total: '150.00', isAmountDue: true });
  });

  test('does not call a plain total the amount due', () => {
    expect(extractBillFacts('Total £900.00')).toMatchObject({
      total: '900.00',
      isAmountDue: false,
    });
  });

  test('takes the largest amount among labels of one rank', () => {
    expect(getTotal('Total 40.00\nDelivery 5.00\nTotal 45.00')).toBe('45.00');
  });

  test.each([
    'Total previous balance £900.00',
    'Subtotal £900.00',
    'Total 900 kWh',
    'Total £900.00 per year',
    'Total VAT £900.00',
    'Total cash tendered £900.00',
    'Minimum payment due £25.00',
    'Amount due after 20 May £900.00',
    'After May 20 please pay £900.00',
    'Amount due £900.00 if paid late',
    'Amount due with late fee £900.00',
    'Payment due May 2027',
  ])('ignores "%s"', line => {
    expect(getTotal(`${line}\nTotal £61.00`)).toBe('61.00');
  });

  test('prefers the instalment due to the outstanding loan', () => {
    expect(getTotal('Outstanding balance £54,000.00\nAmount due £610.00')).toBe(
      '610.00',
    );
  });

  test('accepts a total that includes tax', () => {
    expect(getTotal('Total excl. VAT 50.00\nTotal incl. 20% VAT 60.00')).toBe(
      '60.00',
    );
  });

  test.each([
    ['rounding', 'Total 18.42\nRounding -0.02\nTotal 18.40', '18.40'],
    ['a deposit', 'Total 90.00\nDeposit 30.00\nBalance 60.00', '60.00'],
    ['full payment', 'Total 90.00\nVisa 90.00\nBalance 0.00', '0.00'],
  ])('takes the amount that remains after %s', (_, text, expected) => {
    expect(getTotal(text)).toBe(expected);
  });

  test.each([
    ['section totals', 'Total heating £45.00\nTotal lighting £30.00'],
    [
      'prices by date',
      'Amount due by 10/05/2027 £45.00\nAmount due by 20/05/2027 £50.00',
    ],
    ['a deduction with no printed result', 'Total £90.00\nDeposit £30.00'],
    ['a dash that may be a minus', 'Total - £90.00'],
  ])('omits the total given only %s', (_, text) => {
    expect(getTotal(text)).toBeNull();
  });

  test('does not ask to pay a bill that is marked as paid', () => {
    expect(
      extractBillFacts('Amount due £90.00\nPaid in full by card').isAmountDue,
    ).toBe(false);
  });

  test('gives no total and no due date for a bill with a paid stamp', () => {
    expect(
      extractBillFacts('Total £90.00\nDue 20/05/2027\nPAID IN FULL'),
    ).toMatchObject({ total: null, dueDate: null });
  });

  test('keeps the total beside a deadline that reads like an amount label', () => {
    expect(getTotal('Total 61,00 €\nÀ payer avant le 20/05/2027', 'fr')).toBe(
      '61.00',
    );
  });
});

describe('credit', () => {
  test.each([
    ['en', 'Amount due -£12.00'],
    ['en', 'Amount due (£12.00)'],
    ['en', 'Amount due £12.00 CR'],
    ['en', 'Amount due £12.00 credit'],
    ['de', 'Zu zahlen 12,00- €'],
    ['en', 'Total £80.00\nYou are £12.00 in credit'],
    ['en', 'Credit note\nTotal £12.00'],
    ['de', 'Gesamtbetrag 80,00 €\nGuthaben 12,00 €'],
  ])('gives no total and no due date for %s %j', (lang, text) => {
    expect(
      extractBillFacts(`${text}\nDue date 20/05/2027`, { lang }),
    ).toMatchObject({ total: null, dueDate: null });
  });

  test('keeps an amount due that already allows for a credit', () => {
    expect(getTotal('Credit balance £12.00\nAmount due £68.00')).toBe('68.00');
  });
});

describe('position and legibility', () => {
  test('pairs a label with the value on its row', () => {
    expect(
      getTotal([
        ['Subtotal', '70.00'],
        ['Total', '61.00'],
        ['Cash', '100.00'],
      ]),
    ).toBe('61.00');
  });

  test('pairs a label with the value below it', () => {
    expect(
      getTotal([
        ['Previous balance', 'Amount due'],
        ['£70.00', '£61.00'],
      ]),
    ).toBe('61.00');
  });

  test('does not pair a stack of labels with a stack of values', () => {
    expect(getTotal('Previous balance\nAmount due\n£70.00\n£61.00')).toBeNull();
  });

  test('reads a label that wraps as one label', () => {
    expect(getTotal([['Minimum'], ['Amount due', '£25.00']])).toBeNull();
  });

  test.each([
    ['label is blurred', [createBlurredCell('Amount due'), '£61.00']],
    ['value is blurred', ['Amount due', createBlurredCell('£61.00')]],
    ['value is cut off', ['Amount due', createCutOffCell('£61')]],
    ['value is missing', ['Amount due']],
  ])('takes no lesser total when the winning %s', (_, row) => {
    expect(getTotal([['Total', '£90.00'], row])).toBeNull();
  });
});

describe('currency', () => {
  test.each([
    ['Total $5.00', 'CA', 'CAD'],
    ['Total $5.00', 'MX', 'MXN'],
    ['Total $5.00', 'DE', null],
    ['Total US$5.00', 'CA', 'USD'],
    ['Total R$ 5,00', 'US', 'BRL'],
    ['Total Rs. 5', 'IN', 'INR'],
    ['Total (EUR) 5.00', 'US', 'EUR'],
    ['Tea £5.00\nTotal 5.00', 'US', 'GBP'],
    ['Prices in CAD\nTotal $5.00', 'US', null],
    ['Total 5.00', 'US', null],
    ['Total 5 Canadian dollars', 'US', 'CAD'],
    ['Total due J$5.00', 'US', null],
    ['Tea 5 pesos cubanos\nTotal 5.00', 'MX', null],
    ['Tea Rs 5\nCake €2\nTotal 5.00', 'IN', null],
  ])('reads %j in region %s as %s', (text, region, expected) => {
    expect(extractBillFacts(text, { region })).toMatchObject({
      total: '5.00',
      currency: expected,
    });
  });
});
