import { posix } from 'path';
import { Platform } from 'react-native';
import { pathToFileURL } from 'url';
import { registerNativeModule } from './registerNativeModule';

const CONTENT_URI = 'content://com.example.provider/shared/42';

export const APP_GROUP_DIRECTORY =
  '/private/var/mobile/Containers/Shared/AppGroup/9B1D/Library/Caches/Share';

/** Adds react-native-fs's read methods, over the `content` buffer of a fake file. */
function installFileReadMethods(files) {
  registerNativeModule('RNFSManager', {
    readFile: async path => files.get(path).content.toString('base64'),
    async read(path, length, position) {
      if (Platform.OS === 'ios') {
        throw new Error(
          'The interop layer cannot convert an NSInteger * argument.',
        );
      }
      return files
        .get(path)
        .content.toString('base64', position, position + length);
    },
  });
}

/** @param {string | number[]} textOrBytes */
export function createTextFile(textOrBytes) {
  const content = Buffer.from(textOrBytes);
  return { content, size: content.length };
}

/**
 * Stands in for another app. Each method leaves a share pending, in the platform's real payload,
 * without changing the app state.
 *
 * @param {object} phone The result of `installNativeModules`.
 */
export function createShareSender({ fileSystem, shareReceiver }) {
  const isIos = Platform.OS === 'ios';
  installFileReadMethods(fileSystem.files);

  function sendIntentText(text) {
    const isLink = text.startsWith('http');
    shareReceiver.pendingPayload = {
      0: {
        contentUri: null,
        filePath: null,
        fileName: null,
        extension: null,
        subject: null,
        text: isLink ? null : text,
        weblink: isLink ? text : null,
      },
    };
  }

  /** Android only. `fields` overrides what the intent and its content provider report. */
  function shareStream(file, mimeType, fields) {
    const item = {
      contentUri: CONTENT_URI,
      mimeType,
      intentMimeType: mimeType,
      fileSize: file.size,
      subject: null,
      text: null,
      weblink: null,
      ...fields,
    };
    fileSystem.files.set(item.contentUri.replace('file://', ''), file);
    shareReceiver.pendingPayload = { 0: item };
  }

  function saveToAppGroup(file, fileName) {
    const path = posix.join(APP_GROUP_DIRECTORY, fileName);
    fileSystem.files.set(path, file);
    shareReceiver.pendingPayload = JSON.stringify([
      { path: pathToFileURL(path).href, type: 2 },
    ]);
  }

  return {
    shareStream,

    shareText(text) {
      if (isIos) {
        saveToAppGroup(createTextFile(text), 'share.txt');
      } else {
        sendIntentText(text);
      }
    },

    shareImage({ size = 2048, image = { width: 3000, height: 4000 } } = {}) {
      if (isIos) {
        saveToAppGroup({ size, image }, 'share.image');
      } else {
        shareStream({ size, image }, 'image/jpeg');
      }
    },
  };
}
