import { Platform } from 'react-native';
import { getNativeRate } from '../../src/native/speechRate';

test.each([
  ['android', 0.5, 0.5],
  ['android', 0.9, 0.9],
  ['android', 2, 2],
  ['ios', 0.5, 0.25],
  ['ios', 0.9, 0.45],
  ['ios', 1, 0.5],
  ['ios', 2, 0.667],
])('on %s, rate %d is the native rate %d', (platform, rate, expectedRate) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getNativeRate(rate)).toBeCloseTo(expectedRate, 3);
});
