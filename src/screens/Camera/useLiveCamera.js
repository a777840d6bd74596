import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { createCameraGuide } from '../../services/cameraGuide';

const START_TIMEOUT_MS = 10000;
const AUTO_CAPTURE_TIMEOUT_MS = 6000;

/** Calls `onTimeout` after `delayMs`. A null delay disarms it, and a new delay restarts it. */
function useTimeout(onTimeout, delayMs) {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}

/** The state of the running preview: its torch, its hint, and manual and automatic capture. */
export function useLiveCamera({
  access,
  photoReader,
  capturesAutomatically,
  onCaptureStart,
}) {
  const { speechPlayer } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const previewRef = useRef(null);
  const [device, setDevice] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [frameHint, setFrameHint] = useState(null);
  const [guide] = useState(() =>
    createCameraGuide({ speechPlayer, onHint: setFrameHint }),
  );

  const isActive = isFocused && isInForeground;

  function capturePhoto() {
    onCaptureStart();
    setFrameHint(null);
    photoReader.readCapturedPhoto(previewRef.current);
  }

  function pickPhoto() {
    onCaptureStart();
    setFrameHint(null);
    photoReader.readPickedPhoto();
  }

  function handleStarted(startedDevice) {
    setDevice(startedDevice);
    if (capturesAutomatically) {
      guide.postponeHints();
    }
  }

  // While a photo is being picked or read, hints are postponed, since an error may be spoken next.
  const handleFrameQuality = quality =>
    photoReader.isReading || photoReader.isPicking
      ? guide.postponeHints()
      : guide.addFrame(quality);

  const autoCaptureDelayMs =
    frameHint === 'sharp' ? 0 : AUTO_CAPTURE_TIMEOUT_MS;
  useTimeout(
    capturePhoto,
    capturesAutomatically && isActive && device ? autoCaptureDelayMs : null,
  );
  useTimeout(
    access.reportFailure,
    isActive && !device ? START_TIMEOUT_MS : null,
  );

  return {
    capturePhoto,
    hasTorch: Boolean(device?.hasTorch),
    hint: frameHint ?? (capturesAutomatically && device ? 'autoCapture' : null),
    isStarted: device !== null,
    isTorchOn,
    pickPhoto,
    previewProps: {
      ref: previewRef,
      isActive,
      isTorchOn: isTorchOn && isActive,
      onStarted: handleStarted,
      onFrameQuality: handleFrameQuality,
      onError: access.reportFailure,
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}
