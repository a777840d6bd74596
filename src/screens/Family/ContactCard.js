import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { PhoneNumberText } from '../../components/contacts/PhoneNumberText';
import { useAppTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getToneColors } from '../../theme/palettes';

const AVATAR_SIZE = 72;

/** A contact's initial, name and number. `children` are its buttons. */
export const ContactCard = ({ contact, children }) => {
  const theme = useAppTheme();
  const isCompact = useIsCompact();
  const { foreground, surfaceStyle } = getToneColors(theme, 'accent');
  const [initial] = contact.name;

  return (
    <Card>
      <View style={styles.identity}>
        {!isCompact && (
          <View aria-hidden style={[styles.avatar, surfaceStyle]}>
            <ThemedText variant="headline" scale={1} color={foreground}>
              {initial.toUpperCase()}
            </ThemedText>
          </View>
        )}
        <View style={styles.textColumn}>
          <ThemedText role="heading" variant="title">
            {contact.name}
          </ThemedText>
          <PhoneNumberText
            phone={contact.phone}
            color={theme.colors.foregroundMuted}
          />
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  textColumn: { flex: 1 },
});
