import { layoutPage } from '../../../src/analysis/layout/layoutPage';
import { createBlock } from './blockBuilders';

const getBlockText = lines => layoutPage([createBlock(100, 100, lines)]).text;

test.each([
  [['Take one tablet', 'twice daily after food']],
  [['Take one tablet every', '8 hours']],
  [['Take 1 tablet for', '5 days, then see your doctor again']],
  [['DO NOT TAKE THIS', 'WITH FOOD OR MILK']],
  [['Please send the form to', 'Doctor Reed by Friday']],
  [['एक गोली दिन में दो बार', 'खाने के बाद लें']],
  [['Ihre neue Strom-', 'und Gasrechnung']],
])('joins the wrapped lines %j with a space', lines => {
  expect(getBlockText(lines)).toBe(lines.join(' '));
});

test.each([
  [['Ask your pharma-', 'cist first'], 'Ask your pharmacist first'],
  [['TAKE TWO TAB-', 'LETS DAILY'], 'TAKE TWO TABLETS DAILY'],
  [['Finanzamt Baden-', 'Württemberg'], 'Finanzamt Baden-Württemberg'],
  [['Finish the 10-', 'day course'], 'Finish the 10-day course'],
  [['Take 1-', '2 tablets'], 'Take 1-2 tablets'],
  [['1-', '2 tablets'], '1-2 tablets'],
  [['Take 2.5-', '5 ml'], 'Take 2.5-5 ml'],
])('joins the hyphenated lines %j as "%s"', (lines, expectedText) => {
  expect(getBlockText(lines)).toBe(expectedText);
});

test.each([
  ['an address', ['Mrs Ada Moss', '4 Old Mill Lane', 'Leeds LS1 4AB']],
  ['a heading', ['Storage', 'Keep this medicine in a cool place.']],
  ['a bulleted list', ['• feeling sick or dizzy', '• a dry mouth']],
  ['a lettered list', ['a) sign the form', 'b) post it to us']],
  ['labelled values', ['Name of the patient: Ada', 'Doctor: Sam Reed']],
  ['priced items', ['whole milk 1.20', 'brown bread 2.10']],
  ['numbers that would merge', ['Number of packs 2', '500 mg each']],
  ['a dose above a pack size', ['Take one twice daily', '28 tablets']],
  ['a trailing minus sign', ['Discount 1.00-', '2 Coffee 5.00']],
])('keeps the line breaks of %s', (_, lines) => {
  expect(getBlockText(lines)).toBe(lines.join('\n\n'));
});

test('ends a paragraph of prose at a short line', () => {
  const first = ['Your appointment has been moved to', 'the morning.'];
  const second = ['Please bring this letter and all of', 'your medicines.'];
  expect(getBlockText([...first, ...second])).toBe(
    `${first.join(' ')}\n\n${second.join(' ')}`,
  );
});

test('continues a sentence into the next block', () => {
  const blocks = [
    createBlock(100, 100, ['Do not take this medicine']),
    createBlock(100, 150, ['with grapefruit juice.']),
  ];
  expect(layoutPage(blocks).text).toBe(
    'Do not take this medicine with grapefruit juice.',
  );
});

test.each([
  [['Bandage', '2', '500'], 'Bandage, 2, 500'],
  [['Total:', '12.00'], 'Total: 12.00'],
  [['Total', '$', '12.00'], 'Total, $ 12.00'],
  [['•', 'Keep dry'], '• Keep dry'],
])('joins the cells %j as "%s"', (cells, expectedText) => {
  const blocks = cells.map((cell, index) =>
    createBlock(100 + 200 * index, 100, [cell]),
  );
  expect(layoutPage(blocks).text).toBe(expectedText);
});
