import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {RootStackParamList} from '../utils';

type RouteName = keyof RootStackParamList;

/** The screens whose header has Close in place of Back. */
const MODAL_ROUTE_NAMES: RouteName[] = [
  'AddDjEvent',
  'AddLinkedSource',
  'AddTrack',
  'CityPicker',
  'EditDjProfile',
  'EventEditor',
  'MixEditor',
  'PostClip',
];

export function getScreenAnimation(
  routeName: RouteName,
  isMotionReduced: boolean,
): NativeStackNavigationOptions['animation'] {
  if (isMotionReduced || routeName === 'Flyer') {
    return 'fade';
  }
  return MODAL_ROUTE_NAMES.includes(routeName)
    ? 'slide_from_bottom'
    : 'default';
}
