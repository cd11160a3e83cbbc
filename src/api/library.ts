import {useQuery} from '@tanstack/react-query';
import {useContext, useMemo, useSyncExternalStore} from 'react';

import {useAccountStore} from '../offline/accountStoreContext';
import {
  getQueuedWrites,
  hasSameTarget,
  type QueuedWrite,
} from '../offline/writeQueue';
import type {EventCard, FollowTargetType, Library} from './generated';
import {userLibraryQuery} from './libraryQueries';
import {LibraryQueueContext} from './libraryQueue';
import {
  applyWriteToLibrary,
  LIBRARY_FIELDS,
  type LibraryWrite,
} from './libraryWrites';

const EMPTY_LIBRARY: Library = {
  followedDjIds: [],
  followedBrandIds: [],
  savedEventIds: [],
};

interface ToggleState {
  isActive: boolean;
  /** True while the last toggle has not reached the server. */
  isPending: boolean;
  toggle: () => void;
}

export function useFollowState(
  targetType: FollowTargetType,
  targetId: string,
): ToggleState {
  return useToggleState({targetType, targetId, isActive: true});
}

export function useSaveState(event: EventCard): ToggleState {
  return useToggleState({
    targetType: 'event',
    targetId: event.id,
    event,
    isActive: true,
  });
}

/** The ids of the user's follows and saves, including queued changes. */
export function useLibrary(): Library & {isLoaded: boolean} {
  const {data} = useQuery(userLibraryQuery);
  const writes = useQueuedWrites();
  return useMemo(
    () => ({
      ...writes.reduce(applyWriteToLibrary, data ?? EMPTY_LIBRARY),
      isLoaded: data !== undefined,
    }),
    [data, writes],
  );
}

export function useQueuedWrites(): LibraryWrite[] {
  const store = useAccountStore();
  return useSyncExternalStore(store.subscribe, () =>
    getQueuedWrites<LibraryWrite>(store),
  );
}

/** Re-renders only when the state of the write's own target changes. */
function useToggleState(write: LibraryWrite): ToggleState {
  const queue = useContext(LibraryQueueContext);
  const queuedState = useQueuedState(write);
  const {data: storedState = false} = useQuery({
    ...userLibraryQuery,
    select: library =>
      library[LIBRARY_FIELDS[write.targetType]].includes(write.targetId),
  });
  const isActive = queuedState ?? storedState;
  return {
    isActive,
    isPending: queuedState !== undefined,
    toggle: () => {
      queue?.enqueue({...write, isActive: !isActive});
    },
  };
}

function useQueuedState(target: QueuedWrite): boolean | undefined {
  const store = useAccountStore();
  return useSyncExternalStore(
    store.subscribe,
    () =>
      getQueuedWrites<LibraryWrite>(store).find(write =>
        hasSameTarget(write, target),
      )?.isActive,
  );
}
