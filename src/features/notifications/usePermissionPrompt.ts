import {useEffect, useEffectEvent} from 'react';

import {useQueuedWrites} from '../../api/library';
import {useNotificationPermission} from '../../components/notifications/useNotificationPermission';

/** Prompts for the permission at the first save, when a reminder is useful. */
export function usePermissionPrompt(): void {
  const {status, requestPermission} = useNotificationPermission();
  const isSavingEvent = useQueuedWrites().some(
    write => write.targetType === 'event' && write.isActive,
  );
  const shouldPrompt = isSavingEvent && status === 'denied';
  const showPrompt = useEffectEvent(requestPermission);

  useEffect(() => {
    if (shouldPrompt) {
      showPrompt();
    }
  }, [shouldPrompt]);
}
