import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

// Back leads to Home, unless a form with typed text is open.
function shouldRetainRoute({ name, params }) {
  return name === 'Home' || Boolean(params?.hasUnsavedChanges);
}

/**
 * Opens the screen for each incoming share and shortcut launch. Launches wait until `isEnabled`,
 * which is when Setup has ended, and a later one replaces the screen of an earlier one.
 */
export function useLaunchRouting(navigationRef, isEnabled) {
  const { cameraShortcut, shareReceiver } = useServices().adapters;
  const [pendingRoutes, setPendingRoutes] = useState([]);
  const [nextRoute] = pendingRoutes;

  useEffect(() => {
    const enqueueRoute = route =>
      setPendingRoutes(routes => [...routes, route]);
    const unsubscribeFunctions = [
      shareReceiver.subscribe(share =>
        enqueueRoute({ name: 'IncomingShare', params: { share } }),
      ),
      cameraShortcut.subscribe(() =>
        enqueueRoute({ name: 'Camera', params: { isShortcutLaunch: true } }),
      ),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [cameraShortcut, shareReceiver]);

  useEffect(() => {
    if (isEnabled && nextRoute) {
      const retainedRoutes = navigationRef
        .getRootState()
        .routes.filter(shouldRetainRoute);
      navigationRef.reset({
        index: retainedRoutes.length,
        routes: [...retainedRoutes, nextRoute],
      });
      setPendingRoutes(routes => routes.slice(1));
    }
  }, [isEnabled, navigationRef, nextRoute]);
}
