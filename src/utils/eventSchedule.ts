import {millisecondsInDay} from 'date-fns/constants';

import {addNights, formatNightDate} from './time';
import {parseTimeInput, toInstant, type LocalDate} from './wallClock';

/** An event's times as typed, in its venue's time zone. */
export interface Schedule {
  /** The date of the start; empty until chosen. */
  date: LocalDate;
  startTime: string;
  /** A time at or before `startTime` is on the next date. */
  endTime: string;
}

export type ScheduleErrors = Partial<Record<keyof Schedule, string>>;

export interface EventInterval {
  startsAt: Date;
  endsAt: Date;
}

type ScheduleResolution =
  | {interval: EventInterval; errors?: undefined}
  | {interval?: undefined; errors: ScheduleErrors};

export const DEFAULT_SCHEDULE: Schedule = {
  date: '',
  startTime: '23:00',
  endTime: '06:00',
};

export const INVALID_TIME_MESSAGE = 'Enter a time such as 23:00.';

export function describeSkippedTime(date: LocalDate, time: string): string {
  return `${time} does not exist on ${formatNightDate(
    date,
  )}, because the clocks go forward.`;
}

/** Converts `schedule` to instants, or explains per field why it cannot. */
export function resolveSchedule(
  schedule: Schedule,
  timeZone: string,
): ScheduleResolution {
  const {date} = schedule;
  const startTime = parseTimeInput(schedule.startTime);
  const endTime = parseTimeInput(schedule.endTime);
  if (!date || !startTime || !endTime) {
    return {
      errors: {
        ...(!date && {date: 'Choose a date.'}),
        ...(!startTime && {startTime: INVALID_TIME_MESSAGE}),
        ...(!endTime && {endTime: INVALID_TIME_MESSAGE}),
      },
    };
  }

  const endDate = endTime > startTime ? date : addNights(date, 1);
  const startsAt = toInstant(date, startTime, timeZone);
  const endsAt = toInstant(endDate, endTime, timeZone);
  if (!startsAt) {
    return {errors: {startTime: describeSkippedTime(date, startTime)}};
  }
  if (!endsAt) {
    return {errors: {endTime: describeSkippedTime(endDate, endTime)}};
  }
  if (endsAt.getTime() - startsAt.getTime() > millisecondsInDay) {
    return {errors: {endTime: 'An event can last 24 hours at most.'}};
  }
  return {interval: {startsAt, endsAt}};
}
