import {
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import {usePageMutation} from './djStudio';
import {
  createClip,
  deleteClip,
  listDjEvents,
  listOwnClips,
  retryClip,
  type ClipCreate,
  type OwnClip,
} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery, type Page} from './usePagedQuery';

const OWN_CLIPS_KEY = queryKeys.clips.list({owner: 'me'});

/** The account's clips in every state, newest first. */
export function useOwnClips() {
  return usePagedQuery({
    queryKey: OWN_CLIPS_KEY,
    fetchPage: (cursor, signal) => listOwnClips({cursor}, {signal}),
  });
}

/** The new clip is listed as processing at once, before the list's refetch. */
export function useCreateClip() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (clip: ClipCreate) => createClip(clip),
    onSuccess: clip => {
      queryClient.setQueryData<InfiniteData<Page<OwnClip>>>(
        OWN_CLIPS_KEY,
        list => list && prependClip(list, clip),
      );
      queryClient.invalidateQueries({queryKey: OWN_CLIPS_KEY});
    },
  });
}

function prependClip(list: InfiniteData<Page<OwnClip>>, clip: OwnClip) {
  const [firstPage, ...otherPages] = list.pages;
  const items = [clip, ...firstPage.items.filter(({id}) => id !== clip.id)];
  return {...list, pages: [{...firstPage, items}, ...otherPages]};
}

export function useRetryClip() {
  return usePageMutation('clips', (clipId: string) => retryClip(clipId));
}

export function useDeleteClip() {
  return usePageMutation('clips', (clipId: string) => deleteClip(clipId));
}

/** The past events of the DJ, latest first: the possible sources of a clip. */
export function usePlayedEvents(djId: string) {
  const query = usePagedQuery({
    queryKey: queryKeys.djStudio.part(djId, 'playedEvents'),
    fetchPage: (cursor, signal) =>
      listDjEvents(djId, {period: 'past', cursor}, {signal}),
  });
  const items = query.items.filter(event => event.status !== 'cancelled');
  return {...query, items};
}
