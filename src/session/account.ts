import {onlineManager, type QueryClient} from '@tanstack/react-query';

import {createLibraryQueue, type LibraryQueue} from '../api/libraryQueue';
import {createQueryClient} from '../api/queryClient';
import {showToast} from '../components/feedback/toast';
import {loadAccountStore, type AccountStore} from '../offline/accountStore';
import {startQueryPersistence} from '../offline/queryPersistence';
import type {Services} from '../services/types';
import type {StoredSession} from './storedSession';

/** The signed-in account's state on this device. */
export interface Account extends StoredSession {
  store: AccountStore;
  queryClient: QueryClient;
  writeQueue: LibraryQueue;
  /** Stores the cache and stops the background work. */
  close(): void;
}

export async function openAccount(
  session: StoredSession,
  {storage, crashReporter}: Services,
): Promise<Account> {
  const store = await loadAccountStore(session.userId, storage, crashReporter);
  const queryClient = createQueryClient();
  const persistence = startQueryPersistence(queryClient, store);
  const writeQueue = createLibraryQueue({
    store,
    queryClient,
    persistence,
    showRefusal: message => showToast(message, {tone: 'danger'}),
  });
  const unsubscribe = onlineManager.subscribe(isOnline => {
    if (isOnline) {
      writeQueue.flush();
    }
  });

  return {
    ...session,
    store,
    queryClient,
    writeQueue,
    close: () => {
      unsubscribe();
      writeQueue.stop();
      persistence.save();
      persistence.stop();
    },
  };
}
