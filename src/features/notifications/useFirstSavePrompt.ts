import {useQueuedWrites} from '../../api/library';
import {usePermissionPrompt} from '../../components/notifications/usePermissionPrompt';

/** Prompts for the permission at the first save, when a reminder is useful. */
export function useFirstSavePrompt(): void {
  const isSavingEvent = useQueuedWrites().some(
    write => write.targetType === 'event' && write.isActive,
  );
  usePermissionPrompt(isSavingEvent);
}
