import { useState } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { MicVocal } from '../theme/icons';
import { Dialog } from './common/Dialog';
import { DownloadButton } from './DownloadButton';

/** Opens the phone's voice installer, or describes the steps where an app cannot open it. */
export const InstallVoiceButton = buttonProps => {
  const { voiceCatalog } = useServices();
  const { t } = useLocale();
  const [areStepsVisible, setAreStepsVisible] = useState(false);

  const handleInstall = async () =>
    setAreStepsVisible(!(await voiceCatalog.openInstaller()));

  return (
    <>
      <DownloadButton
        title={t('voice.install')}
        onDownload={handleInstall}
        {...buttonProps}
      />
      {areStepsVisible && (
        <Dialog
          icon={MicVocal}
          title={t('voice.installTitle')}
          message={t(
            Platform.OS === 'ios'
              ? 'voice.installStepsIos'
              : 'voice.installStepsAndroid',
          )}
          onClose={() => setAreStepsVisible(false)}
        />
      )}
    </>
  );
};
