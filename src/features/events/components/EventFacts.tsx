import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {EventCard, EventDetail} from '../../../api/generated';
import {AppText, IconTile, ListRow} from '../../../components';
import {
  formatEventHours,
  hasEventEnded,
} from '../../../components/events/eventText';
import {useVenueDistance} from '../../../components/location/useVenueDistance';
import {getVenueAddress} from '../../../components/venues/venueLocation';
import {formatInZone, joinDetails, useNow} from '../../../utils';

type EventFactsProps = {event: EventCard; detail: EventDetail | undefined};

/** When, where and how much. */
export function EventFacts({event, detail}: EventFactsProps) {
  const navigation = useNavigation();
  const now = useNow();
  const {venue} = event;
  const distance = useVenueDistance(venue);
  const isCancelled = event.status === 'cancelled';
  const datePattern = hasEventEnded(event, now)
    ? 'EEEE d MMMM yyyy'
    : 'EEEE d MMMM';
  const price = detail?.priceText;
  const ageLimit = detail?.minimumAge
    ? `Ages ${detail.minimumAge} and over`
    : undefined;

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
        subtitle={joinDetails(getVenueAddress(venue), distance)}
        onPress={() => navigation.navigate('VenueProfile', {venueId: venue.id})}
        style={styles.followingRow}
      />
      {price || ageLimit ? (
        <ListRow
          isFlush
          leading={<IconTile icon="ticket-outline" />}
          title={price || ageLimit}
          subtitle={price ? ageLimit : undefined}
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
