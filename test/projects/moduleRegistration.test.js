import { checkModuleRegistration } from '../../scripts/check-native/module-registration.mjs';
import { KOTLIN_DIRECTORY } from '../../scripts/check-native/project-files.mjs';
import { projectFiles, seedFault } from './seedFault';

const PACKAGE_PATH = `${KOTLIN_DIRECTORY}/PapertellPackage.kt`;
const SWIFT_PATH = 'ios/Papertell/MlKitLanguageModule.swift';

test('accepts the project', () => {
  expect(checkModuleRegistration(projectFiles)).toEqual([]);
});

test('reports a Kotlin module that the package does not register', () => {
  const files = { ...projectFiles, [`${KOTLIN_DIRECTORY}/AddedModule.kt`]: '' };

  expect(checkModuleRegistration(files)).toEqual([
    `${PACKAGE_PATH}: expected a getModule branch for AddedModule`,
    `${PACKAGE_PATH}: expected module info for AddedModule`,
  ]);
});

test('reports a registration that is commented out', () => {
  const files = seedFault(PACKAGE_PATH, 'MlKitLanguageModule.NAME ->', '// $&');

  expect(checkModuleRegistration(files)).toEqual([
    `${PACKAGE_PATH}: expected a getModule branch for MlKitLanguageModule`,
  ]);
});

test('reports a package that the application does not add', () => {
  const path = `${KOTLIN_DIRECTORY}/MainApplication.kt`;

  expect(
    checkModuleRegistration(seedFault(path, 'PapertellPackage()', '')),
  ).toEqual([`${path}: expected an instance of PapertellPackage`]);
});

test.each([
  ['class name', '@objc(MlKitLanguage)', '@objc(Language)'],
  [
    'selector',
    '@objc(deleteModel:resolver:rejecter:)',
    '@objc(deleteModel:resolve:reject:)',
  ],
])(
  "reports a Swift %s that differs from the bridge's",
  (_, attribute, replacement) => {
    const files = seedFault(SWIFT_PATH, attribute, replacement);

    expect(checkModuleRegistration(files)).toEqual([
      `${SWIFT_PATH}: expected ${attribute}`,
    ]);
  },
);
