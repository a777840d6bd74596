import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme/metrics';

export function getCardStyle({ colors, borderWidth, cardShadow }) {
  return {
    backgroundColor: colors.cardBackground,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    borderWidth,
    boxShadow: cardShadow,
  };
}

export const Card = ({ style, ...viewProps }) => {
  const styles = useStyles(buildStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
};

const buildStyles = theme =>
  StyleSheet.create({
    card: {
      ...getCardStyle(theme),
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.lg,
    },
  });
