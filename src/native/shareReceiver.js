import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import uuid from 'react-native-uuid';
import {
  MAX_IMAGE_SIZE_BYTES,
  MAX_SHARED_TEXT_LENGTH,
} from '../constants/limits';
import { createFileSystem } from './fileSystem';
import { createPendingEventSource } from './pendingEventSource';

// Names the App Group key that ShareViewController.swift writes. Android ignores it.
const IOS_PENDING_SHARE_URL = 'papertell://dataUrl=pendingShare#file';

// UTF-8 needs at most 4 bytes a character, so a prefix of this size still exceeds
// MAX_SHARED_TEXT_LENGTH and the listener can tell that the text is incomplete.
const MAX_TEXT_SIZE_BYTES = MAX_SHARED_TEXT_LENGTH * 5;

const TRAILING_MULTIBYTE_CHARACTER_PATTERN = /[\xc0-\xff][\x80-\xbf]*$/;

const GENERIC_MIME_TYPE = 'application/octet-stream';

/**
 * Resolves the library's description of the pending share, or null. `getReceivedFiles` is not
 * used: its listeners cannot be removed, and on iOS it misses a share that opened no URL.
 */
function consumeSharedItem() {
  return new Promise((resolve, reject) => {
    ReceiveSharingIntent.getFileNames(
      items => resolve(items[0] ?? null),
      reject,
      IOS_PENDING_SHARE_URL,
    );
  });
}

/** The provider's type outranks the sender's label, unless the provider does not know it. */
function getStreamType({ mimeType, intentMimeType }) {
  const isProviderTypeKnown = mimeType && mimeType !== GENERIC_MIME_TYPE;
  const streamMimeType = isProviderTypeKnown ? mimeType : intentMimeType;
  if (streamMimeType?.startsWith('image/')) {
    return 'image';
  }
  return streamMimeType?.startsWith('text/plain') ? 'text' : 'unsupported';
}

async function readTextPrefix(path, sizeBytes) {
  // `RNFS.read` throws on iOS, where the Share Extension has already applied the limit.
  if (sizeBytes <= MAX_TEXT_SIZE_BYTES || Platform.OS === 'ios') {
    return RNFS.readFile(path, 'utf8');
  }
  // The UTF-8 decoder throws for a character that the limit splits.
  const bytes = await RNFS.read(path, MAX_TEXT_SIZE_BYTES, 0, 'ascii');
  const completeBytes = bytes.replace(TRAILING_MULTIBYTE_CHARACTER_PATTERN, '');
  return RNFS.read(path, completeBytes.length, 0, 'utf8');
}

/** @returns {import('./adapterTypes').ShareReceiver} */
export function createShareReceiver() {
  const fileSystem = createFileSystem();

  /** Copies `source` to the cache. Only the copy of a deliverable image outlives the call. */
  async function importFile(source, type) {
    const path = `${fileSystem.cacheDirectory}/incoming-share-${uuid.v4()}.tmp`;
    let isCopyDelivered = false;
    try {
      await fileSystem.copyFile(source, path);
      const sizeBytes = await fileSystem.getFileSize(path);
      if (sizeBytes > MAX_IMAGE_SIZE_BYTES) {
        return { type: 'oversized' };
      }
      if (type === 'text') {
        return { type, text: await readTextPrefix(path, sizeBytes) };
      }
      isCopyDelivered = true;
      return { type, path };
    } finally {
      if (!isCopyDelivered) {
        await fileSystem.deleteFile(path);
      }
    }
  }

  async function importAndroidItem(item) {
    // The library reports any text that starts with "http" as `weblink`.
    const text = item.text ?? item.weblink;
    if (text !== null) {
      return { type: 'text', text };
    }
    // Any other scheme would let the sender name one of this app's private files.
    if (!item.contentUri?.startsWith('content://')) {
      return { type: 'unreadable' };
    }
    const type = getStreamType(item);
    if (type === 'unsupported') {
      return { type };
    }
    if (item.fileSize > MAX_IMAGE_SIZE_BYTES) {
      return { type: 'oversized' };
    }
    return importFile(item.contentUri, type);
  }

  async function importIosItem({ filePath, extension }) {
    const appGroupPath = decodeURIComponent(filePath.replace('file://', ''));
    const type = extension === 'txt' ? 'text' : 'image';
    try {
      return await importFile(appGroupPath, type);
    } finally {
      await fileSystem.deleteFile(appGroupPath);
    }
  }

  const importItem = Platform.select({
    android: importAndroidItem,
    ios: importIosItem,
  });

  async function consumeShare() {
    try {
      const item = await consumeSharedItem();
      return item === null ? null : await importItem(item);
    } catch {
      return { type: 'unreadable' };
    }
  }

  return createPendingEventSource(consumeShare);
}
