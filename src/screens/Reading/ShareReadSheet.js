import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { OptionRow } from '../../components/common/OptionRow';
import { Sheet } from '../../components/common/Sheet';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAbortableTask } from '../../hooks/useAbortableTask';
import { useHasVoice } from '../../hooks/useHasVoice';
import { AudioLines, FileText, HeartHandshake } from '../../theme/icons';
import { TaskProgress } from './TaskProgress';

/** `body` is the `{text, lang}` on screen: the paper's own or its translation. */
export const ShareReadSheet = ({ session, body: { text, lang }, onClose }) => {
  const { readSharer } = useServices();
  const { t } = useLocale();
  const { startTask } = useAbortableTask();
  const hasVoice = useHasVoice(lang);
  const [canCreateAudio, setCanCreateAudio] = useState(false);
  const [audioFraction, setAudioFraction] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const readId = session.getState().read.id;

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
          icon={HeartHandshake}
          title={t('share.family')}
          onPress={handleSendToFamily}
        />
        <OptionRow
          icon={FileText}
          title={t('share.text')}
          onPress={() => closeAfterSharing(readSharer.shareText(text))}
        />
        {canCreateAudio && hasVoice && (
          <OptionRow
            icon={AudioLines}
            title={t('share.audio')}
            onPress={handleShareAudio}
          />
        )}
      </View>
    </Sheet>
  );
};
