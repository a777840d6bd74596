import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/metrics';

const SWEEP_DURATION_MS = 1200;

const IndeterminateFill = ({ style }) => {
  const position = useSharedValue(0);
  // The fill is a third of the track wide, so it travels twice its own width.
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(position.value - 0.5) * 200}%` }],
  }));

  useEffect(() => {
    position.value = withRepeat(
      withTiming(1, { duration: SWEEP_DURATION_MS }),
      -1,
      true,
    );
  }, [position]);

  return <Animated.View style={[style, sweepStyle]} />;
};

/** Without `fraction`, the bar is indeterminate. */
export const ProgressBar = ({ label, fraction, style }) => {
  const styles = useStyles(buildStyles);
  const percent =
    fraction === undefined ? undefined : Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      {percent === undefined ? (
        <IndeterminateFill style={[styles.fill, styles.indeterminateFill]} />
      ) : (
        <View style={[styles.fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
};

const buildStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      overflow: 'hidden',
      backgroundColor: colors.progressTrack,
      borderRadius: RADIUS.round,
    },
    fill: {
      height: 10,
      backgroundColor: colors.accent,
      borderRadius: RADIUS.round,
    },
    indeterminateFill: { alignSelf: 'center', width: '33%' },
  });
