import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';
import { ThemedText } from './ThemedText';

/** A card of rows with dividers between them, under an optional heading. */
export const Section = ({ title, children }) => (
  <View style={styles.section}>
    {title && (
      <ThemedText role="heading" variant="bodyStrong">
        {title}
      </ThemedText>
    )}
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { gap: 0, paddingVertical: 0 },
});
