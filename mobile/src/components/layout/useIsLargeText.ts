import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH_DP = 260;

/** True when the phone's text size leaves too little width for side-by-side labels. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH_DP;
}
