import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('imagePicker on %s', platform => {
  let phone;
  let imagePicker;

  beforeEach(() => {
    phone = installNativeModules(platform);
    imagePicker = require('../../src/native/imagePicker').createImagePicker();
  });

  test('resolves the decoded path of the temporary copy', async () => {
    phone.imagePicker.fileName = 'बिल 100%.jpg';

    expect(await imagePicker.pickImage()).toBe(
      `${phone.fileSystem.temporaryDirectory}/बिल 100%.jpg`,
    );
  });

  test('asks for one photo in a compatible format, with no option that needs a permission', async () => {
    await imagePicker.pickImage();

    const [options] =
      phone.imagePicker.nativeModule.launchImageLibrary.mock.lastCall;
    expect(options).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      assetRepresentationMode: 'compatible',
      includeExtra: false,
    });
  });

  test('resolves null after a cancellation', async () => {
    phone.imagePicker.response = { didCancel: true };

    expect(await imagePicker.pickImage()).toBeNull();
  });

  test.each([
    [
      { errorCode: 'others', errorMessage: 'Unsupported file type' },
      'Unsupported file type',
    ],
    [{ assets: [] }, 'no uri'],
  ])('rejects for the response %j', async (response, expectedMessage) => {
    phone.imagePicker.response = response;

    await expect(imagePicker.pickImage()).rejects.toThrow(expectedMessage);
  });
});
