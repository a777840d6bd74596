import { getDictionaries } from '../../lexicons/index';
import { matchDate } from '../parsing/dates';
import {
  findTags,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
  mergeTerms,
  tagPhrases,
} from '../parsing/terms';
import { NO_TAGS } from '../parsing/tokens';
import { DOSE_GRAMMAR } from './doseGrammar';
import { DOSE_NUMBER_MATCHERS } from './doseNumbers';
import { matchMisreadRestriction } from './misreadWords';

const LEXICON_SECTIONS = ['calendar', 'medicine', 'directions'];
const MAX_TIME_DISTANCE = 6;
const ENDING_LENGTHS = [5, 6];

function parseRule([pattern, createTags]) {
  const elements = pattern.split(' ').map(element => ({
    tags: element.replace('?', '').split('|'),
    isOptional: element.endsWith('?'),
  }));
  return { elements, createTags };
}

const PASSES = DOSE_GRAMMAR.map(rules => rules.map(parseRule));

function matchRule({ elements, createTags }, terms, index) {
  const requiredTags = [];
  let length = 0;
  for (const { tags, isOptional } of elements) {
    const term = terms[index + length];
    const isMatch =
      hasAnyTag(term, tags) && (length === 0 || !term.startsSentence);
    if (!isMatch && !isOptional) {
      return null;
    }
    if (!isOptional) {
      requiredTags.push(term.tags);
    }
    length += isMatch ? 1 : 0;
  }
  const tags = createTags(...requiredTags);
  return tags && { length, tags };
}

function matchFirstRule(rules, terms, index) {
  if (terms[index].tags === NO_TAGS) {
    return null;
  }
  for (const rule of rules) {
    const match = matchRule(rule, terms, index);
    if (match) {
      return match;
    }
  }
  return null;
}

/** Matches a unit whose punctuation changes its meaning: "2 fois/jour", "1x/week", "7+ days". */
function matchPunctuatedUnit(terms, index) {
  const term = terms[index];
  const isSlashed = term.gap.trim() === '/';
  if (isSlashed && hasTag(term, 'day')) {
    return { length: 1, tags: { perDay: true } };
  }
  if (
    term.gap.includes('+') &&
    hasAnyTag(term, ['times', 'hour', 'day', 'week'])
  ) {
    return { length: 1, tags: { qualifier: true } };
  }
  // "14-täglich" is every 14 days.
  const isIrregular = isSlashed
    ? hasAnyTag(term, ['week', 'month', 'year'])
    : term.gap === '-' &&
      hasTag(term, 'perDay') &&
      hasTag(terms[index - 1], 'number');
  return isIrregular ? { length: 1, tags: { irregular: true } } : null;
}

/** Matches a verb that an ending makes conditional, such as Marathi "दुखल्यास" (if it hurts). */
function matchConditionalVerb(term, dictionaries) {
  const hasEnding = length =>
    findTags(term.text.slice(-length), dictionaries)?.conditionEnding;
  return isUnknownWord(term) && ENDING_LENGTHS.some(hasEnding)
    ? { length: 1, tags: { condition: true } }
    : null;
}

/** Spanish "mañana" is "tomorrow", except in a list of times: "mañana y noche", "mañana 1, noche 1". */
function matchListedTime(terms, index) {
  const { listedTime } = terms[index].tags;
  if (!listedTime) {
    return null;
  }
  const following = terms.slice(index + 1, index + 1 + MAX_TIME_DISTANCE);
  const isListed =
    hasAnyTag(following[0], ['and', 'number', 'timeOfDay']) &&
    includesTag(following, 'timeOfDay');
  return {
    length: 1,
    tags: isListed ? { timeOfDay: listedTime } : { qualifier: true },
  };
}

/** Parses the whole page as directions. Unlike a label, a phrase here may span lines. */
export function parseDoseTerms(page) {
  const dictionaries = getDictionaries(page.langs, LEXICON_SECTIONS);
  const matchers = [
    (terms, index) => matchConditionalVerb(terms[index], dictionaries),
    (terms, index) => matchMisreadRestriction(terms[index], dictionaries),
    matchDate,
    matchPunctuatedUnit,
    matchListedTime,
    ...DOSE_NUMBER_MATCHERS,
    ...PASSES.map(
      rules => (terms, index) => matchFirstRule(rules, terms, index),
    ),
  ];
  return matchers.reduce(
    (terms, matchRun) => mergeTerms(terms, matchRun),
    tagPhrases(page.tokens, dictionaries),
  );
}
