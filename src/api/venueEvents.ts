import {listEvents, type VenueDetail} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** The upcoming events at the venue. */
export function useVenueEvents({id: venueId, cityId}: VenueDetail) {
  return usePagedQuery({
    queryKey: queryKeys.venues.part(venueId, 'events'),
    fetchPage: (cursor, signal) =>
      listEvents({cityId, venueId, view: 'all', cursor}, {signal}),
  });
}
