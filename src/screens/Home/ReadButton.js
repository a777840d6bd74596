import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme, useStyles } from '../../context/ThemeContext';
import { useIsTall } from '../../hooks/useIsTall';
import { Camera } from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/metrics';

const HALO_SCALES = [1.43, 1.22];

export const ReadButton = ({ showsHint, onPress, style }) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const isTall = useIsTall();
  const lensSize = isTall ? 148 : 76;

  return (
    <Touchable
      label={t('home.read')}
      accessibilityHint={t('home.readHint')}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View
        style={{
          width: lensSize,
          height: lensSize,
          margin: isTall ? lensSize * 0.3 : SPACING.xs,
        }}
      >
        {isTall &&
          HALO_SCALES.map(scale => (
            <View
              key={scale}
              style={[styles.disc, styles.halo, { transform: [{ scale }] }]}
            />
          ))}
        <View style={styles.disc}>
          <Icon
            icon={Camera}
            color={colors.accent}
            size={lensSize * 0.56}
            strokeWidth={2}
          />
        </View>
      </View>
      <ThemedText
        variant={isTall ? 'display' : 'headline'}
        color={colors.onAccent}
        style={styles.text}
      >
        {t('home.read')}
      </ThemedText>
      {showsHint && (
        <ThemedText color={colors.onAccent} style={styles.text}>
          {t('home.readHint')}
        </ThemedText>
      )}
    </Touchable>
  );
};

const buildStyles = ({ colors, accentShadow }) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      padding: SPACING.sm,
      backgroundColor: colors.accent,
      borderRadius: RADIUS.sheet,
      boxShadow: accentShadow,
    },
    disc: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.onAccent,
      borderRadius: RADIUS.round,
    },
    halo: { opacity: 0.12 },
    text: { alignSelf: 'stretch', textAlign: 'center' },
  });
