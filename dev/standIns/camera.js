import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { measureFrameQuality } from '../../src/analysis/frameQuality';
import { createObservableValue } from '../../test/fakes/createEmitter';
import { encodeJpeg, readLuminanceFrame } from '../canvas';
import { drawScene } from '../papers/drawScene';
import { DEFAULT_PAPER_ID } from '../papers/samplePapers';
import { createFileRecord } from './fileSystem';

const FRAME_INTERVAL_MS = 250;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Gives the fake camera a picture: a sample paper on a desk, measured and captured as drawn. */
export function createBrowserCamera(fake) {
  const scene = createObservableValue({ paperId: DEFAULT_PAPER_ID });
  const updateScene = changes =>
    scene.setValue({ ...scene.getValue(), ...changes });
  const FakePreview = fake.adapter.Preview;

  const Preview = props => {
    const { isActive, isTorchOn } = props;
    const canvasRef = useRef(null);
    const currentScene = useSyncExternalStore(scene.subscribe, scene.getValue);
    const image = useMemo(
      () => drawScene({ ...currentScene, isTorchOn }),
      [currentScene, isTorchOn],
    );

    useEffect(() => {
      canvasRef.current.getContext('2d').drawImage(image, 0, 0);
      fake.setPhotoSource(async () =>
        createFileRecord(await encodeJpeg(image)),
      );
    }, [image]);

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      const quality = measureFrameQuality(readLuminanceFrame(image));
      const timer = setInterval(
        () => fake.emitFrameQuality({ ...quality }),
        FRAME_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [image, isActive]);

    return (
      <>
        <canvas
          ref={canvasRef}
          width={image.width}
          height={image.height}
          style={CANVAS_STYLE}
        />
        <FakePreview {...props} />
      </>
    );
  };

  return {
    ...fake,
    adapter: { ...fake.adapter, Preview },
    setPaper: paperId => updateScene({ paperId }),
    setBlurred: isBlurred => updateScene({ isBlurred }),
    setDark: isDark => updateScene({ isDark }),
    setTooClose: isTooClose => updateScene({ isTooClose }),
  };
}
