import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import { parseLanguageTag } from './languageTag';

// react-native-localize's code for Latin America. Other groups of countries have numeric codes.
const LATIN_AMERICA_CODE = 'UN';

function getRegion() {
  const code = getCountry();
  return /^[A-Z]{2}$/.test(code) && code !== LATIN_AMERICA_CODE ? code : null;
}

function getLangs() {
  const langs = getLocales().map(
    locale => parseLanguageTag(locale.languageTag).lang,
  );
  return [...new Set(langs)].filter(Boolean);
}

/** @returns {DeviceLocale} */
export function createDeviceLocale() {
  return {
    getLocale: () => ({
      langs: getLangs(),
      region: getRegion(),
      uses24HourClock: uses24HourClock(),
    }),
  };
}
