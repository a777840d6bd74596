import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { CaptionedValue } from '../../components/common/CaptionedValue';
import { Card } from '../../components/common/Card';
import { Slider } from '../../components/common/Slider';
import { MissingVoiceNotice } from '../../components/settings/MissingVoiceNotice';
import { SampleSentence } from '../../components/settings/SampleSentence';
import { SpeedStepper } from '../../components/settings/SpeedStepper';
import { RATE_RANGE } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useVoiceSample } from '../../hooks/useVoiceSample';
import { Volume2 } from '../../theme/icons';

export const SpeedStep = () => {
  const { t, formatRate } = useLocale();
  const rate = useSetting('rate');
  const updateSettings = useUpdateSettings();
  const sample = useVoiceSample();

  const handleRateChange = newRate => {
    updateSettings({ rate: newRate });
    sample.playSample();
  };

  return (
    <>
      <Card>
        <SpeedStepper onChange={handleRateChange}>
          <CaptionedValue
            caption={t('settings.speed')}
            text={formatRate(rate)}
            variant="display"
            style={styles.rate}
          />
        </SpeedStepper>
        <Slider
          label={t('settings.speed')}
          value={rate}
          valueText={formatRate(rate)}
          range={RATE_RANGE}
          onChange={handleRateChange}
        />
      </Card>
      {sample.hasVoice ? (
        <SampleSentence sample={sample}>
          <Button
            variant="tinted"
            icon={Volume2}
            title={t('voice.hearSample')}
            onPress={sample.playSample}
          />
        </SampleSentence>
      ) : (
        <MissingVoiceNotice lang={sample.lang} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  rate: { flex: 1 },
});
