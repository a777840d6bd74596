import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAreVoicesLoaded } from '../../hooks/useAreVoicesLoaded';
import { useHasVoice } from '../../hooks/useHasVoice';
import { useObservable } from '../../hooks/useObservable';
import { useSetting } from '../../hooks/useSetting';
import {
  RECOGNITION_PACK_SIZE_MB,
  selectRequiredPacks,
} from '../../services/translation/languagePackManager';
import { ScanText, Volume2, WifiOff } from '../../theme/icons';
import { ControlRow } from '../common/ControlRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { StatusPill } from '../common/StatusPill';
import { InstallVoiceButton } from '../InstallVoiceButton';
import { TranslationPackRow } from './TranslationPackRow';

const VoicePackRow = ({ lang }) => {
  const { t, formatLanguage } = useLocale();
  const areVoicesLoaded = useAreVoicesLoaded();
  const hasVoice = useHasVoice(lang);
  const title = t('packs.voice', { language: formatLanguage(lang) });

  if (!areVoicesLoaded) {
    return (
      <ControlRow
        icon={Volume2}
        title={title}
        description={t('common.loading')}
      />
    );
  }
  return (
    <ControlRow
      icon={Volume2}
      title={title}
      description={t(hasVoice ? 'packs.voiceInstalled' : 'packs.voiceAbsent')}
    >
      {hasVoice ? (
        <StatusPill text={t('packs.readyStatus')} />
      ) : (
        <InstallVoiceButton
          size="small"
          variant="tinted"
          label={`${t('voice.install')}: ${title}`}
        />
      )}
    </ControlRow>
  );
};

/** The packs that the reading and listening languages need, with a warning while off Wi-Fi. */
export const RequiredPacks = ({ title, isRemovable = false }) => {
  const { packs, connection } = useObservable(
    useServices().languagePackManager,
  );
  const { t, formatLanguage } = useLocale();
  const readLang = useSetting('readLang');
  const listenLang = useSetting('listenLang');

  return (
    <>
      {connection !== 'wifi' && (
        <Notice
          icon={WifiOff}
          tone="warning"
          title={t('packs.needsWifi')}
          message={t('packs.needsWifiMessage')}
        />
      )}
      <Section title={title}>
        <ControlRow
          icon={ScanText}
          title={t('packs.ocr', { language: formatLanguage(readLang) })}
          description={t('packs.builtIn', { size: RECOGNITION_PACK_SIZE_MB })}
        >
          <StatusPill text={t('packs.readyStatus')} />
        </ControlRow>
        {selectRequiredPacks(packs, readLang, listenLang).map(pack => (
          <TranslationPackRow
            key={pack.lang}
            pack={pack}
            isRemovable={isRemovable}
          />
        ))}
        {[...new Set([listenLang, readLang])].map(lang => (
          <VoicePackRow key={lang} lang={lang} />
        ))}
      </Section>
    </>
  );
};
