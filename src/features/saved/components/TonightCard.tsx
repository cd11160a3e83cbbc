import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {EventCard} from '../../../api/generated';
import {AppText, Button} from '../../../components';
import {hasEventStarted} from '../../../components/events/eventText';
import {FeaturedEventCard} from '../../../components/events/FeaturedEventCard';
import {SyncBadge} from '../../../components/events/SyncBadge';
import {formatDuration, useNow} from '../../../utils';

export function TonightCard({event}: {event: EventCard}) {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <FeaturedEventCard
      event={event}
      actions={
        <Button
          label="Set times"
          icon="clock-outline"
          size="small"
          onPress={() => navigation.navigate('Tonight', {eventId: event.id})}
          style={styles.button}
        />
      }>
      {event.isStartTimeKnown && (
        <AppText variant="caption" color="secondaryAccentText">
          {hasEventStarted(event, now)
            ? 'On now'
            : `Doors in ${formatDuration(now, event.startsAt)}`}
        </AppText>
      )}
      <SyncBadge event={event} />
    </FeaturedEventCard>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
