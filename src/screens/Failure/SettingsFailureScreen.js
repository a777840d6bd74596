import { Button } from '../../components/common/Button';
import { MessageLayout } from '../../components/common/MessageLayout';
import { TopBar } from '../../components/common/TopBar';
import { APP_NAME } from '../../constants/app';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { Settings } from '../../theme/icons';

const SettingsFailureScreen = () => {
  const { settingsRepository } = useServices();
  const { t } = useLocale();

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
        onPress={settingsRepository.loadSettings}
      />
      <Button
        title={t('errors.continue')}
        onPress={settingsRepository.continueWithDefaults}
      />
    </MessageLayout>
  );
};

export default SettingsFailureScreen;
