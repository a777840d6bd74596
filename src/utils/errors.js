/** Creates an error whose `code` selects the message that the user sees. */
export function createCodedError(code, message, cause) {
  return Object.assign(new Error(message), { code, cause });
}

/** Rejection handler for best-effort work, whose failure changes nothing for the user. */
export function ignoreError() {}

/** React Native's `AbortSignal` has no method of this name. */
export function throwIfAborted(signal) {
  if (signal.aborted) {
    throw createCodedError('CANCELLED', 'The signal was aborted');
  }
}
