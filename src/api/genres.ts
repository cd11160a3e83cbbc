import {useQuery} from '@tanstack/react-query';

import {listGenres} from './generated';
import {queryKeys} from './queryKeys';

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** `data` holds every genre, in display order. */
export function useGenres() {
  return useQuery({
    queryKey: queryKeys.genres.list(),
    queryFn: async ({signal}) => (await listGenres({signal})).items,
    staleTime: STALE_TIME_MS,
  });
}

/** The names of `genreIds` in the same order; empty until the genres load. */
export function useGenreNames(genreIds: readonly string[]): string[] {
  const {data: genres = []} = useGenres();
  return genreIds.flatMap(
    genreId => genres.find(genre => genre.id === genreId)?.name ?? [],
  );
}
