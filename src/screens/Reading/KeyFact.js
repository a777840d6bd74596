import { ThemedText } from '../../components/common/ThemedText';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { limitScaleToNumbers } from './limitScaleToNumbers';
import { PassageButton } from './PassageButton';
import { PassageText } from './PassageText';

export const KeyFact = ({
  fact: { name, label, value, printedText },
  maxWidth,
  style,
}) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const textScale = useSetting('textScale');
  const note = printedText && t('facts.printedAs', { date: printedText });
  const valueVariant = name === 'total' ? 'display' : 'title';

  const getScale = (text, variant) =>
    limitScaleToNumbers(textScale, { text, variant, maxWidth });

  return (
    <PassageButton passages={[label, value]} note={note} style={style}>
      <PassageText
        passage={label}
        variant="secondary"
        color={colors.foregroundMuted}
      />
      <PassageText
        passage={value}
        variant={valueVariant}
        scale={getScale(value.text, valueVariant)}
      />
      {note && (
        <ThemedText
          variant="secondary"
          scale={getScale(note, 'secondary')}
          color={colors.foregroundMuted}
        >
          {note}
        </ThemedText>
      )}
    </PassageButton>
  );
};
