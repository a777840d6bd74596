import { useWindowDimensions } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { useAppTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { getToneColors } from '../../theme/palettes';
import { PassageButton } from './PassageButton';
import { PassageText } from './PassageText';

// The window width, at 100%, below which the text needs the icon's space too.
const MIN_INLINE_ICON_WIDTH = 280;

export const SpokenNotice = ({
  passage,
  tone,
  variant = 'secondaryStrong',
  ...noticeProps
}) => {
  const { foreground } = getToneColors(useAppTheme(), tone);
  const { width } = useWindowDimensions();
  const isStacked = width / useSetting('textScale') < MIN_INLINE_ICON_WIDTH;

  return (
    <Notice tone={tone} isStacked={isStacked} {...noticeProps}>
      <PassageButton passages={[passage]}>
        <PassageText passage={passage} variant={variant} color={foreground} />
      </PassageButton>
    </Notice>
  );
};
