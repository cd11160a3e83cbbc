import {useSyncExternalStore} from 'react';
import {createEmitter} from './emitter';

type Store<State> = {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => () => void;
};

/** A value that code outside React can set and components can observe. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const changes = createEmitter();
  return {
    getState: () => state,
    setState: nextState => {
      state = nextState;
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}

export function useStore<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
