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

    shareFiles: ({ paths, mimeType, caption }) =>
      openShareSheet({
        // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
        ...(paths.length === 1
          ? { url: getFileUri(paths[0]) }
          : { urls: paths.map(getFileUri) }),
        type: mimeType,
        ...(caption ? { message: caption } : {}),
      }),
  };
}
