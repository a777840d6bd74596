import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('linking on %s', platform => {
  let phone;
  let linking;

  beforeEach(() => {
    phone = installNativeModules(platform);
    linking = require('../../src/native/linking').createLinking();
  });

  test('opens the dialer with the number', async () => {
    await linking.openDialer('+12025550123');

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:+12025550123');
  });

  test('rejects on a device without a dialer', async () => {
    phone.linking.openURL.mockRejectedValue(new Error('Could not open URL'));

    await expect(linking.openDialer('+12025550123')).rejects.toThrow(
      'Could not open URL',
    );
  });

  test("opens the app's settings", async () => {
    await linking.openAppSettings();

    expect(phone.linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
