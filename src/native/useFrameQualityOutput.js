import { useEffect, useRef, useState } from 'react';
import { useFrameOutput } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { measureFrameQuality } from '../analysis/frameQuality';

// The size at which the sharpness threshold holds.
const FRAME_RESOLUTION = { width: 960, height: 1280 };
const MEASUREMENT_INTERVAL_MS = 250;

function getLuminanceFrame(frame) {
  'worklet';
  const luminancePlane = frame.getPlanes()[0];
  return {
    pixels: new Uint8Array(luminancePlane.getPixelBuffer()),
    // On Android the plane's own width includes the row padding.
    width: frame.width,
    height: frame.height,
    bytesPerRow: luminancePlane.bytesPerRow,
  };
}

function createFrameCallback(reportQuality) {
  // The frame thread receives its own copy of this object, and keeps it between frames.
  const throttle = { intervalIndex: -1 };

  return frame => {
    'worklet';
    try {
      const intervalIndex = Math.floor(Date.now() / MEASUREMENT_INTERVAL_MS);
      if (intervalIndex !== throttle.intervalIndex) {
        throttle.intervalIndex = intervalIndex;
        scheduleOnRN(
          reportQuality,
          measureFrameQuality(getLuminanceFrame(frame)),
        );
      }
    } finally {
      // An undisposed frame stalls the stream.
      frame.dispose();
    }
  };
}

// Most frames are skipped anyway. Without a handler the library logs a warning for each drop.
function ignoreDroppedFrame() {}

/**
 * @param {(quality: FrameQuality) => void} onFrameQuality May change between renders without
 *   reinstalling the callback on the frame thread.
 * @returns {object} An entry for the camera's `outputs`.
 */
export function useFrameQualityOutput(onFrameQuality) {
  const listenerRef = useRef(null);
  const [onFrame] = useState(() =>
    createFrameCallback(quality => listenerRef.current?.(quality)),
  );

  useEffect(() => {
    listenerRef.current = onFrameQuality;
    return () => {
      listenerRef.current = null;
    };
  }, [onFrameQuality]);

  return useFrameOutput({
    // Android's default format is private to the GPU.
    pixelFormat: 'yuv',
    targetResolution: FRAME_RESOLUTION,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
