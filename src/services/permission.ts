/**
 * `denied`: not granted, and a request can still show the system prompt.
 * `blocked`: only the system settings can grant it (`links.openAppSettings`).
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
