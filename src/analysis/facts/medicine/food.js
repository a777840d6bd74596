import {
  filterByTag,
  getUniqueValue,
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { SCHEDULE_TAGS } from './doseTags';

const DOUBT_TAGS = [
  'negation',
  'optional',
  'before',
  'after',
  'beforeSuffix',
  'afterSuffix',
];

/** "Take with food if it upsets your stomach" and "Take antacids after food" are not the rule. */
function isDoubtful({ terms, unexplainedWord }) {
  const statesDose = includesTag(
    terms,
    'dose',
    'measure',
    'irregular',
    ...SCHEDULE_TAGS,
  );
  const isAside =
    !statesDose &&
    (includesTag(terms, 'condition') || terms.some(isUnknownWord));
  // "… and walk after meals".
  const hasOtherVerb =
    unexplainedWord !== undefined &&
    hasTag(terms[terms.indexOf(unexplainedWord) + 1], 'food');
  return (
    isAside ||
    hasOtherVerb ||
    terms.some(term => hasAnyTag(term, DOUBT_TAGS) && !hasTag(term, 'then'))
  );
}

/** In "with breakfast and at bedtime", the meal applies to one of the doses only. */
function coversSomeDoses(terms) {
  const times = filterByTag(terms, 'timeOfDay');
  const mealTimes = filterByTag(times, 'food', 'meal');
  const countTimes = list =>
    new Set(list.map(term => term.tags.timeOfDay)).size;
  return mealTimes.length > 0 && countTimes(mealTimes) < countTimes(times);
}

/** @returns {import('../keyFacts').Findings} */
export function findFood(directions) {
  const foodStatements = directions.filter(statement =>
    includesTag(statement.terms, 'food'),
  );
  if (foodStatements.length === 0) {
    return {};
  }
  const terms = directions
    .filter(statement => statement.role !== 'prohibition')
    .flatMap(statement => statement.terms);
  const food = getUniqueValue(
    filterByTag(terms, 'food', 'emptyStomach').map(
      ({ tags }) => tags.food ?? 'before',
    ),
  );
  const isCertain =
    food !== 'either' &&
    !coversSomeDoses(terms) &&
    !foodStatements.some(isDoubtful);
  return { food: isCertain ? food : null };
}
