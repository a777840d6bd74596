/**
 * The grammar of directions, for every language. A rule is a pattern and a function that returns
 * the tags of the merged term, or null to reject the match. In a pattern, `a|b` is a term with
 * either tag and `a?` is optional; the function receives the tags of the required terms.
 */

const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
const MAX_MULTIPLIED_DOSE = 2;
const MIN_PACK_SIZE = 6;
const MEAL_RELATIONS = ['before', 'after', 'with'];
const RELATION = 'before|after|with|without';

function createInterval(hourCount) {
  return { frequency: HOURS_PER_DAY / hourCount };
}

function createFood(relation, meal) {
  const food = MEAL_RELATIONS.find(name => relation[name]) ?? 'either';
  return { food, timeOfDay: meal.timeOfDay };
}

const QUANTITY_RULES = [
  ['every number hour', (_, { number }) => createInterval(number)],
  [
    'every? repeatedNumber hour',
    ({ repeatedNumber }) => createInterval(repeatedNumber),
  ],
  ['every? number hourly', ({ number }) => createInterval(number)],
  ['every range hour', () => ({ irregular: true })],
  ['every? range hourly', () => ({ irregular: true })],
  ['every number|range day|week|month', () => ({ irregular: true })],
  ['every week|month', () => ({ irregular: true })],
  ['every timeOfDay', (_, time) => time],
  ['at? number|clockTime clock', () => ({ clockTime: true })],
  ['at number|clockTime hour', () => ({ clockTime: true })],
  ['minimum? number|range hour|minute', () => ({ offset: true })],
  [
    'number times',
    ({ number }, { timesDose }) => ({ count: number, timesDose }),
  ],
  ['range times', () => ({ irregular: true })],
  // "2 दिन में" is "in two days", although "दिन में" alone is "per day".
  [
    'number day',
    ({ number }, day) =>
      day.perDay ? { qualifier: true } : { duration: number },
  ],
  ['number week', ({ number }) => ({ duration: number * DAYS_PER_WEEK })],
  ['number|range day|week|month', () => ({ duration: null })],
  ['number|range strengthUnit|measureUnit form?', () => ({ measure: true })],
  [
    'number|range form|doseUnit',
    ({ number, range }) => ({ dose: number ?? range }),
  ],
];

const SCHEDULE_RULES = [
  ['count|number or|and|rangeWord count', () => ({ irregular: true })],
  ['count perDay|everyDay', ({ count }) => ({ frequency: count })],
  ['everyDay? perDay|everyDay count', (_, { count }) => ({ frequency: count })],
  [
    'perDay|everyDay dose|measure count',
    (_, __, { count }) => ({ frequency: count }),
  ],
  ['count frequency', ({ count }, interval) => (count === 1 ? interval : null)],
  [
    'count dose|number perDay|everyDay',
    ({ count }, { dose, number }) =>
      (dose ?? number) <= MAX_MULTIPLIED_DOSE ? { frequency: count } : null,
  ],
  // Indonesian "3 x 1" is three times a day, one unit each time.
  [
    'count dose|number',
    ({ count, timesDose }, { dose, number }) =>
      timesDose && (dose ?? number) <= MAX_MULTIPLIED_DOSE
        ? { frequency: count }
        : null,
  ],
  [
    `offset? ${RELATION} article? or|and? offset? ${RELATION} article? article? meal`,
    (_, __, meal) => createFood({}, meal),
  ],
  [`offset? ${RELATION} article? article? meal`, createFood],
  [
    'meal article? beforeSuffix|afterSuffix or|and article? beforeSuffix|afterSuffix|withSuffix',
    meal => createFood({}, meal),
  ],
  [
    'meal article? offset? beforeSuffix',
    meal => createFood({ before: true }, meal),
  ],
  [
    'meal article? offset? afterSuffix',
    meal => createFood({ after: true }, meal),
  ],
  ['meal article? withSuffix', meal => createFood({ with: true }, meal)],
  ['for? minimum|maximum duration', () => ({ course: null })],
  [
    'for|times article? duration forSuffix?',
    (_, { duration }) => ({ course: duration }),
  ],
  ['duration forSuffix', ({ duration }) => ({ course: duration })],
  ['dateBound date', () => ({ neutral: true })],
];

const ALTERNATIVE_RULES = [
  ['food|emptyStomach or food|emptyStomach', () => ({ food: 'either' })],
  [`food or ${RELATION}|beforeSuffix|afterSuffix`, () => ({ food: 'either' })],
  ['food offset', food => food],
  // "2 hari sekali" is "once in two days".
  ['duration count', () => ({ irregular: true })],
  // "5 jours sur 7".
  ['duration preposition number', () => ({ irregular: true })],
  // "5 x 20 tablets" is the pack size.
  [
    'count dose|number',
    (_, { dose, number }) =>
      (dose ?? number) >= MIN_PACK_SIZE ? { neutral: true } : null,
  ],
];

/** Each pass works on the result of the one before. Within a pass, the first matching rule wins. */
export const DOSE_GRAMMAR = [QUANTITY_RULES, SCHEDULE_RULES, ALTERNATIVE_RULES];
