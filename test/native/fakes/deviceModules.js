import { DeviceEventEmitter } from 'react-native';
import {
  EVENT_EMITTER_METHODS,
  registerNativeModule,
} from './registerNativeModule';

/** `items` maps each stored key to its value. */
export function installAsyncStorageModule() {
  const items = new Map();

  const nativeModule = registerNativeModule('RNCAsyncStorage', {
    getAllKeys: callback => callback(null, [...items.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map(key => [key, items.get(key) ?? null]),
      ),

    multiSet(entries, callback) {
      entries.forEach(([key, value]) => items.set(key, value));
      callback();
    },

    multiRemove(keys, callback) {
      keys.forEach(key => items.delete(key));
      callback();
    },
  });

  return { nativeModule, items };
}

export function installKeepAwakeModule() {
  const keepAwake = { isActive: false };
  registerNativeModule('ReactNativeKCKeepAwake', {
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },
  });
  return keepAwake;
}

/** `languageTags`, `country` and `uses24HourClock` can be assigned. */
export function installLocalizeModule() {
  const locale = {
    languageTags: ['en-US'],
    country: 'US',
    uses24HourClock: false,
  };
  registerNativeModule('RNLocalize', {
    getCountry: () => locale.country,
    uses24HourClock: () => locale.uses24HourClock,
    getLocales: () =>
      locale.languageTags.map(languageTag => {
        const subtags = languageTag.split('-');
        return {
          languageTag,
          languageCode: subtags[0],
          countryCode: subtags.at(-1),
          isRTL: subtags[0] === 'ur',
        };
      }),
  });
  return locale;
}

/** Starts on unmetered Wi-Fi. `setNetwork` takes one of the library's connection types. */
export function installNetInfoModule(platform) {
  function createState(
    type,
    { isConnectionExpensive = type === 'cellular' } = {},
  ) {
    const isConnected = type !== 'none' && type !== 'unknown';
    const details = isConnected ? { isConnectionExpensive } : {};
    const reachability =
      platform === 'android' ? { isInternetReachable: isConnected } : {};
    return { type, isConnected, details, ...reachability };
  }

  let state = createState('wifi');

  registerNativeModule('RNCNetInfo', {
    ...EVENT_EMITTER_METHODS,
    configure() {},
    getCurrentState: async () => state,
  });

  return {
    setNetwork(type, details) {
      state = createState(type, details);
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    },
  };
}

export function installShareModule() {
  const nativeModule = registerNativeModule('RNShare', {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async () => ({ success: true, message: 'com.example.messenger' }),
  });
  return { nativeModule };
}
