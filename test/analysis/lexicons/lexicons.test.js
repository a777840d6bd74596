import { readFileSync } from 'node:fs';
import { getDictionaries } from '../../../src/analysis/lexicons/index';
import { RECOGNITION_LANGS } from '../../../src/constants/languages';

const SECTIONS = ['calendar', 'money', 'bill', 'medicine', 'directions'];
const TOKEN_CHARACTERS = /^[a-z\dµμ$€£₹¥%#&\p{Script=Devanagari}]+$/u;

describe.each(RECOGNITION_LANGS)('the %s lexicon', lang => {
  const [dictionary] = getDictionaries([lang], SECTIONS);

  test('names twelve months', () => {
    const months = [...dictionary.values()]
      .map(tags => tags.monthName)
      .filter(Boolean);

    expect(new Set(months).size).toBe(12);
  });

  test('has only phrases that tokens can spell', () => {
    expect(
      [...dictionary.keys()].filter(phrase => !TOKEN_CHARACTERS.test(phrase)),
    ).toEqual([]);
  });

  test('has only documented tags', () => {
    const documentation = readFileSync('docs/key-facts.md', 'utf8');
    const tags = new Set([...dictionary.values()].flatMap(Object.keys));

    expect(
      [...tags].filter(tag => !documentation.includes(`\`${tag}\``)),
    ).toEqual([]);
  });
});
