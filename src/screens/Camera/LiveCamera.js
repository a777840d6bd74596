import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { Camera, CircleAlert } from '../../theme/icons';
import { getSideInset, RADIUS, SPACING } from '../../theme/metrics';
import { MEDIA_COLORS } from '../../theme/palettes';
import { CameraHint } from './CameraHint';
import { CameraMessage } from './CameraMessage';
import { CameraToolbar } from './CameraToolbar';
import { FrameGuide } from './FrameGuide';
import { useLiveCamera } from './useLiveCamera';

const LANDSCAPE_SHUTTER_WIDTH = 140;

export const LiveCamera = ({ errorMessage, onBack, ...cameraOptions }) => {
  const { Preview } = useServices().adapters.camera;
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const shutterRef = useScreenReaderFocus();
  const camera = useLiveCamera(cameraOptions);
  const { isReading } = cameraOptions.photoReader;
  // "Ready" would contradict an error.
  const isHintVisible =
    camera.hint && !(errorMessage && camera.hint === 'sharp');

  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: getSideInset(insets),
  };

  return (
    <View role="main" style={[styles.screen, insetStyle]}>
      <StatusBar barStyle="light-content" />
      <View
        accessible
        role="heading"
        aria-label={t('home.read')}
        style={StyleSheet.absoluteFill}
      >
        {cameraOptions.access.status === 'granted' && (
          <Preview {...camera.previewProps} />
        )}
      </View>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={[styles.overlay, isLandscape && styles.landscapeOverlay]}>
        <View style={styles.viewfinder}>
          <CameraToolbar camera={camera} onBack={onBack} />
          <FrameGuide>
            {errorMessage && (
              <CameraMessage
                icon={CircleAlert}
                text={errorMessage}
                color={colors.errorForeground}
                backgroundColor={colors.errorTint}
              />
            )}
            {isHintVisible && (
              <CameraHint
                key={camera.hint}
                hint={camera.hint}
                canSuggestTorch={camera.hasTorch && !camera.isTorchOn}
              />
            )}
          </FrameGuide>
        </View>
        <Button
          ref={shutterRef}
          size={isLandscape ? 'large' : 'shutter'}
          icon={Camera}
          title={t(isReading ? 'camera.reading' : 'camera.shutter')}
          isLoading={isReading}
          disabled={!camera.isStarted}
          onPress={camera.capturePhoto}
          style={[styles.shutter, isLandscape && styles.landscapeShutter]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MEDIA_COLORS.background },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: MEDIA_COLORS.controlBackground,
  },
  overlay: {
    flex: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  landscapeOverlay: { flexDirection: 'row' },
  viewfinder: { flex: 1, gap: SPACING.md, pointerEvents: 'box-none' },
  shutter: {
    borderColor: MEDIA_COLORS.foreground,
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
  },
  landscapeShutter: {
    flexDirection: 'column',
    minWidth: LANDSCAPE_SHUTTER_WIDTH,
  },
});
