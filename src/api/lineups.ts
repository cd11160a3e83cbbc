import {useMutation, useQueryClient} from '@tanstack/react-query';

import {
  confirmLineupSlot,
  createLineupRequest,
  declineLineupSlot,
  listDjLineupSlots,
  parseLineupText,
  rejectLineupSlot,
  type LineupRequestCreate,
} from './generated';
import {invalidateResources} from './queryClient';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

/** The upcoming slots of the user's own DJ page, in every state. */
export function useDjLineupSlots(djId: string) {
  return usePagedQuery({
    queryKey: queryKeys.lineupRequests.list({djId}),
    fetchPage: (cursor, signal) => listDjLineupSlots(djId, {cursor}, {signal}),
  });
}

export function useParseLineup() {
  return useMutation({
    mutationFn: async (text: string) => (await parseLineupText({text})).slots,
  });
}

/** Settles once the lists that show the slot's state are current. */
function useSlotMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      invalidateResources(queryClient, ['events', 'djs', 'feed', 'saved']);
      return invalidateResources(queryClient, [
        'lineupRequests',
        'promoterEvents',
        'djStudio',
      ]);
    },
  });
}

export function useRequestLineupSlot() {
  return useSlotMutation((request: LineupRequestCreate) =>
    createLineupRequest(request),
  );
}

export function useConfirmLineupSlot() {
  return useSlotMutation((slotId: string) => confirmLineupSlot(slotId));
}

export function useRejectLineupSlot() {
  return useSlotMutation((slotId: string) => rejectLineupSlot(slotId));
}

/** Declines a confirmed slot, or withdraws an open request. */
export function useDeclineLineupSlot() {
  return useSlotMutation((slotId: string) => declineLineupSlot(slotId));
}
