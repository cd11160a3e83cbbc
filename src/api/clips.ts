import {usePageMutation} from './djStudio';
import {
  createClip,
  deleteClip,
  listOwnClips,
  retryClip,
  type ClipCreate,
} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** The account's clips in every state, newest first. */
export function useOwnClips() {
  return usePagedQuery({
    queryKey: queryKeys.clips.list({owner: 'me'}),
    fetchPage: (cursor, signal) => listOwnClips({cursor}, {signal}),
  });
}

export function useCreateClip() {
  return usePageMutation('clips', (clip: ClipCreate) => createClip(clip));
}

export function useRetryClip() {
  return usePageMutation('clips', (clipId: string) => retryClip(clipId));
}

export function useDeleteClip() {
  return usePageMutation('clips', (clipId: string) => deleteClip(clipId));
}
