import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { useLocale } from '../../context/LocaleContext';
import { Star } from '../../theme/icons';
import { SPACING, TARGET_SIZE } from '../../theme/metrics';

const FILTERS = [
  { titleKey: 'history.all', isStarredOnly: false },
  { titleKey: 'history.starred', isStarredOnly: true, icon: Star },
];

export const HistoryFilter = ({ isStarredOnly, onChange }) => {
  const { t } = useLocale();

  return (
    <Card role="radiogroup" style={styles.group}>
      {FILTERS.map(filter => (
        <Button
          key={filter.titleKey}
          role="radio"
          aria-checked={filter.isStarredOnly === isStarredOnly}
          variant={filter.isStarredOnly === isStarredOnly ? 'primary' : 'plain'}
          icon={filter.icon}
          title={t(filter.titleKey)}
          onPress={() => onChange(filter.isStarredOnly)}
          style={styles.option}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  option: { flexGrow: 1, minWidth: '42%', minHeight: TARGET_SIZE.minimum },
});
