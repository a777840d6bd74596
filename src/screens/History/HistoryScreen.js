import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { LoadStatusLayout } from '../../components/common/LoadStatusLayout';
import { MessageLayout } from '../../components/common/MessageLayout';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TextField } from '../../components/common/TextField';
import { TopBar } from '../../components/common/TopBar';
import { DeleteReadDialog } from '../../components/DeleteReadDialog';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { filterSummaries } from '../../services/readSummaries';
import { Camera, History, Search, SearchX, Star, X } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { HistoryFilter } from './HistoryFilter';
import { HistoryList } from './HistoryList';

const HistoryScreen = ({ navigation }) => {
  const { historyRepository } = useServices();
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const { status, summaries } = useObservable(historyRepository);
  const [isStarredOnly, setIsStarredOnly] = useState(false);
  // Null while Find is closed.
  const [query, setQuery] = useState(null);
  const [summaryToDelete, setSummaryToDelete] = useState(null);

  const isFinding = query !== null;
  const findButton = summaries.length > 0 && (
    <IconButton
      icon={isFinding ? X : Search}
      caption={t(isFinding ? 'common.close' : 'history.find')}
      color={colors.accent}
      onPress={() => setQuery(isFinding ? null : '')}
    />
  );
  const topBar = (
    <TopBar
      title={t('home.history')}
      actions={findButton}
      onBack={navigation.goBack}
    />
  );

  if (status !== 'ready') {
    return (
      <LoadStatusLayout
        topBar={topBar}
        status={status}
        failureTitle={t('history.loadFailed')}
        onRetry={historyRepository.loadIndex}
      />
    );
  }
  if (summaries.length === 0) {
    return (
      <MessageLayout topBar={topBar} icon={History} title={t('history.empty')}>
        <Button
          icon={Camera}
          title={t('home.read')}
          onPress={() => navigation.navigate('Camera')}
        />
      </MessageLayout>
    );
  }

  const handleShowAll = () => {
    setIsStarredOnly(false);
    setQuery(null);
  };

  const header = (
    <View style={styles.header}>
      {isFinding && (
        <TextField
          autoFocus
          label={t('history.findLabel')}
          value={query}
          inputMode="search"
          onChangeText={setQuery}
        />
      )}
      <HistoryFilter
        isStarredOnly={isStarredOnly}
        onChange={setIsStarredOnly}
      />
    </View>
  );

  const emptyState = (
    <View style={styles.emptyState}>
      {query?.trim() ? (
        <EmptyState
          icon={SearchX}
          title={t('history.noMatches')}
          message={t('history.noMatchesMessage')}
        />
      ) : (
        <EmptyState
          icon={Star}
          title={t('history.noStarred')}
          message={t('history.noStarredMessage')}
        />
      )}
      <Button
        variant="secondary"
        title={t('history.showAll')}
        onPress={handleShowAll}
      />
    </View>
  );

  return (
    <ScreenLayout isScrollable={false} topBar={topBar}>
      <HistoryList
        // Opening Find starts the list anew, so that the field is in view.
        key={isFinding}
        summaries={filterSummaries(summaries, {
          query: query ?? '',
          isStarredOnly,
        })}
        header={header}
        emptyState={emptyState}
        onDeleteRequest={setSummaryToDelete}
      />
      {summaryToDelete && (
        <DeleteReadDialog
          readId={summaryToDelete.id}
          text={summaryToDelete.excerpt}
          onClose={() => setSummaryToDelete(null)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  emptyState: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.lg },
});

export default HistoryScreen;
