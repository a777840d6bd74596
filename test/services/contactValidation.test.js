import {
  formatPhoneNumber,
  getDefaultPhoneRegion,
  parseContactName,
  parseContactPhone,
  removeCallingCode,
} from '../../src/services/contactValidation';

test.each([
  ['IN', '98765 43210', '+919876543210'],
  ['IN', '098765-43210', '+919876543210'],
  ['IN', '91 98765 43210', '+919876543210'],
  ['IN', '९८७६५ ४३२१०', '+919876543210'],
  ['IN', '(022) 2345 6789', '+912223456789'],
  ['BR', '(11) 98765-4321', '+5511987654321'],
  ['BR', '011 98765-4321', '+5511987654321'],
  ['BR', '0 21 11 98765-4321', '+5511987654321'],
  ['ID', '0812-3456-7890', '+6281234567890'],
  ['ID', '62 812 3456 7890', '+6281234567890'],
  ['ID', '(021) 8350123', '+62218350123'],
  ['DE', '0151 / 234 567 89', '+4915123456789'],
  ['DE', '+49 (0)30 123456', '+4930123456'],
  ['DE', '0049 30 123456', '+4930123456'],
  ['US', '(415) 555-2671', '+14155552671'],
  ['US', '1.415.555.2671', '+14155552671'],
  ['US', '011 91 98765 43210', '+919876543210'],
  ['US', '0091 98765 43210', '+919876543210'],
  ['US', '\u202A+91 98765\u201143210\u202C', '+919876543210'],
])('in %s, "%s" is stored as %s', (region, input, phone) => {
  expect(parseContactPhone(input, region)).toMatchObject({
    phone,
    isUnusual: false,
  });
});

test('a typed country code sets the region', () => {
  expect(parseContactPhone('+55 11 98765-4321', 'IN').region).toBe('BR');
});

test.each([
  ['US', '(015) 555-2671'],
  ['BR', '98765-4321'],
])('in %s, "%s" is accepted as unusual', (region, input) => {
  expect(parseContactPhone(input, region).isUnusual).toBe(true);
});

test.each([
  ['IN', ' ', 'phoneMissing'],
  ['IN', 'call Asha', 'phoneNotDigits'],
  ['IN', '*123#', 'phoneNotDigits'],
  ['IN', '98765', 'phoneTooShort'],
  ['US', '555-2671', 'phoneTooShort'],
  ['DE', '030 123', 'phoneTooShort'],
  ['US', '415 555 2671 999', 'phoneTooLong'],
  ['US', '+999 1234 5678', 'phoneInvalid'],
  ['US', '+', 'phoneInvalid'],
])('in %s, "%s" gives the error %s', (region, input, error) => {
  expect(parseContactPhone(input, region)).toEqual({ error });
});

test.each([
  ['  Asha \n Rao ', { name: 'Asha Rao' }],
  ['👵'.repeat(40), { name: '👵'.repeat(40) }],
  [' ', { error: 'nameMissing' }],
  ['a'.repeat(41), { error: 'nameTooLong' }],
])('the name %j gives %j', (input, expected) => {
  expect(parseContactName(input)).toEqual(expected);
});

test.each([
  ['ID', 'ID'],
  ['AQ', 'US'],
  [null, 'US'],
])('a phone in region %s starts with the country %s', (region, expected) => {
  expect(getDefaultPhoneRegion({ region })).toBe(expected);
});

test('a stored number is shown in groups', () => {
  expect(formatPhoneNumber('+919876543210')).toBe('+91 98765 43210');
});

test.each([
  ['+91 98765 43210', '9876543210'],
  ['98765 43210', '98765 43210'],
])('"%s" without its calling code is "%s"', (input, expected) => {
  expect(removeCallingCode(input)).toBe(expected);
});
