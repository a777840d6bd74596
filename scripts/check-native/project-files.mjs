import { readdirSync, readFileSync, statSync } from 'node:fs';

export const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/papertell';
export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const PBXPROJ_PATH = 'ios/Papertell.xcodeproj/project.pbxproj';

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Papertell',
  'ios/Papertell.xcodeproj',
  'ios/ShareExtension',
  'src/assets/fonts',
  'src/native',
];

/** @returns {Record<string, string>} File contents by path from the project root. */
export function readProjectFiles() {
  const paths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true }).map(
      name => `${directory}/${name}`,
    ),
  );
  return Object.fromEntries(
    paths
      .filter(path => statSync(path).isFile())
      .map(path => [path, readFileSync(path, 'utf8')]),
  );
}

export function selectFiles(files, pathPattern) {
  return Object.entries(files)
    .filter(([path]) => pathPattern.test(path))
    .map(([path, source]) => ({ path, source }));
}
