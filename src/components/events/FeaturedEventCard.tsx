import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {EventCard} from '../../api/generated';
import {radii, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils';
import {BlurredArtwork} from '../artwork/BlurredArtwork';
import {Scrim} from '../artwork/Scrim';
import {AppText} from '../basics/AppText';
import {Card} from '../basics/Card';
import {Touchable} from '../basics/Touchable';
import {EventFlyer} from './EventFlyer';
import {formatEventTime} from './eventText';
import {LineupAvatars} from './LineupAvatars';
import {ReasonLine, type Reason} from './ReasonLine';
import {SaveButton} from './SaveButton';

const FLYER_WIDTH = 136;
const NARROW_FLYER_WIDTH = 104;

type FeaturedEventCardProps = {
  event: EventCard;
  reason?: Reason;
  /** Lines below the time and venue. */
  children?: ReactNode;
  /** Replaces the lineup avatars and the Save button. */
  actions?: ReactNode;
};

export function useFeaturedFlyerWidth(): number {
  return useWindowDimensions().width < 360 ? NARROW_FLYER_WIDTH : FLYER_WIDTH;
}

/** The first event of a list. Includes the gap to the next row. */
export function FeaturedEventCard({
  event,
  reason,
  children,
  actions,
}: FeaturedEventCardProps) {
  const navigation = useNavigation();
  const flyerWidth = useFeaturedFlyerWidth();

  return (
    <Card testID="event-row" style={styles.card}>
      <BlurredArtwork id={event.id} url={event.flyerThumbUrl} />
      <Scrim
        isHorizontal
        opacities={[0.1, 0.8, 0.8]}
        locations={[0, 0.45, 1]}
      />
      <Touchable
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        style={styles.content}>
        <EventFlyer event={event} width={flyerWidth} radius={radii.tile} />
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={3}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(formatEventTime(event), event.venue.name)}
          </AppText>
          {reason && <ReasonLine reason={reason} numberOfLines={2} />}
          {children}
        </View>
      </Touchable>
      <View
        style={[
          styles.actions,
          {left: spacing.md + flyerWidth + spacing.flyerGap},
        ]}>
        {actions ?? (
          <>
            <LineupAvatars
              event={event}
              maxCount={flyerWidth === FLYER_WIDTH ? 3 : 2}
              hasOverflowCount
            />
            <SaveButton event={event} appearance="round" variant="overlay" />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, marginBottom: spacing.md},
  content: {flexDirection: 'row', gap: spacing.flyerGap, padding: spacing.md},
  // The bottom padding reserves the space of `actions`.
  text: {
    flex: 1,
    gap: 5,
    paddingTop: 2,
    paddingBottom: sizes.roundButton + spacing.sm,
  },
  actions: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
