import {focusManager, onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {reachabilityEvents, sendRequest} from '../api/httpClient';
import type {Connectivity} from '../services/connectivity';
import type {Unsubscribe} from '../services/subscription';

const HEALTH_POLL_INTERVAL_MS = 5_000;

/**
 * Drives TanStack Query's `onlineManager` and `focusManager`. The app is
 * online while the network interface is up and the API answers requests.
 */
export function startConnectivityMonitor(
  connectivity: Connectivity,
): Unsubscribe {
  let isConnected = true;
  let isReachable = true;
  let isProbing = false;

  async function probeIfUnreachable(): Promise<void> {
    if (isReachable || isProbing || !isConnected || !focusManager.isFocused()) {
      return;
    }
    isProbing = true;
    // The outcome arrives through `reachabilityEvents`, as for any request.
    await Promise.allSettled([sendRequest({url: '/health', method: 'GET'})]);
    isProbing = false;
  }

  function publishStatus(): void {
    onlineManager.setOnline(isConnected && isReachable);
  }

  const unsubscribeFromRequests = reachabilityEvents.subscribe(hasAnswered => {
    isReachable = hasAnswered;
    publishStatus();
  });
  const unsubscribeFromNetwork = connectivity.subscribe(hasNetwork => {
    isConnected = hasNetwork;
    publishStatus();
    probeIfUnreachable();
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state !== 'background');
    probeIfUnreachable();
  });
  const pollTimer = setInterval(probeIfUnreachable, HEALTH_POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromRequests();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** Returns false while the app is in the background. */
export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}
