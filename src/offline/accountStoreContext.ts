import {createContext, useContext} from 'react';

import type {AccountStore} from './accountStore';

export const AccountStoreContext = createContext<AccountStore | null>(null);

export function useAccountStore(): AccountStore {
  const store = useContext(AccountStoreContext);
  if (store === null) {
    throw new Error('useAccountStore was called without a signed-in account.');
  }
  return store;
}
