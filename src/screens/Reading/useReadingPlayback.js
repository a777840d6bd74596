import { useEffect, useRef } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { usePlayback } from '../../hooks/usePlayback';
import { useToast } from '../../hooks/useToast';
import { splitParagraphs } from '../../utils/text';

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
  const { voiceCatalog } = useServices();
  const { t, formatLanguage } = useLocale();
  const { showError } = useToast();
  const playback = usePlayback();
  const previousContentRef = useRef(null);

  useEffect(() => {
    if (isReadyToSpeak) {
      const { read, readBeforeLastPage } = session.getState();
      const content = {
        lastExtraImagePath: read.extraImagePaths.at(-1),
        textBeforeLastPage: readBeforeLastPage?.text,
        translation,
      };
      playback.play(
        selectOpeningUtterances(script, content, previousContentRef.current),
      );
      previousContentRef.current = content;
    }
  }, [isReadyToSpeak, playback, script, session, translation]);

  function replay() {
    if (script.utterances.length > 0) {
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
      playback.resume();
    }
  }

  return { playback, replay, togglePlayback };
}
