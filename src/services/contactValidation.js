import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';
import { foldText } from '../analysis/foldText';
import { MAX_CONTACT_NAME_LENGTH } from '../constants/limits';

const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 15;
const FALLBACK_REGION = 'US';

// Spaces, punctuation, dashes, and the direction marks that come with a copied number.
const FORMATTING_CHARACTERS =
  /[\s()./\-\u200B-\u2015\u202A-\u202E\u2066-\u2069\u2212]/g;
const DIGITS_WITH_OPTIONAL_PLUS = /^\+?\d*$/;

export function listPhoneRegions() {
  return getCountries();
}

export function getCallingCode(region) {
  return `+${getCountryCallingCode(region)}`;
}

export function getDefaultPhoneRegion(locale) {
  return isSupportedCountry(locale.region) ? locale.region : FALLBACK_REGION;
}

/** Formats an E.164 number for display: "+91 98765 43210". */
export function formatPhoneNumber(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Rewrites a number typed with a country code in its local form; other input is unchanged. */
export function removeCallingCode(input) {
  return parsePhoneNumberFromString(input)?.nationalNumber ?? input;
}

/** @returns {{name: string} | {error: 'nameMissing' | 'nameTooLong'}} */
export function parseContactName(input) {
  const name = input.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (!name) {
    return { error: 'nameMissing' };
  }
  return [...name].length > MAX_CONTACT_NAME_LENGTH
    ? { error: 'nameTooLong' }
    : { name };
}

/** People write 00 for + even where it is not their country's international prefix. */
function normalizeInternationalPrefix(digits, region) {
  return parsePhoneNumberFromString(digits, region)?.isValid()
    ? digits
    : digits.replace(/^00/, '+');
}

/**
 * Parses a phone number as people type it. `region` applies unless the input has a country code.
 * A number of possible length outside the known ranges is accepted with `isUnusual`, since new
 * ranges open after the app's release.
 *
 * @returns {{phone: string, region: string, isUnusual: boolean}
 *   | {error: 'phoneMissing' | 'phoneNotDigits' | 'phoneTooShort' | 'phoneTooLong' | 'phoneInvalid'}}
 */
export function parseContactPhone(input, region) {
  const typedDigits = foldText(input).replace(FORMATTING_CHARACTERS, '');
  if (!typedDigits) {
    return { error: 'phoneMissing' };
  }
  if (!DIGITS_WITH_OPTIONAL_PLUS.test(typedDigits)) {
    return { error: 'phoneNotDigits' };
  }

  const digits = normalizeInternationalPrefix(typedDigits, region);
  const lengthError = validatePhoneNumberLength(digits, region);
  const phoneNumber = parsePhoneNumberFromString(digits, region);
  const digitCount = phoneNumber?.number.replace('+', '').length;
  if (lengthError === 'TOO_SHORT' || digitCount < MIN_DIGIT_COUNT) {
    return { error: 'phoneTooShort' };
  }
  if (lengthError === 'TOO_LONG' || digitCount > MAX_DIGIT_COUNT) {
    return { error: 'phoneTooLong' };
  }
  if (lengthError) {
    return { error: 'phoneInvalid' };
  }
  return {
    phone: phoneNumber.number,
    region: phoneNumber.country ?? region,
    isUnusual: !phoneNumber.isValid(),
  };
}
