import { readdirSync, readFileSync } from 'node:fs';
import * as plist from 'simple-plist';
import { version } from '../../package.json';
import {
  MANIFEST_PATH,
  PBXPROJ_PATH,
} from '../../scripts/check-native/project-files.mjs';
import { readXmlElements } from './readXmlElements';

const FONT_DIRECTORY = 'src/assets/fonts';

test('the iOS version equals the version in package.json', () => {
  const iosVersions = readFileSync(PBXPROJ_PATH, 'utf8').match(
    /(?<=MARKETING_VERSION = )[^;]+/g,
  );

  expect([...new Set(iosVersions)]).toEqual([version]);
});

test('no Android build type is assigned the debug key', () => {
  const assignments = readFileSync('android/app/build.gradle', 'utf8').match(
    /\bsigningConfig\b.*/g,
  );

  expect(assignments).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});

test.each([
  ['SEND', ['image/*', 'text/plain']],
  ['PROCESS_TEXT', ['text/plain']],
])('Android offers the app for %s of %j', (actionName, expectedTypes) => {
  const action = readXmlElements(MANIFEST_PATH, 'action').find(
    element =>
      element.getAttribute('android:name') ===
      `android.intent.action.${actionName}`,
  );

  const mimeTypes = Array.from(
    action.parentNode.getElementsByTagName('data'),
    data => data.getAttribute('android:mimeType'),
  );

  expect(mimeTypes).toEqual(expectedTypes);
});

test('iOS declares the scene delegate that the iOS 27 SDK requires', () => {
  const { UISceneConfigurations } = plist.readFileSync(
    'ios/Papertell/Info.plist',
  ).UIApplicationSceneManifest;

  expect(UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ],
  });
});

test('iOS registers every bundled font', () => {
  const fontNames = readdirSync(FONT_DIRECTORY).filter(name =>
    name.endsWith('.ttf'),
  );

  expect(plist.readFileSync('ios/Papertell/Info.plist').UIAppFonts).toEqual(
    fontNames,
  );
});

test.each([
  [
    'AtkinsonHyperlegibleNext-Regular.ttf',
    'res/font/atkinson_hyperlegible_next_regular.ttf',
  ],
  [
    'AtkinsonHyperlegibleNext-Bold.ttf',
    'res/font/atkinson_hyperlegible_next_bold.ttf',
  ],
  [
    'AtkinsonHyperlegibleNext-ExtraBold.ttf',
    'res/font/atkinson_hyperlegible_next_extra_bold.ttf',
  ],
  ['OFL.txt', 'assets/licenses/OFL.txt'],
])("Android's copy of %s equals the original", (name, copyPath) => {
  const original = readFileSync(`${FONT_DIRECTORY}/${name}`);

  expect(
    readFileSync(`android/app/src/main/${copyPath}`).equals(original),
  ).toBe(true);
});
