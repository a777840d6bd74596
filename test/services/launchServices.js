import {
  createServices,
  startServices,
} from '../../src/services/createServices';
import { createFakePhone } from '../fakes/createFakePhone';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
});

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function createPendingPromise() {
  return new Promise(() => {});
}

/** Starts every service as a launch of the app does. Passing the same phone again is a restart. */
export async function launchServices(phone = createFakePhone(), fontScale = 1) {
  const services = createServices(phone.adapters, fontScale);
  const stopServices = startServices(services);
  await flushPromises();
  return { ...services, phone, stopServices };
}

/** Makes an adapter method reject until `mockRestore` is called on the result. */
export function rejectCalls(adapter, methodName) {
  return jest
    .spyOn(adapter, methodName)
    .mockRejectedValue(new Error(`${methodName} failed`));
}
