import { basename } from 'node:path';
import { listIosModules } from './module-exports.mjs';
import { KOTLIN_DIRECTORY, selectFiles } from './project-files.mjs';

const APPLICATION_PATH = `${KOTLIN_DIRECTORY}/MainApplication.kt`;
const PACKAGE_PATH = `${KOTLIN_DIRECTORY}/PapertellPackage.kt`;

function listAndroidRequirements(files) {
  const moduleRequirements = selectFiles(files, /Module\.kt$/)
    .map(({ path }) => basename(path, '.kt'))
    .flatMap(className => [
      {
        path: PACKAGE_PATH,
        pattern: `-> ${className}\\(`,
        description: `a getModule branch for ${className}`,
      },
      {
        path: PACKAGE_PATH,
        pattern: `fun getReactModuleInfoProvider.*\\b${className}\\.NAME`,
        description: `module info for ${className}`,
      },
    ]);
  return [
    {
      path: APPLICATION_PATH,
      pattern: 'PapertellPackage\\(\\)',
      description: 'an instance of PapertellPackage',
    },
    ...moduleRequirements,
  ];
}

/** The compiler does not compare a bridge with its Swift class: a mismatch fails at run time. */
function listIosRequirements(files) {
  return listIosModules(files).flatMap(({ name, path, methods }) =>
    [name, ...methods.map(method => method.selector)].map(objcName => ({
      path: path.replace(/Bridge\.m$/, '.swift'),
      pattern: `@objc\\(${objcName}\\)`,
      description: `@objc(${objcName})`,
    })),
  );
}

const stripLineComments = (source = '') => source.replace(/^\s*\/\/.*/gm, '');

export function checkModuleRegistration(files) {
  return [...listAndroidRequirements(files), ...listIosRequirements(files)]
    .filter(
      ({ path, pattern }) =>
        !new RegExp(pattern, 's').test(stripLineComments(files[path])),
    )
    .map(({ path, description }) => `${path}: expected ${description}`);
}
