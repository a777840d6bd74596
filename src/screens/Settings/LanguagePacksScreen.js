import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { TopBar } from '../../components/common/TopBar';
import { RequiredPacks } from '../../components/settings/RequiredPacks';
import { TranslationPackRow } from '../../components/settings/TranslationPackRow';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useSetting } from '../../hooks/useSetting';
import { selectRequiredPacks } from '../../services/translation/languagePackManager';

const LanguagePacksScreen = ({ navigation }) => {
  const { packs } = useObservable(useServices().languagePackManager);
  const { t } = useLocale();
  const requiredPacks = selectRequiredPacks(
    packs,
    useSetting('readLang'),
    useSetting('listenLang'),
  );

  return (
    <ScreenLayout
      topBar={<TopBar title={t('packs.title')} onBack={navigation.goBack} />}
    >
      <RequiredPacks isRemovable title={t('packs.inUse')} />
      <Section title={t('packs.others')}>
        {packs
          .filter(pack => !requiredPacks.includes(pack))
          .map(pack => (
            <TranslationPackRow key={pack.lang} isRemovable pack={pack} />
          ))}
      </Section>
    </ScreenLayout>
  );
};

export default LanguagePacksScreen;
