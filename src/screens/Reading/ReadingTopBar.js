import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/common/IconButton';
import { TopBar } from '../../components/common/TopBar';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { useStarErrorHandler } from '../../hooks/useStarErrorHandler';
import { Share2, Star } from '../../theme/icons';

export const ReadingTopBar = ({ session, onShare }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const { kind, starred } = useObservable(session, state => state.read);
  const handleStarError = useStarErrorHandler();

  const actions = (
    <>
      <IconButton
        role="checkbox"
        aria-checked={starred}
        icon={Star}
        isIconFilled={starred}
        caption={t('reading.star')}
        color={colors.accent}
        onPress={() => session.setStarred(!starred).catch(handleStarError)}
      />
      <IconButton
        icon={Share2}
        caption={t('reading.share')}
        color={colors.accent}
        onPress={onShare}
      />
    </>
  );

  // The screen reader's focus goes to Pause instead of the title.
  return (
    <TopBar
      title={t(`kinds.${kind}`)}
      shouldFocusTitle={false}
      actions={actions}
      onBack={navigation.goBack}
    />
  );
};
