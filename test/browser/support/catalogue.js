import { readFileSync } from 'node:fs';

export function loadCatalogue(lang) {
  return JSON.parse(readFileSync(`src/i18n/locales/${lang}.json`));
}

/** The source of a regular expression for the message at `key`, with any placeholder values. */
export function getMessagePattern(lang, key) {
  const message = key
    .split('.')
    .reduce((node, name) => node?.[name], loadCatalogue(lang));
  if (typeof message !== 'string') {
    throw new Error(`The catalogue for lang "${lang}" has no key "${key}"`);
  }
  return message
    .replace(/<\/?accent>/g, '')
    .split(/{{.+?}}/)
    .map(text => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
    .join('.+')
    .replace(/\s/g, '\\s');
}
