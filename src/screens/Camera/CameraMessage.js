import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { ThemedText } from '../../components/common/ThemedText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADIUS, SPACING } from '../../theme/metrics';

// The message is also spoken, and must leave the preview and its buttons uncovered.
const MAX_FONT_SCALE = 1.3;

/** A hint or an error over the preview. */
export const CameraMessage = ({ icon, text, color, backgroundColor }) => {
  const isCompact = useIsCompact();

  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon icon={icon} color={color} />
      <ThemedText
        variant={isCompact ? 'secondaryStrong' : 'button'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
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
