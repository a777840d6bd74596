import { AccessibilityInfo } from 'react-native';

/** @returns {ScreenReader} */
export function createScreenReader() {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

    subscribe(listener) {
      const subscription = AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        listener,
      );
      return () => subscription.remove();
    },

    announce(text) {
      // Without `queue`, iOS cuts off whatever VoiceOver is saying.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    },

    focusElement(element) {
      if (element) {
        AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
      }
    },
  };
}
