import {StyleSheet} from 'react-native';

import {hasErrorStatus} from '../../api/apiError';
import {useEventDetail} from '../../api/events';
import type {EventCard} from '../../api/generated';
import {
  EmptyState,
  HeaderBackdrop,
  QueryContent,
  RoundButton,
  ScreenTitle,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import {EventNotFoundScreen} from '../../components/events/EventNotFoundScreen';
import {
  formatEventNight,
  hasEventEnded,
  isEventTonight,
} from '../../components/events/eventText';
import {useShare} from '../../components/sharing/useShare';
import {useBrowseEventsAction} from '../../components/events/useBrowseEventsAction';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {radii, spacing} from '../../theme';
import {joinDetails, useNow, type RootScreenProps} from '../../utils';
import {TimetableContent} from './components/TimetableContent';

const CLOCK_INTERVAL_MS = 10_000;

export function TonightScreen({route}: RootScreenProps<'Tonight'>) {
  const {query, event} = useEventDetail(route.params.eventId);
  const now = useNow(CLOCK_INTERVAL_MS);
  const browseEventsAction = useBrowseEventsAction();
  if (hasErrorStatus(query.error, 404)) {
    return <EventNotFoundScreen />;
  }
  return (
    <ScrollScreen
      header={<StackHeader trailing={event && <ShareButton event={event} />} />}
      backdrop={
        event && <HeaderBackdrop id={event.id} url={event.flyerThumbUrl} />
      }
      onRefresh={query.refetch}
      contentStyle={styles.content}>
      <QueryContent
        query={{...query, data: event}}
        skeleton={<TonightSkeleton />}>
        {card => (
          <>
            <TonightTitle event={card} now={now} />
            <OfflineBanner query={query} />
            {card.status === 'cancelled' ? (
              <EmptyState
                tone="danger"
                icon="calendar-remove-outline"
                title="This event is cancelled"
                message="Its set times no longer apply."
                action={browseEventsAction}
              />
            ) : (
              <TimetableContent event={card} now={now} />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function TonightTitle({event, now}: {event: EventCard; now: Date}) {
  const overline = joinDetails(event.title, event.venue.name);
  return isEventTonight(event, now) ? (
    <ScreenTitle overline={overline} title="Tonight" />
  ) : (
    <ScreenTitle
      overline={overline}
      title="Set times"
      subtitle={joinDetails(
        formatEventNight(event, now),
        hasEventEnded(event, now) && 'Ended',
      )}
    />
  );
}

function ShareButton({event}: {event: EventCard}) {
  const {shareEvent} = useShare();
  return (
    <RoundButton
      icon="export-variant"
      variant="surface"
      accessibilityLabel="Share"
      onPress={() => shareEvent(event)}
    />
  );
}

function TonightSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="70%" height={12} />
      <Skeleton width="42%" height={32} />
      <Skeleton height={184} radius={radii.card} />
      <Skeleton height={104} radius={radii.tile} style={styles.setSkeleton} />
      <Skeleton height={130} radius={radii.tile} style={styles.setSkeleton} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  skeleton: {gap: spacing.md, paddingTop: spacing.sm},
  setSkeleton: {width: '86%', alignSelf: 'flex-end'},
});
