import {
  createPendingPromise,
  flushPromises,
  launchServices,
} from './launchServices';

test('the interface follows the last of two quick language changes', async () => {
  const { i18n, settingsRepository } = await launchServices();

  settingsRepository.updateSettings({ setupDone: true, listenLang: 'ta' });
  settingsRepository.updateSettings({ listenLang: 'en' });
  await flushPromises();

  expect(i18n.language).toBe('en');
});

test('an adapter call that hangs rejects with TIMEOUT', async () => {
  const { adapters, phone } = await launchServices();
  phone.adapters.keyValueStore.getItem = createPendingPromise;

  const errorCode = adapters.keyValueStore
    .getItem('key')
    .catch(error => error.code);
  await jest.advanceTimersByTimeAsync(10000);

  expect(await errorCode).toBe('TIMEOUT');
});

test.each(['appLifecycle', 'networkMonitor', 'screenReader'])(
  'stopping the services unsubscribes from %s',
  async adapterName => {
    const { phone, stopServices } = await launchServices();

    stopServices();

    expect(phone[adapterName].getListenerCount()).toBe(0);
  },
);
