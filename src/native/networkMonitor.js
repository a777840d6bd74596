import NetInfo from '@react-native-community/netinfo';
import { skipRepeatedValues } from './skipRepeatedValues';

const LOCAL_NETWORK_TYPES = ['wifi', 'ethernet'];

function classifyConnection({ isConnected, type, details }) {
  if (isConnected === false) {
    return 'offline';
  }
  const isUnmetered =
    LOCAL_NETWORK_TYPES.includes(type) &&
    details?.isConnectionExpensive === false;
  return isUnmetered ? 'wifi' : 'metered';
}

/** @returns {NetworkMonitor} */
export function createNetworkMonitor() {
  // By default the library polls a Google host on iOS. Configuring it removes all its listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getConnection: async () => classifyConnection(await NetInfo.fetch()),

    subscribe(listener) {
      const reportChange = skipRepeatedValues(listener);
      return NetInfo.addEventListener(state =>
        reportChange(classifyConnection(state)),
      );
    },
  };
}
