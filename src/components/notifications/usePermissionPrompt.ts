import {useEffect, useEffectEvent} from 'react';

import {useNotificationPermission} from './useNotificationPermission';

/** Prompts for the permission once, when `isExpectingNotification` is first true. */
export function usePermissionPrompt(isExpectingNotification: boolean): void {
  const {status, requestPermission} = useNotificationPermission();
  const shouldPrompt = isExpectingNotification && status === 'denied';
  const showPrompt = useEffectEvent(requestPermission);

  useEffect(() => {
    if (shouldPrompt) {
      showPrompt();
    }
  }, [shouldPrompt]);
}
