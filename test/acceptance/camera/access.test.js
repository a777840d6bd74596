import { act, screen } from '@testing-library/react-native';
import { openCamera } from '../../support/cameraActions';
import {
  getActiveSpeech,
  moveAppToBackground,
} from '../../support/readingActions';
import {
  advanceTime,
  createSetUpPhone,
  pressControl,
} from '../../support/renderApp';
import { suspendApp } from '../../support/userActions';

const openCameraWith = camera => openCamera(createSetUpPhone({ camera }));

describe('permission', () => {
  test('granting it in the phone settings starts the preview on return', async () => {
    const phone = await openCameraWith({ hasPermission: false });

    await suspendApp(phone, () => phone.camera.setPermission(true));

    expect(screen.getByRole('button', { name: 'Read' })).toBeEnabled();
  });

  // Android's prompt itself sends the app to the background, so asking on return would loop.
  test('a refusal is not followed by another prompt on return', async () => {
    const phone = await openCameraWith({ hasPermission: false });

    await suspendApp(phone);

    expect(phone.camera.getPermissionRequestCount()).toBe(1);
  });
});

describe('an unavailable camera', () => {
  test('a phone without a camera says so and still reads a picked photo', async () => {
    const phone = await openCameraWith({ hasDevice: false });
    expect(
      screen.getByText('No camera was found on this phone'),
    ).toBeOnTheScreen();

    await pressControl('Pick a photo');

    expect(getActiveSpeech(phone)).toBe('Your new glasses are ready.');
  });

  test('Try again restarts a preview that failed', async () => {
    const phone = await openCamera();
    act(() => phone.camera.emitError(new Error('The camera is in use')));

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Read' })).toBeEnabled();
  });

  test('a preview that never starts ends in the failure message', async () => {
    const phone = createSetUpPhone();
    jest.spyOn(phone.adapters.camera, 'Preview').mockReturnValue(null);
    await openCamera(phone);

    await advanceTime(15000);

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });
});

describe('torch', () => {
  test('Light switches the torch on and off', async () => {
    const phone = await openCamera();

    await pressControl('Light', 'switch');
    expect(phone.camera.isTorchOn()).toBe(true);
    expect(screen.getByRole('switch', { name: 'Light' })).toBeChecked();

    await advanceTime(1000);
    await pressControl('Light', 'switch');
    expect(phone.camera.isTorchOn()).toBe(false);
  });

  test.each([
    ['goes to the background', moveAppToBackground],
    ['opens Reading', () => pressControl('Read')],
  ])('the camera and torch stop when the app %s', async (_, leaveCamera) => {
    const phone = await openCamera();
    await pressControl('Light', 'switch');

    await leaveCamera(phone);

    expect(phone.camera.isActive()).toBe(false);
    expect(phone.camera.isTorchOn()).toBe(false);
  });
});
