import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/LocaleContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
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
  const isLandscape = useIsLandscape();
  const titleRef = useScreenReaderFocus();

  const closeButton = (
    <Button
      variant="secondary"
      size={isLandscape ? 'small' : 'regular'}
      title={closeLabel ?? t('common.close')}
      onPress={onClose}
    />
  );

  return (
    <ModalPanel
      label={title}
      onClose={onClose}
      frameStyle={styles.frame}
      panelStyle={[
        styles.panel,
        isFullHeight && styles.fill,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View style={[styles.header, isLandscape && styles.landscapeHeader]}>
        <ThemedText
          ref={titleRef}
          role="heading"
          variant="title"
          style={styles.fill}
        >
          {title}
        </ThemedText>
        {isLandscape && closeButton}
      </View>
      {isFullHeight ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {!isLandscape && <View style={styles.footer}>{closeButton}</View>}
    </ModalPanel>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  panel: {
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
  },
  landscapeHeader: { paddingTop: SPACING.lg },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  footer: {
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
