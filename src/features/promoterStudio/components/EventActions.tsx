import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {ManagedEvent} from '../../../api/generated';
import {useDuplicateEvent} from '../../../api/promoterEvents';
import {
  ListGroup,
  ListRow,
  SectionHeader,
  showErrorToast,
  showToast,
} from '../../../components';
import {hasEventStarted} from '../../../components/events/eventText';
import {useServices} from '../../../services/ServicesProvider';
import {formatNightDate, useNow} from '../../../utils';
import {useEventDraft} from '../editor/useEventDraft';
import {RepeatSheet} from './RepeatSheet';
import {MAX_REPEAT_COUNT} from './RepeatStepper';
import {STATUS_ACTIONS, StatusSheet} from './StatusSheet';

export function EventActions({event}: {event: ManagedEvent}) {
  const navigation = useNavigation();
  const {generateId} = useServices();
  const now = useNow();
  const {setStep, discardDraft} = useEventDraft(event);
  const [duplicateId] = useState(generateId);
  const duplication = useDuplicateEvent(event.id);
  const [openSheet, setOpenSheet] = useState<'repeat' | 'status'>();
  // Fixed on opening, so that the closing sheet does not show the next action.
  const [sheetStatus, setSheetStatus] = useState(event.status);
  const closeSheet = () => setOpenSheet(undefined);
  const {label, icon, isDestructive} = STATUS_ACTIONS[event.status];

  function editLineup() {
    setStep('lineup');
    navigation.navigate('EventEditor', {eventId: event.id});
  }

  function duplicateEvent() {
    duplication.mutate(duplicateId, {
      onSuccess: ({id, nightDate}) => {
        showToast(`Draft created for ${formatNightDate(nightDate)}`);
        navigation.dispatch(
          StackActions.replace('ManagedEvent', {eventId: id}),
        );
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <SectionHeader title="Manage" />
      <ListGroup>
        <ListRow
          icon="playlist-music-outline"
          title="Lineup and set times"
          onPress={editLineup}
        />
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
            subtitle={`Up to ${MAX_REPEAT_COUNT} more weeks`}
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
        onDeleted={() => {
          discardDraft();
          navigation.goBack();
        }}
        onClose={closeSheet}
      />
    </>
  );
}
