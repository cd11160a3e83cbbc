import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  createVenue,
  getVenue,
  listEvents,
  listSimilarVenues,
  searchVenues,
  type ListSimilarVenuesParams,
  type VenueCreate,
  type VenueDetail,
} from './generated';
import {invalidateResources} from './queryClient';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

export function useVenue(venueId: string) {
  return useQuery({
    queryKey: queryKeys.venues.detail(venueId),
    queryFn: ({signal}) => getVenue(venueId, {signal}),
  });
}

/** The upcoming events at the venue. */
export function useVenueEvents({id: venueId, cityId}: VenueDetail) {
  return usePagedQuery({
    queryKey: queryKeys.venues.part(venueId, 'events'),
    fetchPage: (cursor, signal) =>
      listEvents({cityId, venueId, view: 'all', cursor}, {signal}),
  });
}

/** With an empty `query`: the user's recent venues, then others in the city. */
export function useVenueSearch(query: string, cityId: string | undefined) {
  return useQuery({
    queryKey: queryKeys.venues.list({query, cityId}),
    queryFn: async ({signal}) =>
      (await searchVenues({q: query, cityId}, {signal})).items,
    placeholderData: keepPreviousData,
  });
}

/** A mutation, because it runs once, when a new venue is submitted. */
export function useFindSimilarVenues() {
  return useMutation({
    mutationFn: async (params: ListSimilarVenuesParams) =>
      (await listSimilarVenues(params)).items,
  });
}

export function useCreateVenue() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (venue: VenueCreate) => createVenue(venue),
    onSuccess: () => {
      invalidateResources(queryClient, ['venues']);
    },
  });
}
