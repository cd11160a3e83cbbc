import type {Coordinates} from './geolocation';
import type {Unsubscribe} from './subscription';

export interface Destination {
  name: string;
  address: string;
  /** When null, the maps app searches for `name` and `address`. */
  coordinates: Coordinates | null;
}

export interface Links {
  /** Opens `url` outside the app. Rejects when no installed app handles it. */
  openUrl(url: string): Promise<void>;
  openDirections(destination: Destination): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Returns the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each URL that arrives while the app is running. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
