import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ThemedText } from '../../components/common/ThemedText';
import { ShortcutControl } from '../../components/settings/ShortcutControl';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import { useIsTall } from '../../hooks/useIsTall';
import { Camera } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/metrics';

/** Shows the shortcut's icon as it will look among the others on the home screen. */
export const ShortcutStep = () => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isTall = useIsTall();

  return (
    <Card style={!isTall && styles.buttonFirst}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.iconRow}>
          <View style={styles.otherIcon} />
          <View style={styles.shortcutIcon}>
            <Icon icon={Camera} color={colors.onAccent} size={48} />
          </View>
          <View style={styles.otherIcon} />
        </View>
        <ThemedText variant="secondaryStrong">{t('home.read')}</ThemedText>
      </View>
      <ShortcutControl />
    </Card>
  );
};

const buildStyles = ({ colors, accentShadow }) =>
  StyleSheet.create({
    buttonFirst: { flexDirection: 'column-reverse' },
    illustration: {
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.xl,
      backgroundColor: colors.screenBackground,
      borderRadius: RADIUS.control,
    },
    iconRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    otherIcon: {
      width: 52,
      height: 52,
      backgroundColor: colors.progressTrack,
      borderRadius: RADIUS.control,
    },
    shortcutIcon: {
      padding: SPACING.xl,
      backgroundColor: colors.accent,
      borderRadius: RADIUS.sheet,
      boxShadow: accentShadow,
    },
  });
