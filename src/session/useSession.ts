import {createContext, useContext} from 'react';

import type {SessionManager} from './sessionManager';

export interface Session extends Pick<
  SessionManager,
  'signIn' | 'signOut' | 'eraseAccount'
> {
  status: 'signedOut' | 'signedIn';
  token: string | null;
  /** True when the last session ended because the server answered 401. */
  hasExpired: boolean;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession was called outside a SessionProvider.');
  }
  return session;
}
