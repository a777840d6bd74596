import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { StatusMessage } from '../../components/common/StatusMessage';
import { DeleteReadDialog } from '../../components/DeleteReadDialog';
import { useLocale } from '../../context/LocaleContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useObservable } from '../../hooks/useObservable';
import { VolumeX } from '../../theme/icons';
import { ReadingControls } from './ReadingControls';
import { ReadingList } from './ReadingList';
import { ReadingTopBar } from './ReadingTopBar';
import { ShareReadSheet } from './ShareReadSheet';
import { TranslationSheet } from './TranslationSheet';
import { useReadingPlayback } from './useReadingPlayback';
import { useReadingScript } from './useReadingScript';
import { useTranslationToggle } from './useTranslationToggle';

/** A retake replaces a page only if it was just added and is the faulty one; else it is a new read. */
function canReplaceLastPage({ readBeforeLastPage }) {
  return (
    readBeforeLastPage !== null &&
    !readBeforeLastPage.lowConfidence &&
    readBeforeLastPage.cutOffEdges.length === 0
  );
}

export const ReadingView = ({ session }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const { read, isSaveFailed } = useObservable(session);
  // 'share', 'translate', 'delete' or null.
  const [openPanel, setOpenPanel] = useState(null);
  const { translation, hasUsableTranslation, setIsTranslationShown } =
    useTranslationToggle(read);
  const { script, isReadyToSpeak } = useReadingScript(read, translation);
  const { pause, playback, replay, togglePlayback, wordFollower } =
    useReadingPlayback({
      session,
      script,
      translation,
      isReadyToSpeak,
    });
  const hasSpeechFailed = useObservable(
    playback,
    state => state.status === 'failed',
  );

  const actions = useMemo(
    () => ({
      addPage: () => navigation.navigate('Camera', { readId: read.id }),
      openPanel: panel => {
        pause();
        setOpenPanel(panel);
      },
      retakePage: () =>
        canReplaceLastPage(session.getState())
          ? navigation.navigate('Camera', {
              readId: read.id,
              replacesLastPage: true,
            })
          : navigation.navigate('Camera'),
      showPhoto: () => navigation.navigate('Photo', { readId: read.id }),
    }),
    [navigation, pause, read.id, session],
  );

  const closePanel = () => setOpenPanel(null);

  const handleTranslate = () => {
    if (translation || hasUsableTranslation) {
      setIsTranslationShown(!translation);
    } else {
      actions.openPanel('translate');
    }
  };

  const handleDeleted = () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const handleTranslated = () => {
    closePanel();
    setIsTranslationShown(true);
  };

  return (
    <ScreenLayout
      isScrollable={false}
      topBar={
        <ReadingTopBar
          session={session}
          onShare={() => actions.openPanel('share')}
        />
      }
    >
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={[styles.fill, { minHeight: height / 2 }]}>
          {isSaveFailed && (
            <StatusMessage
              tone="warning"
              title={t('reading.notSaved')}
              style={styles.banner}
            />
          )}
          {hasSpeechFailed && (
            <StatusMessage
              icon={VolumeX}
              title={t('reading.speechFailed')}
              style={styles.banner}
            />
          )}
          <ReadingList
            session={session}
            script={script}
            playback={playback}
            wordFollower={wordFollower}
            actions={actions}
          />
        </View>
        <ReadingControls
          playback={playback}
          isTranslated={translation !== null}
          onReplay={replay}
          onTogglePlayback={togglePlayback}
          onTranslate={handleTranslate}
        />
      </View>
      {openPanel === 'share' && (
        <ShareReadSheet
          session={session}
          body={translation ?? read}
          onClose={closePanel}
        />
      )}
      {openPanel === 'translate' && (
        <TranslationSheet
          session={session}
          onTranslated={handleTranslated}
          onClose={closePanel}
        />
      )}
      {openPanel === 'delete' && (
        <DeleteReadDialog
          readId={read.id}
          text={read.text}
          onDeleted={handleDeleted}
          onClose={closePanel}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  banner: { borderRadius: 0 },
});
