import type {EventStatus} from '../../../api/generated';
import {useDeleteDraftEvent, useUpdateEvent} from '../../../api/promoterEvents';
import {ConfirmSheet} from '../../../components';

/** The one status change that each status allows. */
export const STATUS_ACTIONS = {
  draft: {
    label: 'Delete draft',
    icon: 'trash-can-outline',
    isDestructive: true,
    title: 'Delete this draft?',
    message: 'This can’t be undone.',
    cancelLabel: 'Keep draft',
  },
  published: {
    label: 'Cancel event',
    icon: 'calendar-remove-outline',
    isDestructive: true,
    title: 'Cancel this event?',
    message:
      'Everyone who saved it is told. Its page stays up with a banner, and you can reinstate it.',
    cancelLabel: 'Keep event',
  },
  cancelled: {
    label: 'Reinstate event',
    icon: 'calendar-check-outline',
    isDestructive: false,
    title: 'Reinstate this event?',
    message: 'It’s listed again, and everyone who saved it is told.',
    cancelLabel: 'Not now',
  },
} as const;

type StatusSheetProps = {
  eventId: string;
  status: EventStatus;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
};

export function StatusSheet({
  eventId,
  status,
  onDeleted,
  ...sheetProps
}: StatusSheetProps) {
  const update = useUpdateEvent(eventId);
  const deletion = useDeleteDraftEvent(eventId);
  const action = STATUS_ACTIONS[status];
  const error = update.error ?? deletion.error;

  function applyAction() {
    if (status === 'draft') {
      deletion.mutate(undefined, {onSuccess: onDeleted});
    } else {
      const nextStatus = status === 'published' ? 'cancelled' : 'published';
      update.mutate({status: nextStatus}, {onSuccess: sheetProps.onClose});
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={action.title}
      message={action.message}
      confirmLabel={action.label}
      cancelLabel={action.cancelLabel}
      isDestructive={action.isDestructive}
      isLoading={update.isPending || deletion.isPending}
      error={error}
      onConfirm={applyAction}
    />
  );
}
