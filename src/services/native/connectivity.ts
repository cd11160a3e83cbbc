import {
  addEventListener,
  configure,
  refresh,
} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Connectivity} from '../connectivity';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google server on iOS.
  configure({reachabilityShouldRun: () => false});

  // iOS reports no change that occurs while the app is in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      refresh();
    }
  });

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener =>
      addEventListener(state => listener(state.isConnected ?? true)),
  };
}
