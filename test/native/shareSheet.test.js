import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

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
    await shareSheet.shareText('Total due 40.00');

    expect(getNativeOptions().message).toBe('Total due 40.00');
  });

  test('shares a file as an encoded URI, with its type and caption', async () => {
    await shareSheet.shareFiles({
      paths: ['/cache/Water bill.jpg'],
      mimeType: 'image/jpeg',
      caption: 'Please check',
    });

    const uri = 'file:///cache/Water%20bill.jpg';
    expect(getNativeOptions()).toMatchObject({
      ...(platform === 'ios' ? { urls: [uri] } : { url: uri }),
      type: 'image/jpeg',
      message: 'Please check',
    });
  });

  test('shares several files at once', async () => {
    await shareSheet.shareFiles({
      paths: ['/cache/1.jpg', '/cache/2.jpg'],
      mimeType: 'image/jpeg',
    });

    expect(getNativeOptions().urls).toEqual([
      'file:///cache/1.jpg',
      'file:///cache/2.jpg',
    ]);
  });

  test('sends no message for a file without a caption', async () => {
    await shareSheet.shareFiles({
      paths: ['/cache/bill.wav'],
      mimeType: 'audio/wav',
    });

    expect(getNativeOptions()).not.toHaveProperty('message');
  });

  test('resolves when the sheet is dismissed', async () => {
    phone.shareSheet.nativeModule.open.mockResolvedValue({
      success: false,
      message: 'CANCELED',
    });

    await expect(shareSheet.shareText('Hello')).resolves.toBeUndefined();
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
