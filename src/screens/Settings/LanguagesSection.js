import { useNavigation } from '@react-navigation/native';
import { OptionRow } from '../../components/common/OptionRow';
import { Section } from '../../components/common/Section';
import { LANGUAGES } from '../../constants/languages';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useSetting } from '../../hooks/useSetting';
import { Download, Ear, Globe, ScanText } from '../../theme/icons';

const LanguageRow = ({ icon, settingName }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const lang = useSetting(settingName);

  return (
    <OptionRow
      icon={icon}
      title={t(`settings.${settingName}`)}
      description={
        lang ? LANGUAGES[lang].nativeName : t('settings.sameAsListening')
      }
      onPress={() => navigation.navigate('Language', { settingName })}
    />
  );
};

export const LanguagesSection = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { packs } = useObservable(useServices().languagePackManager);

  return (
    <Section title={t('settings.languages')}>
      <LanguageRow icon={ScanText} settingName="readLang" />
      <LanguageRow icon={Ear} settingName="listenLang" />
      <LanguageRow icon={Globe} settingName="uiLang" />
      <OptionRow
        icon={Download}
        title={t('packs.title')}
        description={t('settings.packCount', {
          total: packs.filter(pack => pack.state === 'ready').length,
        })}
        onPress={() => navigation.navigate('LanguagePacks')}
      />
    </Section>
  );
};
