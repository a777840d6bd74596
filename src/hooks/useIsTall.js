import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 760;

/** Whether a screen has room for a large illustration above its buttons. */
export function useIsTall() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_HEIGHT;
}
