import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { RADIUS, SPACING, TARGET_SIZE } from '../../theme/metrics';
import { getTextStyle } from '../../theme/typography';
import { StatusMessage } from './StatusMessage';
import { ThemedText } from './ThemedText';

export function getFieldStyle({ colors }) {
  return {
    minHeight: TARGET_SIZE.button,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.cardBackground,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  };
}

/** `inputLang` sets the input's font and direction if they differ from the interface's. */
export const TextField = ({ label, error, inputLang, ...inputProps }) => {
  const { lang } = useLocale();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, writingDirection } = getTextStyle(
    'reading',
    inputLang ?? lang,
  );

  return (
    <View style={styles.field}>
      <ThemedText variant="bodyStrong">{label}</ThemedText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        onBlur={() => setIsFocused(false)}
        onFocus={() => setIsFocused(true)}
        style={[
          styles.input,
          { fontFamily, fontSize, writingDirection },
          isFocused && styles.focusedInput,
          error && styles.invalidInput,
        ]}
        {...inputProps}
      />
      {error && <StatusMessage title={error} />}
    </View>
  );
};

const buildStyles = theme =>
  StyleSheet.create({
    field: { gap: SPACING.sm },
    input: { ...getFieldStyle(theme), color: theme.colors.foreground },
    focusedInput: {
      borderColor: theme.colors.accent,
      outlineColor: theme.colors.accent,
      outlineStyle: 'solid',
      outlineWidth: 2,
    },
    invalidInput: { borderColor: theme.colors.errorForeground },
  });
