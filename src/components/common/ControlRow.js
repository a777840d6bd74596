import { StyleSheet, View } from 'react-native';
import { ROW_STYLE, RowLabel } from './RowLabel';

/** A row with controls at its end, which move under the label where both do not fit. */
export const ControlRow = ({ children, ...labelProps }) => (
  <View style={styles.row}>
    <RowLabel {...labelProps} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    ...ROW_STYLE,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
});
