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
    <Card role="tablist" style={styles.tabs}>
      {FILTERS.map(filter => (
        <Button
          key={filter.titleKey}
          role="tab"
          aria-selected={filter.isStarredOnly === isStarredOnly}
          variant={filter.isStarredOnly === isStarredOnly ? 'primary' : 'plain'}
          icon={filter.icon}
          title={t(filter.titleKey)}
          onPress={() => onChange(filter.isStarredOnly)}
          style={styles.tab}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  tab: { flexGrow: 1, minWidth: '42%', minHeight: TARGET_SIZE.minimum },
});
