import type {CardVenue} from '../../api/generated';
import type {Coordinates} from '../../services/geolocation';
import {useServices} from '../../services/ServicesProvider';
import {showToast} from '../feedback/toast';

/** Returns null for an imported venue that has no coordinates. */
export function getVenueCoordinates({lat, lng}: CardVenue): Coordinates | null {
  return lat === null || lng === null ? null : {latitude: lat, longitude: lng};
}

/** Returns the city's name for an imported venue that has no address. */
export function getVenueAddress({address, cityName}: CardVenue): string {
  return address || cityName;
}

/** Opens the route to a venue in the phone's maps app. */
export function useOpenDirections(): (venue: CardVenue) => void {
  const {links} = useServices();
  return venue => {
    links
      .openDirections({
        name: venue.name,
        address: getVenueAddress(venue),
        coordinates: getVenueCoordinates(venue),
      })
      .catch(() => showToast('No maps app could be opened.', {tone: 'danger'}));
  };
}
