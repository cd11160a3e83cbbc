import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useSession} from '../session/useSession';
import {
  deleteMe,
  getMe,
  updateMe,
  type AccountDeleted,
  type MeUpdate,
} from './generated';
import {invalidateResources, replaceQueryData} from './queryClient';
import {queryKeys} from './queryKeys';

export function useMe() {
  return useQuery({
    queryKey: queryKeys.me.all,
    queryFn: ({signal}) => getMe({signal}),
  });
}

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    // Updates run in order, so the last response holds every change.
    scope: {id: 'me'},
    mutationFn: (update: MeUpdate) => updateMe(update),
    onSuccess: async (me, update) => {
      await replaceQueryData(queryClient, queryKeys.me.all, me);
      if (update.genreIds) {
        invalidateResources(queryClient, ['events', 'suggestions']);
      }
    },
  });
}

/**
 * Deletes the account, then its data on the device. It is not queued offline:
 * a deletion must not happen later, unasked.
 */
export function useDeleteMe(onDeleted: (result: AccountDeleted) => void) {
  const {eraseAccount} = useSession();
  return useMutation({
    mutationFn: () => deleteMe(),
    // The deletion revokes the token, so a 401 can unmount the caller before
    // the response arrives. A callback passed to `mutate` would then not run.
    onSuccess: result => {
      onDeleted(result);
      return eraseAccount();
    },
  });
}
