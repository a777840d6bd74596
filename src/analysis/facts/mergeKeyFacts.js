import { foldText } from '../foldText';
import { createKeyFacts, FACT_DETAILS } from './keyFacts';
import { WITHHELD_DOSE_FACTS } from './medicine/doseFacts';

const WORD_FINAL_MARKS = /[.,।](?= |$)/g;

function hasBoth(field, first, second) {
  return first[field] !== null && second[field] !== null;
}

function disagreesOn(field, first, second) {
  return hasBoth(field, first, second) && first[field] !== second[field];
}

function isWithheld(field, first, second) {
  return [first, second].some(facts => facts.withheldFields.includes(field));
}

function mergeFact(field, first, second) {
  if (isWithheld(field, first, second) || disagreesOn(field, first, second)) {
    return { [field]: null };
  }
  const names = [field, ...Object.keys(FACT_DETAILS[field])];
  const entries = names.map(name => [name, first[name] || second[name]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** Returns the timing that contains the other, as when two photos of one label overlap. */
function findCompleteTiming(timings) {
  // The spaces keep "5 ml" from matching inside "2.5 ml".
  const texts = timings.map(
    timing => ` ${foldText(timing).replace(WORD_FINAL_MARKS, '')} `,
  );
  return timings.find((_, index) =>
    texts.every(text => texts[index].includes(text)),
  );
}

/** Directions that continue on the next page are joined. Two schedules give no dose facts. */
function mergeDirections(first, second) {
  if (!hasBoth('timing', first, second)) {
    return {};
  }
  if (
    ['dosesPerDay', 'food', 'days'].some(field =>
      disagreesOn(field, first, second),
    )
  ) {
    return WITHHELD_DOSE_FACTS;
  }
  const timings = [first.timing, second.timing];
  const completeTiming = findCompleteTiming(timings);
  if (completeTiming) {
    return { timing: completeTiming };
  }
  if (hasBoth('dosesPerDay', first, second) || hasBoth('days', first, second)) {
    return WITHHELD_DOSE_FACTS;
  }
  return {
    timing: isWithheld('dosesPerDay', first, second) ? null : timings.join(' '),
  };
}

/** Combines the facts of two pages. A fact that either withholds, or on which they differ, is withheld. */
export function mergeKeyFacts(first, second) {
  const facts = Object.keys(FACT_DETAILS).map(field =>
    mergeFact(field, first, second),
  );
  return createKeyFacts(
    Object.assign(
      {},
      ...facts,
      mergeDirections(first, second),
      disagreesOn('currency', first, second) ? { total: null } : {},
    ),
  );
}
