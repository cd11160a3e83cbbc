import {queryOptions, type QueryClient} from '@tanstack/react-query';

import {
  getEvent,
  getLibrary,
  listSavedEvents,
  type EventCard,
} from './generated';
import {queryKeys} from './queryKeys';
import {MAX_PAGE_SIZE} from './usePagedQuery';

export const userLibraryQuery = queryOptions({
  queryKey: queryKeys.userLibrary.all,
  queryFn: ({signal}) => getLibrary({signal}),
});

export function getEventDetailQuery(eventId: string) {
  return queryOptions({
    queryKey: queryKeys.events.detail(eventId),
    queryFn: ({signal}) => getEvent(eventId, {signal}),
  });
}

/** One query for all pages, so that the cache holds every upcoming save. */
export const upcomingSavedEventsQuery = queryOptions({
  queryKey: [...queryKeys.saved.all, 'upcoming'],
  queryFn: async ({client, signal}) => {
    const events: EventCard[] = [];
    let cursor: string | undefined;
    do {
      const page = await listSavedEvents(
        {period: 'upcoming', limit: MAX_PAGE_SIZE, cursor},
        {signal},
      );
      events.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    events.forEach(event => updateCachedDetail(client, event));
    return events;
  },
});

/** Otherwise an old detail would hide a cancellation or new set times offline. */
function updateCachedDetail(queryClient: QueryClient, event: EventCard): void {
  const {queryKey} = getEventDetailQuery(event.id);
  const state = queryClient.getQueryState(queryKey);
  if (state?.data) {
    // The fields that a card lacks are no newer, so the detail stays stale.
    queryClient.setQueryData(
      queryKey,
      {...state.data, ...event},
      {updatedAt: state.dataUpdatedAt},
    );
    queryClient.invalidateQueries({queryKey, refetchType: 'none'});
  }
}
