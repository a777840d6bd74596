import { layoutPage } from '../../../src/analysis/layout/layoutPage';
import { createBlock, rotateBlocks } from './blockBuilders';

const getParagraphs = blocks => layoutPage(blocks).text.split('\n\n');

describe('a table', () => {
  test.each([0, 7, -12, 90, 180])(
    'gives each amount to its label at a rotation of %d degrees',
    degrees => {
      const blocks = [
        createBlock(1200, 100, ['80.00', '16.00', '96.00']),
        createBlock(100, 100, ['Subtotal', 'Sales tax', 'Total due']),
      ];
      expect(getParagraphs(rotateBlocks(blocks, degrees))).toEqual([
        'Subtotal, 80.00',
        'Sales tax, 16.00',
        'Total due, 96.00',
      ]);
    },
  );

  test.each([
    [
      ['Morning', 'Evening'],
      ['one tablet', 'two tablets'],
    ],
    [
      ['morgens', 'abends'],
      ['eine Tablette', 'zwei Tabletten'],
    ],
    [
      [
        'Children from 6 to 12 years of age',
        'Adults and children over 12 years',
      ],
      ['Take 1 tablet every eight hours', 'Take 2 tablets every six hours'],
    ],
    [
      ['Morning', 'Noon', 'Night'],
      [
        'take one tablet with water',
        'take two tablets with food',
        'take half a tablet with milk',
      ],
    ],
  ])('keeps doses with their labels %j', (labels, doses) => {
    const blocks = [
      createBlock(700, 100, doses),
      createBlock(100, 100, labels),
    ];
    expect(getParagraphs(blocks)).toEqual(
      labels.map((label, index) => `${label}, ${doses[index]}`),
    );
  });

  test('finishes a wrapped cell before the next cell', () => {
    const blocks = [
      createBlock(100, 100, ['Adults and children', 'over twelve']),
      createBlock(500, 100, ['Two tablets up to four', 'times a day']),
      createBlock(100, 180, ['Children from six', 'to twelve']),
      createBlock(500, 180, ['One tablet up to three', 'times a day']),
    ];
    expect(getParagraphs(blocks)).toEqual([
      'Adults and children over twelve, Two tablets up to four times a day',
      'Children from six to twelve, One tablet up to three times a day',
    ]);
  });

  test('reads a vertically centred label before its whole dose', () => {
    const blocks = [
      createBlock(500, 100, ['Two tablets every', '4 hours']),
      createBlock(100, 116, ['Adults']),
      createBlock(500, 180, [
        'One tablet with food',
        'not more than twice',
        'in one day',
      ]),
      createBlock(100, 212, ['Children']),
    ];
    expect(getParagraphs(blocks)).toEqual([
      'Adults, Two tablets every 4 hours',
      'Children, One tablet with food not more than twice in one day',
    ]);
  });

  test('keeps wrapped doses with their labels when the doses are one block', () => {
    const blocks = [
      createBlock(500, 100, [
        'Take two tablets with water',
        'every four hours.',
        'Take one tablet with water',
        'every eight hours.',
      ]),
      createBlock(100, 100, ['Adults']),
      createBlock(100, 164, ['Children']),
    ];
    expect(getParagraphs(blocks)).toEqual([
      'Adults, Take two tablets with water every four hours.',
      'Children, Take one tablet with water every eight hours.',
    ]);
  });

  test('is read by row when the recogniser returns it as one block', () => {
    const labels = createBlock(100, 100, ['Subtotal', 'Total']);
    const amounts = createBlock(600, 100, ['8.00', '9.60']);
    const block = { lines: [...labels.lines, ...amounts.lines] };
    expect(getParagraphs([block])).toEqual(['Subtotal, 8.00', 'Total, 9.60']);
  });

  test('keeps each amount after its item when it is printed one row lower', () => {
    const blocks = [
      createBlock(100, 100, ['Coffee']),
      createBlock(600, 132, ['3.20']),
      createBlock(100, 164, ['Scone']),
      createBlock(600, 196, ['2.80']),
    ];
    expect(layoutPage(blocks).lines.map(line => line.text)).toEqual([
      'Coffee',
      '3.20',
      'Scone',
      '2.80',
    ]);
  });

  test('of labels above values is read one pair at a time', () => {
    const blocks = [
      createBlock(500, 100, ['Minimum payment', '$25.00']),
      createBlock(100, 100, ['New balance', '$940.10']),
    ];
    expect(getParagraphs(blocks)).toEqual([
      'New balance',
      '$940.10',
      'Minimum payment',
      '$25.00',
    ]);
  });
});
