import {useEffect, useEffectEvent} from 'react';

import {useQueuedWrites} from '../../api/library';
import {useNotificationPermission} from '../../components/notifications/useNotificationPermission';
import {usePersistedState} from '../../offline/usePersistedState';

/** Asks for the permission once, at the first save, when a reminder is useful. */
export function usePermissionPrompt(): void {
  const {status, requestPermission} = useNotificationPermission();
  const [hasAsked, setHasAsked] = usePersistedState(
    'hasAskedNotificationPermission',
    false,
  );
  const isSavingEvent = useQueuedWrites().some(
    write => write.targetType === 'event' && write.isActive,
  );
  const shouldAsk = isSavingEvent && status === 'denied' && !hasAsked;

  const askPermission = useEffectEvent(() => {
    setHasAsked(true);
    requestPermission();
  });

  useEffect(() => {
    if (shouldAsk) {
      askPermission();
    }
  }, [shouldAsk]);
}
