import { checkModuleCalls } from '../../scripts/check-native/module-calls.mjs';
import { KOTLIN_DIRECTORY } from '../../scripts/check-native/project-files.mjs';
import { omitFile, projectFiles, seedFault } from './seedFault';

const ADAPTER_PATH = 'src/native/added.js';
const BRIDGE_PATH = 'ios/Papertell/MlKitLanguageModuleBridge.m';

function checkAdapterCode(code) {
  return checkModuleCalls({
    ...projectFiles,
    [ADAPTER_PATH]: `const { MlKitLanguage } = NativeModules; ${code}`,
  });
}

test('accepts the project', () => {
  expect(checkModuleCalls(projectFiles)).toEqual([]);
});

test('reports a method that neither platform exports', () => {
  expect(checkAdapterCode('MlKitLanguage.listModels()')).toEqual([
    `${ADAPTER_PATH}: MlKitLanguage.listModels is not exported on android`,
    `${ADAPTER_PATH}: MlKitLanguage.listModels is not exported on ios`,
  ]);
});

test.each([
  "MlKitLanguage.translate('Hola', 'es', 'en')",
  "MlKitLanguage?.translate('Hola', 'es', 'en')",
  'const translate = MlKitLanguage.translate',
  'Platform.select({ android: MlKitLanguage.translate })',
  'const { MlKitLanguage: alias } = NativeModules; alias.translate',
])('reports an iOS-only method that Android reaches in %s', code => {
  expect(checkAdapterCode(code)).toEqual([
    `${ADAPTER_PATH}: MlKitLanguage.translate is not exported on android`,
  ]);
});

test.each([
  "Platform.select({ ios: () => MlKitLanguage.translate('Hola', 'es', 'en') })",
  'Platform.select({ ios: { run(...args) { MlKitLanguage.translate(...args); } } })',
])('accepts an iOS-only method in %s', code => {
  expect(checkAdapterCode(code)).toEqual([]);
});

test('reports a wrong argument count', () => {
  expect(checkAdapterCode("MlKitLanguage.deleteModel('hi', true)")).toEqual([
    `${ADAPTER_PATH}: MlKitLanguage.deleteModel is passed 2 arguments but takes 1 on android`,
    `${ADAPTER_PATH}: MlKitLanguage.deleteModel is passed 2 arguments but takes 1 on ios`,
  ]);
});

test("ignores a library's module", () => {
  expect(
    checkAdapterCode(
      'const { TextToSpeech } = NativeModules; TextToSpeech.stop()',
    ),
  ).toEqual([]);
});

test('reports a Kotlin method without @ReactMethod', () => {
  const files = seedFault(
    `${KOTLIN_DIRECTORY}/MlKitLanguageModule.kt`,
    /@ReactMethod\s+fun deleteModel/,
    'fun deleteModel',
  );

  expect(checkModuleCalls(files)).toEqual([
    expect.stringContaining('deleteModel is not exported on android'),
  ]);
});

test('reports a Swift method that the bridge omits', () => {
  const files = seedFault(
    BRIDGE_PATH,
    /RCT_EXTERN_METHOD\(deleteModel.*?reject\)/s,
    '',
  );

  expect(checkModuleCalls(files)).toEqual([
    expect.stringContaining('deleteModel is not exported on ios'),
  ]);
});

test('reports a Swift module without a bridge', () => {
  expect(checkModuleCalls(omitFile(BRIDGE_PATH))).toContainEqual(
    expect.stringContaining('identifyLanguage is not exported on ios'),
  );
});

test('reports a module whose name JavaScript does not use', () => {
  const files = seedFault(
    BRIDGE_PATH,
    'MODULE(MlKitLanguage',
    'MODULE(Language',
  );

  expect(checkModuleCalls(files)).toContain(
    `${BRIDGE_PATH}: src/native/ has no "const { Language } = NativeModules"`,
  );
});
