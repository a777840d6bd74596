import { useLocale } from '../../context/LocaleContext';
import { useSetting } from '../../hooks/useSetting';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt';
import { formatReadError } from '../../i18n/formatReadError';
import { CameraUnavailable } from './CameraUnavailable';
import { LiveCamera } from './LiveCamera';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoReader } from './usePhotoReader';

const CameraScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useLocale();
  const access = useCameraAccess();
  const photoReader = usePhotoReader(params);
  const autoReadOnShortcut = useSetting('autoReadOnShortcut');
  const errorMessage =
    photoReader.error && formatReadError(t, photoReader.error);

  useSpokenPrompt(errorMessage);

  if (access.status !== 'checking' && access.status !== 'granted') {
    return (
      <CameraUnavailable
        access={access}
        photoReader={photoReader}
        errorMessage={errorMessage}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <LiveCamera
      access={access}
      photoReader={photoReader}
      errorMessage={errorMessage}
      capturesAutomatically={
        Boolean(params.isShortcutLaunch) && autoReadOnShortcut
      }
      onCaptureStart={() => navigation.setParams({ isShortcutLaunch: false })}
      onBack={navigation.goBack}
    />
  );
};

export default CameraScreen;
