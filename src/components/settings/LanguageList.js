import { StyleSheet, View } from 'react-native';
import { LANGUAGES } from '../../constants/languages';
import { useLocale } from '../../context/LocaleContext';
import { SPACING } from '../../theme/metrics';
import { RadioCard } from '../common/RadioCard';

/** Lists each language in its own script first. `children` are further options, shown on top. */
export const LanguageList = ({
  label,
  langs,
  selectedLang,
  onSelect,
  children,
}) => {
  const { formatLanguage, lang: interfaceLang } = useLocale();

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {children}
      {langs.map(lang => (
        <RadioCard
          key={lang}
          title={LANGUAGES[lang].nativeName}
          titleLang={lang}
          description={
            lang === interfaceLang ? undefined : formatLanguage(lang)
          }
          isSelected={lang === selectedLang}
          onPress={() => onSelect(lang)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
