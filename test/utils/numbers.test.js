import { snapToRange } from '../../src/utils/numbers';

test.each([
  [1.1 + 0.1, 1.2],
  [0.94, 0.9],
  [0.1, 0.5],
  [2.1, 2],
])('%d snaps to %d between 0.5 and 2 in steps of 0.1', (value, expected) => {
  expect(snapToRange(value, { min: 0.5, max: 2, step: 0.1 })).toBe(expected);
});
