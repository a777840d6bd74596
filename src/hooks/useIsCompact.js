import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether little text fits on a line, on a narrow phone or at a large system font scale. */
export function useIsCompact(minRegularWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
