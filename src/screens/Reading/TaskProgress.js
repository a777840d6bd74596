import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ThemedText } from '../../components/common/ThemedText';
import { SPACING } from '../../theme/metrics';

export const TaskProgress = ({ label, fraction }) => (
  <View style={styles.progress}>
    <ThemedText>{label}</ThemedText>
    <ProgressBar label={label} fraction={fraction} />
  </View>
);

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
