import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/common/Touchable';
import { useLocale } from '../../context/LocaleContext';
import { useReadingContext } from './ReadingContext';

/** Plays from the start of `passages`. They are one accessibility element. */
export const PassageButton = ({ passages, note, style, children }) => {
  const { playFromUtterance } = useReadingContext();
  const { t } = useLocale();

  const handlePress = () => playFromUtterance(passages[0].utterances[0]);

  return (
    <Touchable
      label={[...passages.map(passage => passage.text), note]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('reading.readFromHere')}
      accessibilityLanguage={passages[0].lang}
      onAccessibilityTap={handlePress}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
