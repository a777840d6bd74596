import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from '../context/ServicesContext';

export function useToast() {
  const { announcer } = useServices();

  return useMemo(() => {
    const showToast = (type, message) => {
      Toast.show({ type, text1: message });
      announcer.announceText(message);
    };
    return {
      showError: message => showToast('error', message),
      showSuccess: message => showToast('success', message),
    };
  }, [announcer]);
}
