import { readProjectFiles } from '../../scripts/check-native/project-files.mjs';

export const projectFiles = readProjectFiles();

/** Returns the project's files with one replacement, made in memory. */
export function seedFault(path, pattern, replacement) {
  const source = projectFiles[path].replace(pattern, replacement);
  if (source === projectFiles[path]) {
    throw new Error(`${path} does not contain ${pattern}`);
  }
  return { ...projectFiles, [path]: source };
}

export function omitFile(omittedPath) {
  return Object.fromEntries(
    Object.entries(projectFiles).filter(([path]) => path !== omittedPath),
  );
}
