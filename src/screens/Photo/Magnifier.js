import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocale } from '../../context/LocaleContext';
import { MEDIA_COLORS } from '../../theme/palettes';
import { clampNumber } from '../../utils/numbers';

export const ZOOM_RANGE = { min: 1, max: 8, step: 1 };

/** Limits an offset, in unzoomed points, so that the zoomed photo never leaves the frame. */
function clampOffset({ x, y }, frame, scale) {
  'worklet';
  const hiddenShare = (1 - 1 / scale) / 2;
  return {
    x: clampNumber(x, -frame.width * hiddenShare, frame.width * hiddenShare),
    y: clampNumber(y, -frame.height * hiddenShare, frame.height * hiddenShare),
  };
}

/** A photo that zooms by pinch or by `zoom`, and moves by drag or by a press on the point to centre. */
export const Magnifier = ({ uri, zoom, onZoomChange, onError }) => {
  const { t } = useLocale();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    scale.value = withTiming(zoom);
  }, [scale, zoom]);

  const getShiftedOffset = (screenX, screenY) => {
    'worklet';
    const { x, y } = clampOffset(offset.value, frame, scale.value);
    return { x: x + screenX / scale.value, y: y + screenY / scale.value };
  };

  const pinchGesture = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange }) => {
      scale.value = clampNumber(
        scale.value * scaleChange,
        ZOOM_RANGE.min,
        ZOOM_RANGE.max,
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.value));

  const dragGesture = Gesture.Pan()
    .withTestId('photo-drag')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offset.value = getShiftedOffset(changeX, changeY);
    });

  const pressGesture = Gesture.Tap()
    .withTestId('photo-press')
    .onStart(({ x, y }) => {
      offset.value = withTiming(
        getShiftedOffset(frame.width / 2 - x, frame.height / 2 - y),
      );
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.value, frame, scale.value);
    return {
      transform: [{ scale: scale.value }, { translateX: x }, { translateY: y }],
    };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(
        Gesture.Simultaneous(pinchGesture, dragGesture),
        pressGesture,
      )}
    >
      <View
        accessible
        role="img"
        aria-label={t('photo.description')}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View
          testID="magnified-photo"
          style={[styles.fill, transformStyle]}
        >
          <Image
            resizeMethod="none"
            resizeMode="contain"
            source={{ uri }}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: MEDIA_COLORS.background,
  },
  fill: { flex: 1 },
});
