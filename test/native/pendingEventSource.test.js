import { Linking } from 'react-native';
import { setImmediate as flushPromises } from 'timers/promises';
import { createPendingEventSource } from '../../src/native/pendingEventSource';
import { installAppState } from './fakes/coreModules';

let appLifecycle;
let consumeEvent;
let listener;
let source;

beforeEach(() => {
  appLifecycle = installAppState();
  consumeEvent = jest.fn().mockResolvedValue(null);
  listener = jest.fn();
  source = createPendingEventSource(consumeEvent);
});

/** Returns the function that resolves the next call of `consumeEvent`. */
function deferNextConsumption() {
  let resolveConsumption;
  consumeEvent.mockReturnValueOnce(
    new Promise(resolve => {
      resolveConsumption = resolve;
    }),
  );
  return resolveConsumption;
}

async function openAppUrl() {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url: 'papertell://share' });
  await flushPromises();
}

test("delivers an event when the app's URL is opened in the foreground", async () => {
  source.subscribe(listener);
  await flushPromises();
  consumeEvent.mockResolvedValueOnce('share');

  await openAppUrl();

  expect(listener.mock.calls).toEqual([['share']]);
});

describe("when the app's URL is opened in the background", () => {
  beforeEach(async () => {
    source.subscribe(listener);
    await flushPromises();
    appLifecycle.setAppState('background');
    consumeEvent.mockResolvedValueOnce('share');

    await openAppUrl();
  });

  test('holds the event back', () => {
    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the event once the app is active', async () => {
    appLifecycle.setAppState('active');
    await flushPromises();

    expect(listener.mock.calls).toEqual([['share']]);
  });
});

test('delivers a slow event before the one that followed it', async () => {
  const resolveConsumption = deferNextConsumption();
  consumeEvent.mockResolvedValueOnce('second');
  source.subscribe(listener);
  appLifecycle.setAppState('active');
  await flushPromises();

  resolveConsumption('first');
  await flushPromises();

  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});

test('keeps an event for the next subscriber if its listener left meanwhile', async () => {
  const resolveConsumption = deferNextConsumption();
  const unsubscribe = source.subscribe(jest.fn());
  unsubscribe();
  resolveConsumption('share');
  await flushPromises();

  source.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['share']]);
});

test('delivers an event once to each of two listeners', async () => {
  const otherListener = jest.fn();
  consumeEvent.mockResolvedValueOnce('share');

  source.subscribe(listener);
  source.subscribe(otherListener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['share']]);
  expect(otherListener.mock.calls).toEqual([['share']]);
});

test('consumes nothing after its listener has unsubscribed', async () => {
  const unsubscribe = source.subscribe(listener);
  await flushPromises();
  consumeEvent.mockClear();

  unsubscribe();
  appLifecycle.setAppState('active');
  await flushPromises();

  expect(consumeEvent).not.toHaveBeenCalled();
});
