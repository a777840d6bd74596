import uuid from 'react-native-uuid';
import { ignoreError } from '../../utils/errors';

const IMAGE_DIRECTORY_NAME = 'images';
const OUTGOING_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;
const CAPTURE_FILE_NAME = /\.(jpe?g|png|webp|heic|tmp)$/i;
// A younger file may be the share that launched the app.
const MIN_ABANDONED_CAPTURE_AGE_MS = 60 * 1000;

function getAgeMs(file) {
  return Date.now() - file.modifiedAtMs;
}

// Every file name starts with the id of its read: <readId>_<random>.<extension>.
function createFileName(readId, extension) {
  return `${readId}_${uuid.v4().slice(0, 8)}.${extension}`;
}

function getOwnerId(file) {
  return file.name.split('_')[0];
}

/** A new image path for a read, relative to the documents directory. */
export function createImagePath(readId) {
  return `${IMAGE_DIRECTORY_NAME}/${createFileName(readId, 'jpg')}`;
}

/** Manages the files of reads: stored images, and outgoing audio and image copies in the cache. */
export function createReadFiles({ fileSystem }) {
  const resolveImagePath = imagePath =>
    `${fileSystem.documentsDirectory}/${imagePath}`;
  const imageDirectory = resolveImagePath(IMAGE_DIRECTORY_NAME);
  const outgoingDirectory = `${fileSystem.cacheDirectory}/outgoing`;

  const deleteFiles = paths =>
    Promise.all(paths.map(path => fileSystem.deleteFile(path)));

  async function deleteMatchingFiles(directory, shouldDelete) {
    const files = await fileSystem.listFiles(directory);
    await deleteFiles(files.filter(shouldDelete).map(file => file.path));
  }

  async function storeImage(temporaryPath, imagePath) {
    await fileSystem.createDirectory(imageDirectory);
    await fileSystem.copyFile(temporaryPath, resolveImagePath(imagePath));
  }

  async function createOutgoingPath(readId, extension) {
    await fileSystem.createDirectory(outgoingDirectory);
    return `${outgoingDirectory}/${createFileName(readId, extension)}`;
  }

  async function deleteFilesOfReads(readIds) {
    const isOwned = file => readIds.includes(getOwnerId(file));
    await deleteMatchingFiles(imageDirectory, isOwned);
    await deleteMatchingFiles(outgoingDirectory, isOwned);
  }

  /** Deletes the files that no stored read refers to. A damaged read keeps its images. */
  async function deleteOrphanedFiles({ summaries, damagedIds }) {
    const imagePaths = new Set(
      summaries.flatMap(summary => summary.imagePaths),
    );
    const readIds = new Set(summaries.map(summary => summary.id));
    await deleteMatchingFiles(
      imageDirectory,
      file =>
        !imagePaths.has(`${IMAGE_DIRECTORY_NAME}/${file.name}`) &&
        !damagedIds.includes(getOwnerId(file)),
    );
    await deleteMatchingFiles(
      outgoingDirectory,
      file => !readIds.has(getOwnerId(file)),
    );
  }

  const deleteExpiredOutgoingFiles = () =>
    deleteMatchingFiles(
      outgoingDirectory,
      file => getAgeMs(file) >= OUTGOING_FILE_LIFETIME_MS,
    );

  /** Deletes the captures that a killed process left in the cache. For use at launch only. */
  const deleteAbandonedCaptures = () =>
    deleteMatchingFiles(
      fileSystem.cacheDirectory,
      file =>
        CAPTURE_FILE_NAME.test(file.name) &&
        getAgeMs(file) >= MIN_ABANDONED_CAPTURE_AGE_MS,
    );

  return {
    createOutgoingPath,
    deleteAbandonedCaptures,
    deleteExpiredOutgoingFiles,
    deleteFilesOfReads,
    deleteImages: imagePaths => deleteFiles(imagePaths.map(resolveImagePath)),
    deleteOrphanedFiles,
    /** Never rejects: the phone clears its cache by itself. */
    deleteTemporaryFiles: paths => deleteFiles(paths).catch(ignoreError),
    resolveImagePath,
    storeImage,
  };
}
