import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CircleAlert, CircleCheck } from '../../theme/icons';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { Notice } from './Notice';

const VISIBLE_DURATION_MS = 6000;
// Keeps the back button free.
const TOP_BAR_CLEARANCE = 80;

const renderToast = ({ type, text1: message, isVisible }) =>
  isVisible && (
    <View role="status" style={styles.toast}>
      <Notice
        icon={type === 'error' ? CircleAlert : CircleCheck}
        tone={type}
        title={message}
        style={styles.notice}
      />
    </View>
  );

const TOAST_RENDERERS = { error: renderToast, success: renderToast };

/** Draws the messages of `useToast` in large print. */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + TOP_BAR_CLEARANCE}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
};

const styles = StyleSheet.create({
  toast: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  notice: { borderWidth: 2 },
});
