import Share from 'react-native-share';
import { getFileUri } from './fileUri';

// The result is discarded: Android can report a dismissal after a completed share.
async function openShareSheet(content) {
  await Share.open({ ...content, failOnCancel: false });
}

/** @returns {ShareSheet} */
export function createShareSheet() {
  return {
    shareText: text => openShareSheet({ message: text }),

    shareFile: ({ path, mimeType, caption }) =>
      openShareSheet({
        url: getFileUri(path),
        type: mimeType,
        ...(caption ? { message: caption } : {}),
      }),
  };
}
