/**
 * The grammar of directions, for every language. A rule is a pattern and a function that returns
 * the tags of the merged term, or null to reject the match. In a pattern, `a|b` is a term with
 * either tag and `a?` is optional; the function receives the tags of the required terms.
 */

export const DAYS_PER_WEEK = 7;
/** "Every 2 hours" rarely includes the night, so a higher count would be a guess. */
export const MAX_DOSES_PER_DAY = 6;
/** A larger number is a pack size, or a strength without its unit. */
export const MAX_UNITS_PER_DOSE = 10;
export const MIN_PACK_SIZE = 6;

const HOURS_PER_DAY = 24;
const DAYS_BY_UNIT = { day: 1, week: DAYS_PER_WEEK, month: 30, year: 365 };
const CLOCK_MINUTES = [0, 15, 30, 45];
const MAX_MULTIPLIED_DOSE = 2;
const MEAL_RELATIONS = ['before', 'after', 'with'];
const RELATION = 'before|after|with|without';

function createInterval(hourCount) {
  return { frequency: HOURS_PER_DAY / hourCount };
}

function createPeriod(count, unit) {
  const unitName = Object.keys(DAYS_BY_UNIT).find(name => unit[name]);
  const dayCount = count * DAYS_BY_UNIT[unitName];
  return dayCount === 1 ? { everyDay: true } : { irregular: dayCount };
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
  [
    'every number|range day|week|month|year',
    (_, { number, range }, unit) => createPeriod(number ?? range, unit),
  ],
  ['every week|month|year', (_, unit) => createPeriod(1, unit)],
  ['every timeOfDay', (_, time) => time],
  ['at? number|clockTime clock', () => ({ clockTime: true })],
  // "à 8h30".
  [
    'at number hour digits',
    (_, __, ___, { number }) =>
      CLOCK_MINUTES.includes(number) ? { clockTime: true } : null,
  ],
  ['at number|clockTime hour', () => ({ clockTime: true })],
  ['minimum? number|range hour|minute', () => ({ offset: true })],
  [
    'number times',
    ({ number }, { timesDose }) => ({ count: number, timesDose }),
  ],
  // "2 applications a day" cannot be one dose, unlike "2 tablets a day".
  ['number occasion perDay', ({ number }) => ({ frequency: number })],
  ['range times', () => ({ irregular: true })],
  // "2 दिन में" is "in two days", although "दिन में" alone is "per day".
  [
    'number day',
    ({ number }, day) =>
      day.perDay ? { qualifier: true } : { duration: number },
  ],
  ['number week', ({ number }) => ({ duration: number * DAYS_PER_WEEK })],
  ['number|range day|week|month', () => ({ duration: null })],
  ['for number|range year', () => ({ course: null })],
  // "Every 6 hours for 2 doses" ends within the day.
  [
    'for number doseWord',
    (_, { number }) =>
      number < MAX_DOSES_PER_DAY ? { qualifier: true } : { course: null },
  ],
  // "20 drops" is a dose, although "20 tablets" is a pack size.
  [
    'number|range drops',
    ({ number, range }) =>
      (number ?? range) > MAX_UNITS_PER_DOSE ? { measure: true } : null,
  ],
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
  // "2 g a day in 2 divided doses".
  [
    'perDay|everyDay divided count',
    (_, __, { count }) => ({ frequency: count }),
  ],
  [
    'perDay|everyDay divided number doseWord',
    (_, __, { number }) => ({ frequency: number }),
  ],
  // "2 x 5 ml spoonfuls".
  [
    'count measure doseUnit',
    ({ count, timesDose }) => (timesDose ? null : { dose: count }),
  ],
  ['clockTime rangeWord clockTime', () => ({ qualifier: true })],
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
  ['perDay|everyDay rangeWord frequency', () => ({ irregular: true })],
  // "Once at night".
  [
    'count preposition? article? timeOfDay',
    ({ count }, time) => (count === 1 ? time : null),
  ],
  // "1 tablet 3/day" is three doses, whether the 3 counts times or tablets.
  [
    'dose number perDay',
    ({ dose }, { number }) => (dose === 1 ? { dose, frequency: number } : null),
  ],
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
