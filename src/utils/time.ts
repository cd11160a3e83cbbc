import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {millisecondsInMinute} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import memoize from 'lodash/memoize';

/** An ISO 8601 string with an offset, epoch milliseconds or a `Date`. */
export type Instant = string | number | Date;

/** A night lasts from this local hour to the same hour on the next date. */
const NIGHT_START_HOUR = 6;

const NIGHT_DATE_PATTERN = 'yyyy-MM-dd';

export function getEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

// Time zone conversion takes about 0.3 ms with the Intl polyfill, and list rows
// repeat it on every render.
const formatEpochMinute = memoize(
  (epochMinute: number, timeZone: string, pattern: string) =>
    format(new TZDate(epochMinute * millisecondsInMinute, timeZone), pattern),
  (...parameters) => parameters.join('|'),
);

/** Formats `instant`, truncated to the minute, with a date-fns `pattern`. */
export function formatInZone(
  instant: Instant,
  timeZone: string,
  pattern: string,
): string {
  const epochMinute = Math.floor(getEpochMs(instant) / millisecondsInMinute);
  return formatEpochMinute(epochMinute, timeZone, pattern);
}

/** "23:00" */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, 'HH:mm');
}

/** "23:00–06:00" */
export function formatTimeRange(
  start: Instant,
  end: Instant,
  timeZone: string,
): string {
  return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** Formats a calendar date ("2027-05-14"), by default as "Fri 14 May". */
export function formatNightDate(
  nightDate: string,
  pattern = 'EEE d MMM',
): string {
  return format(parseISO(nightDate), pattern);
}

export function addNights(nightDate: string, nightCount: number): string {
  return format(addDays(parseISO(nightDate), nightCount), NIGHT_DATE_PATTERN);
}

/** The date of `instant` in `timeZone`, minus one day before 06:00. */
export function getNightDate(instant: Instant, timeZone: string): string {
  const date = formatInZone(instant, timeZone, NIGHT_DATE_PATTERN);
  const hour = Number(formatInZone(instant, timeZone, 'H'));
  return hour < NIGHT_START_HOUR ? addNights(date, -1) : date;
}

/** The instant at which the night `nightDate` starts in `timeZone`. */
export function getNightStart(nightDate: string, timeZone: string): Date {
  const [year, month, day] = nightDate.split('-').map(Number);
  const start = new TZDate(year, month - 1, day, NIGHT_START_HOUR, timeZone);
  return new Date(start.getTime());
}

/** The elapsed time from `start` to `end`, rounded up: "1 h 52 min". */
export function formatDuration(start: Instant, end: Instant): string {
  const totalMinutes = Math.ceil(
    (getEpochMs(end) - getEpochMs(start)) / millisecondsInMinute,
  );
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Just now", "12 min ago", "2 h ago", "3 days ago", then "14 May 2027". */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const minutes = Math.floor(
    (getEpochMs(now) - getEpochMs(instant)) / millisecondsInMinute,
  );
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) {
    return 'Just now';
  }
  if (hours < 1) {
    return `${minutes} min ago`;
  }
  if (days < 1) {
    return `${hours} h ago`;
  }
  if (days < 7) {
    return days === 1 ? '1 day ago' : `${days} days ago`;
  }
  return format(getEpochMs(instant), 'd MMM yyyy');
}

/** "0:45", or "1:02:03" from one hour. */
export function formatPlaybackTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
