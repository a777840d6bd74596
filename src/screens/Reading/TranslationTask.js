import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { useToast } from '../../hooks/useToast';
import { translateParagraphs } from '../../services/translation/paragraphTranslation';
import { RotateCcw } from '../../theme/icons';
import { TaskProgress } from './TaskProgress';

/** Translates the read when it mounts and saves the result. Unmounting cancels it. */
export const TranslationTask = ({ session, targetLang, onTranslated }) => {
  const { adapters, languagePackManager } = useServices();
  const { t } = useLocale();
  const { showError } = useToast();
  const startTask = useAbortableTask();
  const [fraction, setFraction] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  async function translateRead() {
    const { text, lang: sourceLang } = session.getState().read;
    setHasFailed(false);
    try {
      const request = {
        text,
        sourceLang,
        targetLang,
        onProgress: setFraction,
        signal: startTask(),
      };
      const translatedText = await translateParagraphs(
        adapters.translator,
        request,
      );
      session
        .setTranslation({ translatedText, translatedLang: targetLang })
        .catch(() => showError(t('common.saveFailed')));
      onTranslated();
    } catch {
      setHasFailed(true);
      // The phone may have removed a model, in which case the sheet offers it again.
      languagePackManager.refreshPacks();
    }
  }

  const handleMount = useEffectEvent(translateRead);
  useEffect(() => {
    handleMount();
  }, []);

  if (!hasFailed) {
    return <TaskProgress label={t('translate.progress')} fraction={fraction} />;
  }
  return (
    <>
      <StatusMessage title={t('translate.failed')} />
      <Button
        icon={RotateCcw}
        title={t('common.tryAgain')}
        onPress={translateRead}
      />
    </>
  );
};
