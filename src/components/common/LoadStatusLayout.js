import { useLocale } from '../../context/LocaleContext';
import { CircleAlert, RotateCcw } from '../../theme/icons';
import { Button } from './Button';
import { MessageLayout } from './MessageLayout';

/** The screen for stored data whose `status` is 'loading' or 'failed'. */
export const LoadStatusLayout = ({ topBar, status, failureTitle, onRetry }) => {
  const { t } = useLocale();

  if (status === 'loading') {
    return <MessageLayout topBar={topBar} title={t('common.loading')} />;
  }
  return (
    <MessageLayout topBar={topBar} icon={CircleAlert} title={failureTitle}>
      <Button icon={RotateCcw} title={t('common.tryAgain')} onPress={onRetry} />
    </MessageLayout>
  );
};
