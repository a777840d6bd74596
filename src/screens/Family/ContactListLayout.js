import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button';
import { LoadStatusLayout } from '../../components/common/LoadStatusLayout';
import { MessageLayout } from '../../components/common/MessageLayout';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TopBar } from '../../components/common/TopBar';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { HeartHandshake, UserPlus } from '../../theme/icons';

/** Shows `children` once there are contacts, and the loading, failed or empty state until then. */
export const ContactListLayout = ({ title, footer, children }) => {
  const { contactRepository } = useServices();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { status, contacts } = useObservable(contactRepository);
  const topBar = <TopBar title={title} onBack={navigation.goBack} />;

  if (status !== 'ready') {
    return (
      <LoadStatusLayout
        topBar={topBar}
        status={status}
        failureTitle={t('contacts.loadFailed')}
        onRetry={contactRepository.loadContacts}
      />
    );
  }
  if (contacts.length === 0) {
    return (
      <MessageLayout
        topBar={topBar}
        icon={HeartHandshake}
        title={t('family.empty')}
      >
        <Button
          icon={UserPlus}
          title={t('common.add')}
          onPress={() => navigation.navigate('ContactForm')}
        />
      </MessageLayout>
    );
  }
  return (
    <ScreenLayout topBar={topBar} footer={footer}>
      {children}
    </ScreenLayout>
  );
};
