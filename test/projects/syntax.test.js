import { checkSyntax } from '../../scripts/check-native/syntax.mjs';

describe.each([
  ['Main.kt', 'fun main() { print(1) }\n', 'fun main() { print(1 }\n'],
  ['Main.swift', 'func main() { print(1) }\n', 'func main() { print(1 }\n'],
  ['unclosed.xml', '<a><b /></a>', '<a><b></a>'],
  [
    'prefix.xml',
    '<a xmlns:tools="urn:tools" tools:node="remove" />',
    '<a tools:node="remove" />',
  ],
  [
    'Info.plist',
    '<plist><dict><key>A</key><true/></dict></plist>',
    '<plist><dict><true/></dict></plist>',
  ],
  ['App.entitlements', '<plist><dict/></plist>', '<dict/>'],
  [
    'project.pbxproj',
    '{\narchiveVersion = 1;\n}\n',
    '{\narchiveVersion = 1\n}\n',
  ],
  ['Localizable.strings', '"close" = "Close";\n', '"close" = "Close"\n'],
  ['Contents.json', '{"images": []}', '{"images": [],}'],
])('%s', (path, validSource, invalidSource) => {
  test('accepts valid syntax', async () => {
    expect(await checkSyntax({ [path]: validSource })).toEqual([]);
  });

  test('names the file that has a syntax error', async () => {
    expect(await checkSyntax({ [path]: invalidSource })).toEqual([
      expect.stringContaining(`${path}: `),
    ]);
  });
});
