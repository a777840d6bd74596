import { EventEmitter } from 'events';
import { AccessibilityInfo, AppState, Linking, Vibration } from 'react-native';

// React Native's Jest preset replaces these four modules with mocks that do nothing.

function connectEmitter(mockedModule) {
  const emitter = new EventEmitter().setMaxListeners(Infinity);
  mockedModule.addEventListener.mockImplementation((eventName, listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  });
  return emitter;
}

export function installAppState() {
  const emitter = connectEmitter(AppState);
  AppState.currentState = 'active';
  return {
    setAppState(appState) {
      AppState.currentState = appState;
      emitter.emit('change', appState);
    },
  };
}

export function installAccessibilityInfo() {
  const emitter = connectEmitter(AccessibilityInfo);

  function setEnabled(isEnabled) {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
    emitter.emit('screenReaderChanged', isEnabled);
  }

  setEnabled(false);
  return {
    setEnabled,
    announce: AccessibilityInfo.announceForAccessibilityWithOptions.mockReset(),
    sendEvent: AccessibilityInfo.sendAccessibilityEvent.mockReset(),
  };
}

export function installLinking() {
  return {
    canOpenURL: Linking.canOpenURL.mockReset().mockResolvedValue(true),
    openURL: Linking.openURL.mockReset().mockResolvedValue(true),
    openSettings: Linking.openSettings.mockReset().mockResolvedValue(true),
  };
}

export function installVibration() {
  return { vibrate: Vibration.vibrate.mockReset() };
}
