import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {EventCard} from '../../../api/generated';
import {AppText, Button, Card, Touchable} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {
  formatEventStart,
  formatEventVenue,
  getTonightLabel,
  hasEventEnded,
} from '../../../components/events/eventText';
import {LineupAvatars} from '../../../components/events/LineupAvatars';
import {SaveButton} from '../../../components/events/SaveButton';
import {useIsLargeText} from '../../../components/layout/useIsLargeText';
import {useSelectedCity} from '../../../offline/preferences';
import {colors, sizes, spacing} from '../../../theme';
import {joinDetails, useNow} from '../../../utils';

/** Below this width, the avatars would wrap the buttons onto two rows. */
const MIN_WIDTH_FOR_AVATARS = 380;

/** Memoized, because its page renders on each playback progress event. */
export const UpcomingEventCard = memo(function UpcomingEventCardContent({
  event,
}: {
  event: EventCard;
}) {
  const navigation = useNavigation();
  const now = useNow();
  const {city} = useSelectedCity();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_AVATARS;
  const isLargeText = useIsLargeText();
  const tonightLabel = getTonightLabel(event, now);
  const openEvent = (section?: 'lineup') =>
    navigation.navigate('EventDetail', {eventId: event.id, section});

  // A cached page can outlive its event.
  if (hasEventEnded(event, now)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {!isLargeText && (
        <Touchable aria-hidden focusable={false} onPress={() => openEvent()}>
          <EventFlyer event={event} width={isNarrow ? 64 : 88} />
        </Touchable>
      )}
      <View style={styles.content}>
        <Touchable onPress={() => openEvent()} style={styles.text}>
          <AppText
            variant="overline"
            color={tonightLabel ? 'secondaryAccentText' : 'accentText'}>
            {joinDetails('Next gig', tonightLabel)}
          </AppText>
          <AppText variant="heading" numberOfLines={1}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              formatEventStart(event),
              formatEventVenue(event, city?.id),
            )}
          </AppText>
        </Touchable>
        <View style={styles.actions}>
          <Button
            label="Lineup"
            variant="neutral"
            size="small"
            onPress={() => openEvent('lineup')}
            style={styles.action}>
            {!isNarrow && <LineupAvatars event={event} size={24} />}
          </Button>
          <SaveButton
            event={event}
            appearance="button"
            size="small"
            variant="primary"
            style={styles.action}
          />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.buttonGap,
    borderColor: colors.borderStrong,
  },
  content: {flex: 1, gap: spacing.sm},
  text: {gap: 2, paddingTop: 2},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, minHeight: sizes.touchTarget},
});
