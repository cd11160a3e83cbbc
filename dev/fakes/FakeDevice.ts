import type {LocalFile} from '../../src/services/files';
import type {Coordinates} from '../../src/services/geolocation';
import type {Destination} from '../../src/services/links';
import type {
  LocalNotification,
  NotificationData,
} from '../../src/services/localNotifications';
import type {PermissionStatus} from '../../src/services/permission';
import type {SharedLink} from '../../src/services/sharing';
import {createEmitter} from '../../src/utils/emitter';

export interface StoredNotification extends LocalNotification {
  /** ISO 8601. A notification is scheduled until this time, then displayed. */
  displayAt: string;
}

/** JSON-serializable, so that the preview can keep it across a reload. */
export interface DeviceState {
  isAirplaneMode: boolean;
  /** The system's text size, as a multiplier. Only the preview applies it. */
  fontScale: number;
  /** An ISO 8601 time at which the clock is frozen, or null for real time. */
  frozenTime: string | null;
  /** The result of the location prompt. */
  locationPermission: PermissionStatus;
  /** Null makes `getCurrentPosition` reject. */
  position: Coordinates | null;
  notificationPermission: PermissionStatus;
  /** The result of the notification prompt, shown while the permission is `denied`. */
  notificationPromptResult: PermissionStatus;
  /** The Apple account's address. Null cancels the Apple sign-in sheet. */
  appleEmail: string | null;
  clipboardText: string;
  /** What the Jest pickers return. Null cancels. The preview opens a file chooser. */
  pickedFile: (LocalFile & {durationSeconds?: number}) | null;
  notifications: StoredNotification[];
  openedUrls: string[];
  openedDirections: Destination[];
  sharedLinks: SharedLink[];
  recordedErrors: string[];
}

export const APP_SETTINGS_URL = 'app-settings:';

const DEFAULT_STATE: DeviceState = {
  isAirplaneMode: false,
  fontScale: 1,
  frozenTime: null,
  locationPermission: 'granted',
  position: {latitude: 52.5015, longitude: 13.4192},
  notificationPermission: 'denied',
  notificationPromptResult: 'granted',
  appleEmail: 'apple.user@example.com',
  clipboardText: '',
  pickedFile: null,
  notifications: [],
  openedUrls: [],
  openedDirections: [],
  sharedLinks: [],
  recordedErrors: [],
};

/** The phone behind the fake services: its settings, and a record of what the app did. */
export class FakeDevice {
  state: DeviceState;
  readonly stateChanges = createEmitter<DeviceState>();
  readonly incomingUrls = createEmitter<string>();
  readonly notificationPresses = createEmitter<NotificationData>();

  constructor(initialState: Partial<DeviceState> = {}) {
    this.state = {...DEFAULT_STATE, ...initialState};
  }

  update(changes: Partial<DeviceState>): void {
    this.state = {...this.state, ...changes};
    this.stateChanges.emit(this.state);
  }

  getNow(): Date {
    return new Date(this.state.frozenTime ?? Date.now());
  }

  /** Delivers `url` to the running app, as tapping a link in another app does. */
  openDeepLink(url: string): void {
    this.incomingUrls.emit(url);
  }

  listDisplayedNotifications(): StoredNotification[] {
    return this.state.notifications.filter(item => this.isDue(item));
  }

  listScheduledNotifications(): StoredNotification[] {
    return this.state.notifications.filter(item => !this.isDue(item));
  }

  removeNotification(id: string): void {
    this.update({
      notifications: this.state.notifications.filter(item => item.id !== id),
    });
  }

  pressNotification(id: string): void {
    const notification = this.state.notifications.find(item => item.id === id);
    if (!notification) {
      throw new Error(`No notification has the id "${id}".`);
    }
    this.removeNotification(id);
    this.notificationPresses.emit(notification.data);
  }

  private isDue(notification: StoredNotification): boolean {
    return new Date(notification.displayAt) <= this.getNow();
  }
}
