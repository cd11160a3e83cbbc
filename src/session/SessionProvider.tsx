import {QueryClientProvider} from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import {LibraryQueueContext} from '../api/libraryQueue';
import {createQueryClient} from '../api/queryClient';
import {AccountStoreContext} from '../offline/accountStoreContext';
import {useServices} from '../services/ServicesProvider';
import {createSessionManager} from './sessionManager';
import {SessionContext, type Session} from './useSession';

/**
 * Renders nothing until the stored session and its cache are read. `children`
 * remount at each sign-in and sign-out, with that account's cache.
 */
export function SessionProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const account = state.status === 'signedIn' ? state.account : null;
  const hasExpired = state.status === 'signedOut' && state.hasExpired;

  useEffect(() => manager.start(), [manager]);

  const session = useMemo<Session>(
    () => ({
      status: account ? 'signedIn' : 'signedOut',
      token: account?.token ?? null,
      hasExpired,
      signIn: manager.signIn,
      signOut: manager.signOut,
      eraseAccount: manager.eraseAccount,
    }),
    [account, hasExpired, manager],
  );

  if (state.status === 'restoring') {
    return null;
  }
  return (
    <SessionContext value={session} key={account?.token}>
      <QueryClientProvider
        client={account?.queryClient ?? signedOutQueryClient}>
        <AccountStoreContext value={account?.store ?? null}>
          <LibraryQueueContext value={account?.writeQueue ?? null}>
            {children}
          </LibraryQueueContext>
        </AccountStoreContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
