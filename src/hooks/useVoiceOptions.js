import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';
import { useSetting } from './useSetting';

/** The listening language's voices as `{id, name, isSelected}`, with names that people can read. */
export function useVoiceOptions() {
  const { voiceCatalog } = useServices();
  const { t, formatRegion } = useLocale();
  const lang = useSetting('listenLang');
  // `listVoices` and `selectVoice` read these two, so a change to either must render again.
  useObservable(voiceCatalog);
  useSetting('voiceId');

  const selectedVoice = voiceCatalog.selectVoice(lang);
  return voiceCatalog.listVoices(lang).map((voice, index) => ({
    id: voice.id,
    name: voice.region
      ? t('voice.nameWithRegion', {
          index: index + 1,
          region: formatRegion(voice.region),
        })
      : t('voice.name', { index: index + 1 }),
    isSelected: voice === selectedVoice,
  }));
}
