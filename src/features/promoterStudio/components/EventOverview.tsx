import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {ManagedEvent} from '../../../api/generated';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  Skeleton,
  SkeletonGroup,
  SkeletonRow,
} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {
  formatEventStart,
  hasEventEnded,
} from '../../../components/events/eventText';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {useIsLargeText} from '../../../components/layout/useIsLargeText';
import {useShare} from '../../../components/sharing/useShare';
import {radii, spacing} from '../../../theme';
import {formatCompactNumber, joinDetails, useNow} from '../../../utils';
import {useEventDraft} from '../editor/useEventDraft';

const FLYER_WIDTH = 104;

const STATUS_BADGES = {
  draft: {label: 'Draft', tone: 'neutral', icon: 'pencil-outline'},
  published: {label: 'Published', tone: 'success', icon: 'check'},
  cancelled: {label: 'Cancelled', tone: 'danger', icon: 'calendar-remove'},
  ended: {label: 'Ended', tone: 'neutral', icon: 'history'},
} as const;

export function EventOverview({event}: {event: ManagedEvent}) {
  const navigation = useNavigation();
  const {shareEvent} = useShare();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const {hasChanges} = useEventDraft(event);
  const openEditor = () =>
    navigation.navigate('EventEditor', {eventId: event.id});
  const isDraft = event.status === 'draft';
  const hasEnded = event.status === 'published' && hasEventEnded(event, now);
  const {saveCount, ticketClickCount} = event;
  const statistics = [
    {count: saveCount, label: saveCount === 1 ? 'Save' : 'Saves'},
    {
      count: ticketClickCount,
      label: ticketClickCount === 1 ? 'Ticket click' : 'Ticket clicks',
    },
    {count: event.lineup.length, label: 'On the bill'},
  ];

  return (
    <View style={styles.overview}>
      <View style={styles.summary}>
        <EventFlyer event={event} width={FLYER_WIDTH} />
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
      <EqualColumns>
        <Button
          label={isDraft ? 'Edit and publish' : 'Edit event'}
          size="medium"
          onPress={openEditor}
        />
        {!isDraft && (
          <Button
            label="Share"
            icon="share-variant-outline"
            variant="neutral"
            size="medium"
            onPress={() => shareEvent(event)}
          />
        )}
      </EqualColumns>
      {!isDraft && (
        <Card style={!isLargeText && styles.statistics}>
          {statistics.map(({count, label}) => (
            <View
              key={label}
              accessible
              style={isLargeText ? styles.statisticRow : styles.statistic}>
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

export function EventOverviewSkeleton() {
  return (
    <SkeletonGroup style={styles.overview}>
      <SkeletonRow artwork="flyer" artworkWidth={FLYER_WIDTH} />
      <Skeleton height={44} radius={radii.card} />
      <Skeleton height={70} radius={radii.card} />
      <Skeleton height={160} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.lg, paddingTop: spacing.sm},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.flyerGap},
  text: {flex: 1, gap: 6},
  statistic: {flex: 1},
  statisticRow: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    paddingVertical: spacing.xs,
  },
  statistics: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
