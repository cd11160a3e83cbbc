import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getIsAppActive(): boolean {
  const {currentState} = AppState;
  return currentState !== 'background' && currentState !== 'inactive';
}

/** False while the app is in the background or covered by system UI. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
