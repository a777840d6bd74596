import { useEffect, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TopBar } from '../../components/common/TopBar';
import { ContactFields } from '../../components/contacts/ContactFields';
import { DiscardDialog } from '../../components/contacts/DiscardDialog';
import { useLocale } from '../../context/LocaleContext';
import { useContactForm } from '../../hooks/useContactForm';

const ContactFormScreen = ({ navigation, route }) => {
  const contact = route.params?.contact;
  const { t } = useLocale();
  const form = useContactForm(contact);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  // An incoming share or shortcut opens on top of a route that has this parameter.
  useEffect(() => {
    navigation.setParams({ hasUnsavedChanges: form.hasUnsavedChanges });
  }, [form.hasUnsavedChanges, navigation]);

  // Leaves in an effect, so that `usePreventRemove` has seen that nothing is unsaved.
  useEffect(() => {
    if (form.status === 'saved') {
      navigation.goBack();
    }
  }, [form.status, navigation]);

  return (
    <ScreenLayout
      topBar={
        <TopBar
          title={t(contact ? 'contacts.edit' : 'contacts.add')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          title={t('contacts.save')}
          isLoading={form.status === 'saving'}
          onPress={form.submitForm}
        />
      }
    >
      <ContactFields form={form} />
      {blockedAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default ContactFormScreen;
