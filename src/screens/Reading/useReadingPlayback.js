import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { usePlayback } from '../../hooks/usePlayback';
import { useToast } from '../../hooks/useToast';
import { splitParagraphs } from '../../utils/text';
import { createWordFollower } from './wordFollower';

// Lets the screen reader name the focused control before the reading starts.
const SCREEN_READER_DELAY_MS = 2000;

/** Speech skips ahead to a page that was just added, and to the body after switching languages. */
function selectOpeningUtterances(script, current, previous) {
  if (previous && current.lastExtraImagePath !== previous.lastExtraImagePath) {
    return script.listUtterancesFromParagraph(
      splitParagraphs(current.textBeforeLastPage).length,
    );
  }
  if (previous && current.translation !== previous.translation) {
    return script.listUtterancesFromParagraph(0);
  }
  return script.utterances;
}

/** Speaks the script when the screen opens and whenever the script changes. */
export function useReadingPlayback({
  session,
  script,
  translation,
  isReadyToSpeak,
}) {
  const { announcer, voiceCatalog } = useServices();
  const navigation = useNavigation();
  const { t, formatLanguage } = useLocale();
  const { showError } = useToast();
  const playback = usePlayback();
  const isMotionReduced = useReducedMotion();
  const [wordFollower] = useState(() =>
    createWordFollower({ playback, isMotionReduced }),
  );
  const previousContentRef = useRef(null);
  const startTimerRef = useRef(undefined);

  useEffect(() => {
    if (!isReadyToSpeak) {
      return undefined;
    }
    const { read, readBeforeLastPage } = session.getState();
    const content = {
      lastExtraImagePath: read.extraImagePaths.at(-1),
      textBeforeLastPage: readBeforeLastPage?.text,
      translation,
    };
    const utterances = selectOpeningUtterances(
      script,
      content,
      previousContentRef.current,
    );
    previousContentRef.current = content;

    if (!announcer.getState().isScreenReaderOn) {
      playback.play(utterances);
      return undefined;
    }
    playback.stop();
    startTimerRef.current = setTimeout(() => {
      if (playback.getState().status === 'idle' && navigation.isFocused()) {
        playback.play(utterances);
      }
    }, SCREEN_READER_DELAY_MS);
    return () => clearTimeout(startTimerRef.current);
  }, [
    announcer,
    isReadyToSpeak,
    navigation,
    playback,
    script,
    session,
    translation,
  ]);

  const pause = useCallback(() => {
    clearTimeout(startTimerRef.current);
    playback.pause();
  }, [playback]);

  function replay() {
    if (script.utterances.length > 0) {
      wordFollower.stopYielding();
      playback.play(script.utterances);
    } else {
      const { lang } = translation ?? session.getState().read;
      showError(t('voice.missing', { language: formatLanguage(lang) }));
      voiceCatalog.refreshVoices();
    }
  }

  function togglePlayback() {
    const { status } = playback.getState();
    if (status === 'playing') {
      playback.pause();
    } else if (status === 'idle') {
      replay();
    } else {
      wordFollower.stopYielding();
      playback.resume();
    }
  }

  return { pause, playback, replay, togglePlayback, wordFollower };
}
