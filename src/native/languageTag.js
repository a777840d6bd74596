// Some Android speech engines, Samsung's among them, report three-letter codes such as `eng_USA`.
// Java reports Indonesian by its withdrawn code, `in`.
const LANG_ALIASES = {
  ben: 'bn',
  deu: 'de',
  eng: 'en',
  fra: 'fr',
  guj: 'gu',
  hin: 'hi',
  in: 'id',
  ind: 'id',
  kan: 'kn',
  mar: 'mr',
  por: 'pt',
  spa: 'es',
  tam: 'ta',
  tel: 'te',
  urd: 'ur',
};

const REGION_ALIASES = {
  AUS: 'AU',
  BGD: 'BD',
  BRA: 'BR',
  CAN: 'CA',
  DEU: 'DE',
  ESP: 'ES',
  FRA: 'FR',
  GBR: 'GB',
  IDN: 'ID',
  IND: 'IN',
  MEX: 'MX',
  PAK: 'PK',
  PRT: 'PT',
  USA: 'US',
};

// Language, optional script, optional region.
const LANGUAGE_TAG_PATTERN = /^([a-z]*)(?:-[a-z]{4}\b)?(?:-([a-z]+))?/i;

function getTwoLetterCode(code, aliases) {
  return aliases[code] ?? (code.length === 2 ? code : null);
}

/**
 * @param {string} tag A BCP 47 tag (`hi-Deva-IN`) or a Java locale name (`hin_IND_f00`).
 * @returns {{lang: string | null, region: string | null}} Two-letter codes, or null where the tag
 *   has none.
 */
export function parseLanguageTag(tag) {
  const [, lang, region = ''] = tag
    .replaceAll('_', '-')
    .match(LANGUAGE_TAG_PATTERN);
  return {
    lang: getTwoLetterCode(lang.toLowerCase(), LANG_ALIASES),
    region: getTwoLetterCode(region.toUpperCase(), REGION_ALIASES),
  };
}
