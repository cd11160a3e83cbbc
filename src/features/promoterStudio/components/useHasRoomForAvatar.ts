import {useWindowDimensions} from 'react-native';

const MIN_WIDTH = 360;

/** False where an avatar beside a row's controls would squeeze the DJ's name. */
export function useHasRoomForAvatar(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH;
}
