import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../context/ThemeContext';

/** Text spans for `text` with `range` highlighted. It must be nested in a text component. */
export const HighlightedText = ({ text, range, wordRef }) => {
  const styles = useStyles(buildStyles);

  return (
    <>
      {text.slice(0, range.start)}
      <Text ref={wordRef} testID="spoken-word" style={styles.word}>
        {text.slice(range.start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  );
};

const buildStyles = ({ colors }) =>
  StyleSheet.create({
    word: {
      backgroundColor: colors.highlight,
      color: colors.onHighlight,
      textDecorationLine: 'underline',
    },
  });
