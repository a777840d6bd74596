import { spawnSync } from 'node:child_process';

/** Lints `source` as if it were the file at `path`, and lists the rules that it breaks. */
function listBrokenRules(path, source) {
  const { stdout } = spawnSync(
    'node_modules/.bin/eslint',
    ['--format=json', '--stdin', `--stdin-filename=${path}`],
    { input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages.map(message => message.ruleId);
}

test.each(['<Text>Hello</Text>', '<Button title="Save" />'])(
  'a component cannot hold the literal text in %s',
  element => {
    expect(
      listBrokenRules(
        'src/components/Example.js',
        `export const Example = () => ${element};`,
      ),
    ).toContain('i18next/no-literal-string');
  },
);

test.each([
  ['src/screens/Home/Example.js', '../../native/camera'],
  ['src/services/example.js', 'react'],
  ['src/analysis/example.js', '../services/createServices'],
  ['src/native/example.js', '../../dev/scenarios'],
])('%s cannot import %s', (path, specifier) => {
  expect(listBrokenRules(path, `import '${specifier}';`)).toContain(
    'no-restricted-imports',
  );
});

test('the app cannot use a built-in that Hermes lacks', () => {
  expect(
    listBrokenRules('src/analysis/example.js', '[].toSorted();'),
  ).toContain('no-restricted-properties');
});
