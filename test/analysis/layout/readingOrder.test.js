import { layoutPage } from '../../../src/analysis/layout/layoutPage';
import { createBlock, rotateBlocks } from './blockBuilders';

const getParagraphs = blocks => layoutPage(blocks).text.split('\n\n');

const LIBRARY = [
  'The town library reopens on',
  'the first of March after a',
  'winter of repair work.',
];
const MARKET = [
  'The market moves to the old',
  'station yard for as long as',
  'the square is closed.',
];
const BUSES = [
  'Buses will stop outside the',
  'health centre every half an',
  'hour until the evening.',
];
const CHOIR = [
  'The choir is looking for new',
  'members of any age to sing',
  'at the summer fair.',
];
const joinEach = (...paragraphs) => paragraphs.map(lines => lines.join(' '));

describe('prose', () => {
  const createTwoColumns = lowerTop => [
    createBlock(500, lowerTop, CHOIR),
    createBlock(500, 100, BUSES),
    createBlock(100, lowerTop, MARKET),
    createBlock(100, 100, LIBRARY),
  ];
  const twoColumns = createTwoColumns(220);

  test.each([0, 7, -12, 45, 90, 180, 270])(
    'is read column by column at a rotation of %d degrees',
    degrees => {
      expect(getParagraphs(rotateBlocks(twoColumns, degrees))).toEqual(
        joinEach(LIBRARY, MARKET, BUSES, CHOIR),
      );
    },
  );

  test('starts new columns below a heading that spans them', () => {
    const heading = ['More news from around the town this week'];
    const blocks = [...createTwoColumns(260), createBlock(100, 215, heading)];
    expect(getParagraphs(blocks)).toEqual(
      joinEach(LIBRARY, BUSES, heading, MARKET, CHOIR),
    );
  });

  test('starts new columns below a full-width picture', () => {
    expect(getParagraphs(createTwoColumns(800))).toEqual(
      joinEach(LIBRARY, BUSES, MARKET, CHOIR),
    );
  });

  test('starts in the left column when that begins lower than the others', () => {
    const blocks = [
      createBlock(900, 100, CHOIR),
      createBlock(500, 100, MARKET),
      createBlock(500, 220, BUSES),
      createBlock(100, 220, LIBRARY),
    ];
    expect(getParagraphs(blocks)).toEqual(
      joinEach(LIBRARY, MARKET, BUSES, CHOIR),
    );
  });

  test('is not interrupted by a footer under the left column', () => {
    const blocks = [createBlock(100, 380, ['Town News']), ...twoColumns];
    expect(getParagraphs(blocks).pop()).toBe('Town News');
  });

  test('keeps its columns when a stamp covers the gutter', () => {
    const blocks = [
      createBlock(380, 135, ['LIBRARY COPY ONLY']),
      ...twoColumns,
    ];
    const paragraphs = getParagraphs(blocks).filter(
      text => text !== 'LIBRARY COPY ONLY',
    );
    expect(paragraphs).toEqual(joinEach(LIBRARY, MARKET, BUSES, CHOIR));
  });

  test('keeps its columns when a heading is level with a number in the next column', () => {
    const blocks = [
      ...createTwoColumns(260),
      createBlock(100, 215, ['Market day']),
      createBlock(600, 215, ['2027']),
    ];
    expect(getParagraphs(blocks)).toEqual(
      joinEach(LIBRARY, ['Market day'], MARKET, BUSES, ['2027'], CHOIR),
    );
  });

  test('is read by column in Devanagari', () => {
    const left = [
      'नगर का पुस्तकालय मरम्मत के बाद',
      'अगले महीने की पहली तारीख से',
      'फिर खुलेगा।',
    ];
    const right = [
      'साप्ताहिक बाज़ार अब पुराने स्टेशन',
      'के पास वाले बड़े मैदान में हर',
      'रविवार लगेगा।',
    ];
    const blocks = [createBlock(600, 100, right), createBlock(100, 100, left)];
    expect(getParagraphs(blocks)).toEqual(joinEach(left, right));
  });

  test('is read before a table that stands beside it', () => {
    const blocks = [
      createBlock(900, 100, ['30.00', '6.00', '36.00']),
      createBlock(600, 100, ['Water', 'Sewerage', 'Total']),
      createBlock(100, 100, LIBRARY),
    ];
    expect(getParagraphs(blocks)).toEqual([
      LIBRARY.join(' '),
      'Water, 30.00',
      'Sewerage, 6.00',
      'Total, 36.00',
    ]);
  });
});

describe('side-by-side panels', () => {
  test.each([
    [
      'two addresses',
      ['Jonas Weber', 'Lindenweg 4', '50667 Köln'],
      ['Stadtwerke Nord', 'Hafenstraße 9', '24103 Kiel'],
    ],
    [
      'an address and references',
      ['Mrs Ada Moss', '4 Mill Lane', 'Leeds LS1 4AB'],
      ['Our ref: AM/204', 'Date: 5 March 2027', 'Contact: Sam Reed'],
    ],
    [
      'two lists',
      ['• headache', '• dry mouth'],
      ['• dizziness', '• skin rash'],
    ],
  ])('are not interleaved: %s', (_, left, right) => {
    const blocks = [createBlock(800, 100, right), createBlock(100, 100, left)];
    expect(getParagraphs(blocks)).toEqual([...left, ...right]);
  });

  test("leave a letter's date above its salutation", () => {
    const blocks = [
      createBlock(100, 220, ['Dear Mrs Moss,']),
      createBlock(800, 100, ['5 March 2027']),
    ];
    expect(getParagraphs(blocks)).toEqual(['5 March 2027', 'Dear Mrs Moss,']);
  });
});

test('a centred title is read before a short line below it', () => {
  const blocks = [
    createBlock(100, 140, ['Storage']),
    createBlock(500, 100, ['Patient leaflet']),
  ];
  expect(getParagraphs(blocks)).toEqual(['Patient leaflet', 'Storage']);
});

test('a sideways stamp is read by row after the main text', () => {
  const stamp = [
    createBlock(100, 1800, ['MFG', 'EXP']),
    createBlock(200, 1800, ['01/2026', '12/2028']),
  ];
  const blocks = [...rotateBlocks(stamp, 90), createBlock(300, 100, LIBRARY)];
  expect(getParagraphs(blocks)).toEqual([
    LIBRARY.join(' '),
    'MFG, 01/2026',
    'EXP, 12/2028',
  ]);
});

test('a block without geometry is read last, in its own order', () => {
  const blocks = [
    { lines: [{ text: 'Keep dry.' }, { text: 'Shake well.' }] },
    createBlock(100, 100, ['Cough syrup']),
  ];
  expect(getParagraphs(blocks)).toEqual([
    'Cough syrup',
    'Keep dry.',
    'Shake well.',
  ]);
});
