import { useSyncExternalStore } from 'react';

const selectWholeState = state => state;

/** Renders again only when the result of `selectValue` changes identity. */
export function useObservable(
  { getState, subscribe },
  selectValue = selectWholeState,
) {
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}
