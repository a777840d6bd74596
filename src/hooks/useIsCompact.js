import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** Whether little text fits on a line, on a narrow phone or at a large system font scale. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
