import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import {useNow} from '../utils/useNow';
import {listSavedEvents, type EventCard} from './generated';
import {useLibrary, useQueuedWrites} from './library';
import {upcomingSavedEventsQuery} from './libraryQueries';
import {applyWriteToEvents} from './libraryWrites';
import {queryKeys} from './queryKeys';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

type SavedEventsQuery = UseQueryResult<EventCard[]> & {events: EventCard[]};

/**
 * `events` holds every saved event that has not ended, soonest first, with
 * queued changes applied. It can be non-empty while `data` is undefined.
 */
export function useUpcomingSavedEvents(): SavedEventsQuery {
  const query = useSavedEventsWithQueuedWrites();
  const now = useNow();
  const events = useMemo(
    () => query.events.filter(event => new Date(event.endsAt) > now),
    [query.events, now],
  );
  return {...query, events};
}

/** Newest first. `items` omits an event whose removal is still queued. */
export function usePastSavedEvents(isEnabled: boolean): PagedQuery<EventCard> {
  const {savedEventIds, isLoaded} = useLibrary();
  const query = usePagedQuery({
    queryKey: queryKeys.saved.list({period: 'past'}),
    fetchPage: (cursor, signal) =>
      listSavedEvents({period: 'past', cursor}, {signal}),
    enabled: isEnabled,
  });
  const items = useMemo(
    () =>
      isLoaded
        ? query.items.filter(event => savedEventIds.includes(event.id))
        : query.items,
    [isLoaded, query.items, savedEventIds],
  );
  return {...query, items};
}

/** Returns the cached card of a saved event, which is available offline. */
export function useSavedEventCard(eventId: string): EventCard | undefined {
  return useSavedEventsWithQueuedWrites().events.find(
    event => event.id === eventId,
  );
}

function useSavedEventsWithQueuedWrites(): SavedEventsQuery {
  const query = useQuery(upcomingSavedEventsQuery);
  const writes = useQueuedWrites();
  const events = useMemo(
    () => writes.reduce(applyWriteToEvents, query.data ?? []),
    [query.data, writes],
  );
  return {...query, events};
}
