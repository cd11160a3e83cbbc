import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {listEvents, listSuggestedDjs, searchCatalog} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

const MAX_GENRE_DJ_COUNT = 60;

/**
 * `text` is part of the key, so a late response never replaces a newer one.
 * `data.text` is the text that the results on screen belong to.
 */
export function useSearchResults(text: string, limit: number) {
  return useQuery({
    queryKey: queryKeys.search.list({text, limit}),
    queryFn: async ({signal}) => ({
      text,
      ...(await searchCatalog({q: text, limit}, {signal})),
    }),
    placeholderData: keepPreviousData,
    // Otherwise the cache would keep one entry per keystroke.
    gcTime: 0,
  });
}

export function useGenreDjs(genreId: string) {
  return useQuery({
    queryKey: queryKeys.genres.part(genreId, 'djs'),
    queryFn: async ({signal}) => {
      const {items} = await listSuggestedDjs(
        {genreIds: [genreId], includeFollowed: true, limit: MAX_GENRE_DJ_COUNT},
        {signal},
      );
      // Suggestions end with popular DJs of other genres.
      return items.filter(dj => dj.genreIds.includes(genreId));
    },
  });
}

export function useGenreEvents(genreId: string, cityId: string) {
  return usePagedQuery({
    queryKey: queryKeys.genres.part(genreId, 'events', {cityId}),
    fetchPage: (cursor, signal) =>
      listEvents({cityId, genreId, cursor}, {signal}),
  });
}
