import {EmptyState} from '../feedback/EmptyState';
import {ScrollScreen} from '../layout/ScrollScreen';
import {StackHeader} from '../layout/StackHeader';
import {useBrowseEventsAction} from './useBrowseEventsAction';

export function EventNotFoundScreen() {
  const browseEventsAction = useBrowseEventsAction();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="calendar-remove-outline"
        title="This event isn’t listed"
        message="It may have been taken down, or the link may be wrong."
        action={browseEventsAction}
      />
    </ScrollScreen>
  );
}
