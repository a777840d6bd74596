import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { ThemedText } from '../../components/common/ThemedText';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt';
import { Check, Hand, Moon, Zap } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/metrics';

const HINT_ICONS = {
  autoCapture: Zap,
  blurred: Hand,
  dark: Moon,
  sharp: Check,
};

/** Shows and says one hint. Its wording is fixed on mounting, so pressing Light says nothing new. */
export const CameraHint = ({ hint, canSuggestTorch }) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const [suggestsTorch] = useState(hint === 'dark' && canSuggestTorch);
  const text = t(`camera.hints.${suggestsTorch ? 'darkWithTorch' : hint}`);
  const [color, backgroundColor] =
    hint === 'sharp'
      ? [colors.successForeground, colors.successTint]
      : [colors.onHighlight, colors.highlight];

  useSpokenPrompt(text);

  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon icon={HINT_ICONS[hint]} color={color} />
      <ThemedText variant="button" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  text: { flexShrink: 1 },
});
