import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CONTENT_COLUMN, getSideInset, SPACING } from '../../theme/metrics';
import { KeyboardSafeView } from './KeyboardSafeView';

/**
 * A top bar, content that stays clear of the insets and the keyboard, and an optional footer of
 * buttons. Content that has its own list sets `isScrollable` to false.
 */
export const ScreenLayout = ({
  topBar,
  footer,
  isScrollable = true,
  scrollKey,
  children,
}) => {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const sideInsetStyle = {
    paddingHorizontal: getSideInset(insets),
  };
  const bottomInsetStyle = {
    paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom),
  };

  return (
    <KeyboardSafeView style={styles.screen}>
      {topBar}
      <View role="main" style={styles.fill}>
        <View style={[styles.fill, sideInsetStyle]}>
          {isScrollable ? (
            <ScrollView
              key={scrollKey}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, bottomInsetStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && (
          <View
            style={[
              styles.footer,
              sideInsetStyle,
              { paddingBottom: insets.bottom },
            ]}
          >
            <View
              style={[
                styles.footerContent,
                isLandscape && styles.landscapeFooterContent,
              ]}
            >
              {footer}
            </View>
          </View>
        )}
      </View>
    </KeyboardSafeView>
  );
};

const buildStyles = ({ colors, borderWidth }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    fill: { flex: 1 },
    content: {
      ...CONTENT_COLUMN,
      flexGrow: 1,
      gap: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.lg,
    },
    footer: {
      backgroundColor: colors.cardBackground,
      borderTopColor: colors.divider,
      borderTopWidth: borderWidth,
    },
    footerContent: {
      ...CONTENT_COLUMN,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    landscapeFooterContent: { paddingVertical: SPACING.xs },
  });
