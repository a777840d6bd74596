import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemedText } from '../../components/common/ThemedText';
import { useLocale } from '../../context/LocaleContext';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { ReadCard } from './ReadCard';

function groupByDay(summaries) {
  const startOfToday = new Date(new Date().setHours(0, 0, 0, 0)).toISOString();
  return [
    {
      key: 'today',
      data: summaries.filter(summary => summary.createdAt >= startOfToday),
    },
    {
      key: 'earlier',
      data: summaries.filter(summary => summary.createdAt < startOfToday),
    },
  ].filter(section => section.data.length > 0);
}

export const HistoryList = ({
  summaries,
  header,
  emptyState,
  onDeleteRequest,
}) => {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();

  return (
    <SectionList
      sections={groupByDay(summaries)}
      keyExtractor={summary => summary.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: summary }) => (
        <ReadCard summary={summary} onDeleteRequest={onDeleteRequest} />
      )}
      renderSectionHeader={({ section }) => (
        <ThemedText
          role="heading"
          variant="bodyStrong"
          style={styles.sectionHeader}
        >
          {t(`dates.${section.key}`)}
        </ThemedText>
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  sectionHeader: { marginTop: SPACING.lg },
});
