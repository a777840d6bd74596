import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const MAX_EMBLEM_SIZE = 168;
const EMBLEM_SHARE_OF_HEIGHT = 0.2;

/** A full-screen message for an empty, failed or, without `icon`, loading screen. */
export const EmptyState = ({ icon, title, message }) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isCompact = useIsCompact();
  const { height, fontScale } = useWindowDimensions();
  // A larger font leaves less room for the emblem.
  const size = Math.min(
    MAX_EMBLEM_SIZE,
    (height * EMBLEM_SHARE_OF_HEIGHT) / fontScale,
  );

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.emblem,
          { width: size, height: size, borderWidth: size / 12 },
        ]}
      >
        {icon ? (
          <Icon icon={icon} color={colors.accent} size={size * 0.42} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} size="large" />
        )}
      </View>
      <ThemedText
        role="heading"
        variant={isCompact ? 'title' : 'headline'}
        style={styles.text}
      >
        {title}
      </ThemedText>
      {message && (
        <ThemedText color={colors.foregroundMuted} style={styles.text}>
          {message}
        </ThemedText>
      )}
    </View>
  );
};

const buildStyles = ({ colors }) =>
  StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
    emblem: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.cardBackground,
      borderColor: colors.divider,
      borderRadius: RADIUS.round,
    },
    text: { textAlign: 'center' },
  });
