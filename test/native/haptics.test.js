import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('haptics on %s', platform => {
  let phone;
  let haptics;

  beforeEach(() => {
    phone = installNativeModules(platform);
    haptics = require('../../src/native/haptics').createHaptics();
  });

  test('sends one short pulse', () => {
    haptics.vibrate();

    expect(phone.haptics.vibrate.mock.calls).toEqual([[50]]);
  });
});
