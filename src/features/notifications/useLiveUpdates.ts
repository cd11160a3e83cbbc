import {focusManager, useQueryClient} from '@tanstack/react-query';
import uniq from 'lodash/uniq';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {openLiveSocket, type LiveUpdate} from '../../api/liveSocket';
import {invalidateResources} from '../../api/queryClient';
import type {ResourceName} from '../../api/queryKeys';
import {useIsOnline} from '../../offline/connectivity';
import {useServices} from '../../services/ServicesProvider';
import type {Services} from '../../services/types';
import {useSession} from '../../session/useSession';

const INSTALLATION_ID_KEY = 'installationId';

const TOPIC_RESOURCES: Record<LiveUpdate['topic'], ResourceName[]> = {
  claims: ['claims', 'me', 'djs', 'djStudio'],
  clips: ['clips', 'djs', 'djStudio', 'feed'],
  events: ['events', 'eventPins', 'saved', 'feed', 'lineupRequests'],
  inbox: [],
  lineups: ['lineupRequests', 'promoterEvents', 'djStudio', 'djs', 'events'],
  sources: ['linkedSources', 'lineupRequests', 'djs', 'djStudio', 'events'],
};
const LIVE_RESOURCES = uniq(Object.values(TOPIC_RESOURCES).flat());

/** Refetches what the server reports as changed, and displays notifications. */
export function useLiveUpdates(): void {
  const {apiBaseUrl, crashReporter, notifications} = useServices();
  const {token} = useSession();
  const queryClient = useQueryClient();
  const installationId = useInstallationId();
  const isOnline = useIsOnline();
  const hasConnectedRef = useRef(false);

  const handleReady = useEffectEvent(() => {
    const missedResources = hasConnectedRef.current ? LIVE_RESOURCES : [];
    hasConnectedRef.current = true;
    invalidateResources(queryClient, ['notifications', ...missedResources]);
  });

  const handleUpdate = useEffectEvent(({topic, notification}: LiveUpdate) => {
    invalidateResources(queryClient, [
      'notifications',
      ...TOPIC_RESOURCES[topic],
    ]);
    if (notification) {
      const {id, kind, title, body, eventId, claimId} = notification;
      const data = {
        notificationId: id,
        kind,
        ...(eventId && {eventId}),
        ...(claimId && {claimId}),
      };
      notifications
        .display({id, channel: 'updates', title, body, data})
        .catch(error => crashReporter.recordError(error));
    }
  });

  useEffect(() => {
    if (!isOnline || token === null || installationId === null) {
      return;
    }
    const socket = openLiveSocket({
      apiBaseUrl,
      token,
      installationId,
      onReady: () => handleReady(),
      onUpdate: update => handleUpdate(update),
    });
    // The socket stays open in the background for as long as the system allows,
    // and the system can drop it there without a close event.
    const unsubscribe = focusManager.subscribe(
      isFocused => isFocused && socket.reconnect(),
    );
    return () => {
      unsubscribe();
      socket.close();
    };
  }, [apiBaseUrl, installationId, isOnline, token]);
}

function useInstallationId(): string | null {
  const services = useServices();
  const [installationId, setInstallationId] = useState<string | null>(null);
  useEffect(() => {
    loadInstallationId(services).then(setInstallationId, error =>
      services.crashReporter.recordError(error),
    );
  }, [services]);
  return installationId;
}

async function loadInstallationId({storage, generateId}: Services) {
  const id = (await storage.getItem(INSTALLATION_ID_KEY)) ?? generateId();
  await storage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}
