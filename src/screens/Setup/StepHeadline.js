import { Trans } from 'react-i18next';
import { Text } from 'react-native';
import { ThemedText } from '../../components/common/ThemedText';
import { useAppTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';

export const StepHeadline = ({ stepName }) => {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const headlineRef = useScreenReaderFocus();

  return (
    <ThemedText
      ref={headlineRef}
      role="heading"
      variant={isCompact ? 'title' : 'headline'}
    >
      <Trans
        i18nKey={`setup.headlines.${stepName}`}
        components={{ accent: <Text style={{ color: colors.accent }} /> }}
      />
    </ThemedText>
  );
};
