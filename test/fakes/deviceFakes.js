import { createObservableValue } from './createEmitter';

export function createFakeAppLifecycle() {
  const foreground = createObservableValue(true);
  return {
    adapter: {
      isInForeground: foreground.getValue,
      subscribe: foreground.subscribe,
    },
    setInForeground: foreground.setValue,
    getListenerCount: foreground.getListenerCount,
  };
}

export function createFakeDeviceLocale({
  langs = ['en'],
  region = 'US',
  uses24HourClock = false,
} = {}) {
  let locale = { langs, region, uses24HourClock };
  return {
    adapter: { getLocale: () => locale },
    setLocale(changes) {
      locale = { ...locale, ...changes };
    },
  };
}

export function createFakeHaptics() {
  let vibrationCount = 0;
  return {
    adapter: {
      vibrate() {
        vibrationCount += 1;
      },
    },
    getVibrationCount: () => vibrationCount,
  };
}

export function createFakeKeepAwake() {
  const enabled = createObservableValue(false);
  return {
    adapter: { setEnabled: enabled.setValue },
    isEnabled: enabled.getValue,
  };
}

export function createFakeNetworkMonitor({ connection = 'wifi' } = {}) {
  const network = createObservableValue(connection);
  return {
    adapter: {
      getConnection: async () => network.getValue(),
      subscribe: network.subscribe,
    },
    setConnection: network.setValue,
    getListenerCount: network.getListenerCount,
  };
}

export function createFakeScreenReader({ isEnabled = false } = {}) {
  const enabled = createObservableValue(isEnabled);
  const announcements = [];
  const focusedElements = [];
  return {
    adapter: {
      isEnabled: async () => enabled.getValue(),
      subscribe: enabled.subscribe,
      announce(text) {
        announcements.push(text);
      },
      focusElement(element) {
        focusedElements.push(element);
      },
    },
    announcements,
    focusedElements,
    setEnabled: enabled.setValue,
    getListenerCount: enabled.getListenerCount,
  };
}
