import differenceBy from 'lodash/differenceBy';

import {useLibrary} from '../../api/library';
import {
  usePastSavedEvents,
  useUpcomingSavedEvents,
} from '../../api/savedEvents';

/**
 * The library gives `pastCount`, so only `upcomingQuery` is needed for the
 * first render. `pastQuery` starts after it, and only if `pastCount` is not 0.
 */
export function useSavedEvents() {
  const upcomingQuery = useUpcomingSavedEvents();
  const {savedEventIds} = useLibrary();
  const pastCount = upcomingQuery.data
    ? Math.max(savedEventIds.length - upcomingQuery.events.length, 0)
    : 0;
  const pastQuery = usePastSavedEvents(pastCount > 0);
  // The two lists overlap when the device's clock is behind the server's.
  const pastEvents = differenceBy(pastQuery.items, upcomingQuery.events, 'id');

  function refetch() {
    return Promise.all([
      upcomingQuery.refetch(),
      pastCount > 0 && pastQuery.refetch(),
    ]);
  }

  return {upcomingQuery, pastQuery, pastEvents, pastCount, refetch};
}
