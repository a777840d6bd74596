export const SCHEDULE_TAGS = [
  'frequency',
  'perDay',
  'everyDay',
  'timeOfDay',
  'clockTime',
];
export const DETAIL_TAGS = ['food', 'emptyStomach', 'course', 'duration'];
export const IRREGULAR_TAGS = ['irregular', 'asNeeded', 'weekday', 'cycle'];

/** Words that change a schedule. Any that the grammar has not consumed is not understood. */
export const QUALIFIER_TAGS = [
  'qualifier',
  'start',
  'dateBound',
  'date',
  'shortWeekday',
  'minimum',
  'every',
  'times',
  'count',
  'offset',
  'hour',
  'hourly',
  'day',
  'week',
  'month',
  'before',
  'after',
  'beforeSuffix',
  'afterSuffix',
];
