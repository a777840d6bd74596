import {
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  selectFiles,
} from './project-files.mjs';

/** Returns `type/name` for each match of a pattern that captures the two in that order. */
function matchResourceIds(text, pattern) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function listDefinedResourceIds(files) {
  const fileIds = Object.keys(files).flatMap(path =>
    matchResourceIds(path, /\/res\/([a-z]+)[^/]*\/(\w+)\./g),
  );
  // A value that only a qualified directory defines is missing in other configurations.
  const valueIds = selectFiles(files, /\/res\/values\//).flatMap(({ source }) =>
    matchResourceIds(source, /<(\w+) name="([\w.]+)"/g),
  );
  return [...fileIds, ...valueIds];
}

function findUndefinedResources(files) {
  const definedIds = listDefinedResourceIds(files);
  return selectFiles(files, /^android\/.*\.(kt|xml)$/).flatMap(
    ({ path, source }) => {
      const referencePattern = path.endsWith('.kt')
        ? /(?<![\w.])R\.(\w+)\.(\w+)/g
        : /[">]@(\w+)\/([\w.]+)/g;
      return matchResourceIds(source, referencePattern)
        .filter(id => !definedIds.includes(id))
        .map(id => `${path}: resource ${id} is not defined`);
    },
  );
}

function findUndefinedComponents(files) {
  return [...files[MANIFEST_PATH].matchAll(/android:name="\.(\w+)"/g)]
    .filter(([, name]) => !files[`${KOTLIN_DIRECTORY}/${name}.kt`])
    .map(([, name]) => `${MANIFEST_PATH}: class ${name} is not defined`);
}

export function checkAndroidResources(files) {
  return [...findUndefinedResources(files), ...findUndefinedComponents(files)];
}
