import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useObservable } from './useObservable';
import { useSetting } from './useSetting';

/** The listening language's voices, with names that people can read. */
export function useVoiceOptions() {
  const { voiceCatalog } = useServices();
  const { t, formatRegion } = useLocale();
  const lang = useSetting('listenLang');
  // `listVoices` and `selectVoice` read these two, so a change to either must render again.
  useObservable(voiceCatalog);
  useSetting('voiceId');

  const selectedVoice = voiceCatalog.selectVoice(lang);
  return voiceCatalog.listVoices(lang).map((voice, index) => {
    const region = voice.region && formatRegion(voice.region);
    const name = t('voice.name', { index: index + 1 });
    const fullName = region
      ? t('voice.nameWithRegion', { index: index + 1, region })
      : name;
    return {
      id: voice.id,
      name,
      region,
      fullName,
      isSelected: voice === selectedVoice,
    };
  });
}
