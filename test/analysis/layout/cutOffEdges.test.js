import { layoutPage } from '../../../src/analysis/layout/layoutPage';
import { createBlock, IMAGE_SIZE, rotateBlocks } from './blockBuilders';

describe.each([0, 90, 180, 270])('on a page rotated by %d degrees', degrees => {
  test.each([
    ['left', 5, 900],
    ['top', 900, 2],
    ['right', 1865, 900],
    ['bottom', 900, 1974],
  ])("reports a line at the page's %s edge", (expectedEdge, left, top) => {
    const blocks = rotateBlocks(
      [createBlock(left, top, ['Total 12.00'])],
      degrees,
    );
    expect(layoutPage(blocks, IMAGE_SIZE).cutOffEdges).toEqual([expectedEdge]);
  });
});

test('marks only the lines that touch an edge', () => {
  const blocks = [
    createBlock(0, 0, ['ter bill']),
    createBlock(200, 500, ['Total 12.00']),
  ];
  const { lines } = layoutPage(blocks, IMAGE_SIZE);
  expect(lines.map(line => line.cutOffEdges)).toEqual([['left', 'top'], []]);
});

test('reports no edge for a margin wider than a character', () => {
  const blocks = [createBlock(20, 20, ['Water bill'])];
  expect(layoutPage(blocks, IMAGE_SIZE).cutOffEdges).toEqual([]);
});

test('reports no edge without an image size', () => {
  expect(layoutPage([createBlock(0, 0, ['Water bill'])]).cutOffEdges).toEqual(
    [],
  );
});
