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

function getFactsText(script) {
  const factsRow = script.rows.find(row => row.type === 'facts');
  return factsRow?.passages.map(passage => passage.text).join();
}

/**
 * Speech skips ahead to a page that was just added, after any key facts that it changed, and to the
 * body after switching languages. Both arguments are `{script, read, readBeforeLastPage, translation}`.
 */
function selectOpeningUtterances(current, previous) {
  const { script, read, readBeforeLastPage, translation } = current;
  if (!previous || read.imagePath !== previous.read.imagePath) {
    return script.utterances;
  }
  if (read.extraImagePaths.at(-1) !== previous.read.extraImagePaths.at(-1)) {
    return script.listUtterancesFromParagraph(
      splitParagraphs(readBeforeLastPage.text).length,
      {
        includesFacts: getFactsText(script) !== getFactsText(previous.script),
      },
    );
  }
  return translation === previous.translation
    ? script.utterances
    : script.listUtterancesFromParagraph(0);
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
    const content = { script, read, readBeforeLastPage, translation };
    const utterances = selectOpeningUtterances(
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
