import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useVoiceOptions } from '../../hooks/useVoiceOptions';
import { useVoiceSample } from '../../hooks/useVoiceSample';
import { Volume2 } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { RadioCard } from '../common/RadioCard';
import { MissingVoiceNotice } from './MissingVoiceNotice';
import { SampleSentence } from './SampleSentence';

export const VoicePicker = () => {
  const { t } = useLocale();
  const updateSettings = useUpdateSettings();
  const voiceOptions = useVoiceOptions();
  const sample = useVoiceSample();

  const selectVoice = voiceId => {
    updateSettings({ voiceId });
    sample.playSample();
  };

  if (!sample.hasVoice) {
    return <MissingVoiceNotice lang={sample.lang} />;
  }
  return (
    <>
      <SampleSentence sample={sample} />
      <View role="radiogroup" aria-label={t('voice.title')} style={styles.list}>
        {voiceOptions.map(({ id, name, region, fullName, isSelected }) => (
          <View key={id} style={styles.option}>
            <RadioCard
              title={name}
              description={region}
              isSelected={isSelected}
              onPress={() => selectVoice(id)}
              style={styles.radio}
            />
            <IconButton
              variant="tinted"
              icon={Volume2}
              label={t('voice.hearVoice', { name: fullName })}
              onPress={() => sample.playSample(id)}
            />
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  option: { flexDirection: 'row', gap: SPACING.sm },
  radio: { flex: 1 },
});
