import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {ManagedEvent} from '../../api/generated';
import {useManagedEvent} from '../../api/promoterEvents';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  HeaderBackdrop,
  QueryContent,
  ScrollScreen,
  SkeletonRows,
  StackHeader,
} from '../../components';
import {EventFlyer} from '../../components/events/EventFlyer';
import {
  formatEventStart,
  hasEventEnded,
} from '../../components/events/eventText';
import {useShare} from '../../components/sharing/useShare';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import {
  formatCompactNumber,
  joinDetails,
  useNow,
  type RootScreenProps,
} from '../../utils';
import {EventActions} from './components/EventActions';
import {LineupRequests} from './components/LineupRequests';
import {useEventDraft} from './editor/useEventDraft';

const STATUS_BADGES = {
  draft: {label: 'Draft', tone: 'neutral', icon: 'pencil-outline'},
  published: {label: 'Published', tone: 'success', icon: 'check'},
  cancelled: {label: 'Cancelled', tone: 'danger', icon: 'calendar-remove'},
  ended: {label: 'Ended', tone: 'neutral', icon: 'history'},
} as const;

export function ManagedEventScreen({
  route,
  navigation,
}: RootScreenProps<'ManagedEvent'>) {
  const {eventId} = route.params;
  const eventQuery = useManagedEvent(eventId);
  const event = eventQuery.data;
  return (
    <ScrollScreen
      onRefresh={eventQuery.refetch}
      backdrop={
        event && (
          <HeaderBackdrop id={eventId} url={event.flyerThumbUrl} height={300} />
        )
      }
      header={
        <StackHeader
          isOverArtwork
          trailing={
            event &&
            event.status !== 'draft' && (
              <Button
                label="View page"
                variant="overlay"
                size="small"
                onPress={() => navigation.navigate('EventDetail', {eventId})}
              />
            )
          }
        />
      }>
      <QueryContent
        query={eventQuery}
        skeleton={<SkeletonRows count={4} artwork="flyer" />}>
        {loadedEvent => (
          <>
            <OfflineBanner query={eventQuery} style={styles.banner} />
            <EventOverview event={loadedEvent} />
            <LineupRequests event={loadedEvent} />
            <EventActions event={loadedEvent} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function EventOverview({event}: {event: ManagedEvent}) {
  const navigation = useNavigation();
  const {shareEvent} = useShare();
  const now = useNow();
  const {hasChanges} = useEventDraft(event);
  const openEditor = () =>
    navigation.navigate('EventEditor', {eventId: event.id});
  const isDraft = event.status === 'draft';
  const hasEnded = event.status === 'published' && hasEventEnded(event, now);
  const statistics = {
    Saves: event.saveCount,
    'Ticket clicks': event.ticketClickCount,
    'On the bill': event.lineup.length,
  };

  return (
    <View style={styles.overview}>
      <View style={styles.summary}>
        <EventFlyer event={event} width={104} />
        <View style={styles.text}>
          <Badge {...STATUS_BADGES[hasEnded ? 'ended' : event.status]} />
          <AppText role="heading" variant="title" numberOfLines={3}>
            {event.title}
          </AppText>
          <AppText variant="caption">
            {joinDetails(formatEventStart(event), event.venue.name)}
          </AppText>
        </View>
      </View>
      {hasChanges && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          title="Changes not saved yet"
          message="They’re kept on this phone."
          action={{label: 'Continue', onPress: openEditor}}
        />
      )}
      <View style={styles.row}>
        <Button
          label={isDraft ? 'Edit and publish' : 'Edit event'}
          size="medium"
          onPress={openEditor}
          style={styles.filler}
        />
        {!isDraft && (
          <Button
            label="Share"
            icon="share-variant-outline"
            variant="neutral"
            size="medium"
            onPress={() => shareEvent(event)}
            style={styles.filler}
          />
        )}
      </View>
      {!isDraft && (
        <Card style={styles.statistics}>
          {Object.entries(statistics).map(([label, count]) => (
            <View key={label} accessible style={styles.filler}>
              <AppText variant="title" align="center" isTabular>
                {formatCompactNumber(count)}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                {label}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {marginVertical: spacing.sm},
  overview: {gap: spacing.lg, paddingTop: spacing.sm},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.flyerGap},
  text: {flex: 1, gap: 6},
  row: {flexDirection: 'row', gap: spacing.buttonGap},
  filler: {flex: 1},
  statistics: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
