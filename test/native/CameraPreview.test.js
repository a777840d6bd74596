import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { classifyFrame } from '../../src/analysis/frameQuality';
import { PAPER_LUMINANCE } from './fakes/checkerboard';
import { installNativeModules, PLATFORMS } from './fakes/installNativeModules';

describe.each(PLATFORMS)('CameraPreview on %s', platform => {
  let camera;
  let fileSystem;
  let props;

  beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    ({ camera, fileSystem } = installNativeModules(platform));
    props = {
      ref: createRef(),
      isActive: true,
      isTorchOn: false,
      onStarted: jest.fn(),
      onFrameQuality: jest.fn(),
      onError: jest.fn(),
    };
  });

  function createPreview(overrides) {
    const { CameraPreview } = require('../../src/native/CameraPreview');
    return <CameraPreview {...props} {...overrides} />;
  }

  async function emitFrames(frames, intervalMs = 0) {
    for (const frame of frames) {
      camera.emitFrame(frame);
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
  }

  test('renders nothing without a device', () => {
    camera.device = undefined;

    render(createPreview());

    expect(screen.toJSON()).toBeNull();
  });

  test('reports each start', () => {
    render(createPreview());
    screen.rerender(createPreview({ isActive: false }));
    screen.rerender(createPreview());

    expect(props.onStarted.mock.calls.flat()).toEqual([
      { hasTorch: true },
      { hasTorch: true },
    ]);
  });

  test('reports a camera error', () => {
    const error = new Error('The camera is disabled');
    render(createPreview());

    camera.viewProps.onError(error);

    expect(props.onError).toHaveBeenCalledWith(error);
  });

  describe('photo', () => {
    test('capturePhoto resolves the path of the captured file', async () => {
      render(createPreview());

      const path = await props.ref.current.capturePhoto();

      expect([...fileSystem.files.keys()]).toEqual([path]);
    });

    test('is a JPEG of at least 2048 px', () => {
      render(createPreview());

      const { containerFormat, targetResolution } = camera.photoOutput.options;
      expect(containerFormat).toBe('jpeg');
      expect(targetResolution.height).toBeGreaterThanOrEqual(2048);
    });

    test('takes its orientation from the interface', () => {
      render(createPreview());

      expect(camera.viewProps.orientationSource).toBe('interface');
    });
  });

  describe('torch', () => {
    test.each([
      [true, 'on'],
      [false, 'off'],
    ])('isTorchOn %s sets the mode %s', (isTorchOn, expectedMode) => {
      render(createPreview({ isTorchOn }));

      expect(camera.viewProps.torchMode).toBe(expectedMode);
    });

    test('is not set before the camera has started', () => {
      camera.startsAutomatically = false;

      render(createPreview({ isTorchOn: true }));

      expect(camera.viewProps.torchMode).toBeUndefined();
    });

    test('is not set after the system has stopped the camera', () => {
      render(createPreview({ isTorchOn: true }));

      act(() => camera.viewProps.onStopped());

      expect(camera.viewProps.torchMode).toBeUndefined();
    });

    test('is not set on a device without one', () => {
      camera.device.hasTorch = false;

      render(createPreview({ isTorchOn: true }));

      expect(camera.viewProps.torchMode).toBeUndefined();
    });

    test('a superseded change is not a camera error', () => {
      render(createPreview());

      camera.viewProps.onError(
        new Error(
          'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
        ),
      );

      expect(props.onError).not.toHaveBeenCalled();
    });
  });

  describe('frames', () => {
    test('are requested in a format with a luminance plane', () => {
      render(createPreview());

      expect(camera.frameOutput.options.pixelFormat).toBe('yuv');
    });

    test('a frame with sharp edges is reported as sharp', async () => {
      render(createPreview());

      await emitFrames([camera.createFrame({ isSharp: true })]);

      expect(props.onFrameQuality.mock.calls.flat().map(classifyFrame)).toEqual(
        ['sharp'],
      );
    });

    test('row padding is not measured', async () => {
      render(createPreview());

      await emitFrames([camera.createFrame({ isSharp: false })]);

      expect(props.onFrameQuality).toHaveBeenCalledWith({
        sharpness: 0,
        brightness: PAPER_LUMINANCE,
      });
    });

    test('four of 25 frames in a second are measured', async () => {
      render(createPreview());

      await emitFrames(
        Array.from({ length: 25 }, () => camera.createFrame()),
        40,
      );

      expect(props.onFrameQuality).toHaveBeenCalledTimes(4);
    });

    test('measured and skipped frames are both disposed', async () => {
      const frames = [camera.createFrame(), camera.createFrame()];
      render(createPreview());

      await emitFrames(frames);

      expect(frames.map(frame => frame.dispose.mock.calls.length)).toEqual([
        1, 1,
      ]);
    });

    test('an unreadable frame is disposed', () => {
      const frame = camera.createFrame();
      frame.getPlanes.mockReturnValue([]);
      render(createPreview());

      expect(() => camera.emitFrame(frame)).toThrow(TypeError);

      expect(frame.dispose).toHaveBeenCalledTimes(1);
    });

    test("a new listener does not change the frame output's options", () => {
      render(createPreview());
      const { onFrame, targetResolution } = camera.frameOutput.options;

      screen.rerender(createPreview({ onFrameQuality: jest.fn() }));

      expect(camera.frameOutput.options.onFrame).toBe(onFrame);
      expect(camera.frameOutput.options.targetResolution).toBe(
        targetResolution,
      );
    });

    test('the latest listener receives the quality', async () => {
      const onFrameQuality = jest.fn();
      render(createPreview());
      screen.rerender(createPreview({ onFrameQuality }));

      await emitFrames([camera.createFrame()]);

      expect(onFrameQuality).toHaveBeenCalledTimes(1);
    });

    test('nothing is reported after unmounting', async () => {
      render(createPreview());
      screen.unmount();

      await emitFrames([camera.createFrame()]);

      expect(props.onFrameQuality).not.toHaveBeenCalled();
    });
  });
});
