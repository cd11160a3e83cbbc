import differenceBy from 'lodash/differenceBy';

import {useLibrary} from '../../api/library';
import {
  usePastSavedEvents,
  useUpcomingSavedEvents,
} from '../../api/savedEvents';

/**
 * The library gives an estimate of `pastCount`, so the first render needs only
 * `upcomingQuery`. `pastQuery` starts after it, unless the estimate is 0.
 */
export function useSavedEvents() {
  const upcomingQuery = useUpcomingSavedEvents();
  const {savedEventIds} = useLibrary();
  const estimatedPastCount = upcomingQuery.data
    ? Math.max(savedEventIds.length - upcomingQuery.events.length, 0)
    : 0;
  const pastQuery = usePastSavedEvents(estimatedPastCount > 0);
  // The two lists overlap when the device's clock is behind the server's.
  const pastEvents = differenceBy(pastQuery.items, upcomingQuery.events, 'id');
  // The cached library can still list an event that has been removed.
  const hasAllPastEvents =
    estimatedPastCount > 0 && pastQuery.isSuccess && !pastQuery.hasNextPage;
  const pastCount = hasAllPastEvents ? pastEvents.length : estimatedPastCount;

  function refetch() {
    return Promise.all([
      upcomingQuery.refetch(),
      estimatedPastCount > 0 && pastQuery.refetch(),
    ]);
  }

  return {upcomingQuery, pastQuery, pastEvents, pastCount, refetch};
}
