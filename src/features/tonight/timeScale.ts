import clamp from 'lodash/clamp';
import range from 'lodash/range';

import {formatInZone} from '../../utils';
import type {DjSet} from './timetable';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MIN_HOUR_HEIGHT = 54;
const MAX_HOUR_HEIGHT = 240;
/** Fits a name and a time. */
const MIN_SET_HEIGHT = 58;

/** Maps instants to vertical offsets in the timetable. */
interface TimeScale {
  /** Each full hour of local time, from the first start to the last end. */
  hoursMs: number[];
  height: number;
  getOffset(instantMs: number): number;
}

/** The scale grows until the shortest of `sets` is tall enough to read. */
export function createTimeScale(
  sets: DjSet[],
  timeZone: string,
  fontScale: number,
): TimeScale {
  const firstStartMs = Math.min(...sets.map(set => set.startMs));
  const lastEndMs = Math.max(...sets.map(set => set.endMs));
  const shortestMs = Math.min(...sets.map(set => set.endMs - set.startMs));
  const hourHeight =
    Math.max(fontScale, 1) *
    clamp(
      (MIN_SET_HEIGHT * HOUR_MS) / shortestMs,
      MIN_HOUR_HEIGHT,
      MAX_HOUR_HEIGHT,
    );
  const localMinute = Number(formatInZone(firstStartMs, timeZone, 'm'));
  const firstHourMs = firstStartMs + ((60 - localMinute) % 60) * MINUTE_MS;
  const getOffset = (instantMs: number) =>
    ((instantMs - firstStartMs) / HOUR_MS) * hourHeight;
  return {
    hoursMs: range(firstHourMs, lastEndMs + 1, HOUR_MS),
    height: getOffset(lastEndMs),
    getOffset,
  };
}
