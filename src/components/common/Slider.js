import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { RADIUS, TARGET_SIZE } from '../../theme/metrics';
import { snapToRange } from '../../utils/numbers';

const THUMB_SIZE = 34;
const TRACK_HEIGHT = 8;
// A drag must be this far sideways before it counts, so that a page can scroll from the slider.
const DRAG_THRESHOLD = 6;
const MAX_PRESS_DURATION_MS = 5000;

/**
 * Dragging, or a press anywhere in its area, sets the value; `children` show above the track.
 * The phones' own sliders have a thin track and a touch area below 56 dp, so this one is drawn.
 */
export const Slider = ({
  label,
  value,
  valueText,
  range,
  onChange,
  style,
  children,
}) => {
  const { direction } = useLocale();
  const styles = useStyles(buildStyles);
  const [width, setWidth] = useState(0);
  const fraction = (value - range.min) / (range.max - range.min);

  const changeValue = rawValue => {
    const newValue = snapToRange(rawValue, range);
    if (newValue !== value) {
      onChange(newValue);
    }
  };

  const handleTouch = ({ x }) => {
    const offset = direction === 'rtl' ? width - x : x;
    const touchFraction = (offset - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    changeValue(range.min + touchFraction * (range.max - range.min));
  };

  const handleAccessibilityAction = ({ nativeEvent }) =>
    changeValue(
      nativeEvent.actionName === 'increment'
        ? value + range.step
        : value - range.step,
    );

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('slider-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap()
      .withTestId('slider-press')
      .runOnJS(true)
      .maxDuration(MAX_PRESS_DURATION_MS)
      .onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` would not make it adjustable on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        // The native accessibility value takes integers only.
        aria-valuemin={Math.round(range.min * 100)}
        aria-valuemax={Math.round(range.max * 100)}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, style]}
      >
        {children}
        <View style={styles.trackRow}>
          <View
            style={[styles.track, styles.filledTrack, { flexGrow: fraction }]}
          />
          <View style={styles.thumb} />
          <View style={[styles.track, { flexGrow: 1 - fraction }]} />
        </View>
      </View>
    </GestureDetector>
  );
};

const buildStyles = ({ colors }) =>
  StyleSheet.create({
    slider: { justifyContent: 'center', minHeight: TARGET_SIZE.minimum },
    trackRow: { flexDirection: 'row', alignItems: 'center' },
    track: {
      height: TRACK_HEIGHT,
      backgroundColor: colors.outline,
      borderRadius: RADIUS.round,
    },
    filledTrack: { backgroundColor: colors.accent },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      backgroundColor: colors.accent,
      borderColor: colors.cardBackground,
      borderRadius: RADIUS.round,
      borderWidth: 2,
    },
  });
