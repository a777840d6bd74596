/** Wraps `target[methodName]` so that `listener` receives the arguments of each successful call. */
export function observeCalls(target, methodName, listener) {
  const method = target[methodName];
  target[methodName] = async (...args) => {
    const result = await method(...args);
    listener(...args);
    return result;
  };
}
