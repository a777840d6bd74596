import { measureFrameQuality } from '../../analysis/frameQuality';
import { ALL_LANGS, LANGUAGES } from '../../constants/languages';
import {
  MAX_IMAGE_SIDE_PX,
  MAX_IMAGE_SIZE_BYTES,
  MAX_SHARED_TEXT_LENGTH,
} from '../../constants/limits';
import {
  createCodedError,
  ignoreError,
  throwIfAborted,
} from '../../utils/errors';
import { truncateOutsideNumber, truncateText } from '../../utils/text';

/**
 * One photo or shared text, ready for analysis.
 *
 * @typedef {object} Page
 * @property {Read['source']} source
 * @property {string | null} temporaryImagePath The upright photo, in the cache.
 * @property {boolean} isTruncated
 * @property {object} analysisInput The argument of `analyzePage`.
 */

const LANGUAGE_SAMPLE_LENGTH = 1000;
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060]/;
const SHARE_ERROR_CODES = {
  oversized: 'IMAGE_TOO_LARGE',
  unreadable: 'SHARE_UNREADABLE',
  unsupported: 'UNSUPPORTED_TYPE',
};

/** Turns photos from the camera, the gallery and other apps, and shared text, into pages. */
export function createRecognitionPipeline({
  fileSystem,
  imageResizer,
  textRecognizer,
  translator,
  locale,
  readFiles,
  settingsRepository,
}) {
  async function prepareImage(path) {
    const rejectAsUnreadable = cause => {
      throw createCodedError(
        'IMAGE_UNREADABLE',
        'The image could not be decoded',
        cause,
      );
    };
    const sizeBytes = await fileSystem
      .getFileSize(path)
      .catch(rejectAsUnreadable);
    if (sizeBytes > MAX_IMAGE_SIZE_BYTES) {
      throw createCodedError(
        'IMAGE_TOO_LARGE',
        `The image has ${sizeBytes} bytes; the limit is ${MAX_IMAGE_SIZE_BYTES}`,
      );
    }
    return imageResizer
      .resizeImage(path, MAX_IMAGE_SIDE_PX)
      .catch(rejectAsUnreadable);
  }

  async function recognizeBlocks(path) {
    const { readLang } = settingsRepository.getSettings();
    // iOS rejects for a page without text, so a rejection counts as an empty page.
    const blocks = await textRecognizer
      .recognizeText(path, LANGUAGES[readLang].recognitionScript)
      .catch(() => []);
    if (
      !blocks.some(block =>
        block.lines.some(line => VISIBLE_CHARACTER.test(line.text)),
      )
    ) {
      throw createCodedError('NO_TEXT', 'The recogniser returned no text');
    }
    return blocks;
  }

  async function identifyLanguages(text) {
    const { readLang } = settingsRepository.getSettings();
    const lang = await translator
      .identifyLanguage(truncateText(text, LANGUAGE_SAMPLE_LENGTH))
      .catch(ignoreError);
    return {
      lang: ALL_LANGS.includes(lang) ? lang : readLang,
      readLang,
      region: locale.region,
    };
  }

  async function measureSharpness(path) {
    return measureFrameQuality(await imageResizer.readLuminance(path))
      .sharpness;
  }

  async function createAnalysisInput({ path, width, height }, source) {
    const blocks = await recognizeBlocks(path);
    const lines = blocks.flatMap(block => block.lines);
    const hasConfidence = lines.some(line => line.confidence !== undefined);
    const [languages, sharpness] = await Promise.all([
      identifyLanguages(lines.map(line => line.text).join(' ')),
      hasConfidence ? undefined : measureSharpness(path).catch(ignoreError),
    ]);
    // Screenshots and scans are cropped to their text, so only a camera photo can be cut off.
    const imageSize = source === 'camera' ? { width, height } : undefined;
    return { ...languages, blocks, imageSize, sharpness };
  }

  /**
   * Deletes the file at `path`. Rejects with code `IMAGE_TOO_LARGE`, `IMAGE_UNREADABLE`, `NO_TEXT`
   * or, once `signal` has aborted, `CANCELLED`; a rejection leaves no file behind.
   *
   * @returns {Promise<Page>}
   */
  async function recognizePhoto({ path, source, signal }) {
    const image = await prepareImage(path).finally(() => {
      readFiles.deleteTemporaryFiles([path]);
    });
    try {
      const analysisInput = await createAnalysisInput(image, source);
      throwIfAborted(signal);
      return {
        source,
        temporaryImagePath: image.path,
        isTruncated: false,
        analysisInput,
      };
    } catch (error) {
      readFiles.deleteTemporaryFiles([image.path]);
      throw error;
    }
  }

  async function prepareSharedText(sharedText, signal) {
    if (!VISIBLE_CHARACTER.test(sharedText)) {
      throw createCodedError(
        'EMPTY_TEXT',
        'sharedText has no visible character',
      );
    }
    const trimmedText = sharedText.trim();
    const text = truncateOutsideNumber(trimmedText, MAX_SHARED_TEXT_LENGTH);
    const languages = await identifyLanguages(text);
    throwIfAborted(signal);
    return {
      source: 'share-text',
      temporaryImagePath: null,
      isTruncated: text.length < trimmedText.length,
      analysisInput: { ...languages, text },
    };
  }

  /**
   * Rejects like `recognizePhoto`, or with code `EMPTY_TEXT` or one of `SHARE_ERROR_CODES`.
   *
   * @param {IncomingShare} share
   * @returns {Promise<Page>}
   */
  async function receiveShare(share, signal) {
    if (share.type === 'image') {
      return recognizePhoto({
        path: share.path,
        source: 'share-image',
        signal,
      });
    }
    if (share.type === 'text') {
      return prepareSharedText(share.text, signal);
    }
    throw createCodedError(
      SHARE_ERROR_CODES[share.type],
      `share.type is "${share.type}"`,
    );
  }

  return { receiveShare, recognizePhoto };
}
