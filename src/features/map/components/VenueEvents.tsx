import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {usePinEvents} from '../../../api/eventPins';
import type {ListVenuePinsParams, VenuePin} from '../../../api/generated';
import {
  NextPageFooter,
  QueryContent,
  SectionHeader,
  SkeletonRows,
} from '../../../components';
import {EventRow} from '../../../components/events/EventRow';
import {
  formatEventNight,
  formatEventTime,
} from '../../../components/events/eventText';
import {SyncBadge} from '../../../components/events/SyncBadge';
import {formatCount, joinDetails, useNow} from '../../../utils';

type VenueEventsProps = {pin: VenuePin; area: ListVenuePinsParams};

export function VenueEvents({pin, area}: VenueEventsProps) {
  const {venueId, venueName, eventCount} = pin;
  const navigation = useNavigation();
  const query = usePinEvents(area, venueId);
  const now = useNow();
  return (
    <>
      <SectionHeader
        title={joinDetails(venueName, formatCount(eventCount, 'event'))}
        action={{
          label: 'Venue',
          onPress: () => navigation.navigate('VenueProfile', {venueId}),
        }}
        style={styles.header}
      />
      <QueryContent
        query={query}
        isCompact
        skeleton={<SkeletonRows count={2} artwork="flyer" />}>
        {() =>
          query.items.map(event => (
            <EventRow
              key={event.id}
              event={event}
              size="medium"
              detail={joinDetails(
                formatEventNight(event, now),
                formatEventTime(event),
              )}>
              <SyncBadge event={event} />
            </EventRow>
          ))
        }
      </QueryContent>
      {query.hasNextPage && <NextPageFooter query={query} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: 0, paddingTop: 0},
});
