const PHONE_ONLY_LIBRARIES = {
  group: [
    '@bam.tech/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-ml-kit/*',
    '@sayem314/*',
    'react-native-fs',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-receive-sharing-intent',
    'react-native-share',
    'react-native-tts',
    'react-native-vision-camera*',
  ],
  message: 'Only src/native/ imports phone-only libraries. Use an adapter.',
};

const REACT_LIBRARIES = {
  group: ['react', 'react-native', 'react-i18next', '@react-navigation/*'],
  message: 'Services and analysis do not depend on React.',
};

const UI_DIRECTORIES = [
  'screens',
  'navigation',
  'components',
  'context',
  'hooks',
];

function restrictImports(files, directories, libraries) {
  const directoryPatterns = [...directories, 'dev', 'test'].map(directory => ({
    group: [`./${directory}/*`, `../**/${directory}/*`],
    message: `${directory}/ is out of bounds here: imports go screens → hooks and context → services → analysis.`,
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...directoryPatterns, ...libraries] },
      ],
    },
  };
}

const MISSING_ON_HERMES = 'Hermes does not implement this built-in.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder', 'document', 'window'].map(
      name => ({ name, message: MISSING_ON_HERMES }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Locale' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Promise', property: 'withResolvers' },
      { property: 'formatToParts' },
      { property: 'toSorted' },
    ].map(restriction => ({ ...restriction, message: MISSING_ON_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: MISSING_ON_HERMES },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'build/',
    'coverage/',
    'vendor/',
    '!.*.js',
  ],
  env: { es2022: true },
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      rules: {
        ...HERMES_RULES,
        // A log line could carry the text of a paper.
        'no-console': 'error',
      },
    },
    {
      files: ['src/**'],
      plugins: ['i18next'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                '.*[lL]abel',
                'accessibilityHint',
                'hint',
                'caption',
                'description',
                'error',
                'message',
                'placeholder',
                'text',
                'title',
              ],
            },
          },
        ],
      },
    },
    // For a given file, the last matching entry wins.
    restrictImports(['src/**'], ['native'], [PHONE_ONLY_LIBRARIES]),
    restrictImports(
      ['src/{components,context,hooks}/**'],
      ['native', 'screens', 'navigation'],
      [PHONE_ONLY_LIBRARIES],
    ),
    restrictImports(
      ['src/{services,i18n}/**'],
      ['native', ...UI_DIRECTORIES],
      [PHONE_ONLY_LIBRARIES, REACT_LIBRARIES],
    ),
    restrictImports(
      ['src/{analysis,constants,utils}/**'],
      ['native', 'services', 'i18n', ...UI_DIRECTORIES],
      [PHONE_ONLY_LIBRARIES, REACT_LIBRARIES],
    ),
    restrictImports(['src/native/**'], ['services', ...UI_DIRECTORIES], []),
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['dev/**', 'test/browser/**'], env: { browser: true } },
    { files: ['scripts/**'], env: { node: true } },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
