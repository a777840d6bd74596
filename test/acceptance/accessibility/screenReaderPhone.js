import { createSetUpPhone } from '../../support/renderApp';

export const SCREEN_READER_ON = { screenReader: { isEnabled: true } };

export function createScreenReaderPhone() {
  return createSetUpPhone(SCREEN_READER_ON);
}
