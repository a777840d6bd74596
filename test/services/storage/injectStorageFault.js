import { createPendingPromise } from '../launchServices';

const STEP_METHODS = {
  fileSystem: ['copyFile', 'createDirectory', 'deleteFile', 'listFiles'],
  keyValueStore: ['getAllKeys', 'getItem', 'multiRemove', 'multiSet'],
};
// Not atomic on iOS, so each key is a step of its own.
const BATCH_METHODS = ['multiRemove', 'multiSet'];

/**
 * Makes the storage step at `faultIndex`, counted from now, go wrong.
 *
 * @param {'crash' | 'rejection' | 'timeout'} fault After a crash no step runs or settles. A step
 *   that times out is applied but never settles.
 * @returns {() => boolean} Restores the adapters, and returns whether that step was reached.
 */
export function injectStorageFault(phone, fault, faultIndex) {
  let stepCount = 0;

  async function runStep(applyStep) {
    const stepIndex = stepCount;
    stepCount += 1;
    if (fault === 'crash' && stepIndex >= faultIndex) {
      return createPendingPromise();
    }
    if (stepIndex !== faultIndex) {
      return applyStep();
    }
    if (fault === 'timeout') {
      return applyStep().then(createPendingPromise);
    }
    throw new Error(`Storage step ${stepIndex} failed`);
  }

  function interceptMethod(adapter, methodName) {
    const method = adapter[methodName];
    async function runBatch(items) {
      for (const item of items) {
        await runStep(() => method([item]));
      }
    }
    const runCall = (...args) => runStep(() => method(...args));
    return jest
      .spyOn(adapter, methodName)
      .mockImplementation(
        BATCH_METHODS.includes(methodName) ? runBatch : runCall,
      );
  }

  const spies = Object.entries(STEP_METHODS).flatMap(
    ([adapterName, methodNames]) =>
      methodNames.map(name =>
        interceptMethod(phone.adapters[adapterName], name),
      ),
  );

  return function removeFault() {
    spies.forEach(spy => spy.mockRestore());
    return stepCount > faultIndex;
  };
}
