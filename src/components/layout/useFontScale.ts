import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '../../theme';

/** The scale of body text. The system's own scale reaches 3.6 on iOS. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
