import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {deleteMe, getMe, updateMe, type MeUpdate} from './generated';
import {invalidateResources} from './queryClient';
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
    mutationFn: (update: MeUpdate) => updateMe(update),
    onSuccess: async (me, update) => {
      // A read that started before the update would restore the old values.
      await queryClient.cancelQueries({queryKey: queryKeys.me.all});
      queryClient.setQueryData(queryKeys.me.all, me);
      if (update.genreIds) {
        invalidateResources(queryClient, ['events', 'suggestions']);
      }
    },
  });
}

/** Not queued offline: a deletion must not happen later, unasked. */
export function useDeleteMe() {
  return useMutation({mutationFn: () => deleteMe()});
}
