import { useEffect, useState } from 'react';
import { Button } from '../../components/common/Button';
import { MessageLayout } from '../../components/common/MessageLayout';
import { TopBar } from '../../components/common/TopBar';
import { APP_NAME } from '../../constants/app';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt';
import { formatReadError } from '../../i18n/formatReadError';
import { CircleAlert } from '../../theme/icons';

/** Shows while a share from another app is being recognised, or why it cannot be read. */
const IncomingShareScreen = ({ navigation, route }) => {
  const { share } = route.params;
  const { readSessions, recognitionPipeline } = useServices();
  const { t } = useLocale();
  const startTask = useAbortableTask();
  const [error, setError] = useState(null);
  const errorMessage = error && formatReadError(t, error);

  useSpokenPrompt(errorMessage);

  useEffect(() => {
    recognitionPipeline
      .receiveShare(share, startTask())
      .then(page =>
        navigation.replace('Reading', {
          readId: readSessions.startSession(page),
        }),
      )
      .catch(setError);
  }, [navigation, readSessions, recognitionPipeline, share, startTask]);

  const topBar = (
    <TopBar
      title={APP_NAME}
      titleLang="en"
      shouldFocusTitle={false}
      onBack={navigation.goBack}
    />
  );

  if (!errorMessage) {
    return <MessageLayout topBar={topBar} title={t('camera.reading')} />;
  }
  return (
    <MessageLayout topBar={topBar} icon={CircleAlert} title={errorMessage}>
      <Button title={t('common.close')} onPress={navigation.goBack} />
    </MessageLayout>
  );
};

export default IncomingShareScreen;
