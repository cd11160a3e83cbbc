import {useMemo} from 'react';
import {listSavedEvents, type EventCard} from './generated';
import {useLibrary} from './library';
import {queryKeys} from './queryKeys';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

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
