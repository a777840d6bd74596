import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { InstallVoiceButton } from '../../components/InstallVoiceButton';
import { useLocale } from '../../context/LocaleContext';
import {
  Camera,
  Crop,
  Info,
  Languages,
  TriangleAlert,
  VolumeX,
} from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { useReadingContext } from './ReadingContext';
import { SpokenNotice } from './SpokenNotice';

const RetakeButton = () => {
  const { actions } = useReadingContext();
  const { t } = useLocale();
  return (
    <Button
      variant="secondary"
      icon={Camera}
      title={t('reading.retake')}
      onPress={actions.retakePage}
    />
  );
};

const NOTICE_APPEARANCES = {
  checkPaper: { icon: TriangleAlert },
  cutOff: { icon: Crop, action: <RetakeButton /> },
  lowConfidence: { icon: TriangleAlert, action: <RetakeButton /> },
  missingVoice: { icon: VolumeX, action: <InstallVoiceButton /> },
  numbersChanged: { icon: TriangleAlert },
  truncated: { icon: Info },
};

export const NoticeRow = ({ row, surfaceStyle }) => (
  <SpokenNotice
    tone="warning"
    passage={row.passages[0]}
    style={[styles.notice, surfaceStyle]}
    {...NOTICE_APPEARANCES[row.name]}
  />
);

export const TranslationRow = ({ row, surfaceStyle }) => {
  const { t, formatLanguage } = useLocale();

  return (
    <Notice
      icon={Languages}
      title={t('translate.direction', {
        source: formatLanguage(row.sourceLang),
        target: formatLanguage(row.targetLang),
      })}
      message={t('translate.attribution')}
      style={[styles.notice, surfaceStyle]}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
