import { parseLanguageTag } from './languageTag';

// Bells, Bubbles and Apple's other sound-effect voices share this prefix with one natural voice.
const NOVELTY_VOICE_ID_PATTERN =
  /^com\.apple\.speech\.synthesis\.voice\.(?!Alex$)/;

// react-native-tts rates an enhanced iOS voice 500 and every other one 300, including the premium
// voices, which are the best, and the Eloquence voices, which sound robotic.
const QUALITY_OVERRIDES = [
  { idPrefix: 'com.apple.voice.premium.', quality: 600 },
  { idPrefix: 'com.apple.eloquence.', quality: 100 },
];

function isUsableVoice({ id, networkConnectionRequired, notInstalled }) {
  return (
    !networkConnectionRequired &&
    !notInstalled &&
    !NOVELTY_VOICE_ID_PATTERN.test(id)
  );
}

function convertVoice({ id, language, quality }) {
  const override = QUALITY_OVERRIDES.find(({ idPrefix }) =>
    id.startsWith(idPrefix),
  );
  return {
    id,
    ...parseLanguageTag(language),
    quality: override?.quality ?? quality,
  };
}

/**
 * @param {object[]} nativeVoices The result of react-native-tts's `voices()`.
 * @returns {Voice[]}
 */
export function selectUsableVoices(nativeVoices) {
  return nativeVoices
    .filter(isUsableVoice)
    .map(convertVoice)
    .filter(voice => voice.lang !== null);
}
