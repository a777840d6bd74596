import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { MessageLayout } from '../../components/common/MessageLayout';
import { TopBar } from '../../components/common/TopBar';
import { APP_NAME } from '../../constants/app';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { Settings } from '../../theme/icons';

const SettingsFailureScreen = () => {
  const { contactRepository, historyRepository, settingsRepository } =
    useServices();
  const { t } = useLocale();
  const [isRetrying, setIsRetrying] = useState(false);

  // The other repositories use the same storage, so they will have failed too.
  const handleRetry = async () => {
    setIsRetrying(true);
    await Promise.all([
      settingsRepository.loadSettings(),
      contactRepository.loadContacts(),
      historyRepository.loadIndex(),
    ]);
    setIsRetrying(false);
  };

  return (
    <MessageLayout
      topBar={<TopBar title={APP_NAME} titleLang="en" />}
      icon={Settings}
      title={t('errors.settingsTitle')}
      message={t('errors.settingsMessage')}
    >
      <Button
        variant="secondary"
        title={t('common.tryAgain')}
        isLoading={isRetrying}
        onPress={handleRetry}
      />
      <Button
        title={t('errors.continue')}
        onPress={settingsRepository.continueWithDefaults}
      />
    </MessageLayout>
  );
};

export default SettingsFailureScreen;
