import { StyleSheet, View } from 'react-native';
import { getCardStyle } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ChevronRight } from '../../theme/icons';
import { SPACING, TARGET_SIZE } from '../../theme/metrics';

export const DestinationButton = ({
  icon,
  title,
  hint,
  showsHint,
  onPress,
}) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isCompact = useIsCompact();

  return (
    <Touchable
      label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.button}
    >
      <IconBadge icon={icon} size={isCompact ? 52 : 72} />
      <View style={styles.textColumn}>
        <ThemedText variant="title">{title}</ThemedText>
        {showsHint && (
          <ThemedText variant="secondary" color={colors.foregroundMuted}>
            {hint}
          </ThemedText>
        )}
      </View>
      {!isCompact && <Icon icon={ChevronRight} />}
    </Touchable>
  );
};

const buildStyles = theme =>
  StyleSheet.create({
    button: {
      ...getCardStyle(theme),
      flexDirection: 'row',
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: TARGET_SIZE.home,
      padding: SPACING.lg,
    },
    textColumn: { flex: 1 },
  });
