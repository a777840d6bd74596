import { Button } from '../../components/common/Button';
import { ButtonGroup } from '../../components/common/ButtonGroup';
import { OptionRow } from '../../components/common/OptionRow';
import { Section } from '../../components/common/Section';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useToast } from '../../hooks/useToast';
import { Phone, Send, Users } from '../../theme/icons';
import { ContactCard } from './ContactCard';
import { ContactListLayout } from './ContactListLayout';
import { LastPaperCard } from './LastPaperCard';

const FamilyHelpScreen = ({ navigation }) => {
  const {
    adapters,
    contactRepository,
    historyRepository,
    readFiles,
    readSharer,
  } = useServices();
  const { t } = useLocale();
  const { showError } = useToast();
  const { contacts } = useObservable(contactRepository);
  const lastSummary = useObservable(
    historyRepository,
    state => state.summaries[0],
  );
  const photoPaths = lastSummary?.imagePaths.map(readFiles.resolveImagePath);

  const handleCall = phone =>
    adapters.linking
      .openDialer(phone)
      .catch(() => showError(t('family.dialerFailed')));

  const handleSendPhoto = async () => {
    if (historyRepository.getState().status === 'failed') {
      showError(t('history.loadFailed'));
      historyRepository.loadIndex();
      return;
    }
    if (!lastSummary) {
      showError(t('family.noPaper'));
      return;
    }
    try {
      const { id: readId, text } = await historyRepository.loadRead(
        lastSummary.id,
      );
      await readSharer.sharePhotos({
        readId,
        photoPaths,
        caption: t('share.caption'),
        text,
      });
    } catch {
      showError(t('share.failed'));
    }
  };

  return (
    <ContactListLayout title={t('home.family')}>
      {contacts.map(contact => (
        <ContactCard key={contact.id} contact={contact}>
          <ButtonGroup>
            <Button
              size="large"
              icon={Phone}
              title={t('family.call')}
              label={t('family.callName', { name: contact.name })}
              onPress={() => handleCall(contact.phone)}
            />
            <Button
              size="large"
              variant="secondary"
              icon={Send}
              title={t('family.sendPhoto')}
              label={t('family.sendPhotoName', { name: contact.name })}
              onPress={handleSendPhoto}
            />
          </ButtonGroup>
        </ContactCard>
      ))}
      {lastSummary && (
        <LastPaperCard summary={lastSummary} photoPath={photoPaths[0]} />
      )}
      <Section>
        <OptionRow
          icon={Users}
          title={t('contacts.title')}
          onPress={() => navigation.navigate('Contacts')}
        />
      </Section>
    </ContactListLayout>
  );
};

export default FamilyHelpScreen;
