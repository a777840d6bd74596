import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../hooks/useSetting';
import { THEMES } from '../theme/palettes';

const ThemeContext = createContext(THEMES.light);

export const AppThemeProvider = ({ children }) => {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = useSetting('highContrast') ? THEMES.highContrast : systemTheme;

  return (
    <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider>
  );
};

export function useAppTheme() {
  return useContext(ThemeContext);
}

export function useStyles(buildStyles) {
  const theme = useAppTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
