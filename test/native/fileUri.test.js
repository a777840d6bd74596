import { getFilePath, getFileUri } from '../../src/native/fileUri';

describe.each([
  ['/cache/page.jpg', 'file:///cache/page.jpg'],
  ['/Application Support/page.jpg', 'file:///Application%20Support/page.jpg'],
  ['/cache/#2?100%.jpg', 'file:///cache/%232%3F100%25.jpg'],
  ['/cache/año.jpg', 'file:///cache/a%C3%B1o.jpg'],
])('the path %s', (path, uri) => {
  test('is percent-encoded in a URI', () => {
    expect(getFileUri(path)).toBe(uri);
  });

  test('is decoded from its URI', () => {
    expect(getFilePath(uri)).toBe(path);
  });
});

test('getFilePath throws for another scheme', () => {
  expect(() => getFilePath('content://media/12')).toThrow(
    'must start with file://',
  );
});
