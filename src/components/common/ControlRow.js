import { StyleSheet, View } from 'react-native';
import { ROW_STYLE, RowLabel } from './RowLabel';

/** A row with controls at its end, which move under the label where both do not fit. */
export const ControlRow = ({ children, ...labelProps }) => (
  <View style={styles.row}>
    <View style={styles.label}>
      <RowLabel {...labelProps} />
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  // With `flexShrink` too, Yoga would squeeze the label instead of wrapping the controls.
  label: { flexGrow: 1, maxWidth: '100%' },
  row: {
    ...ROW_STYLE,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
});
