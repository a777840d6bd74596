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

const LEXICONS = { en, es, pt, fr, de, id, hi, mr, ...SPEECH_ONLY_LEXICONS };

const sentenceRulesByLang = new Map();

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
  if (!sentenceRulesByLang.has(lang)) {
    sentenceRulesByLang.set(lang, createSentenceRules(lang));
  }
  return sentenceRulesByLang.get(lang);
}
