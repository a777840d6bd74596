import { NativeModules } from 'react-native';

/**
 * Makes `members` the native module `name`, with each function wrapped in a fresh Jest mock state.
 * Libraries keep the module, or its methods, from the time of their import, so registering a name
 * again reuses the same objects.
 */
export function registerNativeModule(name, members) {
  NativeModules[name] ??= {};
  const nativeModule = NativeModules[name];
  Object.entries(members).forEach(([key, member]) => {
    if (typeof member === 'function') {
      nativeModule[key] ??= jest.fn();
      nativeModule[key].mockReset().mockImplementation(member);
    } else {
      nativeModule[key] = member;
    }
  });
  return nativeModule;
}

/** What `NativeEventEmitter` requires of a module. */
export const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };
