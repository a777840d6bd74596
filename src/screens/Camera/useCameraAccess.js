import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { ignoreError } from '../../utils/errors';

/** Asks for the camera. `status` is 'checking', 'granted', 'denied', 'noDevice' or 'failed'. */
export function useCameraAccess() {
  const { camera } = useServices().adapters;
  const isInForeground = useIsInForeground();
  const [status, setStatus] = useState('checking');

  const reportFailure = useCallback(() => setStatus('failed'), []);

  const requestAccess = useCallback(async () => {
    setStatus('checking');
    try {
      if (!(await camera.hasDevice())) {
        setStatus('noDevice');
      } else if (await camera.hasPermission()) {
        setStatus('granted');
      } else {
        // The explanation shows behind the phone's prompt.
        setStatus('denied');
        setStatus((await camera.requestPermission()) ? 'granted' : 'denied');
      }
    } catch {
      reportFailure();
    }
  }, [camera, reportFailure]);

  useEffect(() => {
    requestAccess();
  }, [requestAccess]);

  // The user may have granted the permission in the phone's settings.
  useEffect(() => {
    if (isInForeground && status === 'denied') {
      camera
        .hasPermission()
        .then(isGranted => isGranted && setStatus('granted'), ignoreError);
    }
  }, [camera, isInForeground, status]);

  return { reportFailure, requestAccess, status };
}
