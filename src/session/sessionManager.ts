import {signOut} from '../api/generated';
import {configureHttpClient, tokenRejectionEvents} from '../api/httpClient';
import {queryKeys} from '../api/queryKeys';
import {deleteAccountFiles} from '../offline/accountFiles';
import {startConnectivityMonitor} from '../offline/connectivity';
import {erasePersistedQueries} from '../offline/queryPersistence';
import type {Unsubscribe} from '../services/subscription';
import type {Services} from '../services/types';
import {createEmitter} from '../utils/emitter';
import {openAccount, type Account} from './account';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from './storedSession';

type SessionState =
  | {status: 'restoring'}
  | {status: 'signedOut'; hasExpired: boolean}
  | {status: 'signedIn'; account: Account};

interface SignInResult {
  token: string;
  user: {id: string};
}

export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Restores the stored session. Returns the function that stops all work. */
  start(): () => void;
  signIn(result: SignInResult): Promise<void>;
  /** Revokes the token and erases the cache; queued writes and drafts stay. */
  signOut(): Promise<void>;
  /** Signs out and erases all of the account's data, after its deletion. */
  eraseAccount(): Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const {
    apiBaseUrl,
    connectivity,
    crashReporter,
    notifications,
    secureStorage,
  } = services;
  const changes = createEmitter();
  let state: SessionState = {status: 'restoring'};
  // Kept after sign-out: a 401 can end the session before `eraseAccount` runs.
  let lastAccount: Account | null = null;

  const getAccount = () => (state.status === 'signedIn' ? state.account : null);

  function setState(nextState: SessionState): void {
    getAccount()?.close();
    state = nextState;
    lastAccount = getAccount() ?? lastAccount;
    configureHttpClient({
      baseUrl: apiBaseUrl,
      token: getAccount()?.token ?? null,
    });
    getAccount()?.writeQueue.flush();
    changes.emit();
  }

  async function restoreState(): Promise<SessionState> {
    try {
      const session = await readStoredSession(secureStorage);
      if (session !== null) {
        const account = await openAccount(session, services);
        return {status: 'signedIn', account};
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
    return {status: 'signedOut', hasExpired: false};
  }

  async function cancelReminders(): Promise<void> {
    const ids = await notifications.listScheduledIds();
    await Promise.all(ids.map(id => notifications.cancel(id)));
  }

  async function endSession({
    hasExpired,
  }: {
    hasExpired: boolean;
  }): Promise<void> {
    setState({status: 'signedOut', hasExpired});
    await Promise.all([removeStoredSession(secureStorage), cancelReminders()]);
  }

  function start(): () => void {
    let isStopped = false;
    const stopMonitor = startConnectivityMonitor(connectivity);
    const unsubscribe = tokenRejectionEvents.subscribe(() =>
      endSession({hasExpired: true}),
    );
    restoreState().then(restoredState => {
      if (!isStopped) {
        setState(restoredState);
      } else if (restoredState.status === 'signedIn') {
        restoredState.account.close();
      }
    });
    return () => {
      isStopped = true;
      unsubscribe();
      stopMonitor();
      setState({status: 'restoring'});
    };
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    start,
    signIn: async ({token, user}) => {
      const session = {token, userId: user.id};
      await writeStoredSession(secureStorage, session);
      const account = await openAccount(session, services);
      account.queryClient.setQueryData(queryKeys.me.all, user);
      setState({status: 'signedIn', account});
    },
    signOut: async () => {
      const account = getAccount();
      // Not awaited: signing out works offline, and the token then expires.
      Promise.allSettled([signOut()]);
      await Promise.all([
        endSession({hasExpired: false}),
        account && erasePersistedQueries(account.store),
      ]);
    },
    eraseAccount: async () => {
      await Promise.all([
        endSession({hasExpired: false}),
        lastAccount && deleteAccountFiles(services.files, lastAccount.store),
        lastAccount?.store.erase(),
      ]);
    },
  };
}
