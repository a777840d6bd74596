import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/LocaleContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { ButtonGroup } from './ButtonGroup';
import { IconBadge } from './IconBadge';
import { ModalPanel } from './ModalPanel';
import { ThemedText } from './ThemedText';

/** A question with two answers or, without `onConfirm`, a message. Both answers call `onClose`. */
export const Dialog = ({
  icon,
  title,
  message,
  confirmLabel,
  closeLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}) => {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const titleRef = useScreenReaderFocus();

  const handleConfirm = () => {
    onClose();
    onConfirm();
  };

  return (
    <ModalPanel
      label={title}
      onClose={onClose}
      frameStyle={[styles.frame, { paddingBottom: insets.bottom + SPACING.lg }]}
      panelStyle={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {!isLandscape && (
          <IconBadge
            icon={icon}
            tone={isDestructive ? 'error' : 'accent'}
            size={56}
          />
        )}
        <ThemedText ref={titleRef} role="heading" variant="title">
          {title}
        </ThemedText>
        {message && <ThemedText>{message}</ThemedText>}
        <ButtonGroup>
          <Button
            variant="secondary"
            title={closeLabel ?? t('common.close')}
            onPress={onClose}
          />
          {onConfirm && (
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              title={confirmLabel}
              onPress={handleConfirm}
            />
          )}
        </ButtonGroup>
      </ScrollView>
    </ModalPanel>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  panel: { borderRadius: RADIUS.sheet },
  content: { gap: SPACING.lg, padding: SPACING.xl },
});
