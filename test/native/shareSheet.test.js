import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

jest.useFakeTimers();

/** Runs the timers that `sharing` waits for, and settles as it does. */
async function finishSharing(sharing) {
  await jest.runAllTimersAsync();
  return sharing;
}

describe.each(PLATFORMS)('shareSheet on %s', platform => {
  let phone;
  let shareSheet;

  beforeEach(() => {
    phone = installNativeModules(platform);
    shareSheet = require('../../src/native/shareSheet').createShareSheet();
  });

  const getNativeOptions = () =>
    phone.shareSheet.nativeModule.open.mock.lastCall[0];

  test('shares text', async () => {
    await finishSharing(shareSheet.shareText('Total due 40.00'));

    expect(getNativeOptions().message).toBe('Total due 40.00');
  });

  test('shares a file as an encoded URI, with its type and caption', async () => {
    await finishSharing(
      shareSheet.shareFiles({
        paths: ['/cache/Water bill.jpg'],
        mimeType: 'image/jpeg',
        caption: 'Please check',
      }),
    );

    const uri = 'file:///cache/Water%20bill.jpg';
    expect(getNativeOptions()).toMatchObject({
      ...(platform === 'ios' ? { urls: [uri] } : { url: uri }),
      type: 'image/jpeg',
      message: 'Please check',
    });
  });

  test('shares several files at once', async () => {
    await finishSharing(
      shareSheet.shareFiles({
        paths: ['/cache/1.jpg', '/cache/2.jpg'],
        mimeType: 'image/jpeg',
      }),
    );

    expect(getNativeOptions().urls).toEqual([
      'file:///cache/1.jpg',
      'file:///cache/2.jpg',
    ]);
  });

  test('sends no message for a file without a caption', async () => {
    await finishSharing(
      shareSheet.shareFiles({
        paths: ['/cache/bill.wav'],
        mimeType: 'audio/wav',
      }),
    );

    expect(getNativeOptions()).not.toHaveProperty('message');
  });

  test('resolves when the sheet is dismissed', async () => {
    phone.shareSheet.nativeModule.open.mockResolvedValue({
      success: false,
      message: 'CANCELED',
    });

    await expect(
      finishSharing(shareSheet.shareText('Hello')),
    ).resolves.toBeUndefined();
  });

  test('rejects when the sheet cannot open', async () => {
    phone.shareSheet.nativeModule.open.mockRejectedValue(
      new Error('not_available'),
    );

    await expect(shareSheet.shareText('Hello')).rejects.toThrow(
      'not_available',
    );
  });
});

test('shareSheet on ios stays pending while the sheet is being dismissed', async () => {
  installNativeModules('ios');
  const shareSheet = require('../../src/native/shareSheet').createShareSheet();
  const handleResolve = jest.fn();

  shareSheet.shareText('Hello').then(handleResolve);
  await jest.advanceTimersByTimeAsync(500);

  expect(handleResolve).not.toHaveBeenCalled();
});
