import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { getToneColors } from '../../theme/palettes';
import { Icon } from './Icon';

export const IconBadge = ({ icon, tone = 'accent', size = 48 }) => {
  const { foreground, surfaceStyle } = getToneColors(useAppTheme(), tone);

  return (
    <View
      style={[
        styles.badge,
        surfaceStyle,
        { width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Icon icon={icon} color={foreground} size={size * 0.55} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
