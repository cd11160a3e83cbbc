import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {CardSlot, EventCard} from '../../../api/generated';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  Divider,
  FallbackGradient,
  Gradient,
  ProgressBar,
  RemoteImage,
  Touchable,
} from '../../../components';
import {useIsLargeText} from '../../../components/layout/useIsLargeText';
import {applyOpacity, colors, spacing} from '../../../theme';
import {
  formatDuration,
  formatTime,
  getInitials,
  joinDetails,
} from '../../../utils';
import {listRemainingSets, type DjSet, type Timetable} from '../timetable';

type NowCardProps = {event: EventCard; timetable: Timetable; nowMs: number};
type SetProps = {set: DjSet; event: EventCard; nowMs: number};

/** The set that is on now, or else the coming one, and the set after it. */
export function NowCard({event, timetable, nowMs}: NowCardProps) {
  const [featuredSet, ...otherSets] = listRemainingSets(timetable, nowMs);
  if (!featuredSet) {
    return null;
  }
  const nextSet = otherSets.find(set => set.startMs > nowMs);
  return (
    <Card style={styles.card}>
      <FeaturedSet set={featuredSet} event={event} nowMs={nowMs} />
      {nextSet && (
        <>
          <Divider />
          <NextSet set={nextSet} nowMs={nowMs} />
        </>
      )}
    </Card>
  );
}

function FeaturedSet({set, event, nowMs}: SetProps) {
  const hasPhoto = !useIsLargeText();
  const isPlaying = set.startMs <= nowMs;
  const timeText = isPlaying
    ? `Until ${formatTime(set.endMs, event.timeZone)} · ${formatDuration(nowMs, set.endMs)} left`
    : `${formatTime(set.startMs, event.timeZone)} · in ${formatDuration(nowMs, set.startMs)}`;
  return (
    <View style={styles.featured}>
      {hasPhoto && <DjPhoto slot={set.slots[0]} />}
      <View style={styles.featuredContent}>
        <Badge
          tone={isPlaying ? 'tonight' : 'accent'}
          icon={isPlaying ? 'access-point' : 'clock-outline'}
          label={joinDetails(isPlaying ? 'On now' : 'Coming up', set.room)}
        />
        <View style={[styles.featuredText, hasPhoto && styles.besidePhoto]}>
          <AppText variant="title" numberOfLines={3}>
            {set.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {timeText}
          </AppText>
          {isPlaying && (
            <ProgressBar
              progress={(nowMs - set.startMs) / (set.endMs - set.startMs)}
              accessibilityLabel="Set progress"
              color="secondaryAccent"
              style={styles.progress}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function DjPhoto({slot: {djId, name, photoThumbUrl}}: {slot: CardSlot}) {
  return (
    <View aria-hidden style={styles.photo}>
      <RemoteImage
        url={photoThumbUrl}
        fallback={
          <View style={[StyleSheet.absoluteFill, styles.fallback]}>
            <FallbackGradient id={djId} />
            <AppText variant="display" color="white">
              {getInitials(name)}
            </AppText>
          </View>
        }
      />
      <Gradient
        angle={90}
        colors={[colors.surface, applyOpacity(colors.surface, 0)]}
        locations={[0, 0.45]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function NextSet({set, nowMs}: Omit<SetProps, 'event'>) {
  const navigation = useNavigation();
  const [{djId, name, photoThumbUrl}] = set.slots;
  const detail = joinDetails(
    set.room,
    `in ${formatDuration(nowMs, set.startMs)}`,
  );
  return (
    <Touchable
      accessibilityLabel={`Next: ${set.name}, ${detail}`}
      onPress={() => navigation.navigate('DjProfile', {djId})}
      style={styles.next}>
      <AppText variant="overline" color="textSecondary">
        Next
      </AppText>
      <Avatar id={djId} name={name} url={photoThumbUrl} size={28} />
      <View style={styles.nextText}>
        <AppText variant="label" numberOfLines={1} style={styles.nextName}>
          {set.name}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          isTabular
          style={styles.nextDetail}>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  featured: {minHeight: 132, justifyContent: 'center'},
  photo: {position: 'absolute', top: 0, right: 0, bottom: 0, width: '44%'},
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xxl,
  },
  featuredContent: {gap: 14, padding: 14},
  featuredText: {gap: 2},
  besidePhoto: {width: '63%'},
  progress: {width: '84%', marginTop: spacing.md},
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  nextText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  nextDetail: {flexShrink: 1},
  nextName: {flexGrow: 1, maxWidth: '100%'},
});
