import { RadioCard } from '../../components/common/RadioCard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TopBar } from '../../components/common/TopBar';
import { LanguageList } from '../../components/settings/LanguageList';
import { ALL_LANGS, RECOGNITION_LANGS } from '../../constants/languages';
import { useLocale } from '../../context/LocaleContext';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

/** Chooses `route.params.settingName`: 'readLang', 'listenLang' or 'uiLang'. */
const LanguageScreen = ({ navigation, route }) => {
  const { settingName } = route.params;
  const { t } = useLocale();
  const selectedLang = useSetting(settingName);
  const updateSettings = useUpdateSettings();
  const title = t(`settings.${settingName}`);

  const handleSelect = lang => updateSettings({ [settingName]: lang });

  return (
    <ScreenLayout topBar={<TopBar title={title} onBack={navigation.goBack} />}>
      <LanguageList
        label={title}
        langs={settingName === 'readLang' ? RECOGNITION_LANGS : ALL_LANGS}
        selectedLang={selectedLang}
        onSelect={handleSelect}
      >
        {settingName === 'uiLang' && (
          <RadioCard
            title={t('settings.sameAsListening')}
            isSelected={selectedLang === null}
            onPress={() => handleSelect(null)}
          />
        )}
      </LanguageList>
    </ScreenLayout>
  );
};

export default LanguageScreen;
