import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TopBar } from '../../components/common/TopBar';
import { VoicePicker } from '../../components/settings/VoicePicker';
import { useLocale } from '../../context/LocaleContext';

const VoiceScreen = ({ navigation }) => {
  const { t } = useLocale();

  return (
    <ScreenLayout
      topBar={<TopBar title={t('voice.title')} onBack={navigation.goBack} />}
    >
      <VoicePicker />
    </ScreenLayout>
  );
};

export default VoiceScreen;
