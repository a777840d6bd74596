export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { control: 16, card: 20, sheet: 28, round: 999 };

export const TARGET_SIZE = {
  minimum: 56,
  button: 64,
  playback: 72,
  shutter: 96,
  home: 120,
};

export const ICON_SIZE = { small: 22, medium: 28, large: 36 };

/** Keeps lines and buttons a comfortable width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
};

/** The larger side inset. Used on both sides, it is correct in either layout direction. */
export function getSideInset({ left, right }) {
  return Math.max(left, right);
}
