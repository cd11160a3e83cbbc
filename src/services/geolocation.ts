import type {PermissionStatus} from './permission';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  /**
   * Shows the system prompt if the system still allows one. iOS has no way to
   * read this status without prompting, so callers store the last result.
   */
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Never shows a prompt. Rejects without the permission, or when no position
   * arrives in time.
   */
  getCurrentPosition(): Promise<Coordinates>;
}
