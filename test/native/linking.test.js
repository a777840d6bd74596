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
    phone.linking.canOpenURL.mockResolvedValue(false);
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

test('resolves on iOS when the user cancels the call confirmation', async () => {
  const phone = installNativeModules('ios');
  const linking = require('../../src/native/linking').createLinking();
  phone.linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(linking.openDialer('+12025550123')).resolves.toBeUndefined();
});
