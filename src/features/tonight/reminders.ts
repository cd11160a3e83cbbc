import sortBy from 'lodash/sortBy';

import type {EventCard} from '../../api/generated';
import type {LocalNotification} from '../../services/localNotifications';
import {formatTime, getEpochMs, joinDetails} from '../../utils';
import {buildTimetable} from './timetable';

const DOORS_LEAD_MS = 60 * 60_000;
const SET_LEAD_MS = 15 * 60_000;
/** Android holds 50 scheduled notifications, and iOS 64. */
const MAX_REMINDER_COUNT = 48;

export interface Reminder {
  notification: LocalNotification;
  displayAtMs: number;
  /** When the doors open or the set starts. */
  startMs: number;
}

/**
 * Returns the soonest reminders for doors and for followed DJs' sets. Android
 * may display one late, so it stays planned from `displayAtMs` to `startMs`.
 * Its id contains `startMs`, so a moved event never keeps an old reminder.
 */
export function planReminders(
  savedEvents: EventCard[],
  followedDjIds: readonly string[],
  now: Date,
): Reminder[] {
  const reminders = savedEvents
    .filter(event => event.status === 'published')
    .flatMap(event => planEventReminders(event, followedDjIds))
    .filter(reminder => reminder.startMs > now.getTime());
  return sortBy(reminders, 'displayAtMs').slice(0, MAX_REMINDER_COUNT);
}

function planEventReminders(
  event: EventCard,
  followedDjIds: readonly string[],
): Reminder[] {
  const {sets} = buildTimetable(event, followedDjIds);
  // Without set times, the event's own screen is the more useful one to open.
  const data = {
    kind: sets.length > 0 ? 'reminder' : 'doors',
    eventId: event.id,
  };

  // The texts give clock times, because Android may display a reminder late.
  const setReminders = sets
    .filter(set => set.isFollowed)
    .map((set): Reminder => ({
      displayAtMs: set.startMs - SET_LEAD_MS,
      startMs: set.startMs,
      notification: {
        id: `set/${set.id}/${set.startMs}`,
        channel: 'reminders',
        title: `${set.name} is on at ${formatTime(set.startMs, event.timeZone)}`,
        body: joinDetails(set.room, event.title),
        data,
      },
    }));
  const doorsMs = getEpochMs(event.startsAt);
  const doorsReminder: Reminder = {
    displayAtMs: doorsMs - DOORS_LEAD_MS,
    startMs: doorsMs,
    notification: {
      id: `doors/${event.id}/${doorsMs}`,
      channel: 'reminders',
      title: `${event.title} opens at ${formatTime(event.startsAt, event.timeZone)}`,
      body: joinDetails(event.venue.name, event.venue.address),
      data,
    },
  };
  return event.isStartTimeKnown
    ? [doorsReminder, ...setReminders]
    : setReminders;
}
