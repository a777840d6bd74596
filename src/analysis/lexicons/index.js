import { foldText } from '../foldText';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { id } from './id';
import { mr } from './mr';
import { pt } from './pt';
import { SPEECH_ONLY_LEXICONS } from './speechOnly';

/**
 * A lexicon has sections, and a section maps each tag to a comma-separated list of phrases. A list
 * of the form `one = 1; two, both = 2` gives the tag a value. docs/key-facts.md explains the tags.
 *
 * @typedef {Object<string, true | number | string>} Tags
 * @typedef {Map<string, Tags>} Dictionary Keyed by the `foldPhrase` form of each phrase.
 */
const LEXICONS = { en, es, pt, fr, de, id, hi, mr, ...SPEECH_ONLY_LEXICONS };

// Spaces, punctuation and the Devanagari nukta, which printers often leave out.
const IGNORED_CHARACTERS = /[\u093c \n.'/°º-]+/g;
const CHANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

const cache = new Map();

function getCached(key, createValue) {
  if (!cache.has(key)) {
    cache.set(key, createValue());
  }
  return cache.get(key);
}

/** Folds `text` so that "Sub-Total", "sub total" and "SUBTOTAL" are equal. */
export function foldPhrase(text) {
  return foldText(text)
    .replace(IGNORED_CHARACTERS, '')
    .replaceAll(CHANDRABINDU, ANUSVARA);
}

function parseTagValue(text) {
  return Number.isNaN(Number(text)) ? text.trim() : Number(text);
}

function addPhrases(dictionary, tag, list) {
  for (const group of list.split(';')) {
    const [phrases, value] = group.split('=');
    const tags = { [tag]: value === undefined ? true : parseTagValue(value) };
    for (const phrase of foldPhrase(phrases).split(',')) {
      const otherTags = dictionary.get(phrase);
      dictionary.set(phrase, otherTags ? { ...otherTags, ...tags } : tags);
    }
  }
}

function createDictionary(lang, sectionNames) {
  const dictionary = new Map();
  for (const name of sectionNames) {
    for (const [tag, list] of Object.entries(LEXICONS[lang][name] ?? {})) {
      addPhrases(dictionary, tag, list);
    }
  }
  return dictionary;
}

/** @returns {Dictionary[]} The phrases in `sectionNames`, as one dictionary for each of `langs`. */
export function getDictionaries(langs, sectionNames) {
  return langs.map(lang =>
    getCached(`${lang}:${sectionNames}`, () =>
      createDictionary(lang, sectionNames),
    ),
  );
}

function createSentenceRules(lang) {
  const { sentences } = LEXICONS[lang];
  const createSet = name =>
    new Set(
      foldText(`${sentences[name] ?? ''},${en.sentences[name]}`)
        .split(',')
        .map(entry => entry.trim())
        .filter(Boolean),
    );
  return {
    abbreviations: createSet('abbreviations'),
    trailingAbbreviations: createSet('trailingAbbreviations'),
    numberAbbreviations: createSet('numberAbbreviations'),
    sentenceStarters: createSet('sentenceStarters'),
    hasOrdinalPeriod: sentences.hasOrdinalPeriod === true,
  };
}

/** Returns the sentence rules of `lang`, merged with the English ones. */
export function getSentenceRules(lang) {
  return getCached(`${lang}:sentences`, () => createSentenceRules(lang));
}
