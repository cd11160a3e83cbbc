import {useEffect, useMemo, useRef} from 'react';

import {useLibrary} from '../../api/library';
import {useUpcomingSavedEvents} from '../../api/savedEvents';
import {useNotificationPermission} from '../../components/notifications/useNotificationPermission';
import {useRemindersSetting} from '../../offline/preferences';
import {useServices} from '../../services/ServicesProvider';
import type {Services} from '../../services/types';
import {useNow} from '../../utils';
import {planReminders, type Reminder} from './reminders';

/** Keeps the phone's scheduled notifications equal to the planned reminders. */
export function useReminders(): void {
  const services = useServices();
  const {events, data: storedEvents} = useUpcomingSavedEvents();
  const {followedDjIds} = useLibrary();
  const {areRemindersOn} = useRemindersSetting();
  const {status} = useNotificationPermission();
  const now = useNow();
  const lastSyncRef = useRef(Promise.resolve());

  // Serialized, so that an equal plan does not reschedule anything.
  const remindersJson = useMemo(
    () =>
      JSON.stringify(
        areRemindersOn ? planReminders(events, followedDjIds, now) : [],
      ),
    [areRemindersOn, events, followedDjIds, now],
  );
  const hasEvents = storedEvents !== undefined || events.length > 0;
  const canSync = status === 'granted' && hasEvents;

  useEffect(() => {
    if (!canSync) {
      return;
    }
    const controller = new AbortController();
    lastSyncRef.current = lastSyncRef.current
      .then(() =>
        syncReminders(services, JSON.parse(remindersJson), controller.signal),
      )
      .catch(error => services.crashReporter.recordError(error));
    return () => controller.abort();
  }, [canSync, remindersJson, services]);
}

async function syncReminders(
  {clock, notifications}: Services,
  reminders: Reminder[],
  signal: AbortSignal,
): Promise<void> {
  const plannedIds = reminders.map(reminder => reminder.notification.id);
  for (const id of await notifications.listScheduledIds()) {
    if (!plannedIds.includes(id)) {
      await notifications.cancel(id);
    }
  }
  for (const {notification, displayAtMs} of reminders) {
    if (!signal.aborted && displayAtMs > clock.getNow().getTime()) {
      await notifications.schedule(notification, new Date(displayAtMs));
    }
  }
}
