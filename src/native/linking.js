import { Linking } from 'react-native';

/** @returns {Linking} */
export function createLinking() {
  return {
    async openDialer(phoneNumber) {
      await Linking.openURL(`tel:${phoneNumber}`);
    },

    async openAppSettings() {
      await Linking.openSettings();
    },
  };
}
