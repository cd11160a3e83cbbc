import type {CardVenue} from '../../api/generated';
import {formatDistance, getDistanceKm} from '../../utils';
import {getVenueCoordinates} from '../venues/venueLocation';
import {useDevicePosition} from './useDevicePosition';

/** "1.2 km". Undefined without the device's position or the venue's coordinates. */
export function useVenueDistance(venue: CardVenue): string | undefined {
  const {position} = useDevicePosition();
  const coordinates = getVenueCoordinates(venue);
  return position && coordinates
    ? formatDistance(getDistanceKm(position, coordinates))
    : undefined;
}
