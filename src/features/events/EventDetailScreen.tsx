import {useEventDetail} from '../../api/events';
import {hasErrorStatus} from '../../api/apiError';
import {QueryContent, ScrollScreen, StackHeader} from '../../components';
import {EventNotFoundScreen} from '../../components/events/EventNotFoundScreen';
import type {RootScreenProps} from '../../utils';
import {EventDetailContent} from './components/EventDetailContent';
import {EventDetailSkeleton} from './components/EventDetailSkeleton';

export function EventDetailScreen({route}: RootScreenProps<'EventDetail'>) {
  const {eventId, section} = route.params;
  const {query, event} = useEventDetail(eventId);

  if (hasErrorStatus(query.error, 404)) {
    return <EventNotFoundScreen />;
  }
  if (!event) {
    return (
      <ScrollScreen isEdgeToEdge={!query.error} header={<StackHeader />}>
        <QueryContent query={query} skeleton={<EventDetailSkeleton />}>
          {() => null}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <EventDetailContent
      key={eventId}
      event={event}
      query={query}
      startsAtLineup={section === 'lineup'}
    />
  );
}
