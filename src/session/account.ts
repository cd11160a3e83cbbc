import type {QueryClient} from '@tanstack/react-query';

import {createQueryClient} from '../api/queryClient';
import {loadAccountStore, type AccountStore} from '../offline/accountStore';
import {startQueryPersistence} from '../offline/queryPersistence';
import type {Services} from '../services/types';
import type {StoredSession} from './storedSession';

/** The signed-in account's state on this device. */
export interface Account extends StoredSession {
  store: AccountStore;
  queryClient: QueryClient;
  /** Stops the background work. Stored data is not affected. */
  close(): void;
}

export async function openAccount(
  session: StoredSession,
  {storage, crashReporter}: Services,
): Promise<Account> {
  const store = await loadAccountStore(session.userId, storage, crashReporter);
  const queryClient = createQueryClient();
  const persistence = startQueryPersistence(queryClient, store);
  return {
    ...session,
    store,
    queryClient,
    close: () => {
      persistence.save();
      persistence.stop();
    },
  };
}
