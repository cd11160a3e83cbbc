import {addEventListener, configure} from '@react-native-community/netinfo';

import type {Connectivity} from '../connectivity';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google server on iOS.
  configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener =>
      addEventListener(state => listener(state.isConnected ?? true)),
  };
}
