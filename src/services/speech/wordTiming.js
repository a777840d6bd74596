// About 150 words a minute at rate 1. An estimate that lags is safer than one that runs ahead,
// because speech resumes at the highlighted word.
const CHARACTER_DURATION_MS = 70;
// A digit is spoken as a whole word.
const EXTRA_CHARACTERS_PER_DIGIT = 4;
const DIGIT = /\p{Nd}/gu;

export function estimateSpeechDurationMs(text, rate) {
  const digitCount = text.match(DIGIT)?.length ?? 0;
  const characterCount = text.length + digitCount * EXTRA_CHARACTERS_PER_DIGIT;
  return (characterCount * CHARACTER_DURATION_MS) / rate;
}
