import uniqBy from 'lodash/uniqBy';

import {usePersistedState} from '../../offline/usePersistedState';

const MAX_RECENT_COUNT = 8;
const NO_SEARCHES: string[] = [];

/** Stored on the device, newest first. */
export function useRecentSearches() {
  const [recentSearches, setRecentSearches, clearRecentSearches] =
    usePersistedState('recentSearches', NO_SEARCHES);

  function addRecentSearch(text: string) {
    const searches = uniqBy([text, ...recentSearches], search =>
      search.toLowerCase(),
    );
    setRecentSearches(searches.slice(0, MAX_RECENT_COUNT));
  }

  return {recentSearches, addRecentSearch, clearRecentSearches};
}
