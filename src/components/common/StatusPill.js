import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { Check } from '../../theme/icons';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palettes';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export const StatusPill = ({ text }) => {
  const { foreground, surfaceStyle } = getToneColors(useAppTheme(), 'success');

  return (
    <View style={[styles.pill, surfaceStyle]}>
      <Icon icon={Check} color={foreground} size={ICON_SIZE.small} />
      <ThemedText variant="captionStrong" color={foreground}>
        {text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
