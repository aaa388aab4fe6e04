import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 370;

/** True on a small phone, and on a larger one whose font size leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
