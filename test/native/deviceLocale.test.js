import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('deviceLocale on %s', platform => {
  let phone;
  let deviceLocale;

  beforeEach(() => {
    phone = installNativeModules(platform);
    deviceLocale =
      require('../../src/native/deviceLocale').createDeviceLocale();
  });

  test('returns the languages in order of preference, the region and the clock', () => {
    Object.assign(phone.deviceLocale, {
      languageTags: ['mr-IN', 'en-IN'],
      country: 'IN',
      uses24HourClock: true,
    });

    expect(deviceLocale.getLocale()).toEqual({
      langs: ['mr', 'en'],
      region: 'IN',
      uses24HourClock: true,
    });
  });

  test.each([
    ['lists a language once', ['en-IN', 'hi-Latn-IN', 'en-GB'], ['en', 'hi']],
    ['omits a language without a two-letter code', ['fil-PH', 'en-PH'], ['en']],
  ])('%s', (_, languageTags, expectedLangs) => {
    phone.deviceLocale.languageTags = languageTags;

    expect(deviceLocale.getLocale().langs).toEqual(expectedLangs);
  });

  test.each(['UN', '150', ''])(
    'has no region for the country code "%s"',
    country => {
      phone.deviceLocale.country = country;

      expect(deviceLocale.getLocale().region).toBeNull();
    },
  );
});
