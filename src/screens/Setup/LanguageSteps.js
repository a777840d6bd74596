import { LanguageList } from '../../components/settings/LanguageList';
import { ALL_LANGS, RECOGNITION_LANGS } from '../../constants/languages';
import { useLocale } from '../../context/LocaleContext';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export const ReadLangStep = () => {
  const { t } = useLocale();
  const readLang = useSetting('readLang');
  const listenLang = useSetting('listenLang');
  const updateSettings = useUpdateSettings();

  // The listening language follows the reading language until it is chosen to differ.
  const handleSelect = lang =>
    updateSettings({
      readLang: lang,
      listenLang: listenLang === readLang ? lang : listenLang,
    });

  return (
    <LanguageList
      label={t('settings.readLang')}
      langs={RECOGNITION_LANGS}
      selectedLang={readLang}
      onSelect={handleSelect}
    />
  );
};

export const ListenLangStep = () => {
  const { t } = useLocale();
  const updateSettings = useUpdateSettings();

  return (
    <LanguageList
      label={t('settings.listenLang')}
      langs={ALL_LANGS}
      selectedLang={useSetting('listenLang')}
      onSelect={listenLang => updateSettings({ listenLang })}
    />
  );
};
