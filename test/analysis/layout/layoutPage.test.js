import fc from 'fast-check';
import { layoutPage } from '../../../src/analysis/layout/layoutPage';

test('returns an empty layout for a page without text', () => {
  expect(layoutPage([{ lines: [] }, { lines: [{ text: ' ' }] }])).toEqual({
    text: '',
    lines: [],
    rows: [],
    cutOffEdges: [],
  });
});

test('describes a line by its box, confidence and block', () => {
  const frame = { left: 10, top: 20, width: 100, height: 30 };
  const blocks = [
    { lines: [] },
    { lines: [{ text: 'Total', frame, confidence: 0.8 }] },
  ];
  expect(layoutPage(blocks).lines).toEqual([
    {
      text: 'Total',
      left: 10,
      top: 20,
      right: 110,
      bottom: 50,
      confidence: 0.8,
      cutOffEdges: [],
      blockIndex: 1,
    },
  ]);
});

describe('for arbitrary blocks', () => {
  const coordinate = fc.integer({ min: -50, max: 1000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  const word = fc.oneof(
    fc.constantFrom(
      'Total:',
      'tablets',
      'daily.',
      '12.50',
      '1-',
      '2',
      'pre-',
      '•',
      'गोली',
    ),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  const line = fc.record(
    {
      text: fc.array(word, { maxLength: 8 }).map(words => words.join(' ')),
      frame: fc.record({
        left: coordinate,
        top: coordinate,
        width: fc.nat(500),
        height: fc.nat(80),
      }),
      cornerPoints: fc.oneof(
        fc.constant([]),
        fc.tuple(point, point, point, point),
      ),
    },
    { requiredKeys: ['text'] },
  );
  const page = fc.array(
    fc.record({ lines: fc.array(line, { maxLength: 5 }) }),
    { maxLength: 20, size: 'max' },
  );

  const checkProperty = assertLayout =>
    fc.assert(
      fc.property(page, blocks => {
        const inputTexts = blocks
          .flatMap(block => block.lines)
          .map(({ text }) => text.trim())
          .filter(Boolean);
        assertLayout(
          layoutPage(blocks, { width: 1000, height: 1000 }),
          inputTexts,
        );
      }),
      { seed: 20270109, numRuns: 300 },
    );
  const getSortedTexts = lines => lines.map(({ text }) => text).sort();

  test('lines and rows each hold every recognised line once', () => {
    checkProperty(({ lines, rows }, inputTexts) => {
      expect(getSortedTexts(lines)).toEqual(inputTexts.sort());
      expect(getSortedTexts(rows.flat())).toEqual(inputTexts);
    });
  });

  test('the text differs from the lines only in separators', () => {
    const removeSeparators = text => text.replace(/[\s,-]/g, '');
    checkProperty(layout => {
      const lineTexts = layout.lines.map(({ text }) => text);
      expect(removeSeparators(layout.text)).toBe(
        removeSeparators(lineTexts.join('')),
      );
    });
  });

  test('no two numbers merge', () => {
    const getNumbers = text => (text.match(/\d+([.,]\d+)*/g) ?? []).sort();
    checkProperty(({ text }, inputTexts) => {
      expect(getNumbers(text)).toEqual(getNumbers(inputTexts.join(' ')));
    });
  });

  test('every coordinate is finite', () => {
    checkProperty(({ lines }) => {
      const coordinates = lines.flatMap(({ left, top, right, bottom }) => [
        left,
        top,
        right,
        bottom,
      ]);
      expect(coordinates.every(Number.isFinite)).toBe(true);
    });
  });
});
