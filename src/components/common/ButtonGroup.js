import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** Puts buttons side by side where their titles fit, and stacks them where they do not. */
export const ButtonGroup = ({ children }) => (
  <View style={styles.group}>
    {Children.toArray(children).map(button => (
      <View key={button.key} style={styles.item}>
        {button}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  item: { flexGrow: 1, maxWidth: '100%' },
});
