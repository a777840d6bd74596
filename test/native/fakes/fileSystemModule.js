import { posix } from 'path';
import { createCodedError } from '../../../src/utils/errors';
import {
  EVENT_EMITTER_METHODS,
  registerNativeModule,
} from './registerNativeModule';

const ANDROID_CONTAINER = '/data/user/0/com.papertell';
const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/5E0C3F7A';

const DIRECTORIES = {
  android: {
    documentsDirectory: `${ANDROID_CONTAINER}/files`,
    cacheDirectory: `${ANDROID_CONTAINER}/cache`,
    temporaryDirectory: `${ANDROID_CONTAINER}/cache`,
  },
  ios: {
    documentsDirectory: `${IOS_CONTAINER}/Documents`,
    cacheDirectory: `${IOS_CONTAINER}/Library/Caches`,
    temporaryDirectory: `${IOS_CONTAINER}/tmp`,
  },
};

// The library reads these opaque constants once, on import, so both platforms use Android's.
const FILE_TYPES = { RNFSFileTypeRegular: 0, RNFSFileTypeDirectory: 1 };

/**
 * The native side of react-native-fs, in memory. `files` maps a path to
 * `{size, modifiedAtMs, image}`, where `image` is the `{width, height}` of a decodable image.
 */
export function installFileSystemModule(platform) {
  const { documentsDirectory, cacheDirectory } = DIRECTORIES[platform];
  const directories = new Set(Object.values(DIRECTORIES[platform]));
  const files = new Map();

  const hasPath = path => files.has(path) || directories.has(path);

  function assertPathExists(path) {
    if (!hasPath(path)) {
      const code =
        platform === 'ios' ? 'ENSCOCOAERRORDOMAIN260' : 'EUNSPECIFIED';
      throw createCodedError(code, `File does not exist: ${path}`);
    }
  }

  function writeFile(path, attributes) {
    assertPathExists(posix.dirname(path));
    files.set(path, { size: 1024, modifiedAtMs: Date.now(), ...attributes });
    return path;
  }

  function copyFile(sourcePath, targetPath) {
    assertPathExists(sourcePath);
    if (platform === 'ios' && hasPath(targetPath)) {
      throw createCodedError(
        'ENSCOCOAERRORDOMAIN516',
        'An item with the same name already exists.',
      );
    }
    writeFile(targetPath, files.get(sourcePath));
  }

  function getAttributes(path) {
    assertPathExists(path);
    const file = files.get(path);
    const timeSeconds = (file?.modifiedAtMs ?? 0) / 1000;
    return {
      ctime: timeSeconds,
      mtime: timeSeconds,
      size: file?.size ?? 0,
      type: file
        ? FILE_TYPES.RNFSFileTypeRegular
        : FILE_TYPES.RNFSFileTypeDirectory,
    };
  }

  const nativeModule = registerNativeModule('RNFSManager', {
    ...EVENT_EMITTER_METHODS,
    ...FILE_TYPES,
    exists: async path => hasPath(path),
    stat: async path => getAttributes(path),
    copyFile: async (sourcePath, targetPath) =>
      copyFile(sourcePath, targetPath),

    async mkdir(directory) {
      for (let path = directory; path !== '/'; path = posix.dirname(path)) {
        directories.add(path);
      }
    },

    async readDir(directory) {
      assertPathExists(directory);
      return [...directories, ...files.keys()]
        .filter(path => posix.dirname(path) === directory)
        .map(path => ({
          name: posix.basename(path),
          path,
          ...getAttributes(path),
        }));
    },

    async unlink(path) {
      assertPathExists(path);
      files.delete(path);
    },
  });

  // The library copies these from the native module on import, which a test file does only once.
  Object.assign(require('react-native-fs'), {
    DocumentDirectoryPath: documentsDirectory,
    CachesDirectoryPath: cacheDirectory,
  });

  return { ...DIRECTORIES[platform], nativeModule, files, writeFile };
}
