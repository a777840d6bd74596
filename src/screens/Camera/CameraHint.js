import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt';
import { Check, Hand, Moon, Zap } from '../../theme/icons';
import { CameraMessage } from './CameraMessage';

const HINT_ICONS = {
  autoCapture: Zap,
  blurred: Hand,
  dark: Moon,
  sharp: Check,
};

/** Shows and says one hint. Its wording is fixed on mounting, so pressing Light says nothing new. */
export const CameraHint = ({ hint, canSuggestTorch }) => {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const [suggestsTorch] = useState(hint === 'dark' && canSuggestTorch);
  const text = t(`camera.hints.${suggestsTorch ? 'darkWithTorch' : hint}`);
  const [color, backgroundColor] =
    hint === 'sharp'
      ? [colors.successForeground, colors.successTint]
      : [colors.onHighlight, colors.highlight];

  useSpokenPrompt(text);

  return (
    <CameraMessage
      icon={HINT_ICONS[hint]}
      text={text}
      color={color}
      backgroundColor={backgroundColor}
    />
  );
};
