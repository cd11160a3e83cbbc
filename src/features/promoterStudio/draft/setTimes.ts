import {minutesInDay} from 'date-fns/constants';
import sortBy from 'lodash/sortBy';

import {addNights} from '../../../utils';
import {
  describeSkippedTime,
  INVALID_TIME_MESSAGE,
  type Schedule,
} from '../../../utils/eventSchedule';
import {parseTimeInput, toInstant} from '../../../utils/wallClock';
import {
  flattenSets,
  groupSets,
  type DraftSlot,
  type SetDetails,
} from './draftSlots';

const ROUNDING_MINUTES = 15;

interface ResolvedTime {
  instant?: Date | null;
  error?: string;
}

interface ResolvedSet {
  setStart: Date | null;
  setEnd: Date | null;
  errors: {startTime?: string; endTime?: string};
}

/** Returns the minutes after midnight, or NaN when `input` is not a time. */
function toMinutes(input: string): number {
  const [hour, minute] = parseTimeInput(input)?.split(':').map(Number) ?? [];
  return hour * 60 + minute;
}

function addMinutes(input: string, minuteCount: number): string {
  const minutes = (toMinutes(input) + minuteCount) % minutesInDay;
  if (Number.isNaN(minutes)) {
    return input;
  }
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the wall-clock minutes from `origin` to the next `time`. */
function getOffset(time: string, origin: string): number {
  return (toMinutes(time) - toMinutes(origin) + minutesInDay) % minutesInDay;
}

/** As `getOffset`, but an end at the time of `origin` is 24 hours later. */
function getEndOffset(time: string, origin: string): number {
  const offset = getOffset(time, origin);
  return offset === 0 ? minutesInDay : offset;
}

function isDuringEvent(time: string, {startTime, endTime}: Schedule): boolean {
  return getOffset(time, startTime) < getEndOffset(endTime, startTime);
}

function resolveOffset(
  offset: number,
  schedule: Schedule,
  timeZone: string,
): ResolvedTime {
  const isNextDate = toMinutes(schedule.startTime) + offset >= minutesInDay;
  const date = addNights(schedule.date, isNextDate ? 1 : 0);
  const time = addMinutes(schedule.startTime, offset);
  const instant = toInstant(date, time, timeZone);
  return {
    instant,
    error: instant ? undefined : describeSkippedTime(date, time),
  };
}

function resolveStart(
  set: SetDetails,
  schedule: Schedule,
  timeZone: string,
): ResolvedTime {
  const offset = getOffset(set.startTime, schedule.startTime);
  if (Number.isNaN(offset)) {
    return {error: set.startTime ? INVALID_TIME_MESSAGE : undefined};
  }
  return isDuringEvent(set.startTime, schedule)
    ? resolveOffset(offset, schedule, timeZone)
    : {error: `Start between ${schedule.startTime} and ${schedule.endTime}.`};
}

function resolveEnd(
  set: SetDetails,
  schedule: Schedule,
  timeZone: string,
): ResolvedTime {
  const offset = getEndOffset(set.endTime, schedule.startTime);
  if (Number.isNaN(offset)) {
    return {error: set.endTime ? INVALID_TIME_MESSAGE : undefined};
  }
  if (!set.startTime) {
    return {error: 'Add a start time too.'};
  }
  return offset > getOffset(set.startTime, schedule.startTime) &&
    offset <= getEndOffset(schedule.endTime, schedule.startTime)
    ? resolveOffset(offset, schedule, timeZone)
    : {error: `End after the start, and by ${schedule.endTime}.`};
}

/** Gives each time its date within `schedule`, which must be valid. */
export function resolveSet(
  set: SetDetails,
  schedule: Schedule,
  timeZone: string,
): ResolvedSet {
  const start = resolveStart(set, schedule, timeZone);
  const end = resolveEnd(set, schedule, timeZone);
  return {
    setStart: start.instant ?? null,
    setEnd: end.instant ?? null,
    errors: {startTime: start.error, endTime: end.error},
  };
}

/** Sorts by room, in order of appearance, then by time. Untimed sets go last. */
export function sortSlots(slots: DraftSlot[], schedule: Schedule): DraftSlot[] {
  const rooms = slots.map(slot => slot.room.trim());
  return flattenSets(
    sortBy(groupSets(slots), [
      ([slot]) => rooms.indexOf(slot.room.trim()),
      ([slot]) => getOffset(slot.startTime, schedule.startTime),
    ]),
  );
}

/** Moves every set as far as the event's start moved. */
export function shiftSetTimes(
  slots: DraftSlot[],
  previousStartTime: string,
  startTime: string,
): DraftSlot[] {
  const offset = getOffset(startTime, previousStartTime);
  return slots.map(slot => ({
    ...slot,
    startTime: addMinutes(slot.startTime, offset),
    endTime: addMinutes(slot.endTime, offset),
  }));
}

/** Divides the event evenly between the sets of each room. */
export function distributeSetTimes(
  slots: DraftSlot[],
  schedule: Schedule,
): DraftSlot[] {
  const duration = getEndOffset(schedule.endTime, schedule.startTime);
  const sets = groupSets(slots);
  return sets.flatMap(set => {
    const roomSets = sets.filter(([slot]) => slot.room === set[0].room);
    const setDuration = duration / roomSets.length;
    const step = setDuration < ROUNDING_MINUTES ? 1 : ROUNDING_MINUTES;
    const offset =
      Math.round((roomSets.indexOf(set) * setDuration) / step) * step;
    const startTime = addMinutes(schedule.startTime, offset);
    return set.map(slot => ({...slot, startTime, endTime: ''}));
  });
}

/** Reads a 12-hour time such as the 11 of "11-1" as 23:00 where only that fits. */
export function fitPastedTime(time: string | null, schedule: Schedule): string {
  if (time === null) {
    return '';
  }
  const fitsEvent = (candidate: string) =>
    isDuringEvent(candidate, schedule) || candidate === schedule.endTime;
  const isTwelveHourTime = toMinutes(time) < 13 * 60;
  const laterTime = addMinutes(time, minutesInDay / 2);
  return isTwelveHourTime && !fitsEvent(time) && fitsEvent(laterTime)
    ? laterTime
    : time;
}

/** Returns a slot of another set that starts with `slot` in the same room. */
export function findConflictingSlot(
  slots: DraftSlot[],
  slot: DraftSlot,
): DraftSlot | undefined {
  return groupSets(slots)
    .filter(set => !set.includes(slot))
    .flat()
    .find(
      other =>
        other.room === slot.room &&
        toMinutes(other.startTime) === toMinutes(slot.startTime),
    );
}
