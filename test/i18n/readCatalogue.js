function flattenEntries(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

/** The messages of `lang`, by dotted key. */
export function readCatalogue(lang, directory = 'locales') {
  return new Map(
    flattenEntries(require(`../../src/i18n/${directory}/${lang}.json`), ''),
  );
}
