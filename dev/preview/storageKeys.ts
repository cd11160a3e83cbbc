/** The preview's keys in `localStorage`. The Playwright harness seeds the same keys. */
export const DEVICE_STATE_KEY = 'device';
export const STORAGE_PREFIX = 'storage:';
export const SECURE_STORAGE_PREFIX = 'secure:';
export const SESSION_KEY = `${SECURE_STORAGE_PREFIX}session`;
