import {useLiveUpdates} from '../features/notifications/useLiveUpdates';
import {useNotificationPresses} from '../features/notifications/useNotificationPresses';
import {usePermissionPrompt} from '../features/notifications/usePermissionPrompt';
import {useReminders} from '../features/tonight/useReminders';

/** The work that runs on every main screen. Mount it once navigation is ready. */
export function BackgroundSync() {
  useLiveUpdates();
  useNotificationPresses();
  usePermissionPrompt();
  useReminders();
  return null;
}
