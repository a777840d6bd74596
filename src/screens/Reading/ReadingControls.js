import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { CaptionedValue } from '../../components/common/CaptionedValue';
import { IconButton } from '../../components/common/IconButton';
import { Slider } from '../../components/common/Slider';
import { SpeedStepper } from '../../components/settings/SpeedStepper';
import { TEXT_SCALE_RANGE } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useObservable } from '../../hooks/useObservable';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { Languages, Pause, Play, RotateCcw } from '../../theme/icons';
import {
  CONTENT_COLUMN,
  RADIUS,
  SPACING,
  TARGET_SIZE,
} from '../../theme/metrics';

const SIDE_PANEL_WIDTH = 312;
const MIN_SLIDER_WIDTH = 110;
// From this system font scale the controls may need to scroll, so Play and Pause move to the top.
const LARGE_FONT_SCALE = 1.3;

export const ReadingControls = ({
  playback,
  isTranslated,
  onReplay,
  onTogglePlayback,
  onTranslate,
}) => {
  const { t, formatPercent, formatRate } = useLocale();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const isNarrow = useIsCompact() || isLandscape;
  const playButtonRef = useScreenReaderFocus();
  const isPlaying = useObservable(
    playback,
    state => state.status === 'playing',
  );
  const rate = useSetting('rate');
  const textScale = useSetting('textScale');
  const updateSettings = useUpdateSettings();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[
        styles.panel,
        isLandscape ? styles.sidePanel : styles.bottomPanel,
      ]}
      contentContainerStyle={[
        styles.content,
        isNarrow && styles.narrowContent,
        fontScale >= LARGE_FONT_SCALE && styles.reversedContent,
        { paddingBottom: (isLandscape ? 0 : insets.bottom) + SPACING.sm },
      ]}
    >
      <View style={styles.adjustmentRow}>
        <SpeedStepper onChange={newRate => updateSettings({ rate: newRate })}>
          <CaptionedValue
            caption={t('settings.speed')}
            text={formatRate(rate)}
          />
        </SpeedStepper>
        <Slider
          label={t('settings.textSize')}
          value={textScale}
          valueText={formatPercent(textScale)}
          range={TEXT_SCALE_RANGE}
          onChange={newTextScale => updateSettings({ textScale: newTextScale })}
          style={[styles.slider, isLandscape && styles.fullWidthSlider]}
        >
          <CaptionedValue
            caption={t('settings.textSize')}
            text={formatPercent(textScale)}
            variant="captionStrong"
            style={styles.sliderCaption}
          />
        </Slider>
      </View>
      <View style={styles.playbackRow}>
        <IconButton
          variant="tinted"
          icon={RotateCcw}
          caption={t('reading.replay')}
          onPress={onReplay}
          style={styles.sideButton}
        />
        <Button
          ref={playButtonRef}
          size="large"
          icon={isPlaying ? Pause : Play}
          isIconFilled
          title={t(isPlaying ? 'reading.pause' : 'reading.play')}
          onPress={onTogglePlayback}
          style={[styles.playButton, isNarrow && styles.narrowPlayButton]}
        />
        <IconButton
          variant="tinted"
          icon={Languages}
          caption={t(isTranslated ? 'translate.original' : 'translate.action')}
          onPress={onTranslate}
          style={styles.sideButton}
        />
      </View>
    </ScrollView>
  );
};

const buildStyles = ({ colors, borderWidth }) =>
  StyleSheet.create({
    panel: {
      flexGrow: 0,
      backgroundColor: colors.cardBackground,
      borderColor: colors.divider,
    },
    bottomPanel: { borderTopWidth: borderWidth },
    sidePanel: {
      width: SIDE_PANEL_WIDTH,
      maxWidth: '45%',
      margin: SPACING.sm,
      marginVertical: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth,
    },
    content: {
      ...CONTENT_COLUMN,
      flexGrow: 1,
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
    },
    narrowContent: { paddingHorizontal: SPACING.sm },
    reversedContent: { flexDirection: 'column-reverse' },
    adjustmentRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: SPACING.sm,
      rowGap: SPACING.sm,
    },
    slider: { flexBasis: MIN_SLIDER_WIDTH, flexGrow: 1 },
    fullWidthSlider: { flexBasis: '100%' },
    sliderCaption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
    },
    playbackRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    sideButton: {
      flexGrow: 1,
      minWidth: TARGET_SIZE.playback,
      minHeight: TARGET_SIZE.playback,
    },
    playButton: {
      flexGrow: 1.5,
      minWidth: TARGET_SIZE.home,
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
    },
    narrowPlayButton: {
      flexDirection: 'column',
      minWidth: TARGET_SIZE.shutter,
      gap: 0,
    },
  });
