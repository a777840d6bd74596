import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { createCodedError } from '../../utils/errors';
import { applyTimeout } from '../../utils/promises';

const CAPTURE_TIMEOUT_MS = 15000;

/**
 * Recognises a captured or picked photo and shows it on Reading: as a new read or, with `readId`,
 * as a page of that open read.
 */
export function usePhotoReader({ readId, replacesLastPage }) {
  const { adapters, readSessions, recognitionPipeline } = useServices();
  const navigation = useNavigation();
  const startTask = useAbortableTask();
  const [{ isReading, error }, setProgress] = useState({
    isReading: false,
    error: null,
  });
  const [isPicking, setIsPicking] = useState(false);

  function showPage(page) {
    if (!readId) {
      navigation.replace('Reading', {
        readId: readSessions.startSession(page),
      });
      return;
    }
    const session = readSessions.openSession(readId);
    if (replacesLastPage) {
      session.replaceLastPage(page);
    } else {
      session.addPage(page);
    }
    navigation.goBack();
  }

  async function readPhoto({ source, pathPromise, failureCode }) {
    const signal = startTask();
    try {
      const path = await pathPromise.catch(cause => {
        throw createCodedError(
          failureCode,
          `The ${source} returned no photo`,
          cause,
        );
      });
      if (path) {
        setProgress({ isReading: true, error: null });
        showPage(
          await recognitionPipeline.recognizePhoto({ path, source, signal }),
        );
      }
    } catch (readError) {
      if (!signal.aborted) {
        setProgress({ isReading: false, error: readError });
      }
    }
  }

  function readCapturedPhoto(preview) {
    setProgress({ isReading: true, error: null });
    readPhoto({
      source: 'camera',
      pathPromise: applyTimeout(
        preview.capturePhoto(),
        CAPTURE_TIMEOUT_MS,
        'capturePhoto',
      ).then(path => {
        // After the exposure, so that the vibration cannot blur the photo.
        adapters.haptics.vibrate();
        return path;
      }),
      failureCode: 'CAPTURE_FAILED',
    });
  }

  function readPickedPhoto() {
    setIsPicking(true);
    setProgress({ isReading: false, error: null });
    readPhoto({
      source: 'gallery',
      pathPromise: adapters.imagePicker
        .pickImage()
        .finally(() => setIsPicking(false)),
      failureCode: 'IMAGE_UNREADABLE',
    });
  }

  return { error, isPicking, isReading, readCapturedPhoto, readPickedPhoto };
}
