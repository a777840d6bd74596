export function sleepFor(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
