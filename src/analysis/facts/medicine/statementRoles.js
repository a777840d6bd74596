import { getLast } from '../../collections';
import {
  hasAnyTag,
  hasTag,
  includesTag,
  isUnknownWord,
} from '../parsing/terms';
import { isQuestionEnd } from '../parsing/tokens';
import {
  DETAIL_TAGS,
  IRREGULAR_TAGS,
  QUALIFIER_TAGS,
  SCHEDULE_TAGS,
} from './doseTags';

const NUMBER_TAGS = [
  'number',
  'range',
  'dose',
  'measure',
  'count',
  'frequency',
];

function hasAction(terms) {
  // "One every morning for gout" has neither a verb nor a unit.
  return (
    includesTag(terms, 'verb', 'dose', 'doseWord') ||
    (hasTag(terms[0], 'number') && includesTag(terms, 'purpose'))
  );
}

/** "Open daily" and "Valid for 30 days" use the words of directions for something else. */
function isAboutDosing(terms) {
  return (
    !includesTag(terms, 'aside', 'expiry', 'packLabel') &&
    (hasAction(terms) || !terms.some(isUnknownWord))
  );
}

function isInstruction(terms) {
  const hasSchedule =
    includesTag(terms, ...SCHEDULE_TAGS) &&
    (hasAction(terms) || includesTag(terms, 'measure'));
  return (
    hasSchedule ||
    (includesTag(terms, 'frequency') && !includesTag(terms, 'packLabel')) ||
    (includesTag(terms, ...DETAIL_TAGS, 'timeOfDay', 'perDay', 'everyDay') &&
      isAboutDosing(terms))
  );
}

/** Matches "At most 8 tablets", but not "See a doctor after more than 3 days". */
function isDoseLimit(terms) {
  return (
    includesTag(terms, 'maximum') &&
    includesTag(terms, ...NUMBER_TAGS) &&
    (!includesTag(terms, 'aside') ||
      includesTag(terms, 'dose', ...SCHEDULE_TAGS))
  );
}

/** Matches "once a week" and "on Monday", but not "Open Monday to Friday". */
function isIrregular(terms) {
  const isAside = includesTag(terms, 'aside') && !hasAction(terms);
  return terms.some(
    term =>
      hasAnyTag(term, IRREGULAR_TAGS) && !(isAside && hasTag(term, 'weekday')),
  );
}

/** Matches "only for flare-ups" and "only for pain", but not "for oral use only". */
function hasUnknownLimit(terms) {
  return (
    includesTag(terms, 'only') &&
    (terms.some(isUnknownWord) || includesTag(terms, 'symptom'))
  );
}

/** Matches "if in pain" and a qualifier on its own, but not "If unwell, see a doctor". */
function isConditional(terms) {
  if (isInstruction(terms)) {
    return includesTag(terms, 'condition') || hasUnknownLimit(terms);
  }
  const hasQualifier = terms.some(
    term =>
      hasAnyTag(term, ['then', ...QUALIFIER_TAGS]) && !hasTag(term, 'date'),
  );
  return (
    (includesTag(terms, 'condition') && !includesTag(terms, 'aside')) ||
    (hasQualifier && isAboutDosing(terms))
  );
}

function getNegatedRole(terms) {
  // "Do not take daily" beside a weekly dose restricts it. "Do not take 2 tablets daily" cancels.
  if (includesTag(terms, ...SCHEDULE_TAGS) || isIrregular(terms)) {
    return includesTag(terms, ...NUMBER_TAGS) ? 'cancellation' : 'restriction';
  }
  if (includesTag(terms, ...DETAIL_TAGS)) {
    return 'prohibition';
  }
  const isUnqualified =
    includesTag(terms, 'verb') &&
    !terms.some(isUnknownWord) &&
    !includesTag(
      terms,
      'aside',
      'condition',
      'stop',
      'maximum',
      'with',
      'after',
      'preposition',
    );
  if (isUnqualified) {
    return 'cancellation';
  }
  return includesTag(terms, 'condition') && !includesTag(terms, 'aside', 'verb')
    ? 'restriction'
    : 'other';
}

function getRole(terms) {
  if (
    includesTag(terms, 'stop') &&
    !includesTag(terms, 'negation', 'condition')
  ) {
    return 'cancellation';
  }
  if (isDoseLimit(terms)) {
    return 'restriction';
  }
  if (includesTag(terms, 'negation')) {
    return getNegatedRole(terms);
  }
  if (isIrregular(terms) || isConditional(terms)) {
    return 'restriction';
  }
  return isInstruction(terms) ? 'instruction' : 'other';
}

/** Matches "Start 2 days before surgery" and "Only during attacks", whatever their other words. */
function mayLimitSchedule(terms) {
  const first = terms.find(term => !hasAnyTag(term, ['neutral', 'only']));
  const startsWithQualifier =
    hasAnyTag(first, ['then', ...QUALIFIER_TAGS]) &&
    !hasAnyTag(first, ['date', 'shortWeekday']);
  return (
    (startsWithQualifier ||
      hasUnknownLimit(terms) ||
      includesTag(terms, 'start', 'course', 'duration', 'day')) &&
    !includesTag(terms, 'aside', 'expiry', 'packLabel')
  );
}

/** Returns the `role` of the `Statement` that each of `groups` forms. */
export function assignRoles(groups, source) {
  const roles = groups.map(getRole);
  return roles.map((role, index) => {
    const terms = groups[index];
    if (role === 'other') {
      const adjoinsInstruction = [roles[index - 1], roles[index + 1]].includes(
        'instruction',
      );
      return adjoinsInstruction && mayLimitSchedule(terms)
        ? 'restriction'
        : role;
    }
    // The answer to a question about a dose may be no.
    const isQuestion = isQuestionEnd(source, getLast(terms).end);
    return isQuestion && isInstruction(terms) ? 'cancellation' : role;
  });
}
