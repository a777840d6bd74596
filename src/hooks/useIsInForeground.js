import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsInForeground() {
  const { appLifecycle } = useServices().adapters;
  return useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isInForeground,
  );
}
