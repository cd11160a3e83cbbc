import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useEventDetail} from '../../../api/events';
import type {EventCard, VenuePin} from '../../../api/generated';
import {useLibrary} from '../../../api/library';
import {AppText, Button} from '../../../components';
import {
  formatEventHours,
  formatEventStart,
  getTonightLabel,
} from '../../../components/events/eventText';
import {LineupAvatars} from '../../../components/events/LineupAvatars';
import {SaveButton} from '../../../components/events/SaveButton';
import {SyncBadge} from '../../../components/events/SyncBadge';
import {useVenueDistance} from '../../../components/location/useVenueDistance';
import {spacing} from '../../../theme';
import {formatNightDate, joinDetails, useNow} from '../../../utils';
import {PinHeading} from './PinHeading';

/** Renders the fields of `pin` until its event has loaded. */
export function EventPreview({pin}: {pin: VenuePin}) {
  const {query, event} = useEventDetail(pin.eventId);
  if (event) {
    return <LoadedEventPreview pin={pin} event={event} />;
  }
  return (
    <>
      <PinHeading
        pin={pin}
        overline={formatNightDate(pin.nightDate)}
        detail={pin.venueName}
      />
      <Button
        label={
          query.error ? 'Details didn’t load. Try again' : 'Loading details'
        }
        icon="refresh"
        variant="neutral"
        size="medium"
        isLoading={!query.error}
        onPress={() => query.refetch()}
      />
    </>
  );
}

function LoadedEventPreview({pin, event}: {pin: VenuePin; event: EventCard}) {
  const navigation = useNavigation();
  const tonightLabel = getTonightLabel(event, useNow());
  const distance = useVenueDistance(event.venue);
  const {followedDjIds} = useLibrary();
  const followedSlot = event.lineup.find(({djId}) =>
    followedDjIds.includes(djId),
  );

  return (
    <>
      <PinHeading
        pin={pin}
        overline={
          tonightLabel
            ? joinDetails(tonightLabel, formatEventHours(event))
            : formatEventStart(event)
        }
        isTonight={tonightLabel !== undefined}
        detail={joinDetails(event.venue.name, distance && `${distance} away`)}>
        <View style={styles.lineup}>
          <LineupAvatars event={event} size={26} hasOverflowCount={false} />
          {followedSlot && (
            <AppText
              variant="caption"
              color="accentText"
              numberOfLines={2}
              style={styles.followedDj}>
              You follow {followedSlot.name}
            </AppText>
          )}
        </View>
        <SyncBadge event={event} />
      </PinHeading>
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
          style={styles.viewButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lineup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.buttonGap},
  followedDj: {flex: 1},
  viewButton: {flexGrow: 1},
});
