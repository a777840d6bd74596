import { Buffer } from 'node:buffer';
import * as plist from 'simple-plist';

const infoPlist = plist.readFileSync('ios/Papertell/Info.plist');

test('the app declares uses of the camera and photos only', () => {
  expect(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('App Transport Security has no cleartext exception', () => {
  expect(Object.keys(infoPlist.NSAppTransportSecurity)).toEqual([
    'NSPinnedDomains',
  ]);
});

test("exactly ML Kit's metrics hosts are pinned, to a digest that no key has", () => {
  const impossiblePin = {
    NSPinnedLeafIdentities: [
      { 'SPKI-SHA256-BASE64': Buffer.alloc(32).toString('base64') },
    ],
  };

  expect(infoPlist.NSAppTransportSecurity.NSPinnedDomains).toEqual({
    'crashlyticsreports-pa.googleapis.com': impossiblePin,
    'firebaselogging-pa.googleapis.com': impossiblePin,
    'firebaselogging.googleapis.com': impossiblePin,
  });
});

test('AsyncStorage keeps its default exclusion from backups', () => {
  expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
});

test('stored photos are not exposed through file sharing', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

describe.each(['Papertell', 'ShareExtension'])('target %s', target => {
  test('has the App Group as its only entitlement', () => {
    expect(plist.readFileSync(`ios/${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.com.papertell'],
    });
  });

  test('declares no tracking and no collected data', () => {
    expect(
      plist.readFileSync(`ios/${target}/PrivacyInfo.xcprivacy`),
    ).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});
