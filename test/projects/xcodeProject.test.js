import { PBXPROJ_PATH } from '../../scripts/check-native/project-files.mjs';
import { checkXcodeProject } from '../../scripts/check-native/xcode-project.mjs';
import { omitFile, projectFiles, seedFault } from './seedFault';

test('accepts the project', () => {
  expect(checkXcodeProject(projectFiles)).toEqual([]);
});

test.each([
  ['ios/Papertell/Added.swift', 'Papertell'],
  ['ios/Papertell/AddedBridge.m', 'Papertell'],
  ['ios/Papertell/it.lproj/InfoPlist.strings', 'Papertell'],
  ['src/assets/fonts/Added.ttf', 'Papertell'],
  ['ios/ShareExtension/Added.swift', 'ShareExtension'],
])('reports the unregistered file %s', (path, target) => {
  expect(checkXcodeProject({ ...projectFiles, [path]: '' })).toEqual([
    `${path}: not a member of target ${target}`,
  ]);
});

test('reports a file that is in a group but in no build phase', () => {
  const files = seedFault(
    PBXPROJ_PATH,
    /.*AppDelegate.swift in Sources \*\/,\n/,
    '',
  );

  expect(checkXcodeProject(files)).toEqual([
    'ios/Papertell/AppDelegate.swift: not a member of target Papertell',
  ]);
});

test.each([
  'ios/Papertell/AppDelegate.swift',
  'ios/ShareExtension/ShareExtension.entitlements',
])('reports the deleted file %s', path => {
  expect(checkXcodeProject(omitFile(path))).toEqual([
    `${PBXPROJ_PATH}: ${path} does not exist`,
  ]);
});

test('reports a reference to an undefined object', () => {
  const undefinedId = 'F'.repeat(24);
  const files = seedFault(
    PBXPROJ_PATH,
    /fileRef = \w+/,
    `fileRef = ${undefinedId}`,
  );

  expect(checkXcodeProject(files)).toEqual([
    `${PBXPROJ_PATH}: object ${undefinedId} is not defined`,
  ]);
});
