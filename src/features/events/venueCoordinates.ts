import type {CardVenue} from '../../api/generated';
import type {Coordinates} from '../../services/geolocation';

/** Returns null for an imported venue that has no coordinates. */
export function getVenueCoordinates({lat, lng}: CardVenue): Coordinates | null {
  return lat === null || lng === null ? null : {latitude: lat, longitude: lng};
}
