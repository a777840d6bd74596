import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createEmitter } from './createEmitter';

/** The preview draws nothing and reports a frame only on `emitFrameQuality`. */
export function createFakeCamera(
  fileSystem,
  { hasPermission = true, hasDevice = true, hasTorch = true } = {},
) {
  const device = { hasPermission, hasDevice, grantsOnRequest: false };
  const frames = createEmitter();
  const errors = createEmitter();
  const capturedPaths = [];
  let permissionRequestCount = 0;
  let isTorchLit = false;
  let createPhotoFile = async () => ({});

  const Preview = ({
    ref,
    isActive,
    isTorchOn,
    onStarted,
    onFrameQuality,
    onError,
  }) => {
    const reportStart = useEffectEvent(() => onStarted({ hasTorch }));

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (!isActive) {
          throw new Error('capturePhoto requires isActive to be true');
        }
        const file = await createPhotoFile();
        const path = fileSystem.writeTemporaryFile('capture.jpg', file);
        capturedPaths.push(path);
        return path;
      },
    }));

    useEffect(() => {
      if (isActive) {
        reportStart();
      }
    }, [isActive]);

    useEffect(
      () => (isActive ? frames.subscribe(onFrameQuality) : undefined),
      [isActive, onFrameQuality],
    );

    useEffect(() => errors.subscribe(onError), [onError]);

    useEffect(() => {
      isTorchLit = isActive && isTorchOn;
      return () => {
        isTorchLit = false;
      };
    }, [isActive, isTorchOn]);

    return null;
  };

  const adapter = {
    hasPermission: async () => device.hasPermission,
    async requestPermission() {
      permissionRequestCount += 1;
      device.hasPermission = device.hasPermission || device.grantsOnRequest;
      return device.hasPermission;
    },
    hasDevice: async () => device.hasDevice,
    Preview,
  };

  return {
    adapter,
    capturedPaths,
    setPermission(isGranted, { grantsOnRequest = false } = {}) {
      device.hasPermission = isGranted;
      device.grantsOnRequest = grantsOnRequest;
    },
    setHasDevice(isPresent) {
      device.hasDevice = isPresent;
    },
    /** `createFile` resolves each capture's `{content, size}`, or rejects to fail the capture. */
    setPhotoSource(createFile) {
      createPhotoFile = createFile;
    },
    emitFrameQuality: frames.emit,
    emitError: errors.emit,
    getPermissionRequestCount: () => permissionRequestCount,
    isActive: () => frames.getListenerCount() > 0,
    isTorchOn: () => isTorchLit,
  };
}
