import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ROW_STYLE, RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

/** The whole row is the switch. Its track is drawn here, since the phone's own is too small. */
export const SwitchRow = ({ icon, title, isOn, onChange }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);

  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={ROW_STYLE}
    >
      <RowLabel
        icon={icon}
        title={title}
        description={t(isOn ? 'common.on' : 'common.off')}
      />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 64,
      padding: SPACING.xs,
      backgroundColor: colors.outline,
      borderRadius: RADIUS.round,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
      width: 30,
      height: 30,
      backgroundColor: colors.onAccent,
      borderRadius: RADIUS.round,
    },
  });
