import { Platform } from 'react-native';
import Share from 'react-native-share';
import { getFileUri } from './fileUri';

// On iOS the library can resolve while it is still dismissing the sheet. A modal that is closed
// under the sheet at that moment stays on screen and blocks every touch.
const IOS_DISMISSAL_DURATION_MS = 600;

// The result is discarded: Android can report a dismissal after a completed share.
async function openShareSheet(content) {
  await Share.open({ ...content, failOnCancel: false });
  if (Platform.OS === 'ios') {
    await new Promise(resolve =>
      setTimeout(resolve, IOS_DISMISSAL_DURATION_MS),
    );
  }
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
