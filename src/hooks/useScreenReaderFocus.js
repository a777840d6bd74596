import { useContext, useEffect, useRef } from 'react';
import { NavigationContext } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';

// The phone moves the focus itself during a transition, so this waits until it has ended.
const FOCUS_DELAY_MS = 500;

/** Returns a ref whose element gets the screen reader's focus when it appears or its screen returns. */
export function useScreenReaderFocus() {
  const { adapters, announcer } = useServices();
  const isScreenReaderOn = useObservable(
    announcer,
    state => state.isScreenReaderOn,
  );
  // Undefined on the failure screens, which render outside the navigator.
  const navigation = useContext(NavigationContext);
  const elementRef = useRef(null);

  useEffect(() => {
    if (!isScreenReaderOn) {
      return undefined;
    }
    let timer;
    const scheduleFocus = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        if (elementRef.current && navigation?.isFocused() !== false) {
          adapters.screenReader.focusElement(elementRef.current);
        }
      }, FOCUS_DELAY_MS);
    };
    scheduleFocus();
    const unsubscribe = navigation?.addListener('focus', scheduleFocus);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [adapters, isScreenReaderOn, navigation]);

  return elementRef;
}
