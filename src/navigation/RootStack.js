import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLocale } from '../context/LocaleContext';
import { useStyles } from '../context/ThemeContext';
import { useSetting } from '../hooks/useSetting';
import CameraScreen from '../screens/Camera/CameraScreen';
import ContactFormScreen from '../screens/Family/ContactFormScreen';
import ContactsScreen from '../screens/Family/ContactsScreen';
import FamilyHelpScreen from '../screens/Family/FamilyHelpScreen';
import HistoryScreen from '../screens/History/HistoryScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import IncomingShareScreen from '../screens/IncomingShare/IncomingShareScreen';
import PhotoScreen from '../screens/Photo/PhotoScreen';
import ReadingScreen from '../screens/Reading/ReadingScreen';
import AboutScreen from '../screens/Settings/AboutScreen';
import LanguagePacksScreen from '../screens/Settings/LanguagePacksScreen';
import LanguageScreen from '../screens/Settings/LanguageScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import VoiceScreen from '../screens/Settings/VoiceScreen';
import SetupScreen from '../screens/Setup/SetupScreen';
import { useLaunchRouting } from './useLaunchRouting';

const Stack = createNativeStackNavigator();

function buildNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
}

export const RootStack = () => {
  const { direction } = useLocale();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useStyles(buildNavigationTheme);
  const isMotionReduced = useReducedMotion();
  const isSetupDone = useSetting('setupDone');
  const [isHomeAvailable, setIsHomeAvailable] = useState(false);

  useLaunchRouting(navigationRef, isHomeAvailable);

  const handleStateChange = () =>
    setIsHomeAvailable(
      navigationRef.getRootState().routeNames.includes('Home'),
    );

  // With `getComponent`, Metro's inline requires evaluate a screen when it first opens.
  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={navigationTheme}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {isSetupDone ? (
          <>
            <Stack.Screen name="Home" getComponent={() => HomeScreen} />
            <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
            <Stack.Screen
              name="IncomingShare"
              getComponent={() => IncomingShareScreen}
            />
            <Stack.Screen name="Reading" getComponent={() => ReadingScreen} />
            <Stack.Screen name="Photo" getComponent={() => PhotoScreen} />
            <Stack.Screen name="History" getComponent={() => HistoryScreen} />
            <Stack.Screen
              name="FamilyHelp"
              getComponent={() => FamilyHelpScreen}
            />
            <Stack.Screen name="Contacts" getComponent={() => ContactsScreen} />
            <Stack.Screen
              name="ContactForm"
              getComponent={() => ContactFormScreen}
            />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
            <Stack.Screen name="Voice" getComponent={() => VoiceScreen} />
            <Stack.Screen
              name="LanguagePacks"
              getComponent={() => LanguagePacksScreen}
            />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
