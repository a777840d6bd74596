import { StatusBar, StyleSheet, View } from 'react-native';
import { ToastHost } from '../components/common/ToastHost';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useAppTheme } from '../context/ThemeContext';
import { useObservable } from '../hooks/useObservable';
import { RenderErrorBoundary } from '../screens/Failure/RenderErrorBoundary';
import SettingsFailureScreen from '../screens/Failure/SettingsFailureScreen';
import { RootStack } from './RootStack';

export const AppRoot = () => {
  const { isDark } = useAppTheme();
  const { direction } = useLocale();
  const settingsStatus = useObservable(
    useServices().settingsRepository,
    state => state.status,
  );

  return (
    <View style={[styles.root, { direction }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RenderErrorBoundary>
        {settingsStatus === 'failed' ? (
          <SettingsFailureScreen />
        ) : (
          <RootStack />
        )}
      </RenderErrorBoundary>
      <ToastHost />
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
