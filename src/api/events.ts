import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {getEpochMs, useNow} from '../utils';
import {findCachedEventCard} from './cachedEventCard';
import {
  listEvents,
  recordTicketClick,
  type EventCard,
  type EventView,
  type ListedEvent,
} from './generated';
import {getEventDetailQuery} from './libraryQueries';
import {queryKeys} from './queryKeys';
import {useSavedEventCard} from './savedEvents';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

/** `items` omits the events that have ended since the page was fetched. */
export function useCityEvents(
  cityId: string | undefined,
  view: EventView,
  isVisible = true,
): PagedQuery<ListedEvent> {
  const nowMs = useNow().getTime();
  const query = usePagedQuery({
    queryKey: queryKeys.events.list({view, cityId}),
    fetchPage: async (cursor, signal) =>
      cityId ? listEvents({cityId, view, cursor}, {signal}) : {items: []},
    subscribed: isVisible,
  });
  const items = useMemo(
    () => query.items.filter(event => getEpochMs(event.endsAt) > nowMs),
    [nowMs, query.items],
  );
  return {...query, items};
}

/** Until `query` has data, `event` is the card from any cached response. */
export function useEventDetail(eventId: string) {
  const queryClient = useQueryClient();
  const query = useQuery(getEventDetailQuery(eventId));
  const savedCard = useSavedEventCard(eventId);
  const cachedCard = useMemo(
    () => findCachedEventCard(queryClient, eventId),
    [eventId, queryClient],
  );
  const event: EventCard | undefined = query.data ?? savedCard ?? cachedCard;
  return {query, event};
}

/** The count is a statistic, so a failure is neither shown nor retried. */
export function useRecordTicketClick() {
  return useMutation({
    mutationFn: (eventId: string) => recordTicketClick(eventId),
  });
}
