import { useEffect } from 'react';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useHasVoice } from './useHasVoice';
import { useObservable } from './useObservable';
import { usePlayback } from './usePlayback';

/** Says `text` whenever it changes: through the screen reader if one is on, else in the app's voice. */
export function useSpokenPrompt(text) {
  const { announcer } = useServices();
  const { lang } = useLocale();
  const playback = usePlayback();
  const isScreenReaderOn = useObservable(
    announcer,
    state => state.isScreenReaderOn,
  );
  const usesOwnVoice = useHasVoice(lang) && !isScreenReaderOn;

  useEffect(() => {
    if (text && usesOwnVoice) {
      playback.play([{ text, lang }]);
    } else if (text && isScreenReaderOn) {
      announcer.announceText(text);
    }
    return playback.stop;
  }, [announcer, isScreenReaderOn, lang, playback, text, usesOwnVoice]);
}
