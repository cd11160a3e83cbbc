import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import {useNow} from '../utils/useNow';
import type {EventCard} from './generated';
import {useQueuedWrites} from './library';
import {upcomingSavedEventsQuery} from './libraryQueries';
import {applyWriteToEvents} from './libraryWrites';

type SavedEventsQuery = UseQueryResult<EventCard[]> & {events: EventCard[]};

/**
 * `events` holds every saved event that has not ended, soonest first, with
 * queued changes applied. It can be non-empty while `data` is undefined.
 */
export function useUpcomingSavedEvents(): SavedEventsQuery {
  const query = useSavedEvents();
  const now = useNow();
  const events = useMemo(
    () => query.events.filter(event => new Date(event.endsAt) > now),
    [query.events, now],
  );
  return {...query, events};
}

/** Returns the cached card of a saved event, which is available offline. */
export function useSavedEventCard(eventId: string): EventCard | undefined {
  return useSavedEvents().events.find(event => event.id === eventId);
}

function useSavedEvents(): SavedEventsQuery {
  const query = useQuery(upcomingSavedEventsQuery);
  const writes = useQueuedWrites();
  const events = useMemo(
    () => writes.reduce(applyWriteToEvents, query.data ?? []),
    [query.data, writes],
  );
  return {...query, events};
}
