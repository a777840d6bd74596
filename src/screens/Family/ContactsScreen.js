import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { MAX_CONTACT_COUNT } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useToast } from '../../hooks/useToast';
import {
  ArrowDown,
  ArrowUp,
  Info,
  Pencil,
  Trash2,
  UserPlus,
} from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { ContactCard } from './ContactCard';
import { ContactListLayout } from './ContactListLayout';

const ActionButton = props => (
  <IconButton variant="tinted" style={styles.actionButton} {...props} />
);

const ContactsScreen = ({ navigation }) => {
  const { contactRepository } = useServices();
  const { t } = useLocale();
  const { showError } = useToast();
  const { contacts } = useObservable(contactRepository);
  const [contactToDelete, setContactToDelete] = useState(null);
  const isFull = contacts.length >= MAX_CONTACT_COUNT;

  const handleMove = (id, targetIndex) =>
    contactRepository
      .moveContact(id, targetIndex)
      .catch(() => showError(t('common.saveFailed')));

  const addButton = (
    <Button
      icon={UserPlus}
      title={t('contacts.add')}
      onPress={() => navigation.navigate('ContactForm')}
    />
  );

  const renderContact = (contact, index) => {
    const { id, name } = contact;
    return (
      <ContactCard key={id} contact={contact}>
        <View style={styles.actions}>
          <ActionButton
            icon={ArrowUp}
            label={t('contacts.moveUp', { name })}
            disabled={index === 0}
            onPress={() => handleMove(id, index - 1)}
          />
          <ActionButton
            icon={ArrowDown}
            label={t('contacts.moveDown', { name })}
            disabled={index === contacts.length - 1}
            onPress={() => handleMove(id, index + 1)}
          />
          <ActionButton
            icon={Pencil}
            label={t('contacts.editName', { name })}
            onPress={() => navigation.navigate('ContactForm', { contact })}
          />
          <ActionButton
            variant="danger"
            icon={Trash2}
            label={t('contacts.deleteName', { name })}
            onPress={() => setContactToDelete(contact)}
          />
        </View>
      </ContactCard>
    );
  };

  return (
    <ContactListLayout
      title={t('contacts.title')}
      footer={!isFull && addButton}
    >
      {isFull && (
        <Notice
          icon={Info}
          title={t('contacts.limit', { limit: MAX_CONTACT_COUNT })}
        />
      )}
      {contacts.map(renderContact)}
      {contactToDelete && (
        <DeleteDialog
          title={t('contacts.deleteTitle')}
          message={contactToDelete.name}
          closeLabel={t('common.cancel')}
          onDelete={() => contactRepository.deleteContact(contactToDelete.id)}
          onClose={() => setContactToDelete(null)}
        />
      )}
    </ContactListLayout>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  actionButton: { flex: 1 },
});

export default ContactsScreen;
