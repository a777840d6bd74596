/** An error with a `code`, as a native module rejects with. */
export function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}
