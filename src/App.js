import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { LocaleProvider } from './context/LocaleContext';
import { ServicesProvider } from './context/ServicesContext';
import { AppThemeProvider } from './context/ThemeContext';
import { AppRoot } from './navigation/AppRoot';

/** @param {{adapters: Adapters}} props */
const App = ({ adapters }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider adapters={adapters}>
        <AppThemeProvider>
          <LocaleProvider>
            <AppRoot />
          </LocaleProvider>
        </AppThemeProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
