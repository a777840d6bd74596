import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TopBar } from '../../components/common/TopBar';
import { APP_NAME } from '../../constants/app';
import { useLocale } from '../../context/LocaleContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { HeartHandshake, History, Settings } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { DestinationButton } from './DestinationButton';
import { ReadButton } from './ReadButton';

const HomeScreen = ({ navigation }) => {
  const { t } = useLocale();
  const isLandscape = useIsLandscape();
  // Without their hints, all three buttons fit on a small phone in every language.
  const showsHints = !useIsCompact();

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <ScreenLayout
      topBar={
        <TopBar title={APP_NAME} titleLang="en" actions={settingsButton} />
      }
    >
      <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
        <ReadButton
          showsHint={showsHints}
          onPress={() => navigation.navigate('Camera')}
          style={isLandscape && styles.half}
        />
        <View style={[styles.destinations, isLandscape && styles.half]}>
          <DestinationButton
            showsHint={showsHints}
            icon={History}
            title={t('home.history')}
            hint={t('home.historyHint')}
            onPress={() => navigation.navigate('History')}
          />
          <DestinationButton
            showsHint={showsHints}
            icon={HeartHandshake}
            title={t('home.family')}
            hint={t('home.familyHint')}
            onPress={() => navigation.navigate('FamilyHelp')}
          />
        </View>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, gap: SPACING.lg },
  landscapeButtons: { flexDirection: 'row' },
  destinations: { gap: SPACING.lg },
  half: { flex: 1 },
});

export default HomeScreen;
