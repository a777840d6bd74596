import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('appLifecycle on %s', platform => {
  let phone;
  let appLifecycle;

  beforeEach(() => {
    phone = installNativeModules(platform);
    appLifecycle =
      require('../../src/native/appLifecycle').createAppLifecycle();
  });

  test.each([
    ['active', true],
    ['inactive', true],
    ['unknown', true],
    ['background', false],
  ])('isInForeground in the %s state is %s', (appState, expected) => {
    phone.appLifecycle.setAppState(appState);

    expect(appLifecycle.isInForeground()).toBe(expected);
  });

  test.each([
    ['nothing for a system prompt', ['inactive', 'active'], []],
    [
      'leaving and returning once each',
      ['inactive', 'background', 'inactive', 'active'],
      [false, true],
    ],
  ])('reports %s', (_, appStates, expectedValues) => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);

    appStates.forEach(phone.appLifecycle.setAppState);

    expect(listener.mock.calls.flat()).toEqual(expectedValues);
  });

  test('reports nothing to a removed listener', () => {
    const listener = jest.fn();
    const unsubscribe = appLifecycle.subscribe(listener);

    unsubscribe();
    phone.appLifecycle.setAppState('background');

    expect(listener).not.toHaveBeenCalled();
  });
});
