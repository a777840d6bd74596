import { useEffect, useState } from 'react';
import { LoadStatusLayout } from '../../components/common/LoadStatusLayout';
import { TopBar } from '../../components/common/TopBar';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { ReadingView } from './ReadingView';

/** Keeps the session of `route.params.readId` open for as long as the screen exists. */
const ReadingScreen = ({ navigation, route }) => {
  const { readId } = route.params;
  const { readSessions } = useServices();
  const { t } = useLocale();
  const [session] = useState(() => readSessions.openSession(readId));
  const status = useObservable(session, state => state.status);

  useEffect(
    () => () => {
      readSessions.closeSession(readId);
    },
    [readId, readSessions],
  );

  if (status !== 'ready') {
    return (
      <LoadStatusLayout
        topBar={<TopBar title={t('kinds.other')} onBack={navigation.goBack} />}
        status={status}
        failureTitle={t('reading.loadFailed')}
        onRetry={() => session.loadRead(readId)}
      />
    );
  }
  return <ReadingView session={session} />;
};

export default ReadingScreen;
