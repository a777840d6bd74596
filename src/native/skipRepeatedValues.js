/** Wraps `listener` so that it receives a value only if it differs from the previous one. */
export function skipRepeatedValues(listener, initialValue) {
  let previousValue = initialValue;
  return value => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}
