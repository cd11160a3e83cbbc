import {useEventDetail} from '../../api/events';
import {hasErrorStatus} from '../../api/apiError';
import {
  EmptyState,
  QueryContent,
  ScrollScreen,
  StackHeader,
} from '../../components';
import type {RootScreenProps} from '../../utils';
import {EventDetailContent} from './components/EventDetailContent';
import {EventDetailSkeleton} from './components/EventDetailSkeleton';

export function EventDetailScreen({
  route,
  navigation,
}: RootScreenProps<'EventDetail'>) {
  const {eventId, section} = route.params;
  const {query, event} = useEventDetail(eventId);

  if (hasErrorStatus(query.error, 404)) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <EmptyState
          icon="calendar-remove-outline"
          title="This event isn’t listed"
          message="It may have been taken down, or the link may be wrong."
          action={{
            label: 'Browse events',
            onPress: () => navigation.popTo('Tabs', {screen: 'Events'}),
          }}
        />
      </ScrollScreen>
    );
  }
  if (!event) {
    return (
      <ScrollScreen header={<StackHeader />}>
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
