import { createBlurredCell, extractMedicineFacts } from './papers';

test.each([
  '02/2028',
  '02/28',
  '02.2028',
  '2028-02',
  'FEB 2028',
  'FEB.28',
  'O2/2O28',
  '०२/२०२८',
])('reads EXP %s as the last day of the month', printed => {
  expect(extractMedicineFacts(`EXP ${printed}`).expiry).toBe('2028-02-29');
});

test('reads a full date and keeps its ambiguous printed form', () => {
  expect(extractMedicineFacts('Use by 03/02/2028')).toMatchObject({
    expiry: '2028-02-03',
    expiryAsPrinted: '03/02/2028',
  });
});

test.each([
  ['a manufacture date', 'MFG 07/2026 EXP 06/2029'],
  ['a lot number that looks like a date', 'Lot 07-2026\nEXP 06-2029'],
  [
    'the next column',
    [
      ['Mfg. date', 'Exp. date'],
      ['07/2026', '06/2029'],
    ],
  ],
])('is not misled by %s', (_, paper) => {
  expect(extractMedicineFacts(paper).expiry).toBe('2029-06-30');
});

test.each([
  ['an impossible month', 'EXP 14/2028'],
  ['a shared label', 'MFG/EXP 07/2026 06/2029'],
  ['a stack of labels', 'Mfg. date\nExp. date\n07/2026\n06/2029'],
  ['a period', 'Discard after 10-14 days'],
  ['the expiry of the prescription', 'Prescription expires 06/2029'],
  ['a blurred date', [[createBlurredCell('EXP 06/2029')]]],
])('omits %s', (_, paper) => {
  expect(extractMedicineFacts(paper).expiry).toBeNull();
});
