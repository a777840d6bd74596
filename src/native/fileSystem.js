import RNFS from 'react-native-fs';
import { getFileUri } from './fileUri';

async function deleteFile(path) {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // Android has no error code for a missing file.
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

/** @returns {FileSystem} */
export function createFileSystem() {
  return {
    documentsDirectory: RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,
    getFileUri,
    deleteFile,
    hasFile: path => RNFS.exists(path),

    // The option is for iOS. On Android the manifest turns backups off.
    createDirectory: path =>
      RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

    async listFiles(directory) {
      if (!(await RNFS.exists(directory))) {
        return [];
      }
      const entries = await RNFS.readDir(directory);
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, path, mtime }) => ({
          name,
          path,
          modifiedAtMs: mtime?.getTime() ?? 0,
        }));
    },

    async getFileSize(path) {
      const { size } = await RNFS.stat(path);
      return size;
    },

    copyFile: (sourcePath, targetPath) => RNFS.copyFile(sourcePath, targetPath),
  };
}
