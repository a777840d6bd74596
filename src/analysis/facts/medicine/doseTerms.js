import { getDictionaries } from '../../lexicons/index';
import { matchDate } from '../parsing/dates';
import { hasAnyTag, hasTag, mergeTerms, tagPhrases } from '../parsing/terms';
import { NO_TAGS } from '../parsing/tokens';
import { DOSE_GRAMMAR } from './doseGrammar';
import { mergeDoseNumbers } from './doseNumbers';

const LEXICON_SECTIONS = ['calendar', 'medicine', 'directions'];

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

/** Matches the unit in "2 fois/jour" and "1x/week". */
function matchSlashedUnit(terms, index) {
  const term = terms[index];
  if (!hasAnyTag(term, ['day', 'week', 'month']) || term.gap.trim() !== '/') {
    return null;
  }
  return {
    length: 1,
    tags: hasTag(term, 'day') ? { perDay: true } : { irregular: true },
  };
}

/** Parses the whole page as directions. Unlike a label, a phrase here may span lines. */
export function parseDoseTerms(page) {
  const phrases = tagPhrases(
    page.tokens,
    getDictionaries(page.langs, LEXICON_SECTIONS),
  );
  const terms = mergeDoseNumbers(
    mergeTerms(mergeTerms(phrases, matchDate), matchSlashedUnit),
  );
  return PASSES.reduce(
    (result, rules) =>
      mergeTerms(result, (_, index) => matchFirstRule(rules, result, index)),
    terms,
  );
}
