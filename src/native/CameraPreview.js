import { useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { useFrameQualityOutput } from './useFrameQualityOutput';

// The camera picks the size with the nearest pixel count, and recognition needs 2048 px.
const PHOTO_RESOLUTIONS = {
  // Nearer to 5, 8 and 12 megapixels than to 1920 × 1440.
  android: { width: 2160, height: 2880 },
  // One format serves photos and frames. A smaller photo size would select a format whose frames
  // are as large as the photo.
  ios: { width: 3024, height: 4032 },
};

// CameraX rejects a torch change that a newer change, or the closing camera, has superseded.
function isSupersededOperation(error) {
  return error.message.includes('OperationCanceledException');
}

/** @param {CameraPreviewProps} props */
export const CameraPreview = ({
  ref,
  isActive,
  isTorchOn,
  onStarted,
  onFrameQuality,
  onError,
}) => {
  const [isRunning, setIsRunning] = useState(false);
  const device = useCameraDevice('back');
  const frameOutput = useFrameQualityOutput(onFrameQuality);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: PHOTO_RESOLUTIONS[Platform.OS],
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: 'off' },
          {},
        );
        return filePath;
      },
    }),
    [photoOutput],
  );

  if (!device) {
    return null;
  }

  const handleStarted = () => {
    setIsRunning(true);
    onStarted({ hasTorch: device.hasTorch });
  };

  const handleError = error => {
    if (!isSupersededOperation(error)) {
      onError(error);
    }
  };

  // Android rejects any torch mode on a camera that is stopped or has no torch.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[photoOutput, frameOutput]}
      // By default the preview's preference for a screen-sized format outranks both outputs.
      constraints={[
        { resolutionBias: photoOutput },
        { resolutionBias: frameOutput },
      ]}
      // The default follows the accelerometer, which gives no orientation to a phone held flat.
      orientationSource="interface"
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
};
