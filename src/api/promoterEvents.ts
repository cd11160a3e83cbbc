import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import {
  createEvent,
  deleteDraftEvent,
  duplicateEvent,
  getManagedEvent,
  listManagedEvents,
  repeatEvent,
  updateEvent,
  type EventCreate,
  type EventUpdate,
  type ListManagedEventsGroup,
  type ManagedEvent,
} from './generated';
import {invalidateResources, replaceQueryData} from './queryClient';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

export function useManagedEvents(group: ListManagedEventsGroup) {
  return usePagedQuery({
    queryKey: queryKeys.promoterEvents.list({group}),
    fetchPage: (cursor, signal) => listManagedEvents({group, cursor}, {signal}),
    staleTime: 0,
  });
}

export function useManagedEvent(eventId: string) {
  return useQuery({
    queryKey: queryKeys.promoterEvents.detail(eventId),
    queryFn: ({signal}) => getManagedEvent(eventId, {signal}),
    staleTime: 0,
  });
}

function invalidateEventLists(queryClient: QueryClient): void {
  queryClient.invalidateQueries({queryKey: queryKeys.promoterEvents.lists});
  invalidateResources(queryClient, [
    'brands',
    'djs',
    'djStudio',
    'eventPins',
    'events',
    'feed',
    'lineupRequests',
    'saved',
    'search',
    'venues',
  ]);
}

function useEventMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<ManagedEvent>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async event => {
      const queryKey = queryKeys.promoterEvents.detail(event.id);
      await replaceQueryData(queryClient, queryKey, event);
      invalidateEventLists(queryClient);
    },
  });
}

interface EventSubmission {
  event: EventCreate & {id: string};
  /** An earlier attempt may have created the event with other values. */
  isRetry: boolean;
}

export function useCreateEvent() {
  return useEventMutation(async ({event, isRetry}: EventSubmission) => {
    const createdEvent = await createEvent(event);
    if (!isRetry) {
      return createdEvent;
    }
    const status = createdEvent.status === 'draft' ? event.status : undefined;
    return updateEvent(event.id, {...event, status});
  });
}

export function useUpdateEvent(eventId: string) {
  return useEventMutation((update: EventUpdate) =>
    updateEvent(eventId, update),
  );
}

export function useDuplicateEvent(eventId: string) {
  return useEventMutation((duplicateId: string) =>
    duplicateEvent(eventId, {id: duplicateId}),
  );
}

export function useRepeatEvent(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (weekCount: number) => repeatEvent(eventId, {weekCount}),
    onSuccess: () => invalidateEventLists(queryClient),
  });
}

export function useDeleteDraftEvent(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteDraftEvent(eventId),
    onSuccess: () => invalidateEventLists(queryClient),
  });
}
