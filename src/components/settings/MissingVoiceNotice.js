import { useLocale } from '../../context/LocaleContext';
import { VolumeX } from '../../theme/icons';
import { Notice } from '../common/Notice';
import { InstallVoiceButton } from '../InstallVoiceButton';

export const MissingVoiceNotice = ({ lang }) => {
  const { t, formatLanguage } = useLocale();

  return (
    <Notice
      icon={VolumeX}
      tone="warning"
      title={t('voice.missing', { language: formatLanguage(lang) })}
      action={<InstallVoiceButton />}
    />
  );
};
