import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAreVoicesLoaded } from '../../hooks/useAreVoicesLoaded';
import { useHasVoice } from '../../hooks/useHasVoice';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useObservable } from '../../hooks/useObservable';
import { createFormatter } from '../../i18n/formatter';
import { buildReadingScript } from '../../services/reading/readingScript';
import { getLocalIsoDate } from '../../utils/dates';

/**
 * Messages are spoken in the interface language or, if only the body's language has a voice, in
 * that one. Numbers are formatted for the voice's region, whose decimal mark it expects.
 */
function useSpeechFormatter(bodyLang) {
  const { voiceCatalog } = useServices();
  const interfaceLang = useLocale().lang;
  const hasInterfaceVoice = useHasVoice(interfaceLang);
  const lang =
    useHasVoice(bodyLang) && !hasInterfaceVoice ? bodyLang : interfaceLang;
  const region = useObservable(
    voiceCatalog,
    () => voiceCatalog.selectVoice(lang)?.region,
  );
  const { t, ready: isCatalogueLoaded } = useTranslation('translation', {
    lng: lang,
  });
  const speechFormatter = useMemo(
    () => createFormatter({ t, lang, region }),
    [lang, region, t],
  );

  return { isCatalogueLoaded, speechFormatter };
}

/** Builds the script again only when what is shown or spoken changes, since that restarts speech. */
export function useReadingScript(read, translation) {
  const {
    text,
    lang,
    kind,
    keyFacts,
    lowConfidence,
    cutOffEdges,
    isTruncated,
  } = read;
  const { voiceCatalog } = useServices();
  const displayFormatter = useLocale();
  const bodyLang = translation?.lang ?? lang;
  const { isCatalogueLoaded, speechFormatter } = useSpeechFormatter(bodyLang);
  const areVoicesLoaded = useAreVoicesLoaded();
  // A medicine can expire while its read stays open in the background.
  useIsInForeground();
  const isExpired =
    Boolean(keyFacts?.expiry) && keyFacts.expiry < getLocalIsoDate(new Date());
  // Joined into a string, so that a refresh which finds the same voices changes nothing.
  const langsWithoutVoice = useObservable(voiceCatalog, ({ status }) =>
    [speechFormatter.lang, lang, bodyLang]
      .filter(
        usedLang => status !== 'loading' && !voiceCatalog.selectVoice(usedLang),
      )
      .join(),
  );

  const script = useMemo(
    () =>
      buildReadingScript({
        read: {
          text,
          lang,
          kind,
          keyFacts,
          lowConfidence,
          cutOffEdges,
          isTruncated,
        },
        translation,
        displayFormatter,
        speechFormatter,
        hasVoice: voiceLang => !langsWithoutVoice.includes(voiceLang),
        isExpired,
      }),
    [
      cutOffEdges,
      displayFormatter,
      isExpired,
      isTruncated,
      keyFacts,
      kind,
      lang,
      langsWithoutVoice,
      lowConfidence,
      speechFormatter,
      text,
      translation,
    ],
  );

  return { isReadyToSpeak: areVoicesLoaded && isCatalogueLoaded, script };
}
