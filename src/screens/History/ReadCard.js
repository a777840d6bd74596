import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { getCardStyle } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { RowLabel } from '../../components/common/RowLabel';
import { Touchable } from '../../components/common/Touchable';
import { KIND_ICONS } from '../../components/kindIcons';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import { useStarErrorHandler } from '../../hooks/useStarErrorHandler';
import { getReadTitle } from '../../services/readSummaries';
import { Star } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';

export const ReadCard = memo(({ summary, onDeleteRequest }) => {
  const { historyRepository } = useServices();
  const navigation = useNavigation();
  const { t, formatAmount, formatDay } = useLocale();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const handleStarError = useStarErrorHandler();

  const { id, kind, starred } = summary;
  const title = getReadTitle(summary.excerpt);
  const details = [
    formatDay(summary.createdAt),
    summary.total && formatAmount(summary),
    summary.food && t(`facts.food.${summary.food}`),
  ].filter(Boolean);

  return (
    <View style={styles.card}>
      <Touchable
        label={[title, t(`kinds.${kind}`), ...details].join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDeleteRequest(summary)}
        onLongPress={() => onDeleteRequest(summary)}
        onPress={() => navigation.navigate('Reading', { readId: id })}
        style={styles.openButton}
      >
        <RowLabel
          icon={KIND_ICONS[kind]}
          keepsIcon
          title={title}
          titleLang={summary.lang}
          description={details.join(' · ')}
        />
      </Touchable>
      <IconButton
        role="checkbox"
        aria-checked={starred}
        icon={Star}
        isIconFilled={starred}
        label={t('history.starRead', { title })}
        color={starred ? colors.accent : colors.outline}
        onPress={() =>
          historyRepository.setStarred(id, !starred).catch(handleStarError)
        }
      />
    </View>
  );
});

const buildStyles = theme =>
  StyleSheet.create({
    card: {
      ...getCardStyle(theme),
      flexDirection: 'row',
      marginTop: SPACING.md,
      paddingHorizontal: SPACING.xs,
    },
    openButton: {
      flex: 1,
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.lg,
    },
  });
