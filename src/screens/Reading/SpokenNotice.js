import { Notice } from '../../components/common/Notice';
import { useAppTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { getToneColors } from '../../theme/palettes';
import { PassageButton } from './PassageButton';
import { PassageText } from './PassageText';

// Above this zoom the text needs the icon's width.
const MAX_INLINE_ICON_SCALE = 1.5;

export const SpokenNotice = ({
  passage,
  tone,
  variant = 'secondaryStrong',
  ...noticeProps
}) => {
  const { foreground } = getToneColors(useAppTheme(), tone);
  const isStacked = useSetting('textScale') > MAX_INLINE_ICON_SCALE;

  return (
    <Notice tone={tone} isStacked={isStacked} {...noticeProps}>
      <PassageButton passages={[passage]}>
        <PassageText passage={passage} variant={variant} color={foreground} />
      </PassageButton>
    </Notice>
  );
};
