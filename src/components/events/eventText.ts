import type {EventCard} from '../../api/generated';
import {
  formatInZone,
  formatNightDate,
  formatTime,
  formatTimeRange,
  getEpochMs,
  getNightDate,
  type Instant,
} from '../../utils';

const UNKNOWN_TIME_TEXT = 'Time to be announced';

export function hasEventStarted(event: EventCard, now: Instant): boolean {
  return getEpochMs(event.startsAt) <= getEpochMs(now);
}

export function hasEventEnded(event: EventCard, now: Instant): boolean {
  return getEpochMs(event.endsAt) <= getEpochMs(now);
}

/** True from the start of the event's night in its city until the event ends. */
export function isEventTonight(event: EventCard, now: Instant): boolean {
  return (
    event.status !== 'cancelled' &&
    !hasEventEnded(event, now) &&
    event.nightDate <= getNightDate(now, event.timeZone)
  );
}

/** Undefined unless `isEventTonight`. */
export function getTonightLabel(
  event: EventCard,
  now: Instant,
): 'On now' | 'Tonight' | undefined {
  if (!isEventTonight(event, now)) {
    return undefined;
  }
  return event.isStartTimeKnown && hasEventStarted(event, now)
    ? 'On now'
    : 'Tonight';
}

/** "Tonight, 23:00" or "On now". Undefined unless `isEventTonight`. */
export function formatTonightStart(
  event: EventCard,
  now: Instant,
): string | undefined {
  const label = getTonightLabel(event, now);
  return label === 'Tonight' && event.isStartTimeKnown
    ? `${label}, ${formatEventTime(event)}`
    : label;
}

/** "23:00" */
export function formatEventTime(event: EventCard): string {
  return event.isStartTimeKnown
    ? formatTime(event.startsAt, event.timeZone)
    : UNKNOWN_TIME_TEXT;
}

/** "23:00–06:00", or "From 23:00" when the end is an estimate. */
export function formatEventHours(event: EventCard): string {
  if (!event.isStartTimeKnown) {
    return UNKNOWN_TIME_TEXT;
  }
  return event.isEndEstimated
    ? `From ${formatEventTime(event)}`
    : formatTimeRange(event.startsAt, event.endsAt, event.timeZone);
}

/** "Fri 14 May", with the year when it differs from that of `now`. */
export function formatEventNight(event: EventCard, now: Instant): string {
  const currentYear = formatInZone(now, event.timeZone, 'yyyy');
  return event.nightDate.startsWith(currentYear)
    ? formatNightDate(event.nightDate)
    : formatNightDate(event.nightDate, 'd MMM yyyy');
}

/** "Fri 14 May, 23:00". The date is the calendar date of the start. */
export function formatEventStart(event: EventCard): string {
  return event.isStartTimeKnown
    ? formatInZone(event.startsAt, event.timeZone, 'EEE d MMM, HH:mm')
    : formatNightDate(event.nightDate);
}

/** The venue name, followed by its city unless that is `currentCityId`. */
export function formatEventVenue(
  {venue}: EventCard,
  currentCityId: string | undefined,
): string {
  return venue.cityId === currentCityId
    ? venue.name
    : `${venue.name}, ${venue.cityName}`;
}
