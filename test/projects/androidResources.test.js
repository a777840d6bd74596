import { checkAndroidResources } from '../../scripts/check-native/android-resources.mjs';
import {
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
} from '../../scripts/check-native/project-files.mjs';
import { omitFile, projectFiles, seedFault } from './seedFault';

const RES_DIRECTORY = 'android/app/src/main/res';

test('accepts the project', () => {
  expect(checkAndroidResources(projectFiles)).toEqual([]);
});

test.each([
  ['Kotlin', 'font/atkinson_hyperlegible_next'],
  ['the manifest', 'xml/data_extraction_rules'],
  ['another resource', 'drawable/ic_launcher_monochrome'],
])('reports a missing resource that %s names', (_, resourceId) => {
  const files = omitFile(`${RES_DIRECTORY}/${resourceId}.xml`);

  expect(checkAndroidResources(files)).toEqual([
    expect.stringContaining(`resource ${resourceId} is not defined`),
  ]);
});

test('reports a string that exists only as a translation', () => {
  const files = seedFault(
    `${RES_DIRECTORY}/values/strings.xml`,
    'read_action_label',
    'renamed',
  );

  expect(checkAndroidResources(files)).toContain(
    `${MANIFEST_PATH}: resource string/read_action_label is not defined`,
  );
});

test("ignores the platform's own resources", () => {
  const files = {
    ...projectFiles,
    [`${KOTLIN_DIRECTORY}/Label.kt`]: 'val label = android.R.string.ok',
  };

  expect(checkAndroidResources(files)).toEqual([]);
});

test('reports a manifest component that has no class', () => {
  const files = omitFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`);

  expect(checkAndroidResources(files)).toEqual([
    `${MANIFEST_PATH}: class MainActivity is not defined`,
  ]);
});
