import { checkAutolinking } from '../../scripts/check-native/autolinking.mjs';

const BOTH_PLATFORMS = { android: {}, ios: {} };

test.each([
  ['accepts a library that links on both platforms', BOTH_PLATFORMS, []],
  [
    'reports a library without a podspec',
    { android: {}, ios: null },
    ['react-native-tts is not linked on ios'],
  ],
])('%s', (_, platforms, expectedErrors) => {
  const dependencies = { 'react-native-tts': { platforms } };

  expect(checkAutolinking({ project: BOTH_PLATFORMS, dependencies })).toEqual(
    expectedErrors,
  );
});

test('reports a project that the CLI cannot find', () => {
  const project = { android: null, ios: {} };

  expect(checkAutolinking({ project, dependencies: {} })).toEqual([
    'the android project was not found',
  ]);
});
