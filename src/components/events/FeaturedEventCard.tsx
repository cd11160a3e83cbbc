import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EventCard} from '../../api/generated';
import {radii, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils';
import {BlurredArtwork} from '../artwork/BlurredArtwork';
import {Scrim} from '../artwork/Scrim';
import {AppText} from '../basics/AppText';
import {Card} from '../basics/Card';
import {Touchable} from '../basics/Touchable';
import {useIsLargeText} from '../layout/useIsLargeText';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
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
  return useIsNarrowLayout() ? NARROW_FLYER_WIDTH : FLYER_WIDTH;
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
  const isStacked = useIsLargeText();

  return (
    <Card testID="event-row" style={styles.card}>
      <BlurredArtwork id={event.id} url={event.flyerThumbUrl} />
      <Scrim
        isHorizontal
        opacities={[isStacked ? 0.8 : 0.1, 0.8, 0.8]}
        locations={[0, 0.45, 1]}
      />
      <Touchable
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        style={[styles.content, !isStacked && styles.row]}>
        <EventFlyer event={event} width={flyerWidth} radius={radii.tile} />
        <View style={[styles.text, !isStacked && styles.textBesideFlyer]}>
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
          !isStacked && [
            styles.actionsBesideFlyer,
            {left: flyerWidth + spacing.flyerGap},
          ],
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
  content: {gap: spacing.flyerGap, padding: spacing.md},
  row: {flexDirection: 'row'},
  text: {gap: 5},
  // The bottom padding reserves the space of `actionsBesideFlyer`.
  textBesideFlyer: {
    flex: 1,
    paddingTop: 2,
    paddingBottom: sizes.roundButton + spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: spacing.md,
    marginTop: 0,
    pointerEvents: 'box-none',
  },
  actionsBesideFlyer: {position: 'absolute', right: 0, bottom: 0},
});
