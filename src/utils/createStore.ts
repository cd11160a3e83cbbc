import {useSyncExternalStore} from 'react';

export type Store<State> = {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => () => void;
};

/** A value that code outside React can set and components can observe. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState: nextState => {
      state = nextState;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStore<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
