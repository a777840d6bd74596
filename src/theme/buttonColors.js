import { MEDIA_COLORS } from './palettes';

/** @param {'primary' | 'secondary' | 'tinted' | 'danger' | 'plain' | 'media' | 'highlight'} variant */
export function getButtonColors({ colors, borderWidth }, variant) {
  const [foreground, backgroundColor, borderColor, variantBorderWidth] = {
    primary: [colors.onAccent, colors.accent, colors.accent, 2],
    secondary: [colors.accent, colors.cardBackground, colors.accent, 2],
    tinted: [colors.accent, colors.accentTint, colors.accent, borderWidth],
    danger: [
      colors.errorForeground,
      colors.errorTint,
      colors.errorForeground,
      2,
    ],
    plain: [colors.foreground, 'transparent', 'transparent', 0],
    media: [
      MEDIA_COLORS.foreground,
      MEDIA_COLORS.controlBackground,
      MEDIA_COLORS.foreground,
      1,
    ],
    highlight: [colors.onHighlight, colors.highlight, colors.onHighlight, 1],
  }[variant];
  return {
    foreground,
    surfaceStyle: {
      backgroundColor,
      borderColor,
      borderWidth: variantBorderWidth,
    },
  };
}
