import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { TARGET_SIZE } from '../../theme/metrics';
import { acceptPress } from './pressGuard';

/** The base of every control: a role, a label, a minimum size, press feedback and a repeat guard. */
export const Touchable = ({
  label,
  role = 'button',
  onPress,
  allowsRepeat = false,
  disabled = false,
  style,
  ...pressableProps
}) => {
  const { lang } = useLocale();
  const controlId = useId();

  const handlePress = event => {
    if (acceptPress(controlId, event, { allowsRepeat })) {
      onPress();
    }
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={lang}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  base: { minWidth: TARGET_SIZE.minimum, minHeight: TARGET_SIZE.minimum },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
