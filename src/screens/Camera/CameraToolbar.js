import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { useLocale } from '../../context/LocaleContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ChevronLeft, Flashlight, ImageIcon } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';

const MIN_INLINE_TITLE_WIDTH = 384;

/** The title is beside the icon or, on a compact screen, under it. */
const ToolButton = ({ title, ...buttonProps }) =>
  useIsCompact(MIN_INLINE_TITLE_WIDTH) ? (
    <IconButton caption={title} style={styles.compactButton} {...buttonProps} />
  ) : (
    <Button size="small" title={title} {...buttonProps} />
  );

export const CameraToolbar = ({ camera, onBack }) => {
  const { t } = useLocale();

  return (
    <View style={styles.toolbar}>
      <IconButton
        variant="media"
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack}
      />
      <View style={styles.tools}>
        {camera.hasTorch && (
          <ToolButton
            role="switch"
            aria-checked={camera.isTorchOn}
            variant={camera.isTorchOn ? 'highlight' : 'media'}
            icon={Flashlight}
            isIconFilled={camera.isTorchOn}
            title={t('camera.light')}
            onPress={camera.toggleTorch}
          />
        )}
        <ToolButton
          variant="media"
          icon={ImageIcon}
          title={t('camera.pickPhoto')}
          onPress={camera.pickPhoto}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  tools: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  compactButton: { paddingHorizontal: SPACING.sm },
});
