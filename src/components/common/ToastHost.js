import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAppTheme } from '../../context/ThemeContext';
import { CircleAlert, CircleCheck } from '../../theme/icons';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palettes';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const VISIBLE_DURATION_MS = 6000;
// Keeps the bottom row of buttons free.
const BOTTOM_CLEARANCE = 120;

/** Inverts its tone's colours, to stand out from the notices and cards under it. */
const ToastMessage = ({ tone, message }) => {
  const { foreground, surfaceStyle } = getToneColors(useAppTheme(), tone);
  const color = surfaceStyle.backgroundColor;

  return (
    <View role="status" style={styles.frame}>
      <View
        style={[
          styles.toast,
          { backgroundColor: foreground, borderColor: color },
        ]}
      >
        <Icon
          icon={tone === 'error' ? CircleAlert : CircleCheck}
          color={color}
        />
        <ThemedText variant="bodyStrong" color={color} style={styles.text}>
          {message}
        </ThemedText>
      </View>
    </View>
  );
};

const renderToast = ({ type, text1, isVisible }) =>
  isVisible && <ToastMessage tone={type} message={text1} />;

const TOAST_RENDERERS = { error: renderToast, success: renderToast };

/** Draws the messages of `useToast` in large print. */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
};

const styles = StyleSheet.create({
  frame: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  text: { flex: 1 },
});
