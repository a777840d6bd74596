import { useCallback, useRef } from 'react';
import { useFocusEffect } from '@react-navigation/native';

/**
 * Returns `startTask`, whose signal aborts on the next `startTask`, and when the component unmounts
 * or its screen loses focus.
 */
export function useAbortableTask() {
  const controllerRef = useRef(null);

  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  return useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }, []);
}
