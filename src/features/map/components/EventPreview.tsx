import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useEventDetail} from '../../../api/events';
import type {EventCard, VenuePin} from '../../../api/generated';
import {useLibrary} from '../../../api/library';
import {AppText, Button} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {
  formatEventHours,
  formatEventStart,
  getTonightLabel,
} from '../../../components/events/eventText';
import {LineupAvatars} from '../../../components/events/LineupAvatars';
import {SaveButton} from '../../../components/events/SaveButton';
import {SyncBadge} from '../../../components/events/SyncBadge';
import {useDevicePosition} from '../../../components/location/useDevicePosition';
import {getVenueCoordinates} from '../../../components/venues/venueLocation';
import {spacing} from '../../../theme';
import {
  formatDistance,
  getDistanceKm,
  joinDetails,
  useNow,
} from '../../../utils';
import {PinSummary} from './PinSummary';

export function EventPreview({pin}: {pin: VenuePin}) {
  const {query, event} = useEventDetail(pin.eventId);
  return event ? (
    <EventPreviewContent event={event} />
  ) : (
    <PinSummary pin={pin} error={query.error} onRetry={query.refetch} />
  );
}

function EventPreviewContent({event}: {event: EventCard}) {
  const navigation = useNavigation();
  const now = useNow();
  const {position} = useDevicePosition();
  const {followedDjIds} = useLibrary();
  const tonightLabel = getTonightLabel(event, now);
  const coordinates = getVenueCoordinates(event.venue);
  const distance =
    position &&
    coordinates &&
    `${formatDistance(getDistanceKm(position, coordinates))} away`;
  const followedSlot = event.lineup.find(({djId}) =>
    followedDjIds.includes(djId),
  );

  return (
    <>
      <View style={styles.summary}>
        <EventFlyer event={event} width={92} />
        <View style={styles.text}>
          <AppText
            variant="overline"
            color={tonightLabel ? 'secondaryAccentText' : 'textSecondary'}>
            {tonightLabel
              ? joinDetails(tonightLabel, formatEventHours(event))
              : formatEventStart(event)}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(event.venue.name, distance)}
          </AppText>
          <View style={styles.lineup}>
            <LineupAvatars event={event} size={26} hasOverflowCount={false} />
            {followedSlot && (
              <AppText
                variant="caption"
                color="accentText"
                numberOfLines={2}
                style={styles.fill}>
                You follow {followedSlot.name}
              </AppText>
            )}
          </View>
          <SyncBadge event={event} />
        </View>
      </View>
      <View style={styles.actions}>
        <SaveButton
          event={event}
          appearance="button"
          variant="neutral"
          size="medium"
        />
        <Button
          label="View event"
          size="medium"
          onPress={() =>
            navigation.navigate('EventDetail', {eventId: event.id})
          }
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.flyerGap},
  text: {flex: 1, gap: spacing.xs},
  lineup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  actions: {
    flexDirection: 'row',
    gap: spacing.buttonGap,
    paddingTop: spacing.flyerGap,
  },
  fill: {flex: 1},
});
