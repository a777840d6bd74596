const light = {
  isDark: false,
  borderWidth: 1,
  cardShadow: '0 4px 12px rgba(15, 23, 42, 0.06)',
  accentShadow: '0 6px 14px rgba(10, 74, 173, 0.25)',
  colors: {
    screenBackground: '#F1F5F9',
    cardBackground: '#FFFFFF',
    foreground: '#0F172A',
    foregroundMuted: '#3F4D63',
    divider: '#E2E8F0',
    outline: '#64748B',
    accent: '#0A4AAD',
    onAccent: '#FFFFFF',
    accentTint: '#E8F1FE',
    sentenceTint: '#E8F1FE',
    highlight: '#FFD83D',
    onHighlight: '#0F172A',
    warningForeground: '#5C4200',
    warningTint: '#FFF3CD',
    errorForeground: '#991B1B',
    errorTint: '#FEF2F2',
    successForeground: '#14532D',
    successTint: '#DCFCE7',
    progressTrack: '#CBD5E1',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
};

const dark = {
  isDark: true,
  borderWidth: 1,
  cardShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  accentShadow: '0 6px 14px rgba(0, 229, 146, 0.18)',
  colors: {
    screenBackground: '#0D1117',
    cardBackground: '#182230',
    foreground: '#F8FAFC',
    foregroundMuted: '#B6C2D2',
    divider: '#263242',
    outline: '#7B8BA1',
    accent: '#00E592',
    onAccent: '#0D1117',
    accentTint: '#063321',
    sentenceTint: '#0A4430',
    highlight: '#FFD83D',
    onHighlight: '#0F172A',
    warningForeground: '#FDE68A',
    warningTint: '#422006',
    errorForeground: '#FECACA',
    errorTint: '#450A0A',
    successForeground: '#BBF7D0',
    successTint: '#14532D',
    progressTrack: '#3A495E',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};

const highContrast = {
  isDark: true,
  // Every tint is black here, so tinted surfaces get a border instead.
  hasOutlinedTints: true,
  borderWidth: 2,
  colors: {
    screenBackground: '#000000',
    cardBackground: '#000000',
    foreground: '#FFFFFF',
    foregroundMuted: '#FFFFFF',
    divider: '#FFFFFF',
    outline: '#FFFFFF',
    accent: '#FFE600',
    onAccent: '#000000',
    accentTint: '#000000',
    sentenceTint: '#262626',
    highlight: '#FFE600',
    onHighlight: '#000000',
    warningForeground: '#FFE600',
    warningTint: '#000000',
    errorForeground: '#FFB4B4',
    errorTint: '#000000',
    successForeground: '#FFFFFF',
    successTint: '#000000',
    progressTrack: '#666666',
    scrim: 'rgba(0, 0, 0, 0.85)',
  },
};

export const THEMES = { light, dark, highContrast };

/** Colours over the camera preview and around photos, the same in every theme. */
export const MEDIA_COLORS = {
  background: '#000000',
  controlBackground: 'rgba(0, 0, 0, 0.85)',
  foreground: '#FFFFFF',
};

/** @param {'accent' | 'warning' | 'error' | 'success'} tone */
export function getToneColors({ colors, hasOutlinedTints }, tone) {
  const [foreground, tint] = {
    accent: [colors.accent, colors.accentTint],
    warning: [colors.warningForeground, colors.warningTint],
    error: [colors.errorForeground, colors.errorTint],
    success: [colors.successForeground, colors.successTint],
  }[tone];
  return {
    foreground,
    surfaceStyle: {
      backgroundColor: tint,
      borderColor: foreground,
      borderWidth: hasOutlinedTints ? 2 : 0,
    },
  };
}
