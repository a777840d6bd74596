import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

export function useSetting(name) {
  return useObservable(
    useServices().settingsRepository,
    state => state.settings[name],
  );
}
