import { checkBundle } from '../../scripts/check-native/bundle.mjs';

test('accepts 5 MB of bytecode', () => {
  expect(checkBundle({ bytecodeMb: 5, sourcePaths: ['src/App.js'] })).toEqual(
    [],
  );
});

test('reports more than 5 MB of bytecode', () => {
  expect(checkBundle({ bytecodeMb: 5.01, sourcePaths: [] })).toEqual([
    'bytecode is 5.01 MB; the limit is 5 MB',
  ]);
});

test.each(['dev/index.js', 'test/fakes/camera.js'])('reports %s', path => {
  expect(checkBundle({ bytecodeMb: 1, sourcePaths: [path] })).toEqual([
    `${path}: must not be in a release bundle`,
  ]);
});

test("accepts a library's own dev directory", () => {
  expect(
    checkBundle({
      bytecodeMb: 1,
      sourcePaths: ['node_modules/library/dev/index.js'],
    }),
  ).toEqual([]);
});
