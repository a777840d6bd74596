import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('keepAwake on %s', platform => {
  let phone;
  let keepAwake;

  beforeEach(() => {
    phone = installNativeModules(platform);
    keepAwake = require('../../src/native/keepAwake').createKeepAwake();
  });

  test('keeps the screen on while enabled', () => {
    keepAwake.setEnabled(true);

    expect(phone.keepAwake.isActive).toBe(true);
  });

  test('releases the screen when disabled', () => {
    keepAwake.setEnabled(true);
    keepAwake.setEnabled(false);

    expect(phone.keepAwake.isActive).toBe(false);
  });
});
