import { StyleSheet, View } from 'react-native';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Check } from '../../theme/icons';
import { ICON_SIZE, RADIUS, SPACING, TARGET_SIZE } from '../../theme/metrics';
import { getCardStyle } from './Card';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const SELECTED_BORDER_WIDTH = 3;

export const RadioCard = ({
  title,
  titleLang,
  description,
  descriptionLang,
  isSelected,
  onPress,
  style,
}) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isCompact = useIsCompact();

  return (
    <Touchable
      role="radio"
      label={[title, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <View style={styles.textGroup}>
        <ThemedText
          variant={isCompact ? 'bodyStrong' : 'button'}
          lang={titleLang}
          style={styles.text}
        >
          {title}
        </ThemedText>
        {description && (
          <ThemedText
            variant="secondary"
            lang={descriptionLang}
            color={colors.foregroundMuted}
            style={styles.text}
          >
            {description}
          </ThemedText>
        )}
      </View>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && (
          <Icon
            icon={Check}
            color={colors.onAccent}
            size={ICON_SIZE.small}
            strokeWidth={3}
          />
        )}
      </View>
    </Touchable>
  );
};

const buildStyles = theme =>
  StyleSheet.create({
    card: {
      ...getCardStyle(theme),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      minHeight: TARGET_SIZE.button + SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
    },
    selectedCard: {
      paddingHorizontal: SPACING.lg + theme.borderWidth - SELECTED_BORDER_WIDTH,
      backgroundColor: theme.colors.accentTint,
      borderColor: theme.colors.accent,
      borderWidth: SELECTED_BORDER_WIDTH,
    },
    textGroup: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.md,
    },
    text: { flexShrink: 1 },
    indicator: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderColor: theme.colors.outline,
      borderRadius: RADIUS.round,
      borderWidth: 2,
    },
    selectedIndicator: {
      backgroundColor: theme.colors.accent,
      borderColor: theme.colors.accent,
    },
  });
