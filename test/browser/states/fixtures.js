import { SCENARIOS } from '../../../dev/scenarios';

export const PAST_READS = SCENARIOS.pastReads.seed;

export const NO_VOICES = { speechEngine: { voices: [], hasInstaller: false } };

export const rejectCall = (method, argument) => ({
  method,
  argument,
  outcome: 'reject',
});

export const hangCall = (method, argument) => ({
  method,
  argument,
  outcome: 'hang',
});

/** One paragraph of numbered sentences, each of about 70 characters. */
export function createLongText(sentenceCount) {
  return Array.from(
    { length: sentenceCount },
    (_, index) =>
      `Rule ${
        index + 1
      } asks you to keep the stairs and the garden path clear for all.`,
  ).join(' ');
}
