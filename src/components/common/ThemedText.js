import { StyleSheet, Text } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { getMaxFontScale, getTextStyle } from '../../theme/typography';

/**
 * `lang` is the text's language if it is not the interface's. `scale` is the reading zoom, which
 * replaces the system font scale.
 */
export const ThemedText = ({
  variant = 'body',
  color,
  lang,
  scale,
  style,
  ...textProps
}) => {
  const { colors } = useAppTheme();
  const locale = useLocale();
  const textStyle = getTextStyle(variant, lang ?? locale.lang, scale);

  return (
    <Text
      accessibilityLanguage={lang ?? locale.lang}
      allowFontScaling={scale === undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        textStyle,
        { color: color ?? colors.foreground },
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  // A word wider than its container breaks instead of overflowing.
  text: { minWidth: 0, maxWidth: '100%' },
});
