import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/LocaleContext';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { ModalPanel } from './ModalPanel';
import { ThemedText } from './ThemedText';

/** A bottom sheet. With `isFullHeight`, `children` fill it and bring their own list. */
export const Sheet = ({
  title,
  closeLabel,
  isFullHeight = false,
  onClose,
  children,
}) => {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus();

  return (
    <ModalPanel
      label={title}
      onClose={onClose}
      frameStyle={styles.frame}
      panelStyle={[
        styles.panel,
        isFullHeight && styles.fill,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <ThemedText
        ref={titleRef}
        role="heading"
        variant="title"
        style={styles.sideMargins}
      >
        {title}
      </ThemedText>
      {isFullHeight ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      <Button
        variant="secondary"
        title={closeLabel ?? t('common.close')}
        onPress={onClose}
        style={styles.sideMargins}
      />
    </ModalPanel>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  panel: {
    paddingTop: SPACING.xl,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: { flex: 1 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  sideMargins: { marginHorizontal: SPACING.lg },
});
