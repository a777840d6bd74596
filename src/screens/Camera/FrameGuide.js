import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';

const CORNER_SIZE = 44;
const CORNER_PATH_ROWS = [
  ['M3 41V19A16 16 0 0 1 19 3H41', 'M3 3H25A16 16 0 0 1 41 19V41'],
  ['M3 3V25A16 16 0 0 0 19 41H41', 'M3 41H25A16 16 0 0 0 41 25V3'],
];
// The corners keep their sides in a right-to-left interface.
const LEFT_TO_RIGHT = { direction: 'ltr' };

/** Four corner marks that show where to hold the paper. `children` sit at the bottom, inside them. */
export const FrameGuide = ({ children }) => {
  const { colors } = useAppTheme();

  return (
    <View style={styles.guide}>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.corners, LEFT_TO_RIGHT]}
      >
        {CORNER_PATH_ROWS.map(paths => (
          <View key={paths[0]} style={styles.cornerRow}>
            {paths.map(path => (
              <Svg key={path} width={CORNER_SIZE} height={CORNER_SIZE}>
                <Path
                  d={path}
                  fill="none"
                  stroke={colors.highlight}
                  strokeWidth={6}
                  strokeLinecap="round"
                />
              </Svg>
            ))}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  corners: { justifyContent: 'space-between', pointerEvents: 'none' },
  cornerRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
