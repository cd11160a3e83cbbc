import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Whether the system's text size calls for a column in place of a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
