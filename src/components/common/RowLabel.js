import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACING } from '../../theme/metrics';
import { IconBadge } from './IconBadge';
import { ThemedText } from './ThemedText';

export const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.sm,
  minHeight: 76,
  paddingVertical: SPACING.sm,
};

const MIN_KEPT_ICON_WIDTH = 260;

/**
 * The icon, title and description of a row. A compact screen gives the icon's width to the text;
 * with `keepsIcon`, only a large system font does.
 */
export const RowLabel = ({
  icon,
  keepsIcon = false,
  tone,
  title,
  titleLang,
  description,
  descriptionColor,
}) => {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact(keepsIcon ? MIN_KEPT_ICON_WIDTH : undefined);

  return (
    <View style={styles.label}>
      {icon && !isCompact && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.textColumn}>
        <ThemedText
          variant="button"
          lang={titleLang}
          color={tone === 'error' ? colors.errorForeground : undefined}
        >
          {title}
        </ThemedText>
        {description && (
          <ThemedText
            variant="secondary"
            color={descriptionColor ?? colors.foregroundMuted}
          >
            {description}
          </ThemedText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.md,
  },
  textColumn: { flexShrink: 1, alignItems: 'flex-start' },
});
