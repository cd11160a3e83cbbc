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
import {VenueEventRow} from '../../../components/events/VenueEventRow';
import {formatCount, joinDetails} from '../../../utils';

type VenueEventsProps = {pin: VenuePin; area: ListVenuePinsParams};

export function VenueEvents({pin, area}: VenueEventsProps) {
  const {venueId, venueName, eventCount} = pin;
  const navigation = useNavigation();
  const query = usePinEvents(area, venueId);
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
            <VenueEventRow key={event.id} event={event} size="medium" />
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
