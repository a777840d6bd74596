import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { ChevronLeft, ChevronRight } from '../../theme/icons';
import { ICON_SIZE } from '../../theme/metrics';

const DIRECTIONAL_ICONS = [ChevronLeft, ChevronRight];

/** A decorative icon from `theme/icons`. Chevrons are mirrored in a right-to-left interface. */
export const Icon = ({
  icon: Glyph,
  color,
  size = ICON_SIZE.medium,
  isFilled = false,
  strokeWidth = 2.25,
}) => {
  const { colors } = useAppTheme();
  const isMirrored =
    useLocale().direction === 'rtl' && DIRECTIONAL_ICONS.includes(Glyph);
  const strokeColor = color ?? colors.foreground;

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
