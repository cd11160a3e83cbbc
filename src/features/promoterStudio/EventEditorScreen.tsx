import {useManagedEvent} from '../../api/promoterEvents';
import {QueryContent, ScrollScreen, StackHeader} from '../../components';
import type {RootScreenProps} from '../../utils';
import {FormSkeleton} from './components/FormSkeleton';
import {EventEditor} from './editor/EventEditor';

export function EventEditorScreen({route}: RootScreenProps<'EventEditor'>) {
  const eventId = route.params?.eventId;
  return eventId ? (
    <SavedEventEditor key={eventId} eventId={eventId} />
  ) : (
    <EventEditor />
  );
}

function SavedEventEditor({eventId}: {eventId: string}) {
  const eventQuery = useManagedEvent(eventId);
  if (eventQuery.data) {
    return <EventEditor event={eventQuery.data} />;
  }
  return (
    <ScrollScreen header={<StackHeader title="Edit event" backIcon="close" />}>
      <QueryContent query={eventQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryContent>
    </ScrollScreen>
  );
}
