import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../context/LocaleContext';
import { useHasVoice } from './useHasVoice';
import { usePlayback } from './usePlayback';
import { useSetting } from './useSetting';
import { useToast } from './useToast';

/** A sample sentence in the listening language, spoken with the chosen voice and rate. */
export function useVoiceSample() {
  const { t } = useLocale();
  const { showError } = useToast();
  const lang = useSetting('listenLang');
  const hasVoice = useHasVoice(lang);
  const playback = usePlayback();
  const text = useTranslation('translation', { lng: lang }).t('voice.sample');

  useEffect(
    () =>
      playback.subscribe(({ status }) => {
        if (status === 'failed') {
          showError(t('voice.sampleFailed'));
        }
      }),
    [playback, showError, t],
  );

  /** `voiceId` tries a voice without choosing it. */
  const playSample = voiceId => {
    if (hasVoice) {
      playback.play([{ text, lang, voiceId }]);
    }
  };

  return { hasVoice, lang, playback, playSample, text };
}
