import type {PermissionStatus} from './permission';
import type {Unsubscribe} from './subscription';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Reusing an id replaces the displayed or scheduled notification. */
  id: string;
  /** The category that Android users can silence in the system settings. */
  channel: 'updates' | 'reminders';
  title: string;
  body: string;
  /** Passed to the press listener. */
  data: NotificationData;
}

export interface LocalNotifications {
  /** Reads the status without showing a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  display(notification: LocalNotification): Promise<void>;
  /** `displayAt` must be in the future. Android holds at most 50 at a time. */
  schedule(notification: LocalNotification, displayAt: Date): Promise<void>;
  /** Removes the notification, whether it is displayed or scheduled. */
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /**
   * Calls `listener` once per press. A press that occurred while there was no
   * listener, such as the one that launched the app, goes to the next listener.
   */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
}
