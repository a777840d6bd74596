import {
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { CameraPreview } from './CameraPreview';

async function hasPermission() {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

/** @returns {Camera} */
export function createCamera() {
  return {
    Preview: CameraPreview,
    hasPermission,

    // The library also reports `denied` after an Android prompt was dismissed, when another prompt
    // is still allowed. The system decides, and resolves false at once if it will not prompt.
    async requestPermission() {
      return (await hasPermission()) || VisionCamera.requestCameraPermission();
    },

    async hasDevice() {
      return Boolean(await getDefaultCameraDevice('back'));
    },
  };
}
