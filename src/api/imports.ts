import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import type {LocalFile} from '../services/files';
import {useServices} from '../services/ServicesProvider';
import {
  createLinkedSource,
  deleteLinkedSource,
  listLinkedSourceEvents,
  listLinkedSources,
  syncLinkedSource,
  updateLinkedSource,
  uploadCalendarFile,
  type LinkedSourceCreate,
  type LinkedSourceResponse as LinkedSource,
  type Period,
} from './generated';
import {queryKeys} from './queryKeys';
import {usePagedQuery} from './usePagedQuery';

export type {LinkedSource};

// The socket announces a finished sync; polling covers a lost message.
const SYNC_POLL_INTERVAL_MS = 4000;
/** Unlike a media upload, this one has no Cancel button. */
const CALENDAR_UPLOAD_TIMEOUT_MS = 120_000;

export function useLinkedSources(djId: string) {
  return useQuery({
    queryKey: queryKeys.linkedSources.list({djId}),
    queryFn: async ({signal}) =>
      (await listLinkedSources({djId}, {signal})).items,
    refetchInterval: query =>
      query.state.data?.some(source => source.isSyncing)
        ? SYNC_POLL_INTERVAL_MS
        : false,
  });
}

export function useLinkedSourceEvents(source: LinkedSource, period: Period) {
  return usePagedQuery({
    queryKey: queryKeys.linkedSources.part(source.id, 'events', {
      period,
      lastSyncAt: source.lastSyncAt,
    }),
    fetchPage: (cursor, signal) =>
      listLinkedSourceEvents(source.id, {period, cursor}, {signal}),
  });
}

export function useLinkSourceUrl() {
  return useSourceMutation((body: LinkedSourceCreate) =>
    createLinkedSource(body),
  );
}

interface CalendarUpload {
  djId: string;
  file: LocalFile;
  /** The name of an existing source replaces that source's file. */
  fileName: string;
  isOwnSchedule: boolean;
}

export function useUploadCalendarFile() {
  const {files} = useServices();
  return useSourceMutation(async ({file, ...params}: CalendarUpload) =>
    uploadCalendarFile({file: await files.createUploadPart(file)}, params, {
      timeoutMs: CALENDAR_UPLOAD_TIMEOUT_MS,
    }),
  );
}

export function useSyncSource(sourceId: string) {
  return useSourceMutation<void>(() => syncLinkedSource(sourceId));
}

export function useSetOwnSchedule(sourceId: string) {
  return useSourceMutation((isOwnSchedule: boolean) =>
    updateLinkedSource(sourceId, {isOwnSchedule}),
  );
}

export function useRemoveSource(
  {id, djId}: LinkedSource,
  onRemoved: () => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteLinkedSource(id),
    onSuccess: () => {
      onRemoved();
      updateSources(queryClient, djId, sources =>
        sources.filter(source => source.id !== id),
      );
    },
  });
}

function useSourceMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<LinkedSource>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: saved =>
      updateSources(queryClient, saved.djId, sources =>
        sources.some(source => source.id === saved.id)
          ? sources.map(source => (source.id === saved.id ? saved : source))
          : [...sources, saved],
      ),
  });
}

/** Also refetches, because a sync can finish before its response arrives. */
function updateSources(
  queryClient: QueryClient,
  djId: string,
  update: (sources: LinkedSource[]) => LinkedSource[],
) {
  const queryKey = queryKeys.linkedSources.list({djId});
  queryClient.setQueryData<LinkedSource[]>(queryKey, (sources = []) =>
    update(sources),
  );
  queryClient.invalidateQueries({queryKey});
}
