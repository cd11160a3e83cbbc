import {listEvents, type VenueDetail} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** The key is an event list, so that a change to any event invalidates it. */
export function useVenueEvents({id: venueId, cityId}: VenueDetail) {
  return usePagedQuery({
    queryKey: queryKeys.events.list({venueId}),
    fetchPage: (cursor, signal) =>
      listEvents({cityId, venueId, view: 'all', cursor}, {signal}),
  });
}
