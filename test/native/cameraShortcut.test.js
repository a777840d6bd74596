import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

jest.useFakeTimers();

let phone;
let cameraShortcut;

function setUpShortcut(platform) {
  phone = installNativeModules(platform);
  cameraShortcut =
    require('../../src/native/cameraShortcut').createCameraShortcut();
}

/** Moves the app to the background, calls `onBackground` after `durationMs`, and reopens it. */
async function leaveAndReopenApp({ durationMs = 0, onBackground } = {}) {
  await jest.advanceTimersByTimeAsync(0);
  phone.appLifecycle.setAppState('background');
  await jest.advanceTimersByTimeAsync(durationMs);
  onBackground?.();
  phone.appLifecycle.setAppState('active');
  await jest.advanceTimersByTimeAsync(0);
}

function launchShortcut() {
  phone.cameraShortcut.hasPendingLaunch = true;
}

function pinShortcut() {
  phone.cameraShortcut.isPinned = true;
}

describe.each(PLATFORMS)('cameraShortcut launches on %s', platform => {
  let listener;

  beforeEach(() => {
    setUpShortcut(platform);
    listener = jest.fn();
  });

  test('reports nothing on a normal launch', async () => {
    cameraShortcut.subscribe(listener);
    await leaveAndReopenApp();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the launch that started the app', async () => {
    launchShortcut();

    cameraShortcut.subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a launch from the background exactly once', async () => {
    cameraShortcut.subscribe(listener);

    await leaveAndReopenApp({ onBackground: launchShortcut });
    await leaveAndReopenApp();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('cameraShortcut pinning on android', () => {
  beforeEach(() => setUpShortcut('android'));

  test.each([
    ['available', { isPinned: false, isPinningSupported: true }],
    ['added', { isPinned: true, isPinningSupported: true }],
    ['unsupported', { isPinned: false, isPinningSupported: false }],
  ])('has the status %s for %j', async (expectedStatus, launcherState) => {
    Object.assign(phone.cameraShortcut, launcherState);

    expect(await cameraShortcut.getStatus()).toBe(expectedStatus);
  });

  test('passes the label to the launcher', async () => {
    cameraShortcut.requestShortcut('कागद वाचा');
    await leaveAndReopenApp();

    expect(phone.cameraShortcut.nativeModule.requestPin).toHaveBeenCalledWith(
      'कागद वाचा',
    );
  });

  test('resolves "added" when the user accepts after a minute', async () => {
    const request = cameraShortcut.requestShortcut('Read');

    await leaveAndReopenApp({ durationMs: 60000, onBackground: pinShortcut });

    expect(await request).toBe('added');
  });

  test('resolves "declined" when the dialog closes without a shortcut', async () => {
    const request = cameraShortcut.requestShortcut('Read');

    await leaveAndReopenApp();

    expect(await request).toBe('declined');
  });

  test.each([
    ['added', true],
    ['declined', false],
  ])(
    'resolves "%s" when the launcher decides without a dialog',
    async (expectedOutcome, isPinned) => {
      const request = cameraShortcut.requestShortcut('Read');

      phone.cameraShortcut.isPinned = isPinned;
      await jest.advanceTimersByTimeAsync(3000);

      expect(await request).toBe(expectedOutcome);
    },
  );

  test('resolves "unsupported" when the launcher cannot pin', async () => {
    phone.cameraShortcut.isPinningSupported = false;

    expect(await cameraShortcut.requestShortcut('Read')).toBe('unsupported');
  });
});

describe('cameraShortcut pinning on ios', () => {
  beforeEach(() => setUpShortcut('ios'));

  test('has the status quickAction', async () => {
    expect(await cameraShortcut.getStatus()).toBe('quickAction');
  });

  test('cannot pin a shortcut', async () => {
    expect(await cameraShortcut.requestShortcut('Read')).toBe('unsupported');
  });
});
