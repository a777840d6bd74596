import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('networkMonitor on %s', platform => {
  let phone;
  let networkMonitor;

  beforeEach(() => {
    phone = installNativeModules(platform);
    networkMonitor =
      require('../../src/native/networkMonitor').createNetworkMonitor();
  });

  // The library starts with a query, whose answer would overwrite a change made in the same tick.
  beforeEach(() => networkMonitor.getConnection());

  test.each([
    ['wifi', { isConnectionExpensive: false }, 'wifi'],
    ['ethernet', { isConnectionExpensive: false }, 'wifi'],
    ['wifi', { isConnectionExpensive: true }, 'metered'],
    ['cellular', { isConnectionExpensive: true }, 'metered'],
    ['vpn', { isConnectionExpensive: false }, 'metered'],
    ['none', {}, 'offline'],
  ])(
    'classifies %s with %j as %s',
    async (type, details, expectedConnection) => {
      phone.networkMonitor.setNetwork(type, details);

      expect(await networkMonitor.getConnection()).toBe(expectedConnection);
    },
  );

  test('reports the current connection and then each change once', () => {
    const listener = jest.fn();
    networkMonitor.subscribe(listener);

    ['cellular', 'cellular', 'none'].forEach(type =>
      phone.networkMonitor.setNetwork(type),
    );

    expect(listener.mock.calls.flat()).toEqual(['wifi', 'metered', 'offline']);
  });

  test('reports no change to a removed listener', () => {
    const listener = jest.fn();
    const unsubscribe = networkMonitor.subscribe(listener);

    unsubscribe();
    phone.networkMonitor.setNetwork('none');

    expect(listener).not.toHaveBeenCalledWith('offline');
  });

  test('sends no reachability request', () => {
    const fetchSpy = jest
      .spyOn(global, 'fetch')
      .mockResolvedValue({ status: 204 });

    phone.networkMonitor.setNetwork('cellular');

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});
