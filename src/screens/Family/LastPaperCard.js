import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/common/ThemedText';
import { Thumbnail } from '../../components/Thumbnail';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { getReadTitle } from '../../services/readSummaries';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palettes';

/** Names the read that "Send photo" sends. */
export const LastPaperCard = ({ summary, photoPath }) => {
  const { t, formatDayAndTime } = useLocale();
  const { foreground, surfaceStyle } = getToneColors(useAppTheme(), 'accent');

  return (
    <View accessible style={[styles.card, surfaceStyle]}>
      <Thumbnail path={photoPath} />
      <View style={styles.textColumn}>
        <ThemedText variant="secondaryStrong" color={foreground}>
          {t('family.lastPaper')}
        </ThemedText>
        <ThemedText variant="bodyStrong" lang={summary.lang}>
          {getReadTitle(summary.excerpt)}
        </ThemedText>
        <ThemedText variant="secondary">
          {formatDayAndTime(summary.createdAt)}
        </ThemedText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  textColumn: { flex: 1, alignItems: 'flex-start' },
});
