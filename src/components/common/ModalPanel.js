import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';
import { KeyboardSafeView } from './KeyboardSafeView';
import { acceptPress } from './pressGuard';

const SUPPORTED_ORIENTATIONS = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];
const MAX_PANEL_WIDTH = 560;

/** The scrim and panel under `Dialog` and `Sheet`. It shows for as long as it is mounted. */
export const ModalPanel = ({
  label,
  onClose,
  frameStyle,
  panelStyle,
  children,
}) => {
  const { direction } = useLocale();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const handleScrimPress = event => {
    if (acceptPress('scrim', event)) {
      onClose();
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardSafeView style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.frame,
            { direction, paddingTop: insets.top + SPACING.lg },
            frameStyle,
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, panelStyle]}
          >
            {children}
          </View>
        </View>
      </KeyboardSafeView>
    </Modal>
  );
};

const buildStyles = ({ colors, borderWidth }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_PANEL_WIDTH,
      overflow: 'hidden',
      backgroundColor: colors.cardBackground,
      borderColor: colors.divider,
      borderWidth,
    },
  });
