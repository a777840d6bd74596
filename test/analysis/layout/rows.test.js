import { layoutPage } from '../../../src/analysis/layout/layoutPage';
import { createBlock, transformBlocks } from './blockBuilders';

const getRowTexts = blocks =>
  layoutPage(blocks).rows.map(row => row.map(line => line.text));

const LABELS = ['Subtotal', 'Service', 'Total', 'Cash', 'Change'];
const AMOUNTS = ['40.00', '4.00', '44.00', '50.00', '6.00'];
const EXPECTED_ROWS = LABELS.map((label, index) => [label, AMOUNTS[index]]);

test.each([0, 8, 16, -16])(
  'pairs labels with amounts that lie %d px lower',
  offsetPx => {
    const blocks = [
      createBlock(700, 100 + offsetPx, AMOUNTS),
      createBlock(100, 100, LABELS),
    ];
    expect(getRowTexts(blocks)).toEqual(EXPECTED_ROWS);
  },
);

test('follows rows that converge under perspective', () => {
  const blocks = [100, 1700].flatMap(top => [
    createBlock(100, top, LABELS),
    createBlock(1300, top, AMOUNTS),
  ]);
  const photographedBlocks = transformBlocks(blocks, (x, y) => {
    const depth = 1 + x / 8000;
    return { x: x / depth, y: 1000 + (y - 1000) / depth };
  });
  expect(getRowTexts(photographedBlocks)).toEqual([
    ...EXPECTED_ROWS,
    ...EXPECTED_ROWS,
  ]);
});

test('does not shift a level table by one row to pair more cells', () => {
  const blocks = [
    createBlock(100, 100, ['Summary', ...LABELS]),
    createBlock(1300, 132, [...AMOUNTS, '0.00']),
  ];
  expect(getRowTexts(blocks)).toEqual([
    ['Summary'],
    ...EXPECTED_ROWS,
    ['0.00'],
  ]);
});

test('leaves a label alone when its amount was not recognised', () => {
  const blocks = [
    createBlock(100, 100, ['Total', 'Cash']),
    createBlock(700, 132, ['50.00']),
  ];
  expect(getRowTexts(blocks)).toEqual([['Total'], ['Cash', '50.00']]);
});

test('does not merge two rows beside a tall line', () => {
  const logo = {
    text: 'ACME',
    frame: { left: 0, top: 95, width: 180, height: 60 },
  };
  const blocks = [
    { lines: [logo] },
    createBlock(300, 100, ['Total', 'Cash']),
    createBlock(700, 100, ['44.00', '50.00']),
  ];
  expect(getRowTexts(blocks)).toEqual([
    ['ACME', 'Total', '44.00'],
    ['Cash', '50.00'],
  ]);
});

test('gives each line without geometry its own row', () => {
  const blocks = [{ lines: [{ text: '50.00' }] }, createBlock(0, 0, ['Total'])];
  expect(getRowTexts(blocks)).toEqual([['Total'], ['50.00']]);
});
