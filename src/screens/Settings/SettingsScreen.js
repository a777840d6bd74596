import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { OptionRow } from '../../components/common/OptionRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TopBar } from '../../components/common/TopBar';
import { ShortcutControl } from '../../components/settings/ShortcutControl';
import { MAX_CONTACT_COUNT } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { Info, Trash2, Users, Zap } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { LanguagesSection } from './LanguagesSection';
import { ListeningSection } from './ListeningSection';
import { SeeingSection } from './SeeingSection';

const SettingsScreen = ({ navigation }) => {
  const { contactRepository, historyRepository } = useServices();
  const { t } = useLocale();
  const { contacts, status: contactsStatus } = useObservable(contactRepository);
  const autoReadOnShortcut = useSetting('autoReadOnShortcut');
  const updateSettings = useUpdateSettings();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <ScreenLayout
      topBar={<TopBar title={t('settings.title')} onBack={navigation.goBack} />}
    >
      <ListeningSection />
      <SeeingSection />
      <LanguagesSection />
      <Section title={t('shortcut.title')}>
        <ShortcutControl style={styles.shortcutControl} />
        <SwitchRow
          icon={Zap}
          title={t('shortcut.autoRead')}
          isOn={autoReadOnShortcut}
          onChange={isOn => updateSettings({ autoReadOnShortcut: isOn })}
        />
      </Section>
      <Section title={t('settings.family')}>
        <OptionRow
          icon={Users}
          title={t('contacts.title')}
          description={
            contactsStatus === 'ready' &&
            t('settings.contactCount', {
              total: contacts.length,
              limit: MAX_CONTACT_COUNT,
            })
          }
          onPress={() => navigation.navigate('Contacts')}
        />
      </Section>
      <Section title={t('settings.privacy')}>
        <OptionRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <OptionRow
          icon={Trash2}
          tone="error"
          title={t('settings.deleteAll')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Section>
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          closeLabel={t('common.cancel')}
          successMessage={t('settings.deletedAll')}
          onDelete={historyRepository.deleteAllReads}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  shortcutControl: { paddingVertical: SPACING.lg },
});

export default SettingsScreen;
