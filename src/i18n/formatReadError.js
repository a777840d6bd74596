import { MAX_IMAGE_SIZE_MB } from '../constants/limits';

const MESSAGE_KEYS = {
  CAPTURE_FAILED: 'readErrors.captureFailed',
  EMPTY_TEXT: 'readErrors.emptyText',
  IMAGE_TOO_LARGE: 'readErrors.imageTooLarge',
  IMAGE_UNREADABLE: 'readErrors.imageUnreadable',
  NO_TEXT: 'readErrors.noText',
  SHARE_UNREADABLE: 'readErrors.shareUnreadable',
  UNSUPPORTED_TYPE: 'readErrors.unsupported',
};

/** Says why a photo or a share could not be read. */
export function formatReadError(t, error) {
  return t(MESSAGE_KEYS[error.code] ?? 'errors.unexpectedTitle', {
    size: MAX_IMAGE_SIZE_MB,
  });
}
