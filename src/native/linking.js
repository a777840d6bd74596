import { Linking, Platform } from 'react-native';

/** @returns {Linking} */
export function createLinking() {
  return {
    async openDialer(phoneNumber) {
      const url = `tel:${phoneNumber}`;
      try {
        await Linking.openURL(url);
      } catch (error) {
        // iOS also rejects when the user cancels its call confirmation.
        const wasCancelled =
          Platform.OS === 'ios' && (await Linking.canOpenURL(url));
        if (!wasCancelled) {
          throw error;
        }
      }
    },

    async openAppSettings() {
      await Linking.openSettings();
    },
  };
}
