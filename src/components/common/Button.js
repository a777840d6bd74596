import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { getButtonColors } from '../../theme/buttonColors';
import { ICON_SIZE, RADIUS, SPACING, TARGET_SIZE } from '../../theme/metrics';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const SIZES = {
  small: {
    minHeight: TARGET_SIZE.minimum,
    textVariant: 'secondaryStrong',
    iconSize: ICON_SIZE.medium,
  },
  regular: {
    minHeight: TARGET_SIZE.button,
    textVariant: 'button',
    iconSize: ICON_SIZE.medium,
  },
  large: {
    minHeight: TARGET_SIZE.playback,
    textVariant: 'button',
    iconSize: ICON_SIZE.medium,
  },
  shutter: {
    minHeight: TARGET_SIZE.shutter,
    textVariant: 'headline',
    iconSize: ICON_SIZE.large,
  },
};

/** `label` replaces `title` for screen readers. A loading button shows a spinner and ignores presses. */
export const Button = ({
  title,
  label = title,
  icon,
  isIconFilled,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const theme = useAppTheme();
  const { foreground, surfaceStyle } = getButtonColors(theme, variant);
  const { minHeight, textVariant, iconSize } = SIZES[size];

  const handlePress = () => {
    if (!isLoading) {
      onPress();
    }
  };

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        surfaceStyle,
        { minHeight },
        variant === 'primary' && { boxShadow: theme.accentShadow },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={foreground} size="large" />
      )}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          color={foreground}
          size={iconSize}
          isFilled={isIconFilled}
        />
      )}
      <ThemedText variant={textVariant} color={foreground} style={styles.title}>
        {title}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  title: { flexShrink: 1, textAlign: 'center' },
});
