import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { Minus, Plus } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { snapToRange } from '../../utils/numbers';
import { IconButton } from './IconButton';

/** Minus and plus buttons around `children`. Every press counts. */
export const Stepper = ({
  value,
  range,
  formatValue,
  decreaseLabel,
  increaseLabel,
  onChange,
  children,
}) => {
  const { announcer } = useServices();

  const stepValue = stepCount => {
    const newValue = snapToRange(value + stepCount * range.step, range);
    announcer.announceIfSilent(formatValue(newValue));
    onChange(newValue);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        allowsRepeat
        variant="tinted"
        icon={Minus}
        label={decreaseLabel}
        disabled={value <= range.min}
        onPress={() => stepValue(-1)}
      />
      {children}
      <IconButton
        allowsRepeat
        variant="tinted"
        icon={Plus}
        label={increaseLabel}
        disabled={value >= range.max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
