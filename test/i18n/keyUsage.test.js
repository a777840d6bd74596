import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readCatalogue } from './readCatalogue';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(one|other)$/;
const INTERPOLATION = /\$\{[^}]*\}/g;

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(path => path.endsWith('.js'))
  .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
  .join('\n')
  .replace(INTERPOLATION, '*');
const catalogueKeys = [...readCatalogue('en').keys()].map(key =>
  key.replace(PLURAL_SUFFIX, ''),
);
const sectionNames = [
  ...new Set(catalogueKeys.map(key => key.split('.')[0])),
].join('|');

// The first argument of `t`, and any other string or template that starts with a section's name.
const references = [
  /\bt\(\s*['`]([^'`]+)['`]/g,
  new RegExp(`['"\`]((?:${sectionNames})\\.[^'"\`\\s]+)['"\`]`, 'g'),
]
  .flatMap(pattern => [...sourceText.matchAll(pattern)])
  .map(([, reference]) => reference);

/** A `*`, which replaced a template's interpolation, matches one key segment. */
function matchesKey(reference, key) {
  const pattern = reference.replaceAll('.', '\\.').replaceAll('*', '\\w+');
  return new RegExp(`^${pattern}$`).test(key);
}

test('every key that the source uses exists', () => {
  expect(
    references.filter(
      reference => !catalogueKeys.some(key => matchesKey(reference, key)),
    ),
  ).toEqual([]);
});

test('every key is used by the source', () => {
  expect(
    catalogueKeys.filter(
      key => !references.some(reference => matchesKey(reference, key)),
    ),
  ).toEqual([]);
});
