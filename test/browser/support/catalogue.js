import { readFileSync } from 'node:fs';

/** The source of a regular expression for the message at `key`, with any placeholder values. */
export function getMessagePattern(lang, key) {
  const catalogue = JSON.parse(readFileSync(`src/i18n/locales/${lang}.json`));
  const message = key
    .split('.')
    .reduce((node, name) => node?.[name], catalogue);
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
