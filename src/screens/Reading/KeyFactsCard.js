import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ThemedText } from '../../components/common/ThemedText';
import { KIND_ICONS } from '../../components/kindIcons';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { OctagonAlert } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { KeyFact } from './KeyFact';
import { PassageButton } from './PassageButton';
import { PassageText } from './PassageText';
import { SpokenNotice } from './SpokenNotice';

// These two are short, and share a line where they fit.
const HALF_WIDTH_FACT_NAMES = ['food', 'days'];

export const KeyFactsCard = ({ row, surfaceStyle }) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const textScale = useSetting('textScale');
  const [contentWidth, setContentWidth] = useState(Infinity);

  return (
    <Card style={[styles.card, surfaceStyle]}>
      <View style={styles.heading}>
        <Icon icon={KIND_ICONS[row.kind]} color={colors.accent} />
        <ThemedText
          role="heading"
          variant="secondaryStrong"
          scale={textScale}
          color={colors.accent}
          style={styles.title}
        >
          {t('facts.title')}
        </ThemedText>
      </View>
      {row.expiredMessage && (
        <SpokenNotice
          icon={OctagonAlert}
          tone="error"
          variant="bodyStrong"
          passage={row.expiredMessage}
          style={styles.expiredNotice}
        />
      )}
      {row.emptyMessage && (
        <PassageButton passages={[row.emptyMessage]} style={styles.fact}>
          <PassageText passage={row.emptyMessage} variant="body" />
        </PassageButton>
      )}
      <View
        onLayout={event =>
          setContentWidth(event.nativeEvent.layout.width || Infinity)
        }
        style={styles.facts}
      >
        {row.facts.map(fact => (
          <KeyFact
            key={fact.name}
            fact={fact}
            maxWidth={contentWidth}
            style={[
              styles.fact,
              styles.dividedFact,
              !HALF_WIDTH_FACT_NAMES.includes(fact.name) &&
                styles.fullWidthFact,
            ]}
          />
        ))}
      </View>
    </Card>
  );
};

const buildStyles = ({ colors, borderWidth }) =>
  StyleSheet.create({
    card: { gap: 0, marginBottom: SPACING.md, paddingBottom: SPACING.xs },
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flex: 1 },
    expiredNotice: { marginTop: SPACING.sm },
    // Each fact has a divider above it; the first line's is shifted out of view.
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACING.xl,
      overflow: 'hidden',
    },
    dividedFact: {
      marginTop: -borderWidth,
      borderTopColor: colors.divider,
      borderTopWidth: borderWidth,
    },
    fact: {
      flexGrow: 1,
      alignItems: 'flex-start',

      maxWidth: '100%',
      paddingVertical: SPACING.sm,
    },
    fullWidthFact: { width: '100%' },
  });
