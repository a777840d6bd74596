import { StyleSheet, Text } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { getTextStyle } from '../../theme/typography';

// Large headings grow less than body text, as the phone's own do, so that their words still fit.
const MAX_SCALED_FONT_SIZE = 48;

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
      maxFontSizeMultiplier={Math.max(
        1,
        MAX_SCALED_FONT_SIZE / textStyle.fontSize,
      )}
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
  text: { maxWidth: '100%' },
});
