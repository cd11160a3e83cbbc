import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {EventCard, EventDetail} from '../../../api/generated';
import {AppText, IconTile, ListRow} from '../../../components';
import {
  formatEventHours,
  hasEventEnded,
} from '../../../components/events/eventText';
import {useDevicePosition} from '../../../components/location/useDevicePosition';
import {getVenueCoordinates} from '../../../components/venues/venueLocation';
import {
  formatDistance,
  formatInZone,
  getDistanceKm,
  joinDetails,
  useNow,
} from '../../../utils';

type EventFactsProps = {event: EventCard; detail: EventDetail | undefined};

/** When, where and how much. */
export function EventFacts({event, detail}: EventFactsProps) {
  const navigation = useNavigation();
  const now = useNow();
  const {position} = useDevicePosition();
  const {venue} = event;
  const coordinates = getVenueCoordinates(venue);
  const isCancelled = event.status === 'cancelled';
  const datePattern = hasEventEnded(event, now)
    ? 'EEEE d MMMM yyyy'
    : 'EEEE d MMMM';
  const [admission, ageLimit] = [
    detail?.priceText,
    detail?.minimumAge && `Ages ${detail.minimumAge} and over`,
  ].filter(Boolean);

  return (
    <View>
      <ListRow
        isFlush
        leading={<IconTile icon="calendar-blank-outline" />}
        title={
          <AppText variant="label" style={isCancelled && styles.cancelled}>
            {formatInZone(event.startsAt, event.timeZone, datePattern)}
          </AppText>
        }
        subtitle={joinDetails(
          formatEventHours(event),
          isCancelled && 'Cancelled',
        )}
      />
      <ListRow
        isFlush
        leading={<IconTile icon="map-marker-outline" />}
        title={venue.name}
        subtitle={joinDetails(
          venue.address || venue.cityName,
          position &&
            coordinates &&
            formatDistance(getDistanceKm(position, coordinates)),
        )}
        onPress={() => navigation.navigate('VenueProfile', {venueId: venue.id})}
        style={styles.followingRow}
      />
      {admission ? (
        <ListRow
          isFlush
          leading={<IconTile icon="ticket-outline" />}
          title={admission}
          subtitle={ageLimit}
          style={styles.followingRow}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cancelled: {textDecorationLine: 'line-through'},
  followingRow: {marginTop: -4},
});
