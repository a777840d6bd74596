const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const LIGATURES = { ß: 'ss', œ: 'oe', æ: 'ae' };
const LIGATURE_CHARACTERS = /[ßœæ]/g;

// Arabic, Urdu, Devanagari, Bengali, Gujarati, Tamil, Telugu and Kannada.
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xae6, 0xbe6, 0xc66, 0xce6];

/** The non-ASCII digits of every supported script, for use inside a character class. */
const NATIVE_DIGIT_RANGES = ZERO_CODES.map(
  code => `${String.fromCharCode(code)}-${String.fromCharCode(code + 9)}`,
).join('');

const NATIVE_DIGITS = new RegExp(`[${NATIVE_DIGIT_RANGES}]`, 'g');

/** Replaces native digits with ASCII digits. The length of `text` does not change. */
export function foldDigits(text) {
  return text.replace(NATIVE_DIGITS, digit => {
    const code = digit.charCodeAt(0);
    return String(code - ZERO_CODES.find(zeroCode => code <= zeroCode + 9));
  });
}

/**
 * Returns `text` in the form in which texts are compared: lower case, without Latin accents or
 * ligatures, and with ASCII digits. Offsets in the result do not apply to `text`.
 */
export function foldText(text) {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return foldDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '')
    .replace(LIGATURE_CHARACTERS, ligature => LIGATURES[ligature])
    .normalize('NFC');
}
