import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { ControlRow } from '../../components/common/ControlRow';
import { OptionRow } from '../../components/common/OptionRow';
import { Section } from '../../components/common/Section';
import { SampleSentence } from '../../components/settings/SampleSentence';
import { SpeedStepper } from '../../components/settings/SpeedStepper';
import { useLocale } from '../../context/LocaleContext';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useVoiceOptions } from '../../hooks/useVoiceOptions';
import { useVoiceSample } from '../../hooks/useVoiceSample';
import { Gauge, MicVocal } from '../../theme/icons';

export const ListeningSection = () => {
  const navigation = useNavigation();
  const { t, formatRate } = useLocale();
  const rate = useSetting('rate');
  const updateSettings = useUpdateSettings();
  const selectedVoice = useVoiceOptions().find(option => option.isSelected);
  const sample = useVoiceSample();
  const [isSampleVisible, setIsSampleVisible] = useState(false);

  const handleRateChange = newRate => {
    updateSettings({ rate: newRate });
    setIsSampleVisible(sample.hasVoice);
    sample.playSample();
  };

  return (
    <>
      <Section title={t('settings.listening')}>
        <OptionRow
          icon={MicVocal}
          title={t('voice.title')}
          description={selectedVoice?.fullName ?? t('voice.none')}
          onPress={() => navigation.navigate('Voice')}
        />
        <ControlRow
          icon={Gauge}
          title={t('settings.speed')}
          description={formatRate(rate)}
        >
          <SpeedStepper onChange={handleRateChange} />
        </ControlRow>
      </Section>
      {isSampleVisible && <SampleSentence sample={sample} />}
    </>
  );
};
