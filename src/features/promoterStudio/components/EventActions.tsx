import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {getErrorMessage} from '../../../api/apiError';
import type {EventStatus, ManagedEvent} from '../../../api/generated';
import {
  useDeleteDraftEvent,
  useDuplicateEvent,
  useRepeatEvent,
  useUpdateEvent,
} from '../../../api/promoterEvents';
import {
  ConfirmSheet,
  ListGroup,
  ListRow,
  SectionHeader,
  showToast,
} from '../../../components';
import {hasEventStarted} from '../../../components/events/eventText';
import {useServices} from '../../../services/ServicesProvider';
import {formatCount, formatNightDate, useNow} from '../../../utils';
import {RepeatStepper} from './RepeatStepper';

const DEFAULT_REPEAT_COUNT = 4;

/** What takes an event out of, or back into, its current status. */
const STATUS_ACTIONS = {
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

export function EventActions({event}: {event: ManagedEvent}) {
  const navigation = useNavigation();
  const {generateId} = useServices();
  const now = useNow();
  const [duplicateId] = useState(generateId);
  const duplication = useDuplicateEvent(event.id);
  const [openSheet, setOpenSheet] = useState<'repeat' | 'status'>();
  // Fixed on opening, so that the closing sheet does not show the next action.
  const [sheetStatus, setSheetStatus] = useState(event.status);
  const closeSheet = () => setOpenSheet(undefined);
  const {label, icon, isDestructive} = STATUS_ACTIONS[event.status];

  function duplicateEvent() {
    duplication.mutate(duplicateId, {
      onSuccess: ({id, nightDate}) => {
        showToast(`Draft created for ${formatNightDate(nightDate)}`);
        navigation.dispatch(
          StackActions.replace('ManagedEvent', {eventId: id}),
        );
      },
      onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
    });
  }

  return (
    <>
      <SectionHeader title="Manage" />
      <ListGroup>
        <ListRow
          icon="content-copy"
          title="Duplicate"
          subtitle="A new draft with the same details"
          isDisabled={duplication.isPending}
          onPress={duplicateEvent}
        />
        {event.status === 'published' && !hasEventStarted(event, now) && (
          <ListRow
            icon="repeat"
            title="Repeat weekly"
            subtitle="Up to 12 more weeks"
            onPress={() => setOpenSheet('repeat')}
          />
        )}
        <ListRow
          icon={icon}
          title={label}
          isDestructive={isDestructive}
          onPress={() => {
            setSheetStatus(event.status);
            setOpenSheet('status');
          }}
        />
      </ListGroup>
      <RepeatSheet
        event={event}
        isOpen={openSheet === 'repeat'}
        onClose={closeSheet}
      />
      <StatusSheet
        eventId={event.id}
        status={sheetStatus}
        isOpen={openSheet === 'status'}
        onClose={closeSheet}
      />
    </>
  );
}

type SheetState = {isOpen: boolean; onClose: () => void};
type RepeatSheetProps = SheetState & {event: ManagedEvent};
type StatusSheetProps = SheetState & {eventId: string; status: EventStatus};

function RepeatSheet({event, ...sheetProps}: RepeatSheetProps) {
  const [weekCount, setWeekCount] = useState(DEFAULT_REPEAT_COUNT);
  const repetition = useRepeatEvent(event.id);

  function repeatEvent() {
    repetition.mutate(weekCount, {
      onSuccess: ({createdEventIds: {length}}) => {
        sheetProps.onClose();
        showToast(
          length > 0
            ? `${formatCount(length, 'more date')} published`
            : 'Those dates are already listed',
          {tone: 'success'},
        );
      },
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Repeat weekly"
      message="Each date is its own event, so you can change its lineup and ticket link afterwards."
      confirmLabel={`Publish ${formatCount(weekCount, 'date')}`}
      isLoading={repetition.isPending}
      error={repetition.error ? getErrorMessage(repetition.error) : undefined}
      onConfirm={repeatEvent}>
      <RepeatStepper
        nightDate={event.nightDate}
        value={weekCount}
        minValue={1}
        onChange={setWeekCount}
      />
    </ConfirmSheet>
  );
}

function StatusSheet({eventId, status, ...sheetProps}: StatusSheetProps) {
  const navigation = useNavigation();
  const update = useUpdateEvent(eventId);
  const deletion = useDeleteDraftEvent(eventId);
  const action = STATUS_ACTIONS[status];
  const error = update.error ?? deletion.error;

  function applyAction() {
    if (status === 'draft') {
      deletion.mutate(undefined, {onSuccess: () => navigation.goBack()});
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
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={applyAction}
    />
  );
}
