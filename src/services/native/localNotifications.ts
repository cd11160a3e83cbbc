import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import mapValues from 'lodash/mapValues';
import {Platform} from 'react-native';

import {colors} from '../../theme';
import type {
  LocalNotification,
  LocalNotifications,
} from '../localNotifications';
import {PressDispatcher} from './pressDispatcher';

const CHANNEL_NAMES: Record<LocalNotification['channel'], string> = {
  updates: 'Gigs and updates',
  reminders: 'Reminders',
};

const pressDispatcher = new PressDispatcher();

function dispatchPress({id = '', data}: Notification): void {
  pressDispatcher.dispatchPress(id, mapValues(data, String));
}

/** The handler of notifee's foreground and background events. */
export async function handleNotificationEvent({
  type,
  detail,
}: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    dispatchPress(detail.notification);
  }
}

async function dispatchLaunchingPress(): Promise<void> {
  const initial = await notifee.getInitialNotification();
  if (initial) {
    dispatchPress(initial.notification);
  }
}

/** Android parses a notification's title and body as HTML. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

async function prepareNotification({
  id,
  channel,
  title,
  body,
  data,
}: LocalNotification): Promise<Notification> {
  pressDispatcher.resetPress(id);
  await notifee.createChannel({
    id: channel,
    name: CHANNEL_NAMES[channel],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeForPlatform(title),
    body: escapeForPlatform(body),
    data,
    ios: {sound: 'default'},
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colors.accent,
      // Without a press action, a press does not open the app.
      pressAction: {id: 'default'},
    },
  };
}

/** Android drops an exact alarm unless the user allowed them for this app. */
async function getAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function isAuthorized(status: AuthorizationStatus): boolean {
  return status >= AuthorizationStatus.AUTHORIZED;
}

export function createLocalNotifications(
  onError: (error: unknown) => void,
): LocalNotifications {
  notifee.onForegroundEvent(handleNotificationEvent);
  dispatchLaunchingPress().catch(onError);

  return {
    async getPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      if (isAuthorized(authorizationStatus)) {
        return 'granted';
      }
      // Android also reports DENIED before the first prompt.
      const isBlocked =
        Platform.OS === 'ios' &&
        authorizationStatus === AuthorizationStatus.DENIED;
      return isBlocked ? 'blocked' : 'denied';
    },

    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return isAuthorized(authorizationStatus) ? 'granted' : 'blocked';
    },

    async display(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },

    async schedule(notification, displayAt) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: displayAt.getTime(),
          alarmManager: {type: await getAlarmType()},
        },
      );
    },

    cancel: id => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    subscribeToPresses: listener => pressDispatcher.subscribe(listener),
  };
}
