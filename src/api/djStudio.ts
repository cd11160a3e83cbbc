import {
  keepPreviousData,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  addMix,
  addTrack,
  createOwnDj,
  deleteMix,
  deleteTrack,
  getDjStudio,
  listDjMatches,
  listJoinableEvents,
  listMixes,
  listTrackPreviews,
  updateDj,
  updateMix,
  type DjStudio,
  type DjUpdate,
  type MixCreate,
  type MixUpdate,
  type OwnDjCreate,
  type TrackCreate,
} from './generated';
import {invalidateResources, replaceQueryData} from './queryClient';
import {queryKeys, type ResourceName} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

const STUDIO_KEY = queryKeys.djStudio.detail('me');

/** `data.dj` is null while the account owns no page. */
export function useDjStudio() {
  return useQuery({
    queryKey: STUDIO_KEY,
    queryFn: ({signal}) => getDjStudio({signal}),
  });
}

/** Up to 10 DJs whose name or alias resembles `name`, exact matches first. */
export function useDjMatches(name: string) {
  return useQuery({
    queryKey: queryKeys.search.list({djName: name}),
    queryFn: async ({signal}) =>
      (await listDjMatches({q: name}, {signal})).items,
    enabled: name !== '',
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

function useStudioMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<DjStudio>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async studio => {
      await replaceQueryData(queryClient, STUDIO_KEY, studio);
      invalidateResources(queryClient, ['me', 'djs', 'feed', 'events']);
    },
  });
}

export function useCreateOwnDj() {
  return useStudioMutation((dj: OwnDjCreate) => createOwnDj(dj));
}

export function useUpdateDj(djId: string) {
  return useStudioMutation((update: DjUpdate) => updateDj(djId, update));
}

/** A write to a list on the DJ's page. It settles once `resource` is current. */
export function usePageMutation<Variables, Result>(
  resource: ResourceName,
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      invalidateResources(queryClient, ['djStudio', 'djs', 'events', 'feed']);
      return invalidateResources(queryClient, [resource]);
    },
  });
}

export function useMixes(djId: string) {
  return useQuery({
    queryKey: queryKeys.mixes.list({djId}),
    queryFn: async ({signal}) => (await listMixes(djId, {signal})).items,
  });
}

export function useAddMix(djId: string) {
  return usePageMutation('mixes', (mix: MixCreate) => addMix(djId, mix));
}

export function useUpdateMix() {
  return usePageMutation('mixes', ({id, ...mix}: MixUpdate & {id: string}) =>
    updateMix(id, mix),
  );
}

export function useDeleteMix() {
  return usePageMutation('mixes', (mixId: string) => deleteMix(mixId));
}

export function getTrackPreviewsQuery(djId: string) {
  return queryOptions({
    queryKey: queryKeys.tracks.list({djId}),
    queryFn: async ({signal}) =>
      (await listTrackPreviews(djId, {signal})).items,
  });
}

export function useTrackPreviews(djId: string) {
  return useQuery(getTrackPreviewsQuery(djId));
}

export function useAddTrack(djId: string) {
  return usePageMutation('tracks', (track: TrackCreate) =>
    addTrack(djId, track),
  );
}

export function useDeleteTrack() {
  return usePageMutation('tracks', (trackId: string) => deleteTrack(trackId));
}

/** The upcoming events in the city whose title or venue contains `query`. */
export function useJoinableEvents(djId: string, cityId: string, query: string) {
  return usePagedQuery({
    queryKey: queryKeys.djStudio.list({djId, cityId, query}),
    fetchPage: (cursor, signal) =>
      listJoinableEvents(djId, {cityId, q: query, cursor}, {signal}),
    keepsPreviousItems: true,
  });
}
