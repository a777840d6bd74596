import { createCutOffCell, extractBillFacts } from './papers';

test.each([
  ['en', 'Account number: 31 0478 225', '31 0478 225'],
  ['en', 'Customer ID KT-20417', 'KT-20417'],
  ['en', 'Invoice no 555 Account no 31047 Total £5.00', '31047'],
  ['en', 'Account number\n31047', '31047'],
  ['es', 'N.º de cliente: 31047-8', '31047-8'],
  ['pt', 'Unidade consumidora 31047', '31047'],
  ['fr', 'Réf. client : N31047', 'N31047'],
  ['de', 'Kunden-Nr.: 31.047.8', '31.047.8'],
  ['id', 'IDPEL : 31047', '31047'],
  ['hi', 'खाता संख्या ३१०४७', '31047'],
  ['mr', 'ग्राहक क्रमांक / Consumer No. 31047', '31047'],
])('reads %s %j', (lang, text, expected) => {
  expect(extractBillFacts(text, { lang }).accountNo).toBe(expected);
});

test.each([
  ['an invoice number', 'Invoice number 31047'],
  ["the payee's bank account", 'Sort code 11-22-33\nAccount number 31047822'],
  ['an IBAN', 'Account no GB00 1234 5678 9012 3456 78'],
  ['a phone number', 'Customer service number 0800 310 478'],
  ['a masked number', 'Account number ****7822'],
  ['a partly masked number', 'Account number 3104 XXXX 7822'],
  ['a number that runs into an address', 'Account no 31047 14 Elm Road'],
  ['two different numbers', 'Account no 31047\nAccount no 31847'],
  ['a number that is cut off', [['Account number', createCutOffCell('31047')]]],
])('omits %s', (_, paper) => {
  expect(extractBillFacts(paper).accountNo).toBeNull();
});

test('omits an account that an unknown word qualifies', () => {
  expect(
    extractBillFacts('Former account number 4471902').accountNo,
  ).toBeNull();
});
