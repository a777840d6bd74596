import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { getButtonColors } from '../../theme/buttonColors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** An icon with an optional `caption` under it. Without a caption, `label` is required. */
export const IconButton = ({
  icon,
  caption,
  label = caption,
  variant = 'plain',
  color,
  isIconFilled,
  style,
  ...touchableProps
}) => {
  const { foreground, surfaceStyle } = getButtonColors(useAppTheme(), variant);

  return (
    <Touchable
      label={label}
      style={[styles.button, surfaceStyle, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color ?? foreground} isFilled={isIconFilled} />
      {caption && (
        <ThemedText
          variant="captionStrong"
          color={color ?? foreground}
          style={styles.caption}
        >
          {caption}
        </ThemedText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  caption: { textAlign: 'center' },
});
