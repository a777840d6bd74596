import { StyleSheet, View } from 'react-native';
import { ControlRow } from '../../components/common/ControlRow';
import { Logo } from '../../components/common/Logo';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { ThemedText } from '../../components/common/ThemedText';
import { TopBar } from '../../components/common/TopBar';
import { APP_NAME, APP_VERSION } from '../../constants/app';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';

// Proper names, which are the same in every language.
const CREDITS = {
  recognition: 'Google ML Kit',
  translation: 'Google Translate',
  typeface: 'Atkinson Hyperlegible Next, Braille Institute (SIL OFL 1.1)',
  icons: 'Lucide (ISC)',
  regions: 'Unicode CLDR',
};

const AboutScreen = ({ navigation }) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();

  return (
    <ScreenLayout
      topBar={<TopBar title={t('about.title')} onBack={navigation.goBack} />}
    >
      <View style={styles.identity}>
        <Logo size={88} />
        <ThemedText variant="headline" lang="en">
          {APP_NAME}
        </ThemedText>
        <ThemedText variant="secondary" color={colors.foregroundMuted}>
          {t('about.version', { version: APP_VERSION })}
        </ThemedText>
      </View>
      <Section title={t('settings.privacy')}>
        <View style={styles.statement}>
          <ThemedText variant="bodyStrong">{t('about.privacy')}</ThemedText>
          <ThemedText>{t('about.privacyDetails')}</ThemedText>
        </View>
      </Section>
      <Section title={t('about.adviceTitle')}>
        <View style={styles.statement}>
          <ThemedText>{t('about.advice')}</ThemedText>
          <ThemedText>{t('about.translationDisclaimer')}</ThemedText>
        </View>
      </Section>
      <Section title={t('about.creditsTitle')}>
        {Object.entries(CREDITS).map(([topic, source]) => (
          <ControlRow
            key={topic}
            title={t(`about.credits.${topic}`)}
            description={source}
          />
        ))}
      </Section>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs },
  statement: { gap: SPACING.md, paddingVertical: SPACING.lg },
});

export default AboutScreen;
