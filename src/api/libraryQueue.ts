import type {QueryClient} from '@tanstack/react-query';
import {createContext} from 'react';

import type {AccountStore} from '../offline/accountStore';
import type {QueryPersistence} from '../offline/queryPersistence';
import {createWriteQueue, type WriteQueue} from '../offline/writeQueue';
import type {ApiError} from './apiError';
import {createFollow, deleteFollow, saveEvent, unsaveEvent} from './generated';
import {READ_TIMEOUT_MS} from './httpClient';
import {
  getEventDetailQuery,
  upcomingSavedEventsQuery,
  userLibraryQuery,
} from './libraryQueries';
import {
  applyWriteToEvents,
  applyWriteToLibrary,
  type LibraryWrite,
} from './libraryWrites';
import {invalidateResources} from './queryClient';
import {queryKeys} from './queryKeys';

export type LibraryQueue = WriteQueue<LibraryWrite>;

export const LibraryQueueContext = createContext<LibraryQueue | null>(null);

interface LibraryQueueOptions {
  store: AccountStore;
  queryClient: QueryClient;
  persistence: QueryPersistence;
  /** Receives the text that tells the user about a refused write. */
  showRefusal: (message: string) => void;
}

/** Creates the queue through which all follows and saves reach the server. */
export function createLibraryQueue({
  store,
  queryClient,
  persistence,
  showRefusal,
}: LibraryQueueOptions): LibraryQueue {
  return createWriteQueue<LibraryWrite>({
    store,
    sendWrite: async write => {
      await sendLibraryWrite(write);
      await applyWriteToCache(queryClient, write);
      // Stored before the write leaves the queue, so that a restart shows it.
      await persistence.save();
    },
    onRefused: (write, error) => showRefusal(describeRefusal(write, error)),
    onFlushed: writes => invalidateAffectedQueries(queryClient, writes),
  });
}

function sendLibraryWrite(write: LibraryWrite): Promise<void> {
  const {targetType, targetId, isActive} = write;
  const options = {timeoutMs: READ_TIMEOUT_MS};
  if (targetType === 'event') {
    return isActive
      ? saveEvent({eventId: targetId}, options)
      : unsaveEvent(targetId, options);
  }
  return isActive
    ? createFollow({targetType, targetId}, options)
    : deleteFollow(targetType, targetId, options);
}

async function applyWriteToCache(
  queryClient: QueryClient,
  write: LibraryWrite,
): Promise<void> {
  // A read that started before the write would restore the old state.
  await queryClient.cancelQueries({queryKey: userLibraryQuery.queryKey});
  queryClient.setQueryData(
    userLibraryQuery.queryKey,
    library => library && applyWriteToLibrary(library, write),
  );
  if (write.targetType === 'event') {
    const {queryKey} = upcomingSavedEventsQuery;
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(
      queryKey,
      events => events && applyWriteToEvents(events, write),
    );
  }
}

function invalidateAffectedQueries(
  queryClient: QueryClient,
  writes: LibraryWrite[],
): void {
  const eventWrites = writes.filter(write => write.targetType === 'event');
  const hasFollowWrite = eventWrites.length < writes.length;

  invalidateResources(queryClient, ['userLibrary']);
  queryClient.invalidateQueries({queryKey: queryKeys.events.lists});
  // Not refetched while mounted: the DJ that was just followed would vanish.
  for (const {all} of [queryKeys.suggestions, queryKeys.follows]) {
    queryClient.invalidateQueries({queryKey: all, refetchType: 'none'});
  }
  if (hasFollowWrite) {
    invalidateResources(queryClient, ['feed', 'djs', 'brands']);
  }
  if (eventWrites.length > 0) {
    invalidateResources(queryClient, ['saved']);
  }
  for (const {targetId} of eventWrites.filter(write => write.isActive)) {
    queryClient.prefetchQuery(getEventDetailQuery(targetId));
  }
}

function describeRefusal(write: LibraryWrite, error: ApiError): string {
  return `Couldn’t ${describeAction(write)}. ${error.message}`;
}

function describeAction(write: LibraryWrite): string {
  if (write.targetType === 'event') {
    return `${write.isActive ? 'save' : 'remove'} ${write.event.title}`;
  }
  return write.isActive ? 'follow' : 'unfollow';
}
