export function clampNumber(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Rounds `value` to the nearest multiple of `step` between `min` and `max`. */
export function snapToRange(value, { min, max, step }) {
  const snappedValue = clampNumber(Math.round(value / step) * step, min, max);
  // Removes floating-point error: 12 × 0.1 is 1.2000000000000002.
  return Number(snappedValue.toFixed(2));
}
