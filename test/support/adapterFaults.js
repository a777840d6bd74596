import { sleepFor } from '../fakes/sleepFor';

/** Implementations for a faulty adapter method. */
export const FAULTS = {
  rejects: () => Promise.reject(new Error('Injected fault')),
  hangs: () => new Promise(() => {}),
};

/**
 * Spies on the method at `methodPath`, such as "camera.hasDevice". The app copies the methods that
 * have no timeout when it launches, so a spy on one of those must be installed before that.
 */
export function spyOnAdapterMethod(phone, methodPath) {
  const [adapterName, methodName] = methodPath.split('.');
  return jest.spyOn(phone.adapters[adapterName], methodName);
}

/** Makes each call to the method at `methodPath` take `delayMs` longer. */
export function delayAdapterMethod(phone, methodPath, delayMs) {
  const [adapterName, methodName] = methodPath.split('.');
  const originalMethod = phone.adapters[adapterName][methodName];
  spyOnAdapterMethod(phone, methodPath).mockImplementation((...args) =>
    sleepFor(delayMs).then(() => originalMethod(...args)),
  );
}
