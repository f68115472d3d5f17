import { useWindowDimensions } from 'react-native';

const FOUR_COLUMN_MIN_WIDTH = 340;

/** True when four columns do not fit, because of a small screen or a large font scale. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < FOUR_COLUMN_MIN_WIDTH;
}
