import {queryOptions} from '@tanstack/react-query';

import {getLibrary, listSavedEvents, type EventCard} from './generated';
import {queryKeys} from './queryKeys';

const MAX_PAGE_SIZE = 100;

export const libraryQuery = queryOptions({
  queryKey: queryKeys.library.all,
  queryFn: ({signal}) => getLibrary({signal}),
});

/** One query for all pages, so that the cache holds every upcoming save. */
export const upcomingSavedEventsQuery = queryOptions({
  queryKey: [...queryKeys.saved.all, 'upcoming'],
  queryFn: async ({signal}) => {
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
    return events;
  },
});
