import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { MANIFEST_PATH } from '../../scripts/check-native/project-files.mjs';
import { readXmlElements } from './readXmlElements';

const [application] = readXmlElements(MANIFEST_PATH, 'application');

const getName = element => element.getAttribute('android:name');

function listRemovedNames(tagName) {
  return readXmlElements(MANIFEST_PATH, tagName)
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(getName);
}

test('the app and its npm libraries request only four permissions', () => {
  const libraryManifestPaths = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const removedPermissions = listRemovedNames('uses-permission');

  const permissions = [MANIFEST_PATH, ...libraryManifestPaths]
    .flatMap(path => readXmlElements(path, 'uses-permission'))
    .map(getName)
    .filter(name => !removedPermissions.includes(name));

  expect([...new Set(permissions)].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test.each([
  ['android:allowBackup', 'false'],
  ['android:fullBackupContent', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
])('backups are off: %s is %s', (attribute, expectedValue) => {
  expect(application.getAttribute(attribute)).toBe(expectedValue);
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes all app data',
  section => {
    const excludedDomains = readXmlElements(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
      'exclude',
    )
      .filter(
        rule =>
          rule.parentNode.tagName === section &&
          rule.getAttribute('path') === '.',
      )
      .map(rule => rule.getAttribute('domain'));

    expect(excludedDomains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test("cleartext traffic follows React Native's debug-only placeholder", () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
    '${usesCleartextTraffic}',
  );
});

test('no network security configuration overrides the cleartext setting', () => {
  expect(application.hasAttribute('android:networkSecurityConfig')).toBe(false);
});

test.each([
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  [
    'receiver',
    'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ],
])("ML Kit's metrics %s %s is removed", (tagName, className) => {
  expect(listRemovedNames(tagName)).toContain(
    `com.google.android.datatransport.runtime.${className}`,
  );
});
