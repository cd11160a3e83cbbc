import {useQuery} from '@tanstack/react-query';

import {listEvents, listVenuePins, type ListVenuePinsParams} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

const REFETCH_INTERVAL_MS = 5 * 60 * 1000;

/** Refetches while `isVisible`, so that ended events leave the map. */
export function useVenuePins(area: ListVenuePinsParams, isVisible: boolean) {
  return useQuery({
    queryKey: queryKeys.eventPins.list(area),
    queryFn: async ({signal}) => (await listVenuePins(area, {signal})).items,
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: isVisible,
  });
}

/** The events that the pin of `venueId` counts. */
export function usePinEvents(area: ListVenuePinsParams, venueId: string) {
  return usePagedQuery({
    queryKey: queryKeys.venues.part(venueId, 'events', area),
    fetchPage: (cursor, signal) =>
      listEvents({...area, venueId, cursor}, {signal}),
  });
}
