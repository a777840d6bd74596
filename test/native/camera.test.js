import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('camera on %s', platform => {
  let phone;
  let camera;

  beforeEach(() => {
    phone = installNativeModules(platform);
    camera = require('../../src/native/camera').createCamera();
  });

  test.each([
    ['authorized', true],
    ['not-determined', false],
    ['denied', false],
    ['restricted', false],
  ])(
    'hasPermission for the status %s is %s, without a prompt',
    async (status, expected) => {
      phone.camera.permissionStatus = status;

      expect(await camera.hasPermission()).toBe(expected);
      expect(phone.camera.requestCameraPermission).not.toHaveBeenCalled();
    },
  );

  test.each([true, false])(
    'requestPermission resolves the answer %s',
    async answer => {
      phone.camera.grantsPermission = answer;

      expect(await camera.requestPermission()).toBe(answer);
    },
  );

  test('does not request a permission that it has', async () => {
    phone.camera.permissionStatus = 'authorized';

    expect(await camera.requestPermission()).toBe(true);
    expect(phone.camera.requestCameraPermission).not.toHaveBeenCalled();
  });

  test('finds the back camera', async () => {
    expect(await camera.hasDevice()).toBe(true);
  });

  test('reports a phone without a back camera', async () => {
    phone.camera.device = undefined;

    expect(await camera.hasDevice()).toBe(false);
  });
});
