import { RATE_RANGE } from '../../constants/limits';
import { useLocale } from '../../context/LocaleContext';
import { useSetting } from '../../hooks/useSetting';
import { Stepper } from '../common/Stepper';

export const SpeedStepper = ({ onChange, children }) => {
  const { t, formatRate } = useLocale();

  return (
    <Stepper
      value={useSetting('rate')}
      range={RATE_RANGE}
      formatValue={formatRate}
      decreaseLabel={t('settings.slower')}
      increaseLabel={t('settings.faster')}
      onChange={onChange}
    >
      {children}
    </Stepper>
  );
};
