import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone, where a full-size state would hide its button. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
