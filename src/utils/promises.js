import { createCodedError, ignoreError } from './errors';

/** Rejects with code `TIMEOUT` if `promise` has not settled after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs, operationName) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const message = `${operationName} did not settle within ${timeoutMs} ms`;
      reject(createCodedError('TIMEOUT', message));
    }, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Returns `enqueueTask`, which runs async tasks one at a time. A rejection blocks no later task. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}
