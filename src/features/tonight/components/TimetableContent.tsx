import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CardSlot, EventCard} from '../../../api/generated';
import {useLibrary} from '../../../api/library';
import {
  Avatar,
  Banner,
  EmptyState,
  ListRow,
  SectionHeader,
} from '../../../components';
import {isEventTonight} from '../../../components/events/eventText';
import {spacing} from '../../../theme';
import {formatTimeRange, joinDetails} from '../../../utils';
import {buildTimetable, type Conflict} from '../timetable';
import {NowCard} from './NowCard';
import {TimetableGrid} from './TimetableGrid';

const MAX_LISTED_CONFLICT_COUNT = 3;

export function TimetableContent({event, now}: {event: EventCard; now: Date}) {
  const {followedDjIds} = useLibrary();
  const timetable = useMemo(
    () => buildTimetable(event, followedDjIds),
    [event, followedDjIds],
  );
  const nowMs = now.getTime();
  const conflicts = timetable.conflicts.filter(
    conflict => conflict.endMs > nowMs,
  );

  return (
    <>
      {isEventTonight(event, now) && (
        <NowCard event={event} timetable={timetable} nowMs={nowMs} />
      )}
      {conflicts.length > 0 && (
        <Banner
          tone="warning"
          title={
            conflicts.length === 1 ? 'Clash' : `${conflicts.length} clashes`
          }
          message={conflicts
            .slice(0, MAX_LISTED_CONFLICT_COUNT)
            .map(conflict => formatConflict(conflict, event.timeZone))
            .join('\n')}
        />
      )}
      {timetable.sets.length > 0 ? (
        <View style={styles.grid}>
          <TimetableGrid
            timetable={timetable}
            conflictingSets={conflicts.flatMap(conflict => conflict.sets)}
            timeZone={event.timeZone}
            nowMs={nowMs}
          />
        </View>
      ) : (
        <EmptyState
          isCompact
          icon="clock-outline"
          tone="tonight"
          title="No set times yet"
          message="We’ll tell you when they’re up for any night that you’ve saved."
        />
      )}
      {timetable.unscheduledSlots.length > 0 && (
        <View>
          <SectionHeader title="Time to be announced" style={styles.section} />
          {timetable.unscheduledSlots.map(slot => (
            <SlotRow
              key={slot.id}
              slot={slot}
              isFollowed={followedDjIds.includes(slot.djId)}
            />
          ))}
        </View>
      )}
    </>
  );
}

function formatConflict(
  {sets, startMs, endMs}: Conflict,
  timeZone: string,
): string {
  const hours = formatTimeRange(startMs, endMs, timeZone);
  return `${sets[0].name} and ${sets[1].name}, ${hours}`;
}

function SlotRow({slot, isFollowed}: {slot: CardSlot; isFollowed: boolean}) {
  const navigation = useNavigation();
  const {djId, name, photoThumbUrl, room} = slot;
  return (
    <ListRow
      isFlush
      title={name}
      subtitle={joinDetails(isFollowed && 'Following', room)}
      subtitleColor={isFollowed ? 'accentText' : 'textSecondary'}
      leading={<Avatar id={djId} name={name} url={photoThumbUrl} />}
      onPress={() => navigation.navigate('DjProfile', {djId})}
    />
  );
}

const styles = StyleSheet.create({
  grid: {paddingVertical: spacing.sm},
  section: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
});
