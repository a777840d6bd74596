import { Button } from '../../components/common/Button';
import { ButtonGroup } from '../../components/common/ButtonGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { MessageLayout } from '../../components/common/MessageLayout';
import { Notice } from '../../components/common/Notice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TopBar } from '../../components/common/TopBar';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/useToast';
import {
  CameraOff,
  CircleAlert,
  ImageIcon,
  RotateCcw,
  Settings,
} from '../../theme/icons';

/** Explains why there is no preview, and still lets the user pick a photo. */
export const CameraUnavailable = ({
  access,
  photoReader,
  errorMessage,
  onBack,
}) => {
  const { linking } = useServices().adapters;
  const { t } = useLocale();
  const { showError } = useToast();
  const topBar = <TopBar title={t('home.read')} onBack={onBack} />;

  const handleOpenSettings = () =>
    linking
      .openAppSettings()
      .catch(() => showError(t('camera.openSettingsFailed')));

  if (photoReader.isReading) {
    return <MessageLayout topBar={topBar} title={t('camera.reading')} />;
  }

  const footer = (
    <ButtonGroup>
      {access.status === 'denied' && (
        <Button
          icon={Settings}
          title={t('camera.openSettings')}
          onPress={handleOpenSettings}
        />
      )}
      {access.status === 'failed' && (
        <Button
          icon={RotateCcw}
          title={t('common.tryAgain')}
          onPress={access.requestAccess}
        />
      )}
      <Button
        variant={access.status === 'noDevice' ? 'primary' : 'secondary'}
        icon={ImageIcon}
        title={t('camera.pickInstead')}
        onPress={photoReader.readPickedPhoto}
      />
    </ButtonGroup>
  );

  return (
    <ScreenLayout topBar={topBar} footer={footer}>
      {errorMessage && (
        <Notice icon={CircleAlert} tone="error" title={errorMessage} />
      )}
      <EmptyState
        icon={CameraOff}
        title={t(`camera.${access.status}.title`)}
        message={t(`camera.${access.status}.message`)}
      />
    </ScreenLayout>
  );
};
