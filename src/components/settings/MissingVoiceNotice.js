import { useLocale } from '../../context/LocaleContext';
import { useAreVoicesLoaded } from '../../hooks/useAreVoicesLoaded';
import { Volume2, VolumeX } from '../../theme/icons';
import { Notice } from '../common/Notice';
import { InstallVoiceButton } from '../InstallVoiceButton';

export const MissingVoiceNotice = ({ lang }) => {
  const { t, formatLanguage } = useLocale();
  const areVoicesLoaded = useAreVoicesLoaded();

  if (!areVoicesLoaded) {
    return <Notice icon={Volume2} title={t('common.loading')} />;
  }
  return (
    <Notice
      icon={VolumeX}
      tone="warning"
      title={t('voice.missing', { language: formatLanguage(lang) })}
      action={<InstallVoiceButton />}
    />
  );
};
