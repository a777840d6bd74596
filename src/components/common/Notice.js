import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palettes';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/**
 * A tinted message with an icon. Its text is `title` and `message`, or `children`. `isStacked` puts
 * the icon above the text, which leaves very large text the full width.
 */
export const Notice = ({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  isStacked = false,
  style,
  children,
}) => {
  const { foreground, surfaceStyle } = getToneColors(useAppTheme(), tone);

  return (
    <View style={[styles.notice, surfaceStyle, style]}>
      <View style={isStacked ? styles.stack : styles.row}>
        <Icon icon={icon} color={foreground} />
        <View style={!isStacked && styles.textColumn}>
          {title && (
            <ThemedText variant="secondaryStrong" color={foreground}>
              {title}
            </ThemedText>
          )}
          {message && (
            <ThemedText variant="secondary" color={foreground}>
              {message}
            </ThemedText>
          )}
          {children}
        </View>
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  stack: { gap: SPACING.xs },
  textColumn: { flex: 1, justifyContent: 'center' },
});
