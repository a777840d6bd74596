import { Button } from '../../components/common/Button';
import { MessageLayout } from '../../components/common/MessageLayout';
import { TopBar } from '../../components/common/TopBar';
import { APP_NAME } from '../../constants/app';
import { useLocale } from '../../context/LocaleContext';
import { CircleAlert } from '../../theme/icons';

const UnexpectedErrorScreen = ({ onRecover }) => {
  const { t } = useLocale();

  return (
    <MessageLayout
      topBar={<TopBar title={APP_NAME} titleLang="en" />}
      icon={CircleAlert}
      title={t('errors.unexpectedTitle')}
      message={t('errors.unexpectedMessage')}
    >
      <Button title={t('common.goHome')} onPress={onRecover} />
    </MessageLayout>
  );
};

export default UnexpectedErrorScreen;
