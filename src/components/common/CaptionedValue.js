import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { ThemedText } from './ThemedText';

export const CaptionedValue = ({
  caption,
  text,
  variant = 'bodyStrong',
  style,
}) => {
  const { colors } = useAppTheme();

  return (
    <View accessible style={[styles.container, style]}>
      <ThemedText variant="caption" color={colors.foregroundMuted}>
        {caption}
      </ThemedText>
      <ThemedText variant={variant}>{text}</ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignItems: 'center' },
});
