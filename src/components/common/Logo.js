import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';

/** The mark in assets/logo.svg, in the theme's colours. */
export const Logo = ({ size = 44, style }) => {
  const { accent, onAccent, highlight } = useAppTheme().colors;

  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={accent} />
        <Path
          d="M25 22h20l12 12v35a5 5 0 0 1-5 5H25a5 5 0 0 1-5-5V27a5 5 0 0 1 5-5z"
          fill={onAccent}
        />
        <Rect x={26} y={47} width={25} height={9} rx={3} fill={highlight} />
        <Path
          d="M29 39h14M29 64h19"
          stroke={accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d="M65 40a13 13 0 0 1 0 17M73 32a25 25 0 0 1 0 33"
          fill="none"
          stroke={onAccent}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};
