import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

/** Android's speech engine can take seconds to start. */
export function useAreVoicesLoaded() {
  return useObservable(
    useServices().voiceCatalog,
    state => state.status !== 'loading',
  );
}
