import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { ChevronLeft } from '../../theme/icons';
import { getSideInset, SPACING, TARGET_SIZE } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { ThemedText } from './ThemedText';

/** Shows a back button if `onBack` is given, else the logo. `children` replace the title. */
export const TopBar = ({
  title,
  titleLang,
  onBack,
  actions,
  shouldFocusTitle = true,
  children,
}) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const titleRef = useScreenReaderFocus();

  return (
    <View
      role="banner"
      style={[
        styles.bar,
        {
          paddingTop: insets.top,
          paddingHorizontal: getSideInset(insets),
        },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.titleGroup}>
          {onBack ? (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack}
            />
          ) : (
            <Logo style={styles.logo} />
          )}
          {children ?? (
            <ThemedText
              ref={shouldFocusTitle ? titleRef : undefined}
              role="heading"
              aria-level={1}
              variant={isCompact ? 'button' : 'title'}
              lang={titleLang}
              style={styles.title}
            >
              {title}
            </ThemedText>
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
};

const buildStyles = ({ colors, borderWidth }) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.cardBackground,
      borderBottomColor: colors.divider,
      borderBottomWidth: borderWidth,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
    titleGroup: {
      flexDirection: 'row',
      flexGrow: 1,
      maxWidth: '100%',
      alignItems: 'center',
      gap: SPACING.xs,
      minHeight: TARGET_SIZE.button,
    },
    logo: { paddingHorizontal: SPACING.sm },
    title: { flexShrink: 1 },
    actions: { flexDirection: 'row', gap: SPACING.xs },
  });
