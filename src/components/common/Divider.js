import { View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';

export const Divider = () => {
  const { colors, borderWidth } = useAppTheme();
  return (
    <View style={{ height: borderWidth, backgroundColor: colors.divider }} />
  );
};
