import { hasTag } from './terms';

export const DIGIT_SEPARATOR = /^[.,'’]$/;
export const DECIMALS = / ?[.,] ?(\d{1,2})$/;

const MAX_DIGIT_RUN_COUNT = 6;
const MAX_INTEGER_LENGTH = 10;
const SPACED_MARK = /^(?: [.,] ?|[.,] )$/;
const PLAIN_INTEGER = /^(?:0{1,2}|[1-9]\d*)$/;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([.,'’ ]|[.,] )\d{3}(?:\1\d{3})*$/;
const LAKH_GROUPING = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;

function continuesNumber(previous, term) {
  if (!hasTag(term, 'digits')) {
    return false;
  }
  const isGroup = term.text.length === 3 && previous.text.length <= 3;
  return (
    DIGIT_SEPARATOR.test(term.gap) ||
    (term.gap === ' ' && isGroup) ||
    (SPACED_MARK.test(term.gap) && (isGroup || term.text.length === 2))
  );
}

/** Returns the index after the last digit group of the number that starts at `start`. */
export function findNumberEnd(terms, start) {
  let end = start + 1;
  while (
    end - start < MAX_DIGIT_RUN_COUNT &&
    continuesNumber(terms[end - 1], terms[end])
  ) {
    end += 1;
  }
  return end;
}

/** Digit grouping decides the decimal mark: one or two digits follow it, and three form a group. */
export function parseCents(printed) {
  const decimals = DECIMALS.exec(printed);
  const integer = decimals ? printed.slice(0, decimals.index) : printed;
  const digits = integer.replace(/\D/g, '');
  const isWellFormed = [PLAIN_INTEGER, THOUSANDS_GROUPING, LAKH_GROUPING].some(
    pattern => pattern.test(integer),
  );
  return isWellFormed && digits.length <= MAX_INTEGER_LENGTH
    ? Number(digits + (decimals?.[1] ?? '').padEnd(2, '0'))
    : null;
}
