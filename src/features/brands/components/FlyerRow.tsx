import {useNavigation} from '@react-navigation/native';
import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';
import type {EventCard} from '../../../api/generated';
import {
  AppText,
  Badge,
  Skeleton,
  SkeletonGroup,
  Touchable,
  useIsLargeText,
} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {
  formatEventNight,
  formatEventVenue,
  getTonightLabel,
} from '../../../components/events/eventText';
import {useColumnWidth} from '../../../components/profiles/useColumnWidth';
import {useSelectedCity} from '../../../offline/preferences';
import {FLYER_ASPECT_RATIO, radii, spacing} from '../../../theme';
import {useNow} from '../../../utils';

const COLUMN_GAP = spacing.md;

export function useFlyerColumnCount(): number {
  return useIsLargeText() ? 1 : 2;
}

export function FlyerRow({events}: {events: EventCard[]}) {
  return (
    <View style={styles.row}>
      {events.map(event => (
        <FlyerTile key={event.id} event={event} />
      ))}
    </View>
  );
}

export function FlyerRowSkeleton() {
  const columnCount = useFlyerColumnCount();
  const width = useColumnWidth(columnCount, COLUMN_GAP);
  return (
    <SkeletonGroup style={styles.row}>
      {times(columnCount, index => (
        <Skeleton
          key={index}
          width={width}
          height={width / FLYER_ASPECT_RATIO}
          radius={radii.tile}
        />
      ))}
    </SkeletonGroup>
  );
}

function FlyerTile({event}: {event: EventCard}) {
  const navigation = useNavigation();
  const width = useColumnWidth(useFlyerColumnCount(), COLUMN_GAP);
  const {city} = useSelectedCity();
  const now = useNow();
  const tonightLabel = getTonightLabel(event, now);

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
      style={[styles.tile, {width}]}>
      <EventFlyer event={event} width={width} radius={radii.tile} />
      <AppText
        variant="overline"
        color={tonightLabel ? 'secondaryAccentText' : 'textSecondary'}
        style={styles.date}>
        {tonightLabel ?? formatEventNight(event, now)}
      </AppText>
      <AppText variant="buttonMedium" numberOfLines={2}>
        {event.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {formatEventVenue(event, city?.id)}
      </AppText>
      {event.status === 'cancelled' && (
        <Badge tone="danger" icon="calendar-remove" label="Cancelled" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: COLUMN_GAP, paddingBottom: spacing.lg},
  tile: {gap: 2},
  date: {marginTop: spacing.sm},
});
