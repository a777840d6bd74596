import { memo, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TEXT_SCALE_RANGE } from '../../constants/limits';
import { useObservable } from '../../hooks/useObservable';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { SPACING } from '../../theme/metrics';
import { LARGE_TEXT_SCALE } from '../../theme/typography';
import { snapToRange } from '../../utils/numbers';
import { KeyFactsCard } from './KeyFactsCard';
import { NoticeRow, TranslationRow } from './NoticeRows';
import { PaperFooterRow, PaperHeaderRow, PaperTextRow } from './PaperRows';
import { ReadingContext } from './ReadingContext';

const ROW_COMPONENTS = {
  facts: KeyFactsCard,
  notice: NoticeRow,
  paperFooter: PaperFooterRow,
  paperHeader: PaperHeaderRow,
  text: PaperTextRow,
  translation: TranslationRow,
};

const ScriptRow = memo(({ row }) => {
  const RowComponent = ROW_COMPONENTS[row.type];
  const isEdgeToEdge = useSetting('textScale') > LARGE_TEXT_SCALE;

  return (
    <View style={!isEdgeToEdge && styles.insetRow}>
      <RowComponent
        row={row}
        surfaceStyle={isEdgeToEdge && styles.edgeToEdgeSurface}
      />
    </View>
  );
});

const renderRow = ({ item: row }) => <ScriptRow row={row} />;

/** The rows of the script in a virtualised list that follows the spoken word and zooms by pinch. */
export const ReadingList = ({
  session,
  script,
  playback,
  wordFollower,
  actions,
}) => {
  const textScale = useSetting('textScale');
  const updateSettings = useUpdateSettings();
  const pinnedRowCount = useObservable(
    wordFollower.pinnedRows,
    state => state.rowCount,
  );
  const pinchStartScaleRef = useRef(textScale);

  useEffect(() => wordFollower.followRows(script.rows), [script, wordFollower]);
  useLayoutEffect(() => wordFollower.anchorToWord(), [textScale, wordFollower]);

  const contextValue = useMemo(() => {
    const playFromUtterance = utterance => {
      const index = script.utterances.indexOf(utterance);
      if (index !== -1 && !wordFollower.isGestureRecent()) {
        wordFollower.stopYielding();
        playback.play(script.utterances.slice(index));
      }
    };
    return { actions, playback, playFromUtterance, session, wordFollower };
  }, [actions, playback, script, session, wordFollower]);

  // Without this, Android cancels the pinch as soon as one finger starts to scroll.
  const scrollGesture = Gesture.Native();
  const pinchGesture = Gesture.Pinch()
    .simultaneousWithExternalGesture(scrollGesture)
    .withTestId('text-pinch')
    .runOnJS(true)
    .onStart(() => {
      pinchStartScaleRef.current = textScale;
    })
    .onUpdate(({ scale }) => {
      wordFollower.recordGesture();
      const newTextScale = snapToRange(
        pinchStartScaleRef.current * scale,
        TEXT_SCALE_RANGE,
      );
      if (newTextScale !== textScale) {
        updateSettings({ textScale: newTextScale });
      }
    });

  return (
    <ReadingContext.Provider value={contextValue}>
      <GestureDetector gesture={pinchGesture} touchAction="pan-y">
        <View style={styles.fill}>
          <GestureDetector gesture={scrollGesture} touchAction="pan-y">
            <FlatList
              ref={wordFollower.listRef}
              testID="reading-list"
              data={script.rows}
              renderItem={renderRow}
              initialNumToRender={pinnedRowCount}
              windowSize={5}
              removeClippedSubviews={false}
              contentContainerStyle={styles.content}
              {...wordFollower.listHandlers}
            />
          </GestureDetector>
        </View>
      </GestureDetector>
    </ReadingContext.Provider>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: SPACING.lg },
  insetRow: { paddingHorizontal: SPACING.lg },
  edgeToEdgeSurface: {
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
