import { posix } from 'node:path';
import pbxproj from 'xcode/lib/parser/pbxproj.js';
import { PBXPROJ_PATH, selectFiles } from './project-files.mjs';

const APP_TARGET = 'Papertell';
const BUILD_INPUT =
  /\.(m|swift|strings|ttf|txt|xcprivacy|xcassets\/Contents\.json)$/;

const stripQuotes = (value = '') => value.replace(/^"|"$/g, '');

const isWithin = (path, parentPath) => `${path}/`.startsWith(`${parentPath}/`);

/** Lists the files under a group. `ids` holds the file's id and those of its ancestors. */
function listFileReferences(objects, id, parentDirectory) {
  const path = posix.join(parentDirectory, stripQuotes(objects[id].path));
  if (!objects[id].children) {
    return [{ path, ids: [id] }];
  }
  return objects[id].children
    .flatMap(child => listFileReferences(objects, child.value, path))
    .map(reference => ({ ...reference, ids: [...reference.ids, id] }));
}

/** Lists each target with the paths that it compiles or copies. */
function listTargets(source) {
  const { project } = pbxproj.parse(source);
  const objects = Object.assign({}, ...Object.values(project.objects));
  const resolveObjects = list => list.map(({ value }) => objects[value]);
  const { mainGroup, targets } = objects[project.rootObject];
  const references = listFileReferences(objects, mainGroup, 'ios');

  return resolveObjects(targets).map(target => ({
    name: target.name,
    inputPaths: resolveObjects(target.buildPhases)
      .filter(({ isa }) => /^PBX(Sources|Resources)BuildPhase$/.test(isa))
      .flatMap(phase => resolveObjects(phase.files))
      .flatMap(({ fileRef }) =>
        references.filter(({ ids }) => ids.includes(fileRef)),
      )
      .map(({ path }) => path),
  }));
}

function findUndefinedObjects(source) {
  return [...new Set(source.match(/\b[0-9A-F]{24}\b/g))]
    .filter(id => !source.includes(`\n\t\t${id} `))
    .map(id => `${PBXPROJ_PATH}: object ${id} is not defined`);
}

function findUnregisteredFiles(files, { name, inputPaths }) {
  const directories = [
    `ios/${name}`,
    ...(name === APP_TARGET ? ['src/assets/fonts'] : []),
  ];
  return selectFiles(files, BUILD_INPUT)
    .filter(({ path }) =>
      directories.some(directory => isWithin(path, directory)),
    )
    .filter(
      ({ path }) => !inputPaths.some(inputPath => isWithin(path, inputPath)),
    )
    .map(({ path }) => `${path}: not a member of target ${name}`);
}

function findMissingFiles(files, targets) {
  const settingPaths = [
    ...files[PBXPROJ_PATH].matchAll(
      /(?:CODE_SIGN_ENTITLEMENTS|INFOPLIST_FILE|SWIFT_OBJC_BRIDGING_HEADER) = (.+);/g,
    ),
  ].map(([, value]) => `ios/${stripQuotes(value)}`);
  const expectedPaths = new Set([
    ...settingPaths,
    ...targets.flatMap(target => target.inputPaths),
  ]);
  return [...expectedPaths]
    .filter(
      expectedPath =>
        !Object.keys(files).some(path => isWithin(path, expectedPath)),
    )
    .map(path => `${PBXPROJ_PATH}: ${path} does not exist`);
}

export function checkXcodeProject(files) {
  const objectErrors = findUndefinedObjects(files[PBXPROJ_PATH]);
  if (objectErrors.length > 0) {
    return objectErrors;
  }
  const targets = listTargets(files[PBXPROJ_PATH]);
  return [
    ...targets.flatMap(target => findUnregisteredFiles(files, target)),
    ...findMissingFiles(files, targets),
  ];
}
