import {useFirstSavePrompt} from '../features/notifications/useFirstSavePrompt';
import {useLiveUpdates} from '../features/notifications/useLiveUpdates';
import {useNotificationPresses} from '../features/notifications/useNotificationPresses';
import {useReminders} from '../features/tonight/useReminders';

/** The work that runs on every main screen. Mount it once navigation is ready. */
export function BackgroundSync() {
  useLiveUpdates();
  useNotificationPresses();
  useFirstSavePrompt();
  useReminders();
  return null;
}
