import { StyleSheet } from 'react-native';
import { ControlRow } from '../../components/common/ControlRow';
import { Section } from '../../components/common/Section';
import { Stepper } from '../../components/common/Stepper';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ThemedText } from '../../components/common/ThemedText';
import { TEXT_SCALE_RANGE } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ALargeSmall, Contrast } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';

export const SeeingSection = () => {
  const { t, formatPercent } = useLocale();
  const textScale = useSetting('textScale');
  const highContrast = useSetting('highContrast');
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.seeing')}>
      <ControlRow
        icon={ALargeSmall}
        title={t('settings.textSize')}
        description={formatPercent(textScale)}
      >
        <Stepper
          value={textScale}
          range={TEXT_SCALE_RANGE}
          formatValue={formatPercent}
          decreaseLabel={t('settings.smallerText')}
          increaseLabel={t('settings.largerText')}
          onChange={newTextScale => updateSettings({ textScale: newTextScale })}
        />
      </ControlRow>
      <ThemedText variant="reading" scale={textScale} style={styles.sample}>
        {t('settings.textSample')}
      </ThemedText>
      <SwitchRow
        icon={Contrast}
        title={t('settings.highContrast')}
        isOn={highContrast}
        onChange={isOn => updateSettings({ highContrast: isOn })}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  sample: { paddingVertical: SPACING.sm },
});
