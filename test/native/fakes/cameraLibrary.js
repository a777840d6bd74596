import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { getCheckerboardLuminance, PAPER_LUMINANCE } from './checkerboard';

const FRAME_SIZE = { width: 160, height: 120, bytesPerRow: 192 };

let activeCamera;

function createLuminancePlane(isSharp) {
  const { width, height, bytesPerRow } = FRAME_SIZE;
  return Uint8Array.from({ length: bytesPerRow * height }, (_, index) => {
    const x = index % bytesPerRow;
    const y = Math.floor(index / bytesPerRow);
    if (x >= width) {
      return 0;
    }
    return isSharp ? getCheckerboardLuminance(x, y) : PAPER_LUMINANCE;
  });
}

const Camera = props => {
  const { isActive } = props;
  const reportRunningState = useEffectEvent(isRunning =>
    isRunning ? props.onStarted() : props.onStopped(),
  );

  useEffect(() => {
    activeCamera.viewProps = props;
  });

  useEffect(() => {
    if (activeCamera.startsAutomatically) {
      reportRunningState(isActive);
    }
  }, [isActive]);

  return <View testID="native-camera" />;
};

// The library creates native objects on import, so it is replaced whole.
jest.doMock('react-native-vision-camera', () => ({
  Camera,
  VisionCamera: {
    get cameraPermissionStatus() {
      return activeCamera.permissionStatus;
    },
    requestCameraPermission: () => activeCamera.requestCameraPermission(),
  },
  getDefaultCameraDevice: async () => activeCamera.device,
  useCameraDevice: () => activeCamera.device,
  usePhotoOutput: options =>
    Object.assign(activeCamera.photoOutput, { options }),
  useFrameOutput: options =>
    Object.assign(activeCamera.frameOutput, { options }),
}));

/**
 * A back camera that starts when it becomes active. `permissionStatus`, `grantsPermission`,
 * `device` and `startsAutomatically` can be assigned. `viewProps` holds the view's latest props.
 */
export function installCameraLibrary(platform, fileSystem) {
  let photoCount = 0;

  const camera = {
    permissionStatus: 'not-determined',
    grantsPermission: true,
    startsAutomatically: true,
    device: { id: '0', position: 'back', hasTorch: true },
    viewProps: null,
    frameOutput: {},

    photoOutput: {
      capturePhotoToFile: jest.fn(async () => {
        if (!camera.viewProps?.isActive) {
          throw new Error(
            'Photo Output is not yet attached to the CameraSession!',
          );
        }
        photoCount += 1;
        const extension = platform === 'ios' ? 'jpeg' : 'jpg';
        const filePath = `${fileSystem.temporaryDirectory}/VisionCamera_${photoCount}.${extension}`;
        fileSystem.writeFile(filePath, {
          image: { width: 3024, height: 4032 },
        });
        return { filePath };
      }),
    },

    requestCameraPermission: jest.fn(async () => {
      if (camera.permissionStatus === 'not-determined') {
        camera.permissionStatus = camera.grantsPermission
          ? 'authorized'
          : 'denied';
      }
      return camera.permissionStatus === 'authorized';
    }),

    /** A frame with black row padding: a checkerboard if `isSharp`, otherwise blank paper. */
    createFrame({ isSharp = true } = {}) {
      const { width, height, bytesPerRow } = FRAME_SIZE;
      const plane = {
        width: platform === 'android' ? bytesPerRow : width,
        height,
        bytesPerRow,
        getPixelBuffer: () => createLuminancePlane(isSharp).buffer,
      };
      return {
        width,
        height,
        getPlanes: jest.fn(() => [plane]),
        dispose: jest.fn(),
      };
    },

    emitFrame(frame = camera.createFrame()) {
      camera.frameOutput.options.onFrame(frame);
    },
  };

  activeCamera = camera;
  return camera;
}
