import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/common/OptionRow';
import { Sheet } from '../../components/common/Sheet';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { useHasVoice } from '../../hooks/useHasVoice';
import { listCaptureWarnings } from '../../services/reading/captureWarnings';
import { hasChangedNumbers } from '../../services/translation/numberCheck';
import { AudioLines, FileText, HeartHandshake } from '../../theme/icons';
import { TaskProgress } from './TaskProgress';

/** The recipient cannot see the screen, so its warnings about the text go first. */
function formatTextWithWarnings(read, body, t) {
  const isTranslation = body.lang !== read.lang;
  return [
    ...listCaptureWarnings(read).map(({ formatText }) => formatText({ t })),
    isTranslation &&
      hasChangedNumbers(read.text, body.text) &&
      t('translate.numbersChanged'),
    body.text,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** `body` is the `{text, lang}` on screen: the paper's own or its translation. */
export const ShareReadSheet = ({ session, body, onClose }) => {
  const { readSharer } = useServices();
  const { t } = useLocale();
  const startTask = useAbortableTask();
  const { read } = session.getState();
  const { lang } = body;
  const { t: translateToBodyLang } = useTranslation('translation', {
    lng: lang,
  });
  const text = useMemo(
    () => formatTextWithWarnings(read, body, translateToBodyLang),
    [body, read, translateToBodyLang],
  );
  const hasVoice = useHasVoice(lang);
  const [canCreateAudio, setCanCreateAudio] = useState(false);
  const [audioFraction, setAudioFraction] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const readId = read.id;

  useEffect(() => {
    readSharer.canCreateAudioFile().then(setCanCreateAudio);
  }, [readSharer]);

  // iOS cannot present its share sheet while this one is closing, so this one closes afterwards.
  const closeAfterSharing = sharing =>
    sharing.then(onClose, () => setErrorMessage(t('share.failed')));

  const handleSendToFamily = () =>
    closeAfterSharing(
      readSharer.sharePhotos({
        readId,
        photoPaths: session.getPhotoPaths(),
        caption: t('share.caption'),
        text,
      }),
    );

  const handleShareAudio = async () => {
    setErrorMessage(null);
    setAudioFraction(0);
    try {
      const path = await readSharer.createAudioFile({
        readId,
        text,
        lang,
        onProgress: setAudioFraction,
        signal: startTask(),
      });
      closeAfterSharing(readSharer.shareAudioFile(path));
    } catch {
      setErrorMessage(t('share.audioFailed'));
    }
    setAudioFraction(null);
  };

  if (audioFraction !== null) {
    return (
      <Sheet
        title={t('share.audio')}
        closeLabel={t('common.cancel')}
        onClose={onClose}
      >
        <TaskProgress
          label={t('share.audioProgress')}
          fraction={audioFraction}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      {errorMessage && <StatusMessage title={errorMessage} />}
      <View>
        <OptionRow
          keepsIcon
          icon={HeartHandshake}
          title={t('share.family')}
          onPress={handleSendToFamily}
        />
        <OptionRow
          keepsIcon
          icon={FileText}
          title={t('share.text')}
          onPress={() => closeAfterSharing(readSharer.shareText(text))}
        />
        {canCreateAudio && hasVoice && (
          <OptionRow
            keepsIcon
            icon={AudioLines}
            title={t('share.audio')}
            onPress={handleShareAudio}
          />
        )}
      </View>
    </Sheet>
  );
};
