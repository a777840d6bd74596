import { useState } from 'react';
import { Sheet } from '../../components/common/Sheet';
import { LanguageList } from '../../components/settings/LanguageList';
import { ALL_LANGS } from '../../constants/languages';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useSetting } from '../../hooks/useSetting';
import { selectRequiredPacks } from '../../services/translation/languagePackManager';
import { PackDownloadOffer } from './PackDownloadOffer';
import { TranslationTask } from './TranslationTask';

/** Leads through whichever steps are needed: choose a language, download its packs, translate. */
export const TranslationSheet = ({ session, onTranslated, onClose }) => {
  const { packs } = useObservable(useServices().languagePackManager);
  const { t, formatLanguage } = useLocale();
  const listenLang = useSetting('listenLang');
  const { read } = session.getState();
  const [targetLang, setTargetLang] = useState(
    read.lang === listenLang ? null : listenLang,
  );

  const handleTargetSelect = lang =>
    lang === read.translatedLang ? onTranslated() : setTargetLang(lang);

  if (!targetLang) {
    return (
      <Sheet
        title={t('translate.chooseTarget')}
        closeLabel={t('common.cancel')}
        onClose={onClose}
      >
        <LanguageList
          label={t('translate.chooseTarget')}
          langs={ALL_LANGS.filter(lang => lang !== read.lang)}
          selectedLang={read.translatedLang}
          onSelect={handleTargetSelect}
        />
      </Sheet>
    );
  }

  const missingPacks = selectRequiredPacks(packs, read.lang, targetLang).filter(
    pack => pack.state !== 'ready',
  );
  const title = t('translate.direction', {
    source: formatLanguage(read.lang),
    target: formatLanguage(targetLang),
  });

  return (
    <Sheet
      title={title}
      closeLabel={t(missingPacks.length > 0 ? 'common.close' : 'common.cancel')}
      onClose={onClose}
    >
      {missingPacks.length > 0 ? (
        <PackDownloadOffer packs={missingPacks} />
      ) : (
        <TranslationTask
          session={session}
          targetLang={targetLang}
          onTranslated={onTranslated}
        />
      )}
    </Sheet>
  );
};
