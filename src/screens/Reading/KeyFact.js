import { useWindowDimensions } from 'react-native';
import { ThemedText } from '../../components/common/ThemedText';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { PassageButton } from './PassageButton';
import { PassageText } from './PassageText';

// The window width that one character of the display variant needs at 100%, margins included.
const DISPLAY_CHARACTER_WIDTH = 30;

export const KeyFact = ({
  fact: { name, label, value, printedText },
  style,
}) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const textScale = useSetting('textScale');
  const note = printedText && t('facts.printedAs', { date: printedText });
  // An amount that breaks across lines is easy to misread.
  const isEmphasized =
    name === 'total' &&
    value.text.length * DISPLAY_CHARACTER_WIDTH * textScale <= width;

  return (
    <PassageButton passages={[label, value]} note={note} style={style}>
      <PassageText
        passage={label}
        variant="secondary"
        color={colors.foregroundMuted}
      />
      <PassageText
        passage={value}
        variant={isEmphasized ? 'display' : 'title'}
      />
      {note && (
        <ThemedText
          variant="secondary"
          scale={textScale}
          color={colors.foregroundMuted}
        >
          {note}
        </ThemedText>
      )}
    </PassageButton>
  );
};
