import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Tests whether a small screen or large text leaves a row too little room for decoration. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
