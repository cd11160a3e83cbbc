import type {SecureStorage} from '../services/storage';

const SESSION_KEY = 'session';

export interface StoredSession {
  token: string;
  userId: string;
}

export async function readStoredSession(
  secureStorage: SecureStorage,
): Promise<StoredSession | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  session: StoredSession,
): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(
  secureStorage: SecureStorage,
): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
