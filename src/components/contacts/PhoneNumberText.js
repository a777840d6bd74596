import { StyleSheet } from 'react-native';
import { formatPhoneNumber } from '../../services/contactValidation';
import { ThemedText } from '../common/ThemedText';

/** A phone number, which runs left to right in every interface language. */
export const PhoneNumberText = ({ phone, ...textProps }) => (
  <ThemedText lang="en" style={styles.text} {...textProps}>
    {formatPhoneNumber(phone)}
  </ThemedText>
);

const styles = StyleSheet.create({
  text: { alignSelf: 'flex-start' },
});
