import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type {CardSlot, EventCard} from '../../api/generated';
import {getEpochMs} from '../../utils';

/** One block of the timetable: a DJ, or several who play back to back. */
export interface DjSet {
  id: string;
  slots: CardSlot[];
  name: string;
  room: string | null;
  startMs: number;
  endMs: number;
  isFollowed: boolean;
}

export interface TimetableColumn {
  room: string | null;
  sets: DjSet[];
}

/** Two sets by followed DJs that overlap from `startMs` to `endMs`. */
export interface Conflict {
  sets: [DjSet, DjSet];
  startMs: number;
  endMs: number;
}

export interface Timetable {
  /** By start time. */
  sets: DjSet[];
  columns: TimetableColumn[];
  conflicts: Conflict[];
  unscheduledSlots: CardSlot[];
}

export type SetStatus = 'ended' | 'playing' | 'next' | 'later';

export function buildTimetable(
  event: EventCard,
  followedDjIds: readonly string[],
): Timetable {
  const sets = buildSets(event, followedDjIds);
  const scheduledSlots = sets.flatMap(set => set.slots);
  return {
    sets,
    columns: groupByRoom(sets).flatMap(splitIntoColumns),
    conflicts: findConflicts(sets),
    unscheduledSlots: event.lineup.filter(
      slot => !scheduledSlots.includes(slot),
    ),
  };
}

/** `next` is the first set of `column` that has not started. */
export function getSetStatus(
  set: DjSet,
  column: TimetableColumn,
  nowMs: number,
): SetStatus {
  if (set.startMs <= nowMs) {
    return nowMs < set.endMs ? 'playing' : 'ended';
  }
  const nextSet = column.sets.find(other => other.startMs > nowMs);
  return set === nextSet ? 'next' : 'later';
}

/**
 * Returns the sets on now and then those to come, soonest first. Where several
 * play now or start together, followed DJs come first.
 */
export function listRemainingSets({sets}: Timetable, nowMs: number): DjSet[] {
  return sortBy(
    sets.filter(set => set.endMs > nowMs),
    set => Math.max(set.startMs, nowMs),
    set => !set.isFollowed,
  );
}

function buildSets(
  event: EventCard,
  followedDjIds: readonly string[],
): DjSet[] {
  const slotGroups = groupBy(event.lineup, slot =>
    slot.b2bGroup === null ? slot.id : `b2b/${slot.b2bGroup}`,
  );
  return sortBy(
    Object.values(slotGroups).flatMap(slots => {
      const timedSlot = slots.find(slot => slot.setStart !== null);
      if (!timedSlot?.setStart) {
        return [];
      }
      const startMs = getEpochMs(timedSlot.setStart);
      return {
        id: timedSlot.id,
        slots,
        name: slots.map(slot => slot.name).join(' b2b '),
        room: timedSlot.room,
        startMs,
        endMs: getEndMs(event, timedSlot, startMs),
        isFollowed: slots.some(slot => followedDjIds.includes(slot.djId)),
      };
    }),
    set => set.startMs,
  );
}

/** Without its own end, a set lasts until the room's next set or the close. */
function getEndMs(event: EventCard, slot: CardSlot, startMs: number): number {
  if (slot.setEnd) {
    return getEpochMs(slot.setEnd);
  }
  const laterStartsMs = event.lineup
    .flatMap(({room, setStart}) =>
      setStart && getRoomKey(room) === getRoomKey(slot.room)
        ? getEpochMs(setStart)
        : [],
    )
    .filter(otherStartMs => otherStartMs > startMs);
  return Math.min(getEpochMs(event.endsAt), ...laterStartsMs);
}

/** Promoters type a room's name once per slot, not always in the same case. */
function getRoomKey(room: string | null): string {
  return `room/${room?.toLowerCase() ?? ''}`;
}

function groupByRoom(sets: DjSet[]): DjSet[][] {
  return Object.values(groupBy(sets, set => getRoomKey(set.room)));
}

/** Sets that overlap in one room get columns of their own. */
function splitIntoColumns(roomSets: DjSet[]): TimetableColumn[] {
  const columns: TimetableColumn[] = [];
  for (const set of roomSets) {
    const freeColumn = columns.find(column =>
      column.sets.every(other => other.endMs <= set.startMs),
    );
    if (freeColumn) {
      freeColumn.sets.push(set);
    } else {
      columns.push({room: set.room, sets: [set]});
    }
  }
  return columns;
}

function findConflicts(sets: DjSet[]): Conflict[] {
  const followedSets = sets.filter(set => set.isFollowed);
  return followedSets.flatMap((first, index) =>
    followedSets
      .slice(index + 1)
      .filter(second => second.startMs < first.endMs)
      .map((second): Conflict => ({
        sets: [first, second],
        startMs: second.startMs,
        endMs: Math.min(first.endMs, second.endMs),
      })),
  );
}
