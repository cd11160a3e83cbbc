import {useMutation, useQueryClient} from '@tanstack/react-query';

import {invalidateResources} from './queryClient';
import type {ResourceName} from './queryKeys';

/**
 * Refetches `resources` after success and after failure, since a refusal
 * usually means that the cached copy is out of date. The mutation does not
 * wait for the refetch, which may unmount its caller.
 */
export function useInvalidatingMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  resources: readonly ResourceName[],
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      invalidateResources(queryClient, resources);
    },
  });
}
