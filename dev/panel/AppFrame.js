import { useEffect, useRef, useState } from 'react';

function getAppUrl(params) {
  const appParams = new URLSearchParams(params);
  appParams.set('panel', 'off');
  return `?${appParams}`;
}

/** The iframe gives `Modal` and `useWindowDimensions` a phone-sized window. */
export const AppFrame = ({ params, onReady }) => {
  const frameRef = useRef(null);
  // Later changes to `params` must not reload the app.
  const [initialUrl] = useState(getAppUrl(params));

  useEffect(() => {
    const frame = frameRef.current;
    const handleReady = event => onReady(event.detail);
    frame.addEventListener('phoneready', handleReady);
    return () => frame.removeEventListener('phoneready', handleReady);
  }, [onReady]);

  return <iframe ref={frameRef} title="Papertell" src={initialUrl} />;
};
