import { AppState } from 'react-native';
import { skipRepeatedValues } from './skipRepeatedValues';

// iOS is `inactive` behind a permission prompt or a system sheet, while the app is still on screen.
function isForegroundState(appState) {
  return appState !== 'background';
}

/** @returns {AppLifecycle} */
export function createAppLifecycle() {
  const isInForeground = () => isForegroundState(AppState.currentState);

  return {
    isInForeground,

    subscribe(listener) {
      const reportChange = skipRepeatedValues(listener, isInForeground());
      const subscription = AppState.addEventListener('change', appState =>
        reportChange(isForegroundState(appState)),
      );
      return () => subscription.remove();
    },
  };
}
