import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/common/ThemedText';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme/metrics';

export const StepProgress = ({ stepIndex, stepCount }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.progress}>
      <ThemedText variant="secondaryStrong">
        {t('setup.step', { step: stepIndex + 1, total: stepCount })}
      </ThemedText>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
    </View>
  );
};

const buildStyles = ({ colors }) =>
  StyleSheet.create({
    progress: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.sm },
    segments: { flexDirection: 'row', gap: SPACING.xs },
    segment: {
      flex: 1,
      height: 8,
      backgroundColor: colors.progressTrack,
      borderRadius: RADIUS.round,
    },
    reachedSegment: { backgroundColor: colors.accent },
  });
