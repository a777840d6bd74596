import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

export function useHasVoice(lang) {
  return useObservable(useServices().voiceCatalog, ({ voices }) =>
    voices.some(voice => voice.lang === lang),
  );
}
