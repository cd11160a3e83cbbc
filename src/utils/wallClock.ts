import {TZDate} from '@date-fns/tz';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

import {formatInZone, formatTime, type Instant} from './time';

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;

const TIME_INPUT_PATTERN = /^(\d{1,2}?)[:.,h ]?([0-5]\d)?$/;

/**
 * Returns `input` as `HH:mm`, or null when it is not a time. Number pads have
 * no colon, so "23", "130" and "23.30" are accepted too.
 */
export function parseTimeInput(input: string): string | null {
  const trimmedInput = input.trim();
  const paddedInput = /^\d{1,2}$/.test(trimmedInput)
    ? `${trimmedInput}:00`
    : trimmedInput;
  const match = TIME_INPUT_PATTERN.exec(paddedInput);
  if (!match || Number(match[1]) > 24) {
    return null;
  }
  const hour = String(Number(match[1]) % 24).padStart(2, '0');
  return `${hour}:${match[2] ?? '00'}`;
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return formatInZone(instant, timeZone, 'yyyy-MM-dd');
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`
 * (`HH:mm`), or null when a daylight-saving change skips that time. A time
 * that occurs twice gives its first occurrence.
 */
export function toInstant(
  date: LocalDate,
  time: string,
  timeZone: string,
): Date | null {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  // The offsets a day before and after cover both sides of any change.
  const candidates = [-1, 1].map(dayCount => {
    const nearbyInstant = new TZDate(
      wallClockMs + dayCount * millisecondsInDay,
      timeZone,
    );
    return new Date(
      wallClockMs + nearbyInstant.getTimezoneOffset() * millisecondsInMinute,
    );
  });
  return (
    candidates.find(candidate => formatTime(candidate, timeZone) === time) ??
    null
  );
}
